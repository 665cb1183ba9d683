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
import {
  queryAcceptedSwaps,
  queryDecidableSwaps,
} from '../approvals/swap-deciders';
import type { RequestContext } from '../context';
import { countRecords, listRecords } from '../db/read';
import { listUserShifts, queryUserShifts } from './shift-queries';
import { listPendingSwaps } from './swap-queries';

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
  // Most queues are empty, which takes one read to establish.
  if ((await countRecords(queryAcceptedSwaps(context))) === 0) return 0;
  return countRecords(await queryDecidableSwaps(context));
}
