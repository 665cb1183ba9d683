import { sortBy, splitIntoChunks } from '@shiftlark/domain/common';
import {
  MAX_SHIFT_MIN,
  type Shift,
  type SiteWeek,
} from '@shiftlark/domain/rota';
import {
  addMinutes,
  getWeekRange,
  toInterval,
  type DateRange,
  type Interval,
} from '@shiftlark/domain/time';
import type { Query, Transaction } from 'firebase-admin/firestore';
import type { OrgContext } from '../context';
import type { ShiftRecord } from '../db/collections/rota';
import { listRecords } from '../db/read';

type ShiftQuery = Query<ShiftRecord, ShiftRecord>;

/** Firestore allows 100 filters and orderings in all, and each value of an `in` filter repeats the query's filters: up to 5 here. */
export const MAX_DISJUNCTION_COUNT = 19;

/** Restricts `query` to the shifts that start in `interval`. */
export function filterByStart(
  query: ShiftQuery,
  { start, end }: Interval,
): ShiftQuery {
  return query.where('start', '>=', start).where('start', '<', end);
}

/** The lower bound on `start` keeps the index scan independent of history. */
function listOverlappingShifts(
  query: ShiftQuery,
  { start, end }: Interval,
  transaction?: Transaction,
): Promise<Shift[]> {
  const boundedQuery = filterByStart(query, {
    start: addMinutes(start, -MAX_SHIFT_MIN),
    end,
  });
  return listRecords(
    boundedQuery.where('end', '>', start).orderBy('start').orderBy('end'),
    transaction,
  );
}

async function listShiftsByField(
  query: ShiftQuery,
  field: 'siteId' | 'userId',
  ids: readonly string[],
  interval: Interval,
  transaction?: Transaction,
): Promise<Shift[]> {
  const chunks = await Promise.all(
    splitIntoChunks(ids, MAX_DISJUNCTION_COUNT).map((chunk) =>
      listOverlappingShifts(
        query.where(field, 'in', chunk),
        interval,
        transaction,
      ),
    ),
  );
  return sortBy(chunks.flat(), ({ start }) => start);
}

export function queryUserShifts(
  { db }: OrgContext,
  userId: string,
): ShiftQuery {
  return db.shifts
    .where('userId', '==', userId)
    .where('status', '==', 'published');
}

/** Returns the published shifts of `userId` that overlap `interval`, ordered by start. */
export function listUserShifts(
  context: OrgContext,
  userId: string,
  interval: Interval,
  transaction?: Transaction,
): Promise<Shift[]> {
  return listOverlappingShifts(
    queryUserShifts(context, userId),
    interval,
    transaction,
  );
}

/** Returns the published shifts at `siteIds` that overlap `interval`, ordered by start. Each has a `userId`. */
export function listSiteShifts(
  { db }: OrgContext,
  siteIds: readonly string[],
  interval: Interval,
  transaction?: Transaction,
): Promise<Shift[]> {
  return listShiftsByField(
    db.shifts.where('status', '==', 'published'),
    'siteId',
    siteIds,
    interval,
    transaction,
  );
}

/** Returns the open shifts at `siteIds` that overlap `interval`, ordered by start. */
export function listSiteOpenShifts(
  { db }: OrgContext,
  siteIds: readonly string[],
  interval: Interval,
): Promise<Shift[]> {
  return listShiftsByField(
    db.shifts.where('status', '==', 'open'),
    'siteId',
    siteIds,
    interval,
  );
}

/** Returns the drafts and published shifts of `userIds`, at every site, that overlap `interval`, ordered by start. */
export async function listAssignedShifts(
  { db }: OrgContext,
  userIds: readonly string[],
  interval: Interval,
  transaction?: Transaction,
): Promise<Shift[]> {
  const shifts = await listShiftsByField(
    db.shifts,
    'userId',
    userIds,
    interval,
    transaction,
  );
  return shifts.filter(({ status }) => status !== 'cancelled');
}

/** Matches the drafts, published shifts and open shifts of `siteId` that start in `range`. */
export function querySiteRota(
  { db, org }: OrgContext,
  siteId: string,
  range: DateRange,
): ShiftQuery {
  const query = db.shifts
    .where('siteId', '==', siteId)
    .where('cancelledAt', '==', null);
  return filterByStart(query, toInterval(range, org.timezone));
}

export function queryWeekDrafts(
  { db, org }: OrgContext,
  { siteId, weekStart }: SiteWeek,
): ShiftQuery {
  const query = db.shifts
    .where('siteId', '==', siteId)
    .where('status', '==', 'draft');
  return filterByStart(
    query,
    toInterval(getWeekRange(weekStart), org.timezone),
  );
}
