import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '@shiftlark/api';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { createNotFoundError, findRecord } from './db/read';

/** Returns the record that an earlier attempt created; throws `not_found` if it does not belong to `userId`. */
export async function findCreatedRecord<
  StoredRecord extends { userId: string },
>(
  reference: DocumentReference<StoredRecord, StoredRecord>,
  userId: string,
  transaction: Transaction,
): Promise<StoredRecord | undefined> {
  const record = await findRecord(reference, transaction);
  if (record && record.userId !== userId) throw createNotFoundError();
  return record;
}

export function hasFieldValues<StoredRecord extends object>(
  record: StoredRecord,
  fields: Partial<StoredRecord>,
): boolean {
  return isDeepStrictEqual({ ...record, ...fields }, record);
}

/** A retry after a lost response can carry edited `fields`, which must not be reported as saved. */
export function assertRetryUnchanged<StoredRecord extends { id: string }>(
  record: StoredRecord,
  fields: Partial<StoredRecord>,
): void {
  if (!hasFieldValues(record, fields))
    throw new ApiError(
      'already_sent',
      `Record ${record.id} exists with different content`,
    );
}
