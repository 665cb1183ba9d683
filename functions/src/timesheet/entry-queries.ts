import { sortBy } from '@shiftlark/domain/common';
import type { DateRange } from '@shiftlark/domain/time';
import type { TimesheetEntry } from '@shiftlark/domain/timesheet';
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

export function queryUserEntries(
  { db }: OrgContext,
  userId: string,
): EntryQuery {
  return db.timesheetEntries.where('userId', '==', userId);
}
