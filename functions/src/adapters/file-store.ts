import type { Instant } from '@shiftlark/domain/time';

/** Each method rejects with `storage_unavailable` if the store fails. */
export interface FileStore {
  writeFile(
    path: string,
    bytes: Uint8Array,
    contentType: string,
  ): Promise<void>;
  /** Succeeds if `path` does not exist. */
  deleteFile(path: string): Promise<void>;
  createReadUrl(path: string, expiresAt: Instant): Promise<string>;
}
