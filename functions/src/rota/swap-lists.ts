import { indexById } from '@shiftlark/domain/common';
import {
  assessSwap,
  getSwapSides,
  isSwapPending,
  type SwapRequest,
  type SwapRow,
} from '@shiftlark/domain/rota';
import { listDecidableItems } from '../approvals/decidable-items';
import type { RequestContext } from '../context';
import { listPage } from '../db/pagination';
import { listRecordsByIds } from '../db/read';
import type { Handler } from '../http/handler';
import { loadSparseSchedules } from './schedules';
import { queryAcceptedSwaps } from './swap-queries';

const SWAP_PAGE_SIZE = 15;

/** Adds names to `swaps`, and to the pending ones the assessments of the users that `isAssessed` selects. */
async function toSwapRows(
  context: RequestContext,
  swaps: SwapRequest[],
  isAssessed: (userId: string) => boolean,
): Promise<SwapRow[]> {
  const users = await listRecordsByIds(
    context.db.users,
    swaps.flatMap(({ userIds }) => userIds),
  );
  const usersById = indexById(users);
  const pendingSwaps = swaps.filter((swap) => isSwapPending(swap, context.now));
  const schedules = await loadSparseSchedules(
    context,
    pendingSwaps.length > 0 ? users.filter(({ id }) => isAssessed(id)) : [],
    (userId) =>
      pendingSwaps
        .filter(({ userIds }) => userIds.includes(userId))
        .map((swap) => getSwapSides(swap, userId).receivedShift),
  );
  return swaps.map((swap) => ({
    ...swap,
    fromUserName: usersById.get(swap.fromUserId)?.name ?? '',
    toUserName: usersById.get(swap.toUserId)?.name ?? '',
    assessments: schedules
      .filter(
        ({ user }) =>
          pendingSwaps.includes(swap) && swap.userIds.includes(user.id),
      )
      .map((schedule) => ({
        ...assessSwap(schedule, swap),
        userId: schedule.user.id,
      })),
  }));
}

export const listSwaps: Handler<'listSwaps'> = async (context, { cursor }) => {
  const { db, user } = context;
  const { items, nextCursor } = await listPage(
    db.swapRequests.where('userIds', 'array-contains', user.id),
    { orderField: 'createdAt', cursor, pageSize: SWAP_PAGE_SIZE },
  );
  return {
    items: await toSwapRows(context, items, (userId) => userId === user.id),
    nextCursor,
  };
};

export const listSwapApprovals: Handler<'listSwapApprovals'> = async (
  context,
  { cursor },
) => {
  const { user } = context;
  if (user.siteIds.length === 0) return { items: [], nextCursor: null };
  const page = await listDecidableItems(
    context,
    queryAcceptedSwaps(context),
    {
      orderField: 'expiresAt',
      direction: 'asc',
      cursor,
      pageSize: SWAP_PAGE_SIZE,
    },
    ({ userIds }) => userIds.includes(user.id),
  );
  return { ...page, items: await toSwapRows(context, page.items, () => true) };
};
