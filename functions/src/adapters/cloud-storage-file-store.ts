import { ApiError } from '@shiftlark/api';
import type { Storage } from 'firebase-admin/storage';
import * as logger from 'firebase-functions/logger';
import type { FileStore } from './file-store';

function throwStorageError(error: unknown): never {
  logger.error('A Cloud Storage request failed', { cause: String(error) });
  throw new ApiError('storage_unavailable', 'A Cloud Storage request failed');
}

export function createCloudStorageFileStore(
  bucket: ReturnType<Storage['bucket']>,
): FileStore {
  return {
    async writeFile(path, bytes, contentType) {
      await bucket
        .file(path)
        .save(bytes, {
          resumable: false,
          contentType,
          metadata: { cacheControl: 'private, no-store' },
        })
        .catch(throwStorageError);
    },
    async deleteFile(path) {
      await bucket
        .file(path)
        .delete({ ignoreNotFound: true })
        .catch(throwStorageError);
    },
    async createReadUrl(path, expiresAt) {
      const [url] = await bucket
        .file(path)
        .getSignedUrl({
          version: 'v4',
          action: 'read',
          expires: new Date(expiresAt),
        })
        .catch(throwStorageError);
      return url;
    },
  };
}
