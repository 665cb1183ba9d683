import { groupBy, indexById } from '../common';
import {
  addDays,
  addMonths,
  formatDateRange,
  formatDateWithYear,
  formatDayMonth,
  getMonthRange,
  getMonthStart,
  getWeekRange,
  getWeekStart,
  listDates,
  type DateRange,
  type LocalDate,
} from '../time';
import { sumHours } from './hours';
import type { HoursRow, HoursTotals } from './types';

export interface RangePreset {
  label: string;
  getRange: (today: LocalDate) => DateRange;
}

export const RANGE_PRESETS: readonly RangePreset[] = [
  { label: 'This week', getRange: getWeekRange },
  { label: 'Last week', getRange: (today) => getWeekRange(addDays(today, -7)) },
  { label: 'This month', getRange: getMonthRange },
  {
    label: 'Last month',
    getRange: (today) => getMonthRange(addMonths(today, -1)),
  },
];

export function findRangePreset(
  range: Partial<DateRange>,
  today: LocalDate,
): RangePreset | undefined {
  return RANGE_PRESETS.find(({ getRange }) => {
    const { startDate, endDate } = getRange(today);
    return startDate === range.startDate && endDate === range.endDate;
  });
}

/** `11 Jan – 17 Jan 2027`, or `28 Dec 2026 – 3 Jan 2027` */
export function formatReportRange(range: DateRange): string {
  const isOneYear = range.startDate.slice(0, 4) === range.endDate.slice(0, 4);
  return formatDateRange(range, (date) =>
    isOneYear && date !== range.endDate
      ? formatDayMonth(date)
      : formatDateWithYear(date),
  );
}

export interface HoursSeries {
  unit: 'day' | 'week' | 'month';
  /** Every period of the range, oldest first. The first and last are clipped to it. */
  periods: (DateRange & HoursTotals)[];
}

const MAX_DAILY_DAY_COUNT = 31;
const MAX_WEEKLY_DAY_COUNT = 17 * 7;

const PERIOD_START_GETTERS = {
  day: (date: LocalDate) => date,
  week: getWeekStart,
  month: getMonthStart,
};

function selectPeriodUnit(dayCount: number): HoursSeries['unit'] {
  if (dayCount <= MAX_DAILY_DAY_COUNT) return 'day';
  return dayCount <= MAX_WEEKLY_DAY_COUNT ? 'week' : 'month';
}

export function buildHoursSeries(
  dateRows: readonly HoursRow[],
  range: DateRange,
): HoursSeries {
  const rowsByDate = indexById(dateRows);
  const dates = listDates(range);
  const unit = selectPeriodUnit(dates.length);
  const periods = [...groupBy(dates, PERIOD_START_GETTERS[unit])].map(
    ([periodStart, periodDates]) => ({
      startDate: periodDates[0] ?? periodStart,
      endDate: periodDates.at(-1) ?? periodStart,
      ...sumHours(periodDates.flatMap((date) => rowsByDate.get(date) ?? [])),
    }),
  );
  return { unit, periods };
}
