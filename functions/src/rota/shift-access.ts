import { ApiError } from '@shiftlark/api';
import type { User } from '@shiftlark/domain/org';
import type { Shift } from '@shiftlark/domain/rota';
import type { Transaction } from 'firebase-admin/firestore';
import type { OrgContext, RequestContext } from '../context';
import { getRecord, listRecordsByIds } from '../db/read';

export function isSiteManager(user: User, siteId: string): boolean {
  return user.role === 'manager' && user.siteIds.includes(siteId);
}

export function getManagedShift(
  { db, user }: RequestContext,
  shiftId: string,
  transaction?: Transaction,
): Promise<Shift> {
  return getRecord(
    db.shifts.doc(shiftId),
    ({ siteId }) => isSiteManager(user, siteId),
    transaction,
  );
}

export function listShiftUsers(
  { db }: OrgContext,
  shifts: Shift[],
): Promise<User[]> {
  return listRecordsByIds(
    db.users,
    shifts.flatMap(({ userId }) => userId ?? []),
  );
}

export function assertShiftVersion(
  { version }: Shift,
  expectedVersion: number,
): void {
  if (version !== expectedVersion) {
    throw new ApiError(
      'shift_version_conflict',
      `Expected version ${expectedVersion}, found ${version}`,
    );
  }
}
