import {
  addDays,
  addMonths,
  diffDays,
  type DateRange,
  type LocalDate,
} from '../time';
import { clipRange } from './clip-range';

const STATUTORY_FULL_TIME_DAYS = 28;
const FULL_TIME_DAYS_PER_WEEK = 5;
/** Days are scaled to integers by this factor, so that rounding up never amplifies a float error. */
const UNITS_PER_DAY = 10_000;

export interface EntitlementInput {
  workingDaysPerWeek: number;
  leaveYearStartDate: LocalDate;
  employmentStartDate?: LocalDate | null;
  employmentEndDate?: LocalDate | null;
  /** The employer's annual days for a five-day week. The default is the statutory 28. */
  fullTimeDays?: number | null;
  /** The employer's annual days for this user. It replaces `fullTimeDays` and is not scaled by `workingDaysPerWeek`. */
  annualDays?: number | null;
}

/** Returns the 12 months that begin on `startDate`. */
export function getYearRange(startDate: LocalDate): DateRange {
  const anniversary = addMonths(startDate, 12);
  // addMonths clamps the anniversary of 29 February to the 28th, which is already the last date.
  return {
    startDate,
    endDate: startDate.endsWith('02-29')
      ? anniversary
      : addDays(anniversary, -1),
  };
}

/** Counts the months from `startDate` to `endDate`; a partial month counts as one. */
function countStartedMonths({ startDate, endDate }: DateRange): number {
  let monthCount = 1;
  while (monthCount < 12 && addMonths(startDate, monthCount) <= endDate)
    monthCount += 1;
  return monthCount;
}

/** Returns `days * numerator / denominator`, rounded up to a multiple of `1 / stepsPerDay`. */
function prorateDays(
  days: number,
  numerator: number,
  denominator: number,
  stepsPerDay: number,
): number {
  const units = Math.round(days * UNITS_PER_DAY);
  return (
    Math.ceil(
      (units * numerator * stepsPerDay) / (denominator * UNITS_PER_DAY),
    ) / stepsPerDay
  );
}

/** Returns the days of holiday for one leave year, by the method of GOV.UK's calculator. */
export function calculateEntitlementDays(input: EntitlementInput): number {
  const { workingDaysPerWeek, employmentStartDate, employmentEndDate } = input;
  const weekFraction = Math.min(
    workingDaysPerWeek / FULL_TIME_DAYS_PER_WEEK,
    1,
  );
  const annualDays =
    input.annualDays ??
    (input.fullTimeDays ?? STATUTORY_FULL_TIME_DAYS) * weekFraction;

  const year = getYearRange(input.leaveYearStartDate);
  const employment = clipRange(year, employmentStartDate, employmentEndDate);
  if (employment.startDate > employment.endDate) return 0;

  if (employment.endDate < year.endDate) {
    const { startDate, endDate } = getYearRange(employment.startDate);
    return prorateDays(
      annualDays,
      diffDays(startDate, employment.endDate) + 1,
      diffDays(startDate, endDate) + 1,
      10,
    );
  }
  if (employment.startDate > year.startDate) {
    return prorateDays(annualDays, countStartedMonths(employment), 12, 2);
  }
  return input.annualDays ?? prorateDays(annualDays, 1, 1, 10);
}
