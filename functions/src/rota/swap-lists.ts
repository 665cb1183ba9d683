import type { UserSummary } from '@shiftlark/domain/common';
import {
  assessSwap,
  isSwapPending,
  type Schedule,
  type SwapRequest,
  type SwapRow,
} from '@shiftlark/domain/rota';
import {
  canReadSwapUser,
  HIDDEN_USER_NAME,
  queryDecidableSwaps,
} from '../approvals/swap-deciders';
import type { RequestContext } from '../context';
import type { SwapApprovalRecord } from '../db/collections/derived';
import { listPage } from '../db/pagination';
import { listRecordsByIds } from '../db/read';
import type { Handler } from '../http/handler';
import { loadUpcomingSchedule, toSchedules } from './derived-schedules';

const SWAP_PAGE_SIZE = 15;

/** Adds to `swap` the names in `users`, and an assessment for each of `schedules`. */
function toSwapRow(
  swap: SwapRequest,
  users: UserSummary[],
  schedules: Schedule[],
): SwapRow {
  const getName = (userId: string) =>
    users.find(({ id }) => id === userId)?.name ?? HIDDEN_USER_NAME;
  return {
    ...swap,
    fromUserName: getName(swap.fromUserId),
    toUserName: getName(swap.toUserId),
    assessments: schedules.map((schedule) => ({
      ...assessSwap(schedule, swap),
      userId: schedule.user.id,
    })),
  };
}

export const listSwaps: Handler<'listSwaps'> = async (context, { cursor }) => {
  const { db, user, now } = context;
  const { items: swaps, nextCursor } = await listPage(
    db.swapRequests.where('userIds', 'array-contains', user.id),
    { orderField: 'createdAt', cursor, pageSize: SWAP_PAGE_SIZE },
  );
  const pendingSwaps = swaps.filter((swap) => isSwapPending(swap, now));
  const [users, schedule] = await Promise.all([
    listRecordsByIds(
      db.users,
      swaps.flatMap(({ userIds }) => userIds),
    ),
    pendingSwaps.length > 0
      ? loadUpcomingSchedule(
          context,
          user.id,
          pendingSwaps.flatMap(({ fromShift, toShift }) => [
            fromShift,
            toShift,
          ]),
        )
      : null,
  ]);
  return {
    items: swaps.map((swap) =>
      toSwapRow(
        swap,
        users,
        schedule && pendingSwaps.includes(swap) ? [schedule] : [],
      ),
    ),
    nextCursor,
  };
};

function toApprovalRow(
  context: RequestContext,
  {
    schedulesByUserId,
    approvalSiteIds: _approvalSiteIds,
    managerKey: _managerKey,
    deleteAt: _deleteAt,
    ...swap
  }: SwapApprovalRecord,
): SwapRow {
  const copies = swap.userIds
    .flatMap((userId) => schedulesByUserId[userId] ?? [])
    .filter((copy) => canReadSwapUser(context.user, swap, copy));
  return toSwapRow(
    swap,
    copies,
    toSchedules(context, copies, [swap.fromShift, swap.toShift]),
  );
}

export const listSwapApprovals: Handler<'listSwapApprovals'> = async (
  context,
  { cursor },
) => {
  if (context.user.siteIds.length === 0) return { items: [], nextCursor: null };
  const { items, nextCursor } = await listPage(
    await queryDecidableSwaps(context),
    {
      orderField: 'expiresAt',
      direction: 'asc',
      cursor,
      pageSize: SWAP_PAGE_SIZE,
      hasOtherInequality: true,
    },
  );
  return {
    items: items.map((record) => toApprovalRow(context, record)),
    nextCursor,
  };
};
