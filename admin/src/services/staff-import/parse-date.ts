import {
  isValidDate,
  MONTH_NAMES,
  type LocalDate,
} from '@shiftlark/domain/time';

const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
/** A time of day. One with a UTC offset is matched only at midnight, because its local date is otherwise unknown. */
const TIME_SUFFIX =
  /[ t](\d\d?:\d\d(:[\d.]+)?( ?[ap]m)?|00:00(:[0.]+)?(z|[+-]\d\d:?\d\d))$/;

function splitDate(text: string): string[] {
  return text
    .toLowerCase()
    .replace(WEEKDAY_PREFIX, '')
    .replace(TIME_SUFFIX, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b( of)?/, '')
    .replace(/^((?:19|20)\d\d)(\d\d)(\d\d)$/, '$1-$2-$3')
    .split(/[\s,./-]+/);
}

function parseMonthName(text: string): number {
  return text.length < 3
    ? 0
    : MONTH_NAMES.findIndex((name) => name.toLowerCase().startsWith(text)) + 1;
}

/**
 * Parses an ISO date, a day-first date, or a date with a month name.
 * A two-digit year is the latest such year that is not after `maxYear`.
 */
export function parseUkDate(
  text: string,
  maxYear: number,
): LocalDate | undefined {
  const parts = splitDate(text);
  const [first = '', second = '', third = ''] = parts;
  let [day, month, year] = [first, second, third];
  if (/^\d{4}$/.test(first)) [day, year] = [third, first];
  else if (parseMonthName(first)) [day, month] = [second, first];

  const fullYear = /^\d\d$/.test(year)
    ? maxYear - ((maxYear - Number(year)) % 100)
    : year;
  const date = `${fullYear}-${String(parseMonthName(month) || month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return parts.length === 3 && isValidDate(date) ? date : undefined;
}

/** Returns `month-first` for `12/31/2026`, `ambiguous` for `01/02/2026`, and otherwise `undefined`. */
export function classifyDateOrder(
  text: string,
): 'month-first' | 'ambiguous' | undefined {
  const [first = NaN, second = NaN] = splitDate(text).map(Number);
  if (!(first <= 12 && second <= 31) || first === second) return undefined;
  return second > 12 ? 'month-first' : 'ambiguous';
}
