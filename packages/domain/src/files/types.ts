export const FILE_CONTENT_TYPES = [
  'application/pdf',
  'image/jpeg',
  'image/png',
] as const;
export type FileContentType = (typeof FILE_CONTENT_TYPES)[number];

/** The metadata of an immutable file. Records embed it; a read URL is never stored. */
export interface StoredFile {
  /** The client-generated id of the upload. */
  id: string;
  /** Detected from the content, not from the name. */
  contentType: FileContentType;
  byteCount: number;
  /** Lowercase hexadecimal. */
  sha256: string;
}
