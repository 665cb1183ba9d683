import type { Page } from '@shiftlark/domain/common';
import type { Query } from 'firebase-admin/firestore';
import type { RequestContext } from '../context';
import { listPage } from '../db/pagination';
import { isSoleManager } from './authorize-decision';

/** Reads one page of an approval queue, without the caller's own items unless they are the sole manager. */
export async function listDecidableItems<
  Item extends { id: string; userId: string },
>(
  context: RequestContext,
  query: Query<Item, Item>,
  options: Parameters<typeof listPage<Item>>[1],
): Promise<Page<Item>> {
  return (await isSoleManager(context))
    ? listPage(query, options)
    : listPage(query.where('userId', '!=', context.user.id), {
        ...options,
        hasOtherInequality: true,
      });
}

/** Returns the total of `listDecidableItems`. `teamCount` includes `ownCount`. */
export async function countDecidableItems(
  context: RequestContext,
  teamCount: number,
  ownCount: number,
): Promise<number> {
  return ownCount === 0 || (await isSoleManager(context))
    ? teamCount
    : Math.max(0, teamCount - ownCount);
}
