import { CameraPreview } from '@/adapters/documents/CameraPreview';
import { mediaPicker } from '@/adapters/documents/media-picker';
import type { DocumentsAdapters, FileSharer } from '@/adapters/documents/types';
import { showSnackbar } from '@/services/common';

/** Downloads the file in place of the share sheet. */
const fileSharer: FileSharer = {
  shareFile({ fileName, contentType, content, encoding }) {
    const part =
      encoding === 'base64'
        ? Uint8Array.from(atob(content), (character) => character.charCodeAt(0))
        : content;
    const href = URL.createObjectURL(new Blob([part], { type: contentType }));
    Object.assign(document.createElement('a'), {
      href,
      download: fileName,
    }).click();
    URL.revokeObjectURL(href);
    return Promise.resolve();
  },
  deleteCachedFiles: () => Promise.resolve(),
};

/** The pickers and the camera have browser implementations, so the preview uses the production adapters. */
export const documentsStandIns: DocumentsAdapters = {
  mediaPicker: {
    ...mediaPicker,
    openSettings: () =>
      Promise.resolve(
        showSnackbar('Allow the camera in your browser’s site settings.'),
      ),
  },
  CameraPreview,
  fileSharer,
};
