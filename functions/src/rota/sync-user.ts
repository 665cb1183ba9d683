import type { User } from '@shiftlark/domain/org';
import { findEligibilityViolation } from '@shiftlark/domain/rota';
import type { OrgContext } from '../context';
import { listRecords } from '../db/read';
import { runScheduleTransaction } from '../derived/schedule-transaction';
import { releaseShifts } from './release-shifts';

/**
 * Releases the future shifts that `user` can no longer work, after deactivation,
 * removal from a site or a change of employment dates. Returns their count.
 */
export function syncRotaUser(context: OrgContext, user: User): Promise<number> {
  const { db, org, now } = context;
  return runScheduleTransaction(context, async (transaction) => {
    const shifts = await listRecords(
      db.shifts.where('userId', '==', user.id).where('start', '>', now),
      transaction,
    );
    const ineligibleShifts = shifts.filter((shift) =>
      findEligibilityViolation(user, shift, org.timezone),
    );
    return (
      await releaseShifts(context, transaction, user.id, ineligibleShifts)
    ).length;
  });
}
