import {
  countDecidableItems,
  listDecidableItems,
} from '../approvals/decidable-items';
import type { RequestContext } from '../context';
import { listPage } from '../db/pagination';
import { countRecords } from '../db/read';
import type { Handler } from '../http/handler';
import { queryUserEntries, type EntryQuery } from './entry-queries';
import { toRejectedEvent } from './event-views';

function queryTeamQueue({ db, user }: RequestContext): EntryQuery {
  return db.timesheetEntries
    .where('userSiteIds', 'array-contains-any', user.siteIds)
    .where('needsReview', '==', true);
}

/** Oldest first. The caller's own entries are omitted while another manager can decide them. */
export const listTimesheetApprovals: Handler<'listTimesheetApprovals'> = async (
  context,
  { cursor, pageSize },
) => {
  const { user } = context;
  if (user.siteIds.length === 0) return { items: [], nextCursor: null };
  return listDecidableItems(context, queryTeamQueue(context), {
    orderField: 'start',
    direction: 'asc',
    cursor,
    pageSize,
  });
};

export async function countTimesheetApprovals(
  context: RequestContext,
): Promise<number> {
  const { user } = context;
  if (user.siteIds.length === 0) return 0;
  const [teamCount, ownCount] = await Promise.all([
    countRecords(queryTeamQueue(context)),
    countRecords(
      queryUserEntries(context, user.id).where('needsReview', '==', true),
    ),
  ]);
  return countDecidableItems(context, teamCount, ownCount);
}

/** The team's entries that await a reply or a finish time, oldest first. */
export const listQueriedEntries: Handler<'listQueriedEntries'> = async (
  { db, user },
  { cursor },
) => {
  if (user.siteIds.length === 0) return { items: [], nextCursor: null };
  const query = db.timesheetEntries
    .where('userSiteIds', 'array-contains-any', user.siteIds)
    .where('status', '==', 'queried');
  return listPage(query, { orderField: 'start', direction: 'asc', cursor });
};

/** Newest first. */
export const listRejectedClockEvents: Handler<
  'listRejectedClockEvents'
> = async ({ db, user }, { cursor }) => {
  if (user.siteIds.length === 0) return { items: [], nextCursor: null };
  const query = db.clockEvents
    .where('userSiteIds', 'array-contains-any', user.siteIds)
    .where('syncState', '==', 'rejected');
  const { items, nextCursor } = await listPage(query, {
    orderField: 'receivedAt',
    cursor,
  });
  return { items: items.map(toRejectedEvent), nextCursor };
};
