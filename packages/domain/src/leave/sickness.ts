import { removeDuplicates, sumBy } from '../common';
import {
  addDays,
  isDateInRange,
  type DateRange,
  type LocalDate,
} from '../time';
import { getSicknessEndDate, isSicknessWithdrawn } from './absence';
import { countChargedDays, countDaysInRange } from './leave-days';
import type { LeaveRequest, SicknessReport } from './types';

/** Calendar days of sickness that need no fit note. */
export const SELF_CERTIFICATION_DAY_COUNT = 7;
export const MAX_FIT_NOTE_COUNT = 20;
const MAX_BACKDATED_DAY_COUNT = 365;
const MAX_EXPECTED_RETURN_DAY_COUNT = 366;

export type SicknessViolation =
  | {
      code: 'sickness_already_open' | 'sickness_return_overlap';
      details?: undefined;
    }
  | { code: 'sickness_overlap'; details: { endDate: LocalDate } }
  | {
      code:
        | 'sickness_start_invalid'
        | 'sickness_expected_return_invalid'
        | 'sickness_return_invalid';
      details: DateRange;
    };

/** Approved holiday that falls inside a period of sickness. */
export interface HolidayOverlap {
  dates: LocalDate[];
  days: number;
}

export function getFitNoteDueDate({
  startDate,
}: Pick<SicknessReport, 'startDate'>): LocalDate {
  return addDays(startDate, SELF_CERTIFICATION_DAY_COUNT);
}

/** Returns whether the sickness has reached calendar day 8 and has no fit note. */
export function isFitNoteDue(
  report: SicknessReport,
  today: LocalDate,
): boolean {
  return (
    report.fitNotes.length === 0 &&
    (report.endDate ?? today) >= getFitNoteDueDate(report)
  );
}

/** The range ends tomorrow, so that a user can report on the evening before a shift. */
export function getSicknessStartRange(today: LocalDate): DateRange {
  return {
    startDate: addDays(today, -MAX_BACKDATED_DAY_COUNT),
    endDate: addDays(today, 1),
  };
}

export function getExpectedReturnRange(
  startDate: LocalDate,
  today: LocalDate,
): DateRange {
  return {
    startDate: addDays(startDate, 1),
    endDate: addDays(today, MAX_EXPECTED_RETURN_DAY_COUNT),
  };
}

/** A return on `startDate` closes the report with no days of sickness. */
export function getReturnRange(
  startDate: LocalDate,
  today: LocalDate,
): DateRange {
  return { startDate, endDate: addDays(today, 1) };
}

export function findExpectedReturnViolation(
  {
    startDate,
    expectedReturn,
  }: Pick<SicknessReport, 'startDate' | 'expectedReturn'>,
  today: LocalDate,
): SicknessViolation | null {
  const details = getExpectedReturnRange(startDate, today);
  return expectedReturn === null || isDateInRange(expectedReturn, details)
    ? null
    : { code: 'sickness_expected_return_invalid', details };
}

/** Checks a first or corrected `returnDate` against the user's existing `reports`. */
export function findReturnViolation(
  { id, startDate }: SicknessReport,
  returnDate: LocalDate,
  reports: readonly SicknessReport[],
  today: LocalDate,
): SicknessViolation | null {
  const details = getReturnRange(startDate, today);
  if (!isDateInRange(returnDate, details))
    return { code: 'sickness_return_invalid', details };
  const hasOverlap = reports.some(
    (other) =>
      other.id !== id &&
      !isSicknessWithdrawn(other) &&
      other.startDate < returnDate &&
      (other.endDate ?? startDate) >= startDate,
  );
  return hasOverlap ? { code: 'sickness_return_overlap' } : null;
}

/** Checks a new report against the user's existing `reports`. */
export function findSicknessViolation(
  draft: Pick<SicknessReport, 'startDate' | 'expectedReturn'>,
  reports: readonly SicknessReport[],
  today: LocalDate,
): SicknessViolation | null {
  const startRange = getSicknessStartRange(today);
  if (!isDateInRange(draft.startDate, startRange))
    return { code: 'sickness_start_invalid', details: startRange };
  for (const { endDate } of reports.filter(
    (report) => !isSicknessWithdrawn(report),
  )) {
    if (endDate === null) return { code: 'sickness_already_open' };
    if (endDate >= draft.startDate)
      return { code: 'sickness_overlap', details: { endDate } };
  }
  return findExpectedReturnViolation(draft, today);
}

export function isApprovedHoliday({ type, status }: LeaveRequest): boolean {
  return type === 'holiday' && status === 'approved';
}

/** Sickness with no known end overlaps holiday only up to `today`. */
export function findHolidayOverlap(
  report: SicknessReport,
  requests: readonly LeaveRequest[],
  today: LocalDate,
): HolidayOverlap {
  const range = {
    startDate: report.startDate,
    endDate: getSicknessEndDate(report, today) ?? today,
  };
  const holidays = requests.filter(isApprovedHoliday);
  const chargedDates = removeDuplicates(
    holidays.flatMap((request) => request.chargedDates),
  );
  return {
    dates: chargedDates.filter((date) => isDateInRange(date, range)).sort(),
    days: sumBy(holidays, (request) => countDaysInRange(request, range)),
  };
}

/** Moves those of `dates` that `request` charges to its `restoredDates`. */
export function restoreDates(
  request: LeaveRequest,
  dates: readonly LocalDate[],
): LeaveRequest {
  const restoredDates = request.chargedDates.filter((date) =>
    dates.includes(date),
  );
  const chargedDates = request.chargedDates.filter(
    (date) => !dates.includes(date),
  );
  return {
    ...request,
    chargedDates,
    restoredDates: [...request.restoredDates, ...restoredDates].sort(),
    days: countChargedDays(request, chargedDates),
  };
}
