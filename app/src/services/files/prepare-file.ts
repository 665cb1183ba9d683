import { ApiError } from '@shiftlark/api';
import {
  findFileSizeViolation,
  hasPdfHeader,
  MAX_FILE_BYTE_COUNT,
  MAX_PHOTO_BYTE_COUNT,
} from '@shiftlark/domain/files';
import {
  ImageManipulator,
  SaveFormat,
  type ImageRef,
} from 'expo-image-manipulator';
import type { PickedFile } from '@/adapters/documents/types';
import { readLocalFile } from './read-file';

export interface PreparedFile {
  bytes: ArrayBuffer;
  /** The local URI of a photo; `null` for a PDF. */
  previewUri: string | null;
}

/** A photo can exceed the upload limit before it is re-encoded. Larger files are not read into memory. */
const MAX_SOURCE_BYTE_COUNT = 5 * MAX_FILE_BYTE_COUNT;
const PNG_FIRST_BYTE = 0x89;

/** In descending order of output size. 2,400 px is 200 dpi on an A4 page. */
const JPEG_ENCODINGS = [
  { maxSidePx: 2400, format: SaveFormat.JPEG, compress: 0.8 },
  { maxSidePx: 2000, format: SaveFormat.JPEG, compress: 0.6 },
  { maxSidePx: 1200, format: SaveFormat.JPEG, compress: 0.6 },
];
/** Tried first for a PNG, whose transparent background is black in a JPEG. */
const PNG_ENCODING = { maxSidePx: 2400, format: SaveFormat.PNG, compress: 1 };

function assertFileSize(byteCount: number): void {
  const violation = findFileSizeViolation(byteCount);
  if (violation)
    throw new ApiError(
      violation.code,
      `The picked file has ${byteCount} bytes`,
      violation.details,
    );
}

async function saveImage(
  source: ImageRef,
  { maxSidePx, ...saveOptions }: typeof PNG_ENCODING,
): Promise<string> {
  const scale = maxSidePx / Math.max(source.width, source.height);
  if (scale >= 1) return (await source.saveAsync(saveOptions)).uri;
  const image = await ImageManipulator.manipulate(source)
    .resize({ width: Math.ceil(source.width * scale) })
    .renderAsync();
  return (await image.saveAsync(saveOptions).finally(() => image.release()))
    .uri;
}

/** Decoding applies the EXIF orientation, and encoding omits the metadata. */
async function encodePhoto(uri: string, isPng: boolean): Promise<PreparedFile> {
  const context = ImageManipulator.manipulate(uri);
  const source = await context.renderAsync().catch(() => {
    throw new ApiError(
      'file_type_unsupported',
      'The picked file is neither a PDF nor a decodable image',
    );
  });
  try {
    for (const encoding of isPng
      ? [PNG_ENCODING, ...JPEG_ENCODINGS]
      : JPEG_ENCODINGS) {
      const previewUri = await saveImage(source, encoding);
      const bytes = await readLocalFile(previewUri);
      if (bytes.byteLength <= MAX_PHOTO_BYTE_COUNT)
        return { bytes, previewUri };
    }
    throw new Error(
      `No encoding of the photo is within ${MAX_PHOTO_BYTE_COUNT} bytes`,
    );
  } finally {
    source.release();
    context.release();
  }
}

/** Returns the bytes to upload: a PDF unchanged, or a photo that is upright and at most 2 MB. */
export async function prepareFile({
  uri,
  byteCount = 0,
}: PickedFile): Promise<PreparedFile> {
  if (byteCount > MAX_SOURCE_BYTE_COUNT) assertFileSize(byteCount);
  const bytes = await readLocalFile(uri);
  const view = new Uint8Array(bytes);
  if (view.length > 0 && !hasPdfHeader(view))
    return encodePhoto(uri, view[0] === PNG_FIRST_BYTE);
  assertFileSize(view.length);
  return { bytes, previewUri: null };
}
