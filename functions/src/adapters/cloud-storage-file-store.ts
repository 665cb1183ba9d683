import { setTimeout as sleep } from 'node:timers/promises';
import { ApiError } from '@shiftlark/api';
import type { Storage } from 'firebase-admin/storage';
import * as logger from 'firebase-functions/logger';
import type { FileStore } from './file-store';

/** Below the client's request timeout, so that the client receives `storage_unavailable`. The SDK has no default. */
const STORAGE_TIMEOUT_MS = 10_000;

export function createCloudStorageFileStore(
  bucket: ReturnType<Storage['bucket']>,
  timeoutMs = STORAGE_TIMEOUT_MS,
): FileStore {
  async function awaitRequest<Result>(
    request: Promise<Result>,
  ): Promise<Result> {
    try {
      return await Promise.race([
        request,
        sleep(timeoutMs, null, { ref: false }).then(() => {
          throw new Error(`The request exceeded timeoutMs ${timeoutMs}`);
        }),
      ]);
    } catch (error) {
      logger.error('A Cloud Storage request failed', { cause: String(error) });
      throw new ApiError(
        'storage_unavailable',
        'A Cloud Storage request failed',
      );
    }
  }

  return {
    writeFile: (path, bytes, contentType) =>
      awaitRequest(
        bucket.file(path).save(bytes, {
          resumable: false,
          contentType,
          metadata: { cacheControl: 'private, no-store' },
        }),
      ),
    async deleteFile(path) {
      await awaitRequest(bucket.file(path).delete({ ignoreNotFound: true }));
    },
    async createReadUrl(path, expiresAt) {
      const [url] = await awaitRequest(
        bucket.file(path).getSignedUrl({
          version: 'v4',
          action: 'read',
          expires: new Date(expiresAt),
        }),
      );
      return url;
    },
  };
}
