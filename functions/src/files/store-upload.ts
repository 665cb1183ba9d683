import { createHash } from 'node:crypto';
import { ApiError } from '@shiftlark/api';
import {
  FILE_CONTENT_TYPES,
  findFileSizeViolation,
  hasPdfHeader,
  type FileContentType,
  type StoredFile,
} from '@shiftlark/domain/files';
import { addMinutes } from '@shiftlark/domain/time';
import type { RequestContext } from '../context';
import { createNotFoundError, findRecord, getRecord } from '../db/read';
import { scheduleTask } from '../scheduler/tasks';
import { deleteUploadTask } from './delete-upload-task';
import { getFilePath } from './file-urls';

const UPLOAD_LIFETIME_MIN = 24 * 60;
/** Separates expiry from deletion, so that a request in flight cannot attach a deleted file. */
const DELETION_DELAY_MIN = 60;

async function detectContentType(bytes: Uint8Array): Promise<FileContentType> {
  if (hasPdfHeader(bytes)) return 'application/pdf';
  const { fileTypeFromBuffer } = await import('file-type');
  const mimeType = (await fileTypeFromBuffer(bytes))?.mime;
  const contentType = FILE_CONTENT_TYPES.find(
    (candidate) => candidate === mimeType,
  );
  if (!contentType)
    throw new ApiError(
      'file_type_unsupported',
      `The detected content type is ${mimeType ?? 'unknown'}`,
    );
  return contentType;
}

async function describeFile(
  id: string,
  bytes: Uint8Array,
): Promise<StoredFile> {
  const violation = findFileSizeViolation(bytes.length);
  if (violation)
    throw new ApiError(
      violation.code,
      `The request body has ${bytes.length} bytes`,
      violation.details,
    );
  return {
    id,
    contentType: await detectContentType(bytes),
    byteCount: bytes.length,
    sha256: createHash('sha256').update(bytes).digest('hex'),
  };
}

/** Binds `file.id` to the caller and to `file.sha256`, and returns whether the bytes must be written. */
function reserveUpload(
  context: RequestContext,
  file: StoredFile,
): Promise<boolean> {
  const { db, user, now } = context;
  return db.runTransaction(async (transaction) => {
    const reference = db.uploads.doc(file.id);
    const upload = await findRecord(reference, transaction);
    if (upload && (upload.userId !== user.id || upload.status === 'released'))
      throw createNotFoundError();
    if (upload && upload.file.sha256 !== file.sha256) {
      throw new ApiError(
        'invalid_input',
        'uploadId already identifies different bytes',
        { field: 'uploadId' },
      );
    }
    if (upload?.status === 'attached') return false;
    const expiresAt = addMinutes(now, UPLOAD_LIFETIME_MIN);
    transaction.set(reference, {
      id: file.id,
      userId: user.id,
      file,
      status: upload?.status ?? 'pending',
      expiresAt,
    });
    scheduleTask(context, transaction, deleteUploadTask, {
      recordId: file.id,
      dueAt: addMinutes(expiresAt, DELETION_DELAY_MIN),
      payload: { uploadId: file.id },
    });
    return true;
  });
}

/** Stores `bytes` under `uploadId`. It is idempotent, and schedules deletion first so that a failure leaves no orphan. */
export async function storeUpload(
  context: RequestContext,
  uploadId: string,
  bytes: Uint8Array,
): Promise<StoredFile> {
  const { db, services } = context;
  const file = await describeFile(uploadId, bytes);
  if (await reserveUpload(context, file)) {
    await services.fileStore.writeFile(
      getFilePath(context, uploadId),
      bytes,
      file.contentType,
    );
    await db.runTransaction(async (transaction) => {
      const reference = db.uploads.doc(uploadId);
      const { status } = await getRecord(reference, () => true, transaction);
      if (status === 'pending')
        transaction.update(reference, { status: 'stored' });
    });
  }
  return file;
}
