import { sortBy, splitIntoChunks } from '@shiftlark/domain/common';
import { MAX_SITES_PER_USER } from '@shiftlark/domain/org';
import type { DateRange } from '@shiftlark/domain/time';
import {
  isClosedEntry,
  type ClosedEntry,
  type TimesheetEntry,
} from '@shiftlark/domain/timesheet';
import type { Query } from 'firebase-admin/firestore';
import type { OrgContext } from '../context';
import { listRecords } from '../db/read';

export type EntryQuery = Query<TimesheetEntry, TimesheetEntry>;

/** Returns the entries of `query` dated in `range`, oldest first, including running and void ones. */
export async function listEntriesInRange(
  query: EntryQuery,
  { startDate, endDate }: DateRange,
): Promise<TimesheetEntry[]> {
  const entries = await listRecords(
    query.where('date', '>=', startDate).where('date', '<=', endDate),
  );
  return sortBy(entries, ({ start }) => start);
}

function selectCountedEntries(entries: TimesheetEntry[]): ClosedEntry[] {
  return entries.filter(isClosedEntry).filter(({ isVoid }) => !isVoid);
}

export function queryUserEntries(
  { db }: OrgContext,
  userId: string,
): EntryQuery {
  return db.timesheetEntries.where('userId', '==', userId);
}

/** Returns the entries of `userId` dated in `range`, oldest first, excluding running and void ones. */
export async function listUserEntries(
  context: OrgContext,
  userId: string,
  range: DateRange,
): Promise<ClosedEntry[]> {
  return selectCountedEntries(
    await listEntriesInRange(queryUserEntries(context, userId), range),
  );
}

/** Returns the entries worked at `siteIds` and dated in `range`, oldest first, excluding running and void ones. */
export async function listSiteEntries(
  { db }: OrgContext,
  siteIds: readonly string[],
  range: DateRange,
): Promise<ClosedEntry[]> {
  const chunks = await Promise.all(
    splitIntoChunks(siteIds, MAX_SITES_PER_USER).map((chunk) =>
      listEntriesInRange(
        db.timesheetEntries.where('siteId', 'in', chunk),
        range,
      ),
    ),
  );
  return sortBy(selectCountedEntries(chunks.flat()), ({ start }) => start);
}
