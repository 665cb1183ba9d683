import type { AbsenceOwner } from '@shiftlark/domain/leave';
import type { User } from '@shiftlark/domain/org';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { isSoleManager } from '../approvals/authorize-decision';
import type { RequestContext } from '../context';
import { createNotFoundError, findRecord } from '../db/read';
import { getTeamUser } from '../org/team';

export function toAbsenceOwner({ id, name, siteIds }: User): AbsenceOwner {
  return { userId: id, userName: name, siteIds };
}

/** Returns the caller, with no read, or the member of the caller's team that `userId` names. */
export async function resolveOwner(
  context: RequestContext,
  userId = context.user.id,
): Promise<User> {
  return userId === context.user.id
    ? context.user
    : getTeamUser(context, userId);
}

/** Throws `not_found` unless the record belongs to the caller or to a member of the caller's team. */
export async function getOwnedRecord<StoredRecord extends AbsenceOwner>(
  context: RequestContext,
  reference: DocumentReference<StoredRecord, StoredRecord>,
  transaction?: Transaction,
): Promise<[record: StoredRecord, owner: User]> {
  const record = await findRecord(reference, transaction);
  if (!record) throw createNotFoundError();
  return [record, await resolveOwner(context, record.userId)];
}

/** Returns the record that an earlier attempt created; throws `not_found` if the id belongs to another user. */
export async function findCreatedRecord<StoredRecord extends AbsenceOwner>(
  reference: DocumentReference<StoredRecord, StoredRecord>,
  owner: User,
  transaction: Transaction,
): Promise<StoredRecord | undefined> {
  const record = await findRecord(reference, transaction);
  if (record && record.userId !== owner.id) throw createNotFoundError();
  return record;
}

export async function canDecideFor(
  context: RequestContext,
  userId: string,
): Promise<boolean> {
  return (
    context.user.role === 'manager' &&
    (userId !== context.user.id || isSoleManager(context))
  );
}

/** Runs `operation` in a transaction that has read the record with `getOwnedRecord`. */
export function runRecordTransaction<StoredRecord extends AbsenceOwner, Result>(
  context: RequestContext,
  reference: DocumentReference<StoredRecord, StoredRecord>,
  operation: (
    transaction: Transaction,
    record: StoredRecord,
    owner: User,
  ) => Promise<Result>,
): Promise<Result> {
  return context.db.runTransaction(async (transaction) =>
    operation(
      transaction,
      ...(await getOwnedRecord(context, reference, transaction)),
    ),
  );
}
