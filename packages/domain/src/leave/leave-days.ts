import { sumBy } from '../common';
import {
  getWeekday,
  isDateInRange,
  listBankHolidays,
  listDates,
  type BankHoliday,
  type DateRange,
  type LocalDate,
  type Region,
} from '../time';
import { getAbsentDayPart } from './absence';
import type { LeavePeriod } from './types';

export interface WorkingPattern {
  region: Region;
  /** Weekdays 1 (Monday) to 7. */
  workingDays: readonly number[];
}

/** Returns the bank holidays in `range` that fall on `workingDays`. */
export function listWorkingBankHolidays(
  range: DateRange,
  { region, workingDays }: WorkingPattern,
): BankHoliday[] {
  return listBankHolidays(region, range).filter(({ date }) =>
    workingDays.includes(getWeekday(date)),
  );
}

/** Returns the dates in `range` that fall on `workingDays` and are not bank holidays. */
export function listWorkingDates(
  range: DateRange,
  { region, workingDays }: WorkingPattern,
): LocalDate[] {
  const holidayDates = new Set(
    listBankHolidays(region, range).map(({ date }) => date),
  );
  return listDates(range).filter(
    (date) => workingDays.includes(getWeekday(date)) && !holidayDates.has(date),
  );
}

/** Counts 1 for each of `dates` that `period` covers fully and 0.5 for each half day. */
export function countChargedDays(
  period: LeavePeriod,
  dates: readonly LocalDate[],
): number {
  return sumBy(dates, (date) => {
    const part = getAbsentDayPart(period, date);
    if (part === null) return 0;
    return part === 'full' ? 1 : 0.5;
  });
}

/** Counts the days that `leave` charges inside `range`. */
export function countDaysInRange(
  leave: LeavePeriod & { chargedDates: readonly LocalDate[] },
  range: DateRange,
): number {
  return countChargedDays(
    leave,
    leave.chargedDates.filter((date) => isDateInRange(date, range)),
  );
}

/** Counts the days that a period charges to a user with a fixed working pattern. */
export function countLeaveDays(input: LeavePeriod & WorkingPattern): number {
  return countChargedDays(input, listWorkingDates(input, input));
}
