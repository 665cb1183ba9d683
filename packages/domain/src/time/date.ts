/** A calendar date as `YYYY-MM-DD`. String order equals chronological order. */
export type LocalDate = string;

/** An inclusive range of dates. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export const MS_PER_DAY = 86_400_000;

function formatEpochDate(epochMs: number): LocalDate {
  return new Date(epochMs).toISOString().slice(0, 10);
}

/** Returns whether `value` is an existing `YYYY-MM-DD` date in 1900-2199. */
export function isValidDate(value: string): boolean {
  const epochMs = Date.parse(value);
  return (
    /^(19|20|21)\d\d-\d\d-\d\d$/.test(value) &&
    !Number.isNaN(epochMs) &&
    formatEpochDate(epochMs) === value
  );
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return formatEpochDate(Date.parse(date) + dayCount * MS_PER_DAY);
}

/** Adds calendar months, clamping the day to the length of the resulting month. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  const month = new Date(getMonthStart(date));
  month.setUTCMonth(month.getUTCMonth() + monthCount + 1, 0);
  month.setUTCDate(Math.min(month.getUTCDate(), Number(date.slice(8))));
  return formatEpochDate(month.getTime());
}

/** Returns `endDate - startDate` in days. */
export function diffDays(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

/** Returns 1 (Monday) to 7 (Sunday). */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay() || 7;
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, 1 - getWeekday(date));
}

export function getWeekRange(date: LocalDate): DateRange {
  const startDate = getWeekStart(date);
  return { startDate, endDate: addDays(startDate, 6) };
}

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 8)}01`;
}

export function getMonthRange(date: LocalDate): DateRange {
  const startDate = getMonthStart(date);
  return { startDate, endDate: addDays(addMonths(startDate, 1), -1) };
}

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  return Array.from({ length: diffDays(startDate, endDate) + 1 }, (_, index) =>
    addDays(startDate, index),
  );
}

export function isDateInRange(date: LocalDate, range: DateRange): boolean {
  return range.startDate <= date && date <= range.endDate;
}
