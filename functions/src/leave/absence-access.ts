import type { AbsenceOwner } from '@shiftlark/domain/leave';
import type { User } from '@shiftlark/domain/org';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { RequestContext } from '../context';
import { createNotFoundError, findRecord } from '../db/read';
import {
  runScheduleTransaction,
  type ScheduleTransaction,
} from '../derived/schedule-transaction';
import { getTeamUser } from '../org/team';

export function toAbsenceOwner({ id, name, siteIds }: User): AbsenceOwner {
  return { userId: id, userName: name, siteIds };
}

/** Throws `not_found` unless the record belongs to the caller or to a member of the caller's team. */
export async function getOwnedRecord<StoredRecord extends AbsenceOwner>(
  context: RequestContext,
  reference: DocumentReference<StoredRecord, StoredRecord>,
  transaction?: Transaction,
): Promise<[record: StoredRecord, owner: User]> {
  const record = await findRecord(reference, transaction);
  if (!record) throw createNotFoundError();
  return [record, await getTeamUser(context, record.userId)];
}

/** Runs `operation` in a transaction that has read the record with `getOwnedRecord`. */
export function runRecordTransaction<StoredRecord extends AbsenceOwner, Result>(
  context: RequestContext,
  reference: DocumentReference<StoredRecord, StoredRecord>,
  operation: (
    transaction: ScheduleTransaction,
    record: StoredRecord,
    owner: User,
  ) => Promise<Result>,
): Promise<Result> {
  return runScheduleTransaction(context, async (transaction) =>
    operation(
      transaction,
      ...(await getOwnedRecord(context, reference, transaction)),
    ),
  );
}
