import type { Page } from '@shiftlark/domain/common';
import type { Query } from 'firebase-admin/firestore';
import type { RequestContext } from '../context';
import { listPage } from '../db/pagination';
import { isSoleManager } from './authorize-decision';

/** Reads one page of an approval queue, without the caller's own items unless they are the sole manager. */
export async function listDecidableItems<Item extends object>(
  context: RequestContext,
  query: Query<Item, Item>,
  options: Parameters<typeof listPage<Item>>[1],
  isOwnItem: (item: Item) => boolean,
): Promise<Page<Item>> {
  const page = await listPage(query, options);
  if (!page.items.some(isOwnItem) || (await isSoleManager(context)))
    return page;
  const items = page.items.filter((item) => !isOwnItem(item));
  // The app displays an empty page as an empty queue.
  return items.length === 0 && page.nextCursor
    ? listDecidableItems(
        context,
        query,
        { ...options, cursor: page.nextCursor },
        isOwnItem,
      )
    : { ...page, items };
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
