import { formatCount, groupBy } from '@shiftlark/domain/common';
import { applyShiftChange, type Shift } from '@shiftlark/domain/rota';
import type { OrgContext } from '../context';
import type { ScheduleTransaction } from '../derived/schedule-transaction';
import { publishChange } from '../notifications/publish-change';
import { writeAuditRecord } from '../org/write-audit-record';
import {
  announceOpenShifts,
  listOpenShiftRecipientIds,
  publishShiftChange,
} from './rota-notifications';
import { listPendingSwaps } from './swap-queries';
import { writeShifts } from './write-shifts';
import { rejectSwapsOfShifts } from './write-swap';

/**
 * Removes `userId` from those of `shifts` that have not ended, and returns them:
 * published shifts become open and drafts become unassigned. It rejects their swaps
 * and notifies the sites' other staff; notifying `userId` is left to the caller.
 *
 * `shifts` must have been read in `transaction`.
 */
export async function releaseShifts(
  context: OrgContext,
  transaction: ScheduleTransaction,
  userId: string,
  shifts: readonly Shift[],
): Promise<Shift[]> {
  const { org, now } = context;
  const assignedShifts = shifts.filter(
    (shift) =>
      shift.userId === userId &&
      shift.status !== 'cancelled' &&
      shift.end > now,
  );
  const releasedShifts = assignedShifts.map((shift) =>
    applyShiftChange(shift, { userId: null }, now, org.timezone),
  );
  if (releasedShifts.length === 0) return [];
  const shiftIds = releasedShifts.map(({ id }) => id);

  const pendingSwaps = await listPendingSwaps(context, userId, transaction);
  for (const [siteId, siteShifts] of groupBy(
    releasedShifts,
    (shift) => shift.siteId,
  )) {
    announceOpenShifts(
      context,
      transaction,
      await listOpenShiftRecipientIds(context, siteId, [userId]),
      siteShifts,
    );
  }
  writeShifts(context, transaction, releasedShifts, assignedShifts);
  rejectSwapsOfShifts(
    context,
    transaction,
    pendingSwaps,
    shiftIds,
    'shift_reassigned',
  );
  publishShiftChange(context, transaction, releasedShifts);
  publishChange(context, transaction, ['rota'], { userIds: [userId] });
  writeAuditRecord(context, transaction, {
    action: 'shifts_released',
    recordId: userId,
    userIds: [userId],
    summary: `Left ${formatCount(shiftIds.length, 'shift')} open for cover.`,
    details: { shiftIds },
  });
  return releasedShifts;
}
