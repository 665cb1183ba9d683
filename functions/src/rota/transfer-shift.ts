import {
  applyShiftChange,
  formatShift,
  type Schedule,
  type Shift,
} from '@shiftlark/domain/rota';
import { hasOverlap } from '@shiftlark/domain/time';
import type { OrgContext } from '../context';
import type { ScheduleTransaction } from '../derived/schedule-transaction';
import { listSiteManagers } from '../org/team';
import { publishShiftChange, sendRotaNotification } from './rota-notifications';
import { writeShifts } from './write-shifts';

/**
 * Gives `shift` to the user of `schedule` after a pick-up or a swap. Staff cannot see
 * drafts, so an overlapping draft does not block them: it is unassigned instead. A
 * user's shifts therefore never overlap, and publication needs no overlap check.
 */
export async function transferShift(
  context: OrgContext,
  transaction: ScheduleTransaction,
  shift: Shift,
  { user, shifts, timezone }: Schedule<Shift>,
): Promise<Shift> {
  const { now } = context;
  const transferredShift = applyShiftChange(
    shift,
    { userId: user.id },
    now,
    timezone,
  );
  const overlappingDrafts = shifts.filter(
    (other) => other.status === 'draft' && hasOverlap(other, shift),
  );
  writeShifts(context, transaction, [transferredShift], [shift]);
  for (const draft of overlappingDrafts) {
    writeShifts(
      context,
      transaction,
      [applyShiftChange(draft, { userId: null }, now, timezone)],
      [draft],
    );
    const managers = await listSiteManagers(context, [draft.siteId]);
    sendRotaNotification(
      context,
      transaction,
      managers.map(({ id }) => id),
      {
        title: 'A draft shift needs cover',
        body: `${user.name} now has another shift during ${formatShift(draft, timezone)}.`,
        link: { screen: 'FindCover', params: { shiftId: draft.id } },
      },
    );
  }
  publishShiftChange(context, transaction, [shift, ...overlappingDrafts]);
  return transferredShift;
}
