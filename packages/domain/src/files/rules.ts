import type { FileContentType } from './types';

const BYTES_PER_MEGABYTE = 2 ** 20;

export const MAX_FILE_BYTE_COUNT = 10 * BYTES_PER_MEGABYTE;
export const MAX_PHOTO_BYTE_COUNT = 2 * BYTES_PER_MEGABYTE;
export const READ_URL_LIFETIME_MIN = 5;

const EXTENSION_BY_CONTENT_TYPE: Record<FileContentType, string> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
};

export function findFileSizeViolation(
  byteCount: number,
  maxByteCount = MAX_FILE_BYTE_COUNT,
) {
  if (byteCount === 0) return { code: 'file_empty', details: {} } as const;
  if (byteCount <= maxByteCount) return null;
  return {
    code: 'file_too_large',
    details: { maxMegabytes: maxByteCount / BYTES_PER_MEGABYTE },
  } as const;
}

/** Converts a title to a name that is valid on every file system and contains no path separator. */
export function createFileName(
  title: string,
  contentType: FileContentType,
): string {
  const baseName = [...title.replace(/[\s\p{Cc}/\\:*?"<>|%#]+/gu, ' ')]
    .slice(0, 60)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${baseName || 'Document'}.${EXTENSION_BY_CONTENT_TYPE[contentType]}`;
}

/** PDF readers accept a header that follows a byte order mark or white space. */
export function hasPdfHeader(bytes: Uint8Array): boolean {
  return /^(\xEF\xBB\xBF)?\s*%PDF-\d/.test(
    String.fromCharCode(...bytes.subarray(0, 1024)),
  );
}
