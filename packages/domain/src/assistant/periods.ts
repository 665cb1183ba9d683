import {
  addDays,
  addMonths,
  getMonthStart,
  getWeekRange,
  type DateRange,
  type LocalDate,
} from '../time';

/** Selects one occurrence of a recurring date, such as "Friday" or "3 Feb". */
export interface DateAnchor {
  anchorDate: LocalDate;
  isPast: boolean;
}

const DAY_COUNTS: Record<string, number> = {
  week: 7,
  weekend: 7,
  fortnight: 14,
};
const MONTH_COUNTS: Record<string, number> = { month: 1, quarter: 3, year: 12 };

export function toDayRange(date: LocalDate): DateRange {
  return { startDate: date, endDate: date };
}

export function addUnits(
  date: LocalDate,
  count: number,
  unit: string,
): LocalDate {
  const monthCount = MONTH_COUNTS[unit];
  return monthCount
    ? addMonths(date, count * monthCount)
    : addDays(date, count * (DAY_COUNTS[unit] ?? 1));
}

/** Returns the calendar period that is `offset` units from the one that contains `baseDate`. */
export function getPeriod(
  unit: string,
  baseDate: LocalDate,
  offset: number,
): DateRange {
  const date = addUnits(baseDate, offset, unit);
  if (unit === 'day') return toDayRange(date);
  const monthCount = MONTH_COUNTS[unit];
  if (monthCount) {
    const monthIndex = Number(date.slice(5, 7)) - 1;
    const startDate = addMonths(
      getMonthStart(date),
      -(monthIndex % monthCount),
    );
    return {
      startDate,
      endDate: addDays(addMonths(startDate, monthCount), -1),
    };
  }
  const week = getWeekRange(date);
  return unit === 'weekend'
    ? { ...week, startDate: addDays(week.endDate, -1) }
    : week;
}

/** Returns the last occurrence that has started by the anchor, or the first that has not ended. `occurrences` must be ascending. */
export function selectOccurrence(
  occurrences: DateRange[],
  { anchorDate, isPast }: DateAnchor,
): DateRange | undefined {
  return isPast
    ? occurrences.filter(({ startDate }) => startDate <= anchorDate).at(-1)
    : occurrences.find(({ endDate }) => endDate >= anchorDate);
}
