import { CameraPreview } from './CameraPreview';
import { fileSharer } from './file-sharer';
import { mediaPicker } from './media-picker';
import type { DocumentsAdapters } from './types';

export const nativeDocumentsAdapters: DocumentsAdapters = {
  mediaPicker,
  fileSharer,
  CameraPreview,
};
