import { en } from 'chrono-node';
import {
  addDays,
  getWeekStart,
  isValidDate,
  type DateRange,
  type LocalDate,
  type Region,
} from '../time';
import { WEEKDAYS } from './lexicon';
import { selectOccurrence, toDayRange, type DateAnchor } from './periods';

export interface DateContext extends DateAnchor {
  today: LocalDate;
  region: Region;
}

/** A date without a year may lie this far on the other side of the anchor. */
const YEAR_TOLERANCE_DAY_COUNT = 14;

const OFFSETS: Record<string, number> = {
  'before last': -2,
  'day before yesterday': -2,
  last: -1,
  yesterday: -1,
  'just gone': -1,
  gone: -1,
  next: 1,
  tomorrow: 1,
  'after next': 2,
  'day after tomorrow': 2,
};

export function getOffset(modifier = ''): number {
  return OFFSETS[modifier] ?? 0;
}

export function getWeekdayDate(
  weekday: string,
  date: LocalDate,
  weekOffset: number,
): LocalDate {
  return addDays(
    getWeekStart(date),
    WEEKDAYS.indexOf(weekday) + 7 * weekOffset,
  );
}

/** In the past direction, the anchor itself is excluded. */
export function resolveWeekday(
  weekday: string,
  { anchorDate, isPast }: DateAnchor,
) {
  return selectOccurrence(
    [-1, 0, 1].map((offset) =>
      toDayRange(getWeekdayDate(weekday, anchorDate, offset)),
    ),
    { isPast, anchorDate: addDays(anchorDate, isPast ? -1 : 0) },
  );
}

function listAdjacentYears(date: LocalDate): number[] {
  return [-1, 0, 1].map((offset) => Number(date.slice(0, 4)) + offset);
}

export function joinDateParts(...parts: (string | number | null)[]): LocalDate {
  return parts.map((part) => String(part).padStart(2, '0')).join('-');
}

export function resolveCalendarDate(
  [text = '']: string[],
  { anchorDate, isPast }: DateContext,
) {
  const components = en.GB.parse(text, new Date(anchorDate))[0]?.start;
  if (!components?.isCertain('day')) return undefined;
  const hasYear = components.isCertain('year');
  const occurrences = (
    hasYear ? [components.get('year')] : listAdjacentYears(anchorDate)
  )
    .map((year) =>
      joinDateParts(year, components.get('month'), components.get('day')),
    )
    .filter(isValidDate)
    .map(toDayRange);
  if (hasYear) return occurrences[0];
  return selectOccurrence(occurrences, {
    isPast,
    anchorDate: addDays(
      anchorDate,
      (isPast ? 1 : -1) * YEAR_TOLERANCE_DAY_COUNT,
    ),
  });
}

/** "last" and "next" override the direction and exclude the occurrence that contains today. */
export function selectModifiedOccurrence(
  occurrences: DateRange[],
  modifier: string | undefined,
  context: DateContext,
) {
  const { today } = context;
  if (modifier === 'last')
    return occurrences.filter(({ endDate }) => endDate < today).at(-1);
  if (modifier === 'next')
    return occurrences.find(({ startDate }) => startDate > today);
  return selectOccurrence(occurrences, context);
}

export function resolveAnnualPeriod(
  getYearPeriod: (year: number) => DateRange,
  { modifier, year }: { modifier?: string; year?: string },
  context: DateContext,
) {
  return year
    ? getYearPeriod(Number(year))
    : selectModifiedOccurrence(
        listAdjacentYears(context.anchorDate).map(getYearPeriod),
        modifier,
        context,
      );
}
