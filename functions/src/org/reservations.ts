import { createHash } from 'node:crypto';
import { ApiError } from '@shiftlark/api';
import { normalizePayrollNumber, type User } from '@shiftlark/domain/org';
import type { UserRecord } from 'firebase-admin/auth';
import type { Transaction } from 'firebase-admin/firestore';
import type { OrgContext } from '../context';
import type { ReservationRecord } from '../db/collections/org';
import { createOrgDatabase, type Collection } from '../db/org-database';
import { findRecord } from '../db/read';

// Email addresses are unique across organisations, so this module reads outside the caller's.
// It returns nothing that it reads there.

function toReservationId(value: string): string {
  return createHash('sha256').update(value).digest('hex');
}

async function findOwner(
  { db }: OrgContext,
  reservation: ReservationRecord | undefined,
  transaction?: Transaction,
) {
  if (!reservation) return undefined;
  const { users } = createOrgDatabase(db.org.firestore, reservation.orgId);
  return findRecord(users.doc(reservation.userId), transaction);
}

function assertEmailAvailable(user: User, owner: User): void {
  const isDeactivated = owner.status === 'deactivated';
  if (owner.orgId !== user.orgId) {
    if (!isDeactivated)
      throw new ApiError('email_in_use', 'email belongs to an active account');
  } else if (owner.id !== user.id) {
    throw new ApiError('email_duplicate', `email belongs to user ${owner.id}`, {
      name: owner.name,
      isDeactivated,
    });
  }
}

/** Throws unless `account`, which has `user.email`, can be deleted to release that address. */
export async function assertAccountReplaceable(
  context: OrgContext,
  user: User,
  account: UserRecord,
): Promise<void> {
  const orgId: unknown = account.customClaims?.orgId;
  const owner =
    typeof orgId === 'string' &&
    (await findOwner(context, { orgId, userId: account.uid }));
  if (owner) assertEmailAvailable(user, owner);
}

/**
 * Throws if another user has the email address or payroll number of `user`.
 * Returns the function that reserves both, to be called after the transaction's last read.
 */
export async function prepareReservations(
  context: OrgContext,
  transaction: Transaction,
  user: User,
): Promise<() => void> {
  const { db } = context;
  const emailReservations = db.org.firestore.collection(
    'emailReservations',
  ) as Collection<ReservationRecord>;

  async function checkEmail() {
    if (user.status !== 'active') return undefined;
    const reference = emailReservations.doc(toReservationId(user.email));
    const owner = await findOwner(
      context,
      await findRecord(reference, transaction),
      transaction,
    );
    if (owner?.email === user.email) assertEmailAvailable(user, owner);
    return reference;
  }

  async function checkPayrollNumber() {
    if (user.payrollNumber === null) return undefined;
    const payrollNumber = normalizePayrollNumber(user.payrollNumber);
    const reference = db.payrollNumberReservations.doc(
      toReservationId(payrollNumber),
    );
    const owner = await findOwner(
      context,
      await findRecord(reference, transaction),
      transaction,
    );
    if (
      owner?.payrollNumber &&
      owner.id !== user.id &&
      normalizePayrollNumber(owner.payrollNumber) === payrollNumber
    ) {
      throw new ApiError(
        'payroll_number_duplicate',
        `payrollNumber belongs to user ${owner.id}`,
        { name: owner.name },
      );
    }
    return reference;
  }

  const references = [await checkEmail(), await checkPayrollNumber()];
  return () => {
    for (const reference of references) {
      if (reference)
        transaction.set(reference, { orgId: user.orgId, userId: user.id });
    }
  };
}
