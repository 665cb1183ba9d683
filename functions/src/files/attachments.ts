import { ApiError } from '@shiftlark/api';
import { removeDuplicates } from '@shiftlark/domain/common';
import {
  findFileSizeViolation,
  MAX_PHOTO_BYTE_COUNT,
  type StoredFile,
} from '@shiftlark/domain/files';
import type { Transaction } from 'firebase-admin/firestore';
import type { OrgContext, RequestContext } from '../context';
import { listRecordsByIds } from '../db/read';
import { cancelTask, scheduleTask } from '../scheduler/tasks';
import { deleteUploadTask } from './delete-upload-task';

/** `photo` is a JPEG or PNG of at most 2 MB. */
type AcceptedFormat = 'any' | 'pdf' | 'photo';

function assertFileFormat(
  { id, contentType, byteCount }: StoredFile,
  format: AcceptedFormat,
): void {
  if (format === 'any') return;
  if ((contentType === 'application/pdf') !== (format === 'pdf')) {
    throw new ApiError(
      `${format}_required`,
      `Upload ${id} has contentType ${contentType}`,
    );
  }
  const violation =
    format === 'photo' &&
    findFileSizeViolation(byteCount, MAX_PHOTO_BYTE_COUNT);
  if (violation)
    throw new ApiError(
      violation.code,
      `Upload ${id} has byteCount ${byteCount}`,
      violation.details,
    );
}

/**
 * Marks the caller's uploads as used and returns the metadata to store in the record.
 * It reads and then writes, so it must follow the transaction's other reads and precede its writes.
 */
export async function attachUploads(
  context: RequestContext,
  transaction: Transaction,
  uploadIds: string[],
  format: AcceptedFormat = 'any',
): Promise<StoredFile[]> {
  const { db, user, now } = context;
  const files = (await listRecordsByIds(db.uploads, uploadIds, transaction))
    .filter(
      ({ userId, status, expiresAt }) =>
        userId === user.id && status === 'stored' && expiresAt > now,
    )
    .map(({ file }) => file);
  if (files.length < removeDuplicates(uploadIds).length) {
    throw new ApiError(
      'upload_unavailable',
      "uploadIds must be the caller's completed, unused and unexpired uploads",
    );
  }
  for (const file of files) {
    assertFileFormat(file, format);
    transaction.update(db.uploads.doc(file.id), { status: 'attached' });
    cancelTask(context, transaction, deleteUploadTask, file.id);
  }
  return files;
}

/** `attachUploads` for one upload. */
export async function attachUpload(
  context: RequestContext,
  transaction: Transaction,
  uploadId: string,
  format?: AcceptedFormat,
): Promise<StoredFile> {
  const [file] = await attachUploads(context, transaction, [uploadId], format);
  return file as StoredFile;
}

/** Schedules the deletion of a file that its record no longer uses. It only writes. */
export function releaseFile(
  context: OrgContext,
  transaction: Transaction,
  { id }: StoredFile,
): void {
  transaction.update(context.db.uploads.doc(id), { status: 'released' });
  scheduleTask(context, transaction, deleteUploadTask, {
    recordId: id,
    dueAt: context.now,
    payload: { uploadId: id },
  });
}
