import { MAX_SHIFT_MIN } from '@shiftlark/domain/rota';
import {
  addDays,
  addMinutes,
  getWeekRange,
  getWeekStart,
  toInterval,
  toLocalDate,
  type DateRange,
  type Interval,
} from '@shiftlark/domain/time';
import type { OrgContext } from '../context';

export const LONGEST_DAILY_REST_MIN = 12 * 60;

/** Returns the whole weeks that `shifts` touch, or the current week if there are none. */
export function getShiftWeeks(
  { org, now }: OrgContext,
  shifts: Interval[],
): DateRange {
  const instants = shifts.flatMap(({ start, end }) => [start, end]).sort();
  return {
    startDate: getWeekStart(toLocalDate(instants[0] ?? now, org.timezone)),
    endDate: getWeekRange(toLocalDate(instants.at(-1) ?? now, org.timezone))
      .endDate,
  };
}

/** Returns the interval whose shifts can affect the rules for a shift that starts in `weeks`. */
export function getScheduleInterval(
  weeks: DateRange,
  timezone: string,
): Interval {
  const { start, end } = toInterval(weeks, timezone);
  return {
    start: addMinutes(start, -LONGEST_DAILY_REST_MIN),
    end: addMinutes(end, MAX_SHIFT_MIN + LONGEST_DAILY_REST_MIN),
  };
}

/** Returns the dates whose absences can overlap a shift that starts in `weeks`. */
export function getAbsenceRange({ startDate, endDate }: DateRange): DateRange {
  return { startDate, endDate: addDays(endDate, 1) };
}

/** Returns `range` with `dayCount` more dates at each end. */
export function padRange(
  { startDate, endDate }: DateRange,
  dayCount: number,
): DateRange {
  return {
    startDate: addDays(startDate, -dayCount),
    endDate: addDays(endDate, dayCount),
  };
}
