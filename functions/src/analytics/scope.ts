import {
  getPageRange,
  type HoursFilter,
  type RangePage,
} from '@shiftlark/domain/analytics';
import { indexById } from '@shiftlark/domain/common';
import { sharesSite, type User } from '@shiftlark/domain/org';
import { addDays, type DateRange } from '@shiftlark/domain/time';
import type { RequestContext } from '../context';
import { countRecords, listRecordsByIds } from '../db/read';
import { getTeamUser, resolveSiteIds } from '../org/team';

/** The records that a report may read, after access checks. */
export interface ReportScope {
  range: DateRange;
  /** `null` for the whole organisation, which only admin routes may request. */
  siteIds: string[] | null;
  userId?: string | undefined;
}

export interface TeamScope extends ReportScope {
  siteIds: string[];
}

/** Throws `not_found` if `siteId` or `userId` is outside the caller's team. */
export async function resolveTeamScope(
  context: RequestContext,
  { startDate, endDate, siteId, userId }: HoursFilter,
): Promise<TeamScope> {
  const siteIds = resolveSiteIds(context, siteId);
  if (userId !== undefined) await getTeamUser(context, userId);
  return { range: { startDate, endDate }, siteIds, userId };
}

/** Reads those of `userIds`, in any status, whom a report of `scope` may name. */
export async function loadTeamUsers(
  { db, user: caller }: RequestContext,
  { siteIds }: ReportScope,
  userIds: readonly string[],
): Promise<Map<string, User>> {
  const users = await listRecordsByIds(db.users, userIds);
  return indexById(
    users.filter((user) => siteIds === null || sharesSite(caller, user)),
  );
}

async function countScopeUsers(
  { db }: RequestContext,
  { siteIds, userId }: ReportScope,
): Promise<number> {
  if (userId !== undefined || siteIds?.length === 0) return 1;
  return countRecords(
    siteIds
      ? db.users.where('siteIds', 'array-contains-any', siteIds)
      : db.users,
  );
}

/** Calls `loadData` with `scope` narrowed to the leading dates that fit in one request. */
export async function loadRangePage<Scope extends ReportScope, Data>(
  context: RequestContext,
  scope: Scope,
  loadData: (context: RequestContext, pageScope: Scope) => Promise<Data>,
): Promise<RangePage<Data>> {
  const range = getPageRange(
    scope.range,
    await countScopeUsers(context, scope),
  );
  return {
    data: await loadData(context, { ...scope, range }),
    nextStartDate:
      range.endDate < scope.range.endDate ? addDays(range.endDate, 1) : null,
  };
}
