import { getWeekday, type DateRange, type LocalDate } from './date';
import type { Instant, Interval } from './instant';
import { toLocalDate, toLocalTime } from './timezone';

// Fixed names: Intl output differs between Hermes, Node and browsers ("Sep", "Sept").
export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];
export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

/** `Monday` */
export function formatWeekday(date: LocalDate): string {
  return WEEKDAY_NAMES[getWeekday(date) - 1] ?? '';
}

function getMonthName(date: LocalDate): string {
  return MONTH_NAMES[Number(date.slice(5, 7)) - 1] ?? '';
}

/** `January 2027` */
export function formatMonth(date: LocalDate): string {
  return `${getMonthName(date)} ${date.slice(0, 4)}`;
}

/** `11 Jan` */
export function formatDayMonth(date: LocalDate): string {
  return `${Number(date.slice(8))} ${getMonthName(date).slice(0, 3)}`;
}

/** `Mon 11 Jan` */
export function formatDate(date: LocalDate): string {
  return `${formatWeekday(date).slice(0, 3)} ${formatDayMonth(date)}`;
}

/** `11 Jan 2027` */
export function formatDateWithYear(date: LocalDate): string {
  return `${formatDayMonth(date)} ${date.slice(0, 4)}`;
}

/** `Mon 11 Jan – Fri 15 Jan`, or one date if the range has a single day. */
export function formatDateRange(
  { startDate, endDate }: DateRange,
  formatBound: (date: LocalDate) => string = formatDate,
): string {
  return startDate === endDate
    ? formatBound(startDate)
    : `${formatBound(startDate)} – ${formatBound(endDate)}`;
}

/** `Mon 11 Jan, 09:00` */
export function formatDateTime(instant: Instant, timezone: string): string {
  return `${formatDate(toLocalDate(instant, timezone))}, ${toLocalTime(instant, timezone)}`;
}

/** `09:00–17:00` */
export function formatTimeRange(
  { start, end }: Interval,
  timezone: string,
): string {
  return `${toLocalTime(start, timezone)}–${toLocalTime(end, timezone)}`;
}

/** `7h 30m`, `8h` or `45m`. `totalMinutes` must not be negative. */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes}m`;
  return minutes === 0 ? `${hours}h` : `${hours}h ${minutes}m`;
}
