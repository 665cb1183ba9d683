import { getUnexpiredWorkPeriod, type OpenWorkPeriod } from '../clock';
import {
  groupBy,
  normalizeSearchText,
  removeDuplicates,
  sortBy,
} from '../common';
import { hasAbsenceOverlap, type Absence } from '../leave';
import { sharesSite } from '../org';
import { addMinutes, diffMinutes, type Instant, type Interval } from '../time';

/** One user's clock state as managers see it. */
export interface AttendanceRecord {
  userId: string;
  userName: string;
  workPeriod:
    | (OpenWorkPeriod & {
        entryId: string;
        siteName: string;
        isSelfReported: boolean;
      })
    | null;
  lastClockOutAt: Instant | null;
  revision: number;
}

export interface DueShift extends Interval {
  userId: string;
  userName: string;
  siteId: string;
}

export interface AttendanceChanges {
  records: AttendanceRecord[];
  /** The `updatedAfter` of the next request. */
  cursor: Instant;
}

export interface AttendanceSnapshot extends AttendanceChanges {
  /** The published shifts that are running or start soon. */
  shifts: DueShift[];
  absences: Absence[];
}

/** In display order. `late` means due but not in. */
export const ATTENDANCE_STATUSES = [
  'in',
  'on_break',
  'late',
  'absent',
] as const;
export type AttendanceStatus = (typeof ATTENDANCE_STATUSES)[number];

export interface AttendanceRow {
  userId: string;
  userName: string;
  status: AttendanceStatus;
  /** Where the user is or is due; every site of an absent user. */
  siteIds: string[];
  /** Set for `in` and `on_break`. */
  workPeriod: AttendanceRecord['workPeriod'];
  /** The running shift; always set for `late`. */
  shift: DueShift | null;
  /** Set for `absent`. */
  absence: Absence | null;
}

export interface AttendanceSummary {
  /** Includes the users on a break. */
  inCount: number;
  lateCount: number;
}

/** Returns one row per user who is clocked in, due or absent at `now`, by status and then by name. */
export function buildAttendanceRows(
  { records, shifts, absences }: Omit<AttendanceSnapshot, 'cursor'>,
  now: Instant,
  timezone: string,
): AttendanceRow[] {
  const currentMinute = { start: now, end: addMinutes(now, 1) };
  const runningShifts = shifts.filter(
    ({ start, end }) => start <= now && now < end,
  );
  const currentAbsences = absences.filter((absence) =>
    hasAbsenceOverlap(absence, currentMinute, timezone),
  );
  const getUserId = ({ userId }: { userId: string }) => userId;
  const recordsByUserId = groupBy(
    sortBy(records, ({ revision }) => -revision),
    getUserId,
  );
  const shiftsByUserId = groupBy(runningShifts, getUserId);
  const absencesByUserId = groupBy(
    sortBy(currentAbsences, ({ kind }) => (kind === 'sickness' ? 0 : 1)),
    getUserId,
  );

  function buildRow(userId: string): AttendanceRow | [] {
    const record = recordsByUserId.get(userId)?.[0];
    const shift = shiftsByUserId.get(userId)?.[0] ?? null;
    const absence = absencesByUserId.get(userId)?.[0];
    const row = { userId, shift, workPeriod: null, absence: null };
    if (record?.workPeriod && getUnexpiredWorkPeriod(record.workPeriod, now)) {
      const { userName, workPeriod } = record;
      return {
        ...row,
        userName,
        workPeriod,
        siteIds: [workPeriod.siteId],
        status: workPeriod.breakStartedAt ? 'on_break' : 'in',
      };
    }
    if (absence)
      return {
        ...row,
        userName: absence.userName,
        absence,
        siteIds: absence.siteIds,
        status: 'absent',
      };
    if (!shift) return [];
    // A clock-out in the second half of the shift is an early finish; an earlier one leaves the user due.
    const attendedMin = diffMinutes(
      shift.start,
      record?.lastClockOutAt ?? shift.start,
    );
    if (2 * attendedMin >= diffMinutes(shift.start, shift.end)) return [];
    return {
      ...row,
      userName: shift.userName,
      siteIds: [shift.siteId],
      status: 'late',
    };
  }

  const userIds = removeDuplicates(
    [...records, ...runningShifts, ...currentAbsences].map(getUserId),
  );
  const keyedRows = userIds
    .flatMap(buildRow)
    .map((row) => ({ row, name: normalizeSearchText(row.userName) }));
  return sortBy(
    keyedRows,
    ({ row }) => ATTENDANCE_STATUSES.indexOf(row.status),
    ({ name }) => name,
  ).map(({ row }) => row);
}

export function summarizeAttendance(
  rows: AttendanceRow[],
  siteIds: string[],
): AttendanceSummary {
  const siteRows = rows.filter((row) => sharesSite(row, { siteIds }));
  return {
    inCount: siteRows.filter(({ workPeriod }) => workPeriod !== null).length,
    lateCount: siteRows.filter(({ status }) => status === 'late').length,
  };
}
