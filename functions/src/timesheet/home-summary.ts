import { getWeekStart } from '@shiftlark/domain/time';
import {
  summarizeAttendance,
  type AttendanceSummary,
  type TimesheetSummary,
} from '@shiftlark/domain/timesheet';
import type { RequestContext } from '../context';
import { countRecords, findRecord, listRecords } from '../db/read';
import { listAttendanceRows } from './attendance';
import { queryUserEntries } from './entry-queries';

export { countTimesheetApprovals } from './approval-queue';

export async function getTimesheetSummary(
  context: RequestContext,
): Promise<TimesheetSummary> {
  const { db, user, today } = context;
  const weekStart = getWeekStart(today);
  const queriedEntries = queryUserEntries(context, user.id)
    .where('status', '==', 'queried')
    .orderBy('start');
  const [total, queriedCount, [oldestEntry]] = await Promise.all([
    findRecord(db.weeklyTotals.doc(`${user.id}_${weekStart}`)),
    countRecords(queriedEntries),
    listRecords(queriedEntries.limit(1)),
  ]);
  return {
    weekStart,
    workedMin: total?.workedMin ?? 0,
    queriedCount,
    queriedEntryId: oldestEntry?.id ?? null,
  };
}

export async function getAttendanceSummary(
  context: RequestContext,
): Promise<AttendanceSummary> {
  const { siteIds } = context.user;
  return summarizeAttendance(
    await listAttendanceRows(context, siteIds),
    siteIds,
  );
}
