import { groupBy, sortBy } from '../common';
import { toShiftPattern } from './shift';
import type { ShiftPattern, ShiftTimes } from './types';

const MAX_PATTERN_COUNT = 6;

export function getPatternKey({
  startTime,
  endTime,
  breakMin,
}: ShiftPattern): string {
  return `${startTime}-${endTime}-${breakMin}`;
}

/** Returns the newest pattern and the most frequent others, ordered by time. `shifts` must be newest first. */
export function listRecentPatterns(
  shifts: ShiftTimes[],
  timezone: string,
): ShiftPattern[] {
  const groups = [
    ...groupBy(
      shifts.map((shift) => toShiftPattern(shift, timezone)),
      getPatternKey,
    ).values(),
  ];
  const rankedGroups = sortBy(groups, (group) =>
    group === groups[0] ? -Infinity : -group.length,
  );
  return sortBy(
    rankedGroups
      .slice(0, MAX_PATTERN_COUNT)
      .flatMap((group) => group.slice(0, 1)),
    getPatternKey,
  );
}
