import type { HoursShift } from '@shiftlark/domain/analytics';
import { groupBy } from '@shiftlark/domain/common';
import { toInterval, toLocalDate } from '@shiftlark/domain/time';
import type { TimesheetEntry } from '@shiftlark/domain/timesheet';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import pMap from 'p-map';
import type { OrgContext } from '../context';
import { filterByStart } from '../rota/shift-queries';
import type { ReportScope } from './scope';

const SCOPE_QUERY_CONCURRENCY = 20;

/** Concatenates the results of `listScopeRecords` for each of `scopes`. */
export async function listAcrossScopes<Item>(
  scopes: ReportScope[],
  listScopeRecords: (scope: ReportScope) => Promise<Item[]>,
): Promise<Item[]> {
  const results = await pMap(scopes, listScopeRecords, {
    concurrency: SCOPE_QUERY_CONCURRENCY,
  });
  return results.flat();
}

/** Returns `null` for a scope with no sites, which Firestore cannot query. */
function restrictToScope(
  query: Query,
  { siteIds, userId }: ReportScope,
): Query | null {
  if (siteIds?.length === 0) return null;
  const siteQuery = siteIds ? query.where('siteId', 'in', siteIds) : query;
  return userId === undefined
    ? siteQuery
    : siteQuery.where('userId', '==', userId);
}

/** Matches entries in every status, void ones included. */
export function queryScopeEntries(
  { db }: OrgContext,
  scope: ReportScope,
): Query | null {
  const { startDate, endDate } = scope.range;
  return restrictToScope(
    db.timesheetEntries
      .where('date', '>=', startDate)
      .where('date', '<=', endDate),
    scope,
  );
}

export function queryScopeShifts(
  { db, org }: OrgContext,
  scope: ReportScope,
): Query | null {
  return restrictToScope(
    filterByStart(
      db.shifts.where('status', '==', 'published'),
      toInterval(scope.range, org.timezone),
    ),
    scope,
  );
}

/** Streams the projection, so that each snapshot can be garbage-collected once it is decoded. */
async function listFields<
  StoredRecord,
  Field extends keyof StoredRecord & string,
>(
  query: Query | null,
  fields: readonly Field[],
): Promise<Pick<StoredRecord, Field>[]> {
  const records: Pick<StoredRecord, Field>[] = [];
  if (!query) return records;
  const snapshots = query.select(...fields).stream() as AsyncIterable<unknown>;
  for await (const snapshot of snapshots)
    records.push((snapshot as QueryDocumentSnapshot<StoredRecord>).data());
  return records;
}

export function listScopeEntries<Field extends keyof TimesheetEntry>(
  context: OrgContext,
  scope: ReportScope,
  fields: readonly Field[],
): Promise<Pick<TimesheetEntry, Field>[]> {
  return listFields<TimesheetEntry, Field>(
    queryScopeEntries(context, scope),
    fields,
  );
}

export async function listScopeShifts(
  context: OrgContext,
  scope: ReportScope,
): Promise<HoursShift[]> {
  const shifts = await listFields<
    HoursShift,
    Exclude<keyof HoursShift, 'date'>
  >(queryScopeShifts(context, scope), [
    'id',
    'userId',
    'siteId',
    'start',
    'end',
    'scheduledMin',
  ]);
  // Many shifts share a start, and time zone conversion is slow.
  return [...groupBy(shifts, ({ start }) => start)].flatMap(
    ([start, group]) => {
      const date = toLocalDate(start, context.org.timezone);
      return group.map((shift) => ({ ...shift, date }));
    },
  );
}
