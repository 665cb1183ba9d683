import { removeDuplicates, sortBy } from '@shiftlark/domain/common';
import type { UserProfile } from '@shiftlark/domain/org';
import { WEEKDAY_NAMES } from '@shiftlark/domain/time';

/** A variable pattern stores only its day count, as the first `dayCount` weekdays. */
export function listFirstWeekdays(dayCount: number): number[] {
  return Array.from({ length: dayCount }, (_, index) => index + 1);
}

/** Returns 1-7, or 0 if `text` abbreviates no weekday or several (`T`, `S`). */
function parseWeekday(text: string): number {
  const weekdays = listFirstWeekdays(7).filter((weekday) =>
    `${WEEKDAY_NAMES[weekday - 1]}s`
      .toLowerCase()
      .startsWith(text === 'weds' ? 'wed' : text),
  );
  return weekdays.length === 1 ? (weekdays[0] ?? 0) : 0;
}

/** Expands `mon` or `fri-mon`. The result contains 0 if `text` is neither. */
function parseWeekdayRange(text: string): number[] {
  const bounds = text.split('-').map(parseWeekday);
  const [first, last] = bounds;
  if (bounds.length !== 2 || !first || !last) return bounds;
  return Array.from(
    { length: ((last - first + 7) % 7) + 1 },
    (_, offset) => ((first + offset - 1) % 7) + 1,
  );
}

/** Parses `Mon-Fri`, `Tue, Thurs & Sat`, `Weekends` or `Variable 3`. */
export function parseWorkingPattern(
  text: string,
): Pick<UserProfile, 'workingDays' | 'hasVariablePattern'> | undefined {
  const variableDayCount =
    /^vari(?:able|es)\W*([1-7])(?: days?(?: (?:a|per) week)?)?\)?$/i.exec(
      text,
    )?.[1];
  if (variableDayCount)
    return {
      workingDays: listFirstWeekdays(Number(variableDayCount)),
      hasVariablePattern: true,
    };

  const weekdays = text
    .toLowerCase()
    .replace(/weekdays?/, 'mon-fri')
    .replace(/weekends?/, 'sat-sun')
    .replace(/\.? ?(?:[-–—]|\bto\b) ?/g, '-')
    .split(/(?:[\s,;/&+|.]|\band\b)+/)
    .filter(Boolean)
    .flatMap(parseWeekdayRange);
  if (weekdays.length === 0 || weekdays.includes(0)) return undefined;
  return {
    workingDays: sortBy(removeDuplicates(weekdays), Number),
    hasVariablePattern: false,
  };
}
