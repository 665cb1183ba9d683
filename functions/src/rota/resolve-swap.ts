import { ApiError, assertNoViolation } from '@shiftlark/api';
import { indexById } from '@shiftlark/domain/common';
import { sharesSite, type User } from '@shiftlark/domain/org';
import {
  assessSwap,
  findGivenShift,
  formatShift,
  getSwapSides,
  getSwapState,
  isSwapPending,
  type Schedule,
  type Shift,
  type SwapRequest,
} from '@shiftlark/domain/rota';
import {
  authorizeSwapDecision,
  canReadSwapUser,
  HIDDEN_USER_NAME,
  listApprovalSiteIds,
} from '../approvals/swap-deciders';
import type { RequestContext } from '../context';
import { createNotFoundError, getRecord, listRecordsByIds } from '../db/read';
import {
  runScheduleTransaction,
  type ScheduleTransaction,
} from '../derived/schedule-transaction';
import type { Handler } from '../http/handler';
import { notifyUsers } from '../notifications/notify-users';
import { listSiteManagers } from '../org/team';
import { sendRotaNotification, SWAPS_LINK } from './rota-notifications';
import { getShiftWeeks } from './schedule-ranges';
import { getUserSchedule, loadSchedule, loadSchedules } from './schedules';
import { listPendingSwaps } from './swap-queries';
import { transferShift } from './transfer-shift';
import { rejectSwapsOfShifts, writeSwap } from './write-swap';

function createNotPendingError(
  { now }: RequestContext,
  swap: SwapRequest,
): ApiError {
  const state = getSwapState(swap, now);
  return new ApiError('swap_not_pending', `The swap's state is ${state}`, {
    state,
  });
}

/** Tells the managers who can see `swap` that the caller has accepted it. */
async function notifySwapManagers(
  context: RequestContext,
  transaction: ScheduleTransaction,
  swap: SwapRequest,
): Promise<void> {
  const { db, org, user } = context;
  const users = await listRecordsByIds(db.users, swap.userIds);
  const managers = await listSiteManagers(
    context,
    listApprovalSiteIds(swap, users),
  );
  for (const manager of managers) {
    if (manager.id === swap.fromUserId) continue;
    const name = canReadSwapUser(manager, swap, user)
      ? user.name
      : HIDDEN_USER_NAME;
    notifyUsers(context, transaction, [manager.id], {
      category: 'approvals',
      title: 'Swap to approve',
      body: `${name} has agreed to take ${formatShift(swap.fromShift, org.timezone)}.`,
      link: { screen: 'Approvals', params: { tab: 'swaps' } },
      areas: ['rota'],
    });
  }
}

export const answerSwap: Handler<'answerSwap'> = (
  context,
  { swapId, status },
) =>
  runScheduleTransaction(context, async (transaction) => {
    const { db, org, user, now } = context;
    const swap = await getRecord(
      db.swapRequests.doc(swapId),
      ({ toUserId }) => toUserId === user.id,
      transaction,
    );
    if (swap.status === status) return swap;
    if (getSwapState(swap, now) !== 'proposed')
      throw createNotPendingError(context, swap);

    const shiftText = formatShift(swap.fromShift, org.timezone);
    if (status === 'accepted') {
      assertNoViolation(
        assessSwap(await loadSchedule(context, user, [swap.fromShift]), swap)
          .blocker,
      );
      await notifySwapManagers(context, transaction, swap);
    }
    sendRotaNotification(context, transaction, [swap.fromUserId], {
      title: `${user.name} ${status} your swap`,
      body: `You’re still working ${shiftText}${status === 'accepted' ? ' until a manager approves it' : ''}.`,
      link: SWAPS_LINK,
    });
    return writeSwap(context, transaction, { ...swap, status });
  });

export const withdrawSwap: Handler<'withdrawSwap'> = (context, { swapId }) =>
  runScheduleTransaction(context, async (transaction) => {
    const { db, org, user, now } = context;
    const swap = await getRecord(
      db.swapRequests.doc(swapId),
      ({ fromUserId }) => fromUserId === user.id,
      transaction,
    );
    if (swap.status === 'withdrawn') return swap;
    if (!isSwapPending(swap, now)) throw createNotPendingError(context, swap);
    sendRotaNotification(context, transaction, [swap.toUserId], {
      title: `${user.name} withdrew their swap`,
      body: `You’re still working ${formatShift(swap.toShift, org.timezone)}.`,
      link: SWAPS_LINK,
    });
    return writeSwap(context, transaction, { ...swap, status: 'withdrawn' });
  });

function getGivenShift(
  { now }: RequestContext,
  schedule: Schedule<Shift>,
  swap: SwapRequest,
): Shift {
  const shift = findGivenShift(schedule, swap, now);
  if (!shift)
    throw new ApiError(
      'swap_shift_unavailable',
      'A shift differs from the proposal in user, status or times',
    );
  return shift;
}

/** Checks the swap again, exchanges the users of its shifts, and returns the overridden warnings. */
async function exchangeShifts(
  context: RequestContext,
  transaction: ScheduleTransaction,
  swap: SwapRequest,
  users: User[],
) {
  const [schedules, ...pendingSwapLists] = await Promise.all([
    loadSchedules(
      context,
      users,
      getShiftWeeks(context, [swap.fromShift, swap.toShift]),
      transaction,
    ),
    ...swap.userIds.map((userId) =>
      listPendingSwaps(context, userId, transaction),
    ),
  ]);
  const proposer = getUserSchedule(schedules, swap.fromUserId);
  const colleague = getUserSchedule(schedules, swap.toUserId);
  const fromShift = getGivenShift(context, proposer, swap);
  const toShift = getGivenShift(context, colleague, swap);
  const overriddenWarnings = schedules.flatMap((schedule) => {
    const { blocker, warnings } = assessSwap(schedule, swap);
    if (blocker && !canReadSwapUser(context.user, swap, schedule.user))
      throw new ApiError(
        'swap_user_unavailable',
        `User ${schedule.user.id} cannot take the received shift`,
      );
    assertNoViolation(blocker);
    return warnings;
  });

  await transferShift(context, transaction, fromShift, colleague);
  await transferShift(context, transaction, toShift, proposer);
  const otherSwaps = [...indexById(pendingSwapLists.flat()).values()].filter(
    ({ id }) => id !== swap.id,
  );
  rejectSwapsOfShifts(
    context,
    transaction,
    otherSwaps,
    [fromShift.id, toShift.id],
    'shift_reassigned',
  );
  return overriddenWarnings;
}

export const decideSwap: Handler<'decideSwap'> = (
  context,
  { swapId, status, note = '' },
) =>
  runScheduleTransaction(context, async (transaction) => {
    const { db, org, user, now } = context;
    const swap = await getRecord(
      db.swapRequests.doc(swapId),
      () => true,
      transaction,
    );
    const users = await listRecordsByIds(db.users, swap.userIds, transaction);
    if (!sharesSite(user, { siteIds: listApprovalSiteIds(swap, users) }))
      throw createNotFoundError();
    const { deciderName } = swap;
    if (deciderName)
      throw new ApiError('already_decided', `swap.status is ${swap.status}`, {
        deciderName,
      });
    if (!isSwapPending(swap, now)) throw createNotPendingError(context, swap);
    if (swap.status === 'proposed')
      throw new ApiError('swap_not_accepted', 'swap.status is proposed');
    const { isSelfDecision } = await authorizeSwapDecision(context, users);

    const isApproved = status === 'approved';
    const overriddenWarnings = isApproved
      ? await exchangeShifts(context, transaction, swap, users)
      : [];
    for (const userId of swap.userIds) {
      const { givenShift, receivedShift } = getSwapSides(swap, userId);
      sendRotaNotification(context, transaction, [userId], {
        title: `Swap ${status}`,
        body: `You’re ${isApproved ? 'now' : 'still'} working ${formatShift(isApproved ? receivedShift : givenShift, org.timezone)}.`,
        link: SWAPS_LINK,
      });
    }
    return writeSwap(
      context,
      transaction,
      { ...swap, status, deciderName: user.name, decisionNote: note },
      { isSelfDecision, overriddenWarnings },
    );
  });
