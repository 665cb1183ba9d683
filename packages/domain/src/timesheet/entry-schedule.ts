import { findShiftBlock, type ScheduledShift } from '../clock';
import { sortBy, sumBy } from '../common';
import { diffMinutes, type Interval } from '../time';
import type { EntrySchedule, WorkTimes } from './types';

function countOverlapMinutes(first: Interval, second: Interval): number {
  return Math.min(
    ...[first, second].flatMap(({ start }) => [
      diffMinutes(start, first.end),
      diffMinutes(start, second.end),
    ]),
  );
}

/** Selects the shifts of which at least half was worked, or else the one with the longest overlap. */
function selectWorkedShifts(
  worked: Interval,
  shifts: readonly ScheduledShift[],
): ScheduledShift[] {
  const countOverlap = (shift: Interval) => countOverlapMinutes(shift, worked);
  const coveredShifts = shifts.filter(
    (shift) => 2 * countOverlap(shift) >= diffMinutes(shift.start, shift.end),
  );
  if (coveredShifts.length > 0)
    return sortBy(coveredShifts, ({ start }) => Date.parse(start));
  return sortBy(
    shifts.filter((shift) => countOverlap(shift) > 0),
    countOverlap,
  ).slice(-1);
}

export function findEntrySchedule(
  { start, end }: WorkTimes,
  shifts: readonly ScheduledShift[],
): EntrySchedule | null {
  const matches =
    end === null
      ? (findShiftBlock(shifts, start)?.shifts ?? [])
      : selectWorkedShifts({ start, end }, shifts);
  const [firstShift, lastShift] = [matches[0], matches.at(-1)];
  if (!firstShift || !lastShift) return null;
  const breakMin = sumBy(matches, (shift) => shift.breakMin);
  return {
    start: firstShift.start,
    end: lastShift.end,
    breakMin,
    workedMin:
      sumBy(matches, (shift) => diffMinutes(shift.start, shift.end)) - breakMin,
  };
}
