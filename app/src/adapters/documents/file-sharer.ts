import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharer } from './types';

const SHARED_DIRECTORY_NAME = 'Shared';
/** The cache directories of the Expo modules that copy or create the user's files. */
const MODULE_DIRECTORY_NAMES = [
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
];

export const fileSharer: FileSharer = {
  async shareFile({ fileName, contentType, content, encoding }) {
    // The file is kept until sign-out, because on Android the receiving app reads it after shareAsync resolves.
    const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(content, { encoding });
    await shareAsync(file.uri, {
      mimeType: contentType,
      dialogTitle: fileName,
    });
  },
  deleteCachedFiles() {
    for (const name of [SHARED_DIRECTORY_NAME, ...MODULE_DIRECTORY_NAMES]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
    return Promise.resolve();
  },
};
