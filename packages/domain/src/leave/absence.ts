import { sortBy, type Area } from '../common';
import {
  addDays,
  hasOverlap,
  listDates,
  toInstant,
  toLocalDate,
  type Interval,
  type LocalDate,
} from '../time';
import type { Absence, LeaveDates, SicknessDates } from './types';

export type DayPart = 'full' | 'morning' | 'afternoon';

export type AbsencePeriod = Pick<
  Absence,
  'startDate' | 'endDate' | 'halfStart' | 'halfEnd'
> &
  Partial<Pick<Absence, 'restoredDates'>>;

/** The areas that display absence. */
export const ABSENCE_AREAS: Area[] = ['leave', 'rota', 'timesheet'];

const MIDDAY = '12:00';
const MIDNIGHT = '00:00';

export function toLeaveAbsence(request: LeaveDates): Absence {
  const {
    id,
    userId,
    userName,
    siteIds,
    type,
    startDate,
    endDate,
    halfStart,
    halfEnd,
    restoredDates,
  } = request;
  return {
    id,
    kind: 'leave',
    type,
    userId,
    userName,
    siteIds,
    startDate,
    endDate,
    halfStart,
    halfEnd,
    restoredDates,
  };
}

/** Returns the last date of sickness, actual or expected; `null` if it is unknown. */
export function getSicknessEndDate(
  {
    endDate,
    expectedReturn,
  }: Pick<SicknessDates, 'endDate' | 'expectedReturn'>,
  today: LocalDate,
): LocalDate | null {
  return (
    endDate ??
    (expectedReturn !== null && expectedReturn > today
      ? addDays(expectedReturn, -1)
      : null)
  );
}

export function toSicknessAbsence(
  report: SicknessDates,
  today: LocalDate,
): Absence {
  const { id, userId, userName, siteIds, startDate } = report;
  return {
    id,
    kind: 'sickness',
    type: 'sickness',
    userId,
    userName,
    siteIds,
    startDate,
    endDate: getSicknessEndDate(report, today),
    halfStart: false,
    halfEnd: false,
    restoredDates: [],
  };
}

/** A return on the first date leaves a report with no days of sickness. */
export function isSicknessWithdrawn({
  startDate,
  endDate,
}: SicknessDates): boolean {
  return endDate !== null && endDate < startDate;
}

/** Returns the approved leave and the sickness in the records, by start date. */
export function toAbsences(
  requests: readonly LeaveDates[],
  reports: readonly SicknessDates[],
  today: LocalDate,
): Absence[] {
  return sortBy(
    [
      ...requests
        .filter(({ status }) => status === 'approved')
        .map(toLeaveAbsence),
      ...reports
        .filter((report) => !isSicknessWithdrawn(report))
        .map((report) => toSicknessAbsence(report, today)),
    ],
    ({ startDate }) => startDate,
  );
}

/** Returns the part of `date` that `period` covers, or `null` if it covers none. */
export function getAbsentDayPart(
  period: AbsencePeriod,
  date: LocalDate,
): DayPart | null {
  const { startDate, endDate, halfStart, halfEnd, restoredDates } = period;
  if (
    date < startDate ||
    (endDate !== null && date > endDate) ||
    restoredDates?.includes(date)
  )
    return null;
  if (halfStart && date === startDate) return 'afternoon';
  return halfEnd && date === endDate ? 'morning' : 'full';
}

/** Returns whether `period` covers any time in `shift`. Half days divide at 12:00 local time. */
export function hasAbsenceOverlap(
  period: AbsencePeriod,
  shift: Interval,
  timezone: string,
): boolean {
  const shiftDates = listDates({
    startDate: toLocalDate(shift.start, timezone),
    endDate: toLocalDate(shift.end, timezone),
  });
  return shiftDates.some((date) => {
    const part = getAbsentDayPart(period, date);
    if (part === null) return false;
    return hasOverlap(shift, {
      start: toInstant({
        date,
        time: part === 'afternoon' ? MIDDAY : MIDNIGHT,
        timezone,
      }),
      end: toInstant(
        part === 'morning'
          ? { date, time: MIDDAY, timezone }
          : { date: addDays(date, 1), time: MIDNIGHT, timezone },
      ),
    });
  });
}

/**
 * Returns whether `period` replaces all of `shift`, which belongs to the date of its start.
 * It is false for the night shift before the first date, and for a shift that spans a half day's midday.
 */
export function coversWholeShift(
  period: AbsencePeriod,
  shift: Interval,
  timezone: string,
): boolean {
  const date = toLocalDate(shift.start, timezone);
  const part = getAbsentDayPart(period, date);
  const midday = toInstant({ date, time: MIDDAY, timezone });
  return (
    part === 'full' ||
    (part === 'morning' && shift.end <= midday) ||
    (part === 'afternoon' && shift.start >= midday)
  );
}
