import {
  findCurrentOrNextShift,
  type RotaSummary,
  type Shift,
} from '@shiftlark/domain/rota';
import {
  addDays,
  getWeekStart,
  toInterval,
  type Interval,
} from '@shiftlark/domain/time';
import { countDecidableItems } from '../approvals/decidable-items';
import type { RequestContext } from '../context';
import { countRecords, listRecords } from '../db/read';
import { listUserShifts, queryUserShifts } from './shift-queries';
import { listPendingSwaps, queryAcceptedSwaps } from './swap-queries';

async function listSummaryShifts(
  context: RequestContext,
  interval: Interval,
): Promise<Shift[]> {
  const shifts = await listUserShifts(context, context.user.id, interval);
  if (findCurrentOrNextShift(shifts, context.now)) return shifts;
  const nextShiftQuery = queryUserShifts(context, context.user.id)
    .where('start', '>=', interval.end)
    .orderBy('start')
    .limit(1);
  return [...shifts, ...(await listRecords(nextShiftQuery))];
}

export async function getRotaSummary(
  context: RequestContext,
): Promise<RotaSummary> {
  const { org, user, today } = context;
  const startDate = getWeekStart(today);
  const range = { startDate, endDate: addDays(startDate, 13) };
  const [shifts, swaps] = await Promise.all([
    listSummaryShifts(context, toInterval(range, org.timezone)),
    org.features.swaps ? listPendingSwaps(context, user.id) : [],
  ]);
  const incomingSwapCount = swaps.filter(
    ({ status, toUserId }) => status === 'proposed' && toUserId === user.id,
  ).length;
  return {
    range,
    shifts,
    incomingSwapCount,
    pendingSwapCount: swaps.length - incomingSwapCount,
  };
}

/** Counts the swaps that the caller can decide. */
export async function countSwapApprovals(
  context: RequestContext,
): Promise<number> {
  const { org, user } = context;
  if (!org.features.swaps || user.siteIds.length === 0) return 0;
  const [acceptedCount, ownSwaps] = await Promise.all([
    countRecords(queryAcceptedSwaps(context)),
    listPendingSwaps(context, user.id),
  ]);
  const ownCount = ownSwaps.filter(
    ({ status }) => status === 'accepted',
  ).length;
  return countDecidableItems(context, acceptedCount, ownCount);
}
