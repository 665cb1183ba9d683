import {
  groupBy,
  sortBy,
  sortByName,
  sumBy,
  type UserSummary,
} from '../common';
import type { Interval, LocalDate } from '../time';
import type { TimesheetEntry } from '../timesheet';
import type { HoursReport, HoursRow, HoursTotals } from './types';

export const HOURS_ENTRY_FIELDS = [
  'userId',
  'siteId',
  'date',
  'status',
  'workedMin',
] as const;
export type HoursEntry = Pick<
  TimesheetEntry,
  (typeof HOURS_ENTRY_FIELDS)[number]
>;

export interface HoursShift extends Interval {
  id: string;
  userId: string;
  siteId: string;
  /** The local date of `start`. */
  date: LocalDate;
  scheduledMin: number;
}

type HoursRecord = HoursEntry | HoursShift;

export function sumHours(rows: readonly HoursTotals[]): HoursTotals {
  return {
    workedMin: sumBy(rows, (row) => row.workedMin),
    approvedMin: sumBy(rows, (row) => row.approvedMin),
    pendingMin: sumBy(rows, (row) => row.pendingMin),
    queriedMin: sumBy(rows, (row) => row.queriedMin),
    scheduledMin: sumBy(rows, (row) => row.scheduledMin),
  };
}

export function sumHoursRecords(records: readonly HoursRecord[]): HoursTotals {
  const totals = sumHours([]);
  for (const record of records) {
    if ('scheduledMin' in record) {
      totals.scheduledMin += record.scheduledMin;
    } else if (record.status !== 'running') {
      totals.workedMin += record.workedMin;
      totals[`${record.status}Min`] += record.workedMin;
    }
  }
  return totals;
}

export function getUnapprovedMinutes({
  pendingMin,
  queriedMin,
}: HoursTotals): number {
  return pendingMin + queriedMin;
}

/** Equal names are ordered by id, so that the order does not depend on paging. */
export function sortUserRows<Row extends UserSummary>(
  rows: readonly Row[],
): Row[] {
  return sortByName(
    sortBy(rows, ({ id }) => id),
    ({ name }) => name,
  );
}

/** Combines the rows that share an id. Fields that `sumGroup` does not return come from the last row. */
export function mergeRows<Row extends HoursRow>(
  rows: readonly Row[],
  sumGroup: (group: Row[]) => HoursTotals = sumHours,
): Row[] {
  return [...groupBy(rows, ({ id }) => id).values()].flatMap((group) =>
    group.slice(-1).map((row) => ({ ...row, ...sumGroup(group) })),
  );
}

/** A record whose user is missing from `teamUsersById` counts in every total but gets no user row. */
export function buildHoursReport(
  records: readonly HoursRecord[],
  teamUsersById: ReadonlyMap<string, UserSummary>,
  formerSiteEntries: readonly HoursEntry[] = [],
): HoursReport {
  const buildRows = (field: 'date' | 'siteId' | 'userId') =>
    [...groupBy(records, (record) => record[field])].map(([id, group]) => ({
      id,
      ...sumHoursRecords(group),
    }));
  return {
    totals: sumHoursRecords(records),
    dates: sortBy(buildRows('date'), ({ id }) => id),
    sites: sortBy(buildRows('siteId'), ({ id }) => id),
    users: sortUserRows(
      buildRows('userId').flatMap((row) => {
        const user = teamUsersById.get(row.id);
        return user ? { ...row, name: user.name } : [];
      }),
    ),
    outsideTeam: sumHoursRecords(
      records.filter(({ userId }) => !teamUsersById.has(userId)),
    ),
    formerSitesMin: sumHoursRecords(formerSiteEntries).workedMin,
  };
}

/** `reports` cover consecutive ranges, oldest first. */
export function mergeHoursReports(
  reports: readonly HoursReport[],
): HoursReport {
  return {
    totals: sumHours(reports.map(({ totals }) => totals)),
    dates: reports.flatMap(({ dates }) => dates),
    sites: sortBy(
      mergeRows(reports.flatMap(({ sites }) => sites)),
      ({ id }) => id,
    ),
    users: sortUserRows(mergeRows(reports.flatMap(({ users }) => users))),
    outsideTeam: sumHours(reports.map(({ outsideTeam }) => outsideTeam)),
    formerSitesMin: sumBy(reports, (report) => report.formerSitesMin),
  };
}
