import { ApiError } from '@shiftlark/api';
import { removeDuplicates } from '@shiftlark/domain/common';
import type {
  DocumentReference,
  Query,
  Transaction,
} from 'firebase-admin/firestore';
import type { Collection } from './org-database';

export async function findRecord<StoredRecord extends object>(
  reference: DocumentReference<StoredRecord, StoredRecord>,
  transaction?: Transaction,
): Promise<StoredRecord | undefined> {
  return (await (transaction?.get(reference) ?? reference.get())).data();
}

/** Throws `not_found` if the record is missing or `isInScope` rejects it; the two are indistinguishable. */
export async function getRecord<StoredRecord extends object>(
  reference: DocumentReference<StoredRecord, StoredRecord>,
  isInScope: (record: StoredRecord) => boolean,
  transaction?: Transaction,
): Promise<StoredRecord> {
  const record = await findRecord(reference, transaction);
  if (record && isInScope(record)) return record;
  throw createNotFoundError();
}

export function createNotFoundError(): ApiError {
  return new ApiError(
    'not_found',
    "The requested record does not exist in the caller's scope",
  );
}

export async function listRecords<StoredRecord extends object>(
  query: Query<StoredRecord, StoredRecord>,
  transaction?: Transaction,
): Promise<StoredRecord[]> {
  const { docs } = await (transaction?.get(query) ?? query.get());
  return docs.map((snapshot) => snapshot.data());
}

/** Reads each distinct id in one request, in the order of `ids`, omitting missing records. */
export async function listRecordsByIds<StoredRecord extends object>(
  collection: Collection<StoredRecord>,
  ids: readonly string[],
  transaction?: Transaction,
): Promise<StoredRecord[]> {
  if (ids.length === 0) return [];
  const references = removeDuplicates(ids).map((id) => collection.doc(id));
  const snapshots = await (transaction?.getAll(...references) ??
    collection.firestore.getAll(...references));
  return snapshots.flatMap(
    (snapshot) => (snapshot.data() as StoredRecord | undefined) ?? [],
  );
}

/** Firestore bills one read per 1,000 matching records. */
export async function countRecords<StoredRecord extends object>(
  query: Query<StoredRecord, StoredRecord>,
): Promise<number> {
  return (await query.count().get()).data().count;
}
