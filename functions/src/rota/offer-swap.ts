import { ApiError, assertNoViolation } from '@shiftlark/api';
import { sharesSite } from '@shiftlark/domain/org';
import {
  assessSwap,
  createSwapRequest,
  filterShiftsByStart,
  findOfferBlocker,
  formatShift,
  hasSameSlot,
  isShiftSwappable,
  toShiftSummary,
  type Shift,
} from '@shiftlark/domain/rota';
import { addMinutes, type Interval } from '@shiftlark/domain/time';
import type { Transaction } from 'firebase-admin/firestore';
import type { RequestContext } from '../context';
import { createNotFoundError, findRecord, getRecord } from '../db/read';
import { runScheduleTransaction } from '../derived/schedule-transaction';
import type { Handler } from '../http/handler';
import { loadUpcomingSchedule } from './derived-schedules';
import { sendRotaNotification, SWAPS_LINK } from './rota-notifications';
import { listPendingSwaps } from './swap-queries';
import { writeSwap } from './write-swap';

const OPTION_WINDOW_MIN = 28 * 24 * 60;

async function getSwappableShift(
  context: RequestContext,
  shiftId: string,
  isInScope: (shift: Shift) => boolean,
  transaction?: Transaction,
) {
  const shift = await getRecord(
    context.db.shifts.doc(shiftId),
    (candidate) => candidate.status !== 'draft' && isInScope(candidate),
    transaction,
  );
  if (!shift.userId || !isShiftSwappable(shift, context.now)) {
    throw new ApiError(
      'swap_shift_unavailable',
      `Shift ${shiftId} is not a published future shift`,
    );
  }
  return { ...shift, userId: shift.userId };
}

function getOfferedShift(
  context: RequestContext,
  shiftId: string,
  transaction?: Transaction,
): Promise<Shift> {
  return getSwappableShift(
    context,
    shiftId,
    ({ userId }) => userId === context.user.id,
    transaction,
  );
}

async function loadOfferSchedules(
  context: RequestContext,
  colleagueId: string,
  intervals: Interval[],
) {
  const { user } = context;
  const [proposer, colleague] = await Promise.all([
    loadUpcomingSchedule(context, user.id, intervals),
    loadUpcomingSchedule(context, colleagueId, intervals),
  ]);
  if (colleague.isCaller || !sharesSite(user, colleague.user))
    throw createNotFoundError();
  return { proposer, colleague };
}

export const listSwapOptions: Handler<'listSwapOptions'> = async (
  context,
  { shiftId, colleagueId },
) => {
  const { user, now } = context;
  const fromShift = await getOfferedShift(context, shiftId);
  const earliestStart = addMinutes(fromShift.start, -OPTION_WINDOW_MIN);
  const window = {
    start: earliestStart > now ? earliestStart : now,
    end: addMinutes(fromShift.start, OPTION_WINDOW_MIN),
  };
  const { proposer, colleague } = await loadOfferSchedules(
    context,
    colleagueId,
    [window],
  );
  return filterShiftsByStart(colleague.shifts, window).flatMap((toShift) => {
    const terms = {
      fromUserId: user.id,
      toUserId: colleagueId,
      fromShift,
      toShift,
    };
    if (
      !isShiftSwappable(toShift, now) ||
      hasSameSlot(fromShift, toShift) ||
      findOfferBlocker(proposer, colleague, terms)
    )
      return [];
    return {
      shift: toShiftSummary(toShift),
      warnings: assessSwap(proposer, terms).warnings,
    };
  });
};

export const offerSwap: Handler<'offerSwap'> = (
  context,
  { id, fromShiftId, toShiftId },
) =>
  runScheduleTransaction(context, async (transaction) => {
    const { db, org, user, now } = context;
    const storedSwap = await findRecord(db.swapRequests.doc(id), transaction);
    if (storedSwap?.fromUserId === user.id) return storedSwap;
    if (storedSwap) throw createNotFoundError();

    const fromShift = await getOfferedShift(context, fromShiftId, transaction);
    const toShift = await getSwappableShift(
      context,
      toShiftId,
      ({ siteId }) => user.siteIds.includes(siteId),
      transaction,
    );
    const pendingSwaps = await listPendingSwaps(context, user.id, transaction);
    const shiftIds = [fromShiftId, toShiftId];
    if (
      pendingSwaps.some(
        (swap) =>
          shiftIds.includes(swap.fromShiftId) &&
          shiftIds.includes(swap.toShiftId),
      )
    ) {
      throw new ApiError(
        'swap_already_offered',
        'A pending swap has the same two shifts',
      );
    }
    const terms = {
      fromUserId: user.id,
      toUserId: toShift.userId,
      fromShift,
      toShift,
    };
    const { proposer, colleague } = await loadOfferSchedules(
      context,
      toShift.userId,
      [fromShift, toShift],
    );
    assertNoViolation(findOfferBlocker(proposer, colleague, terms));

    sendRotaNotification(context, transaction, [toShift.userId], {
      title: `${user.name} wants to swap`,
      body: `Their ${formatShift(fromShift, org.timezone)} for your ${formatShift(toShift, org.timezone)}.`,
      link: SWAPS_LINK,
    });
    return writeSwap(context, transaction, createSwapRequest(id, terms, now));
  });
