import { groupBy, removeDuplicates, sortBy, sumBy } from '../common';
import { isUnder18 } from '../org';
import {
  addDays,
  diffMinutes,
  getWeekRange,
  getWeekStart,
  hasOverlap,
  toInterval,
  toLocalDate,
  type Interval,
  type LocalDate,
} from '../time';
import { createShiftInterval, getScheduledMinutes } from './shift';
import type { ShiftTimes } from './types';

export type WorkingTimeRule =
  | 'rest_break'
  | 'daily_rest'
  | 'weekly_rest'
  | 'weekly_hours'
  | 'daily_hours'
  | 'night_work';

export interface WorkingTimeViolation {
  rule: WorkingTimeRule;
  shiftIds: string[];
  /** The Monday for a weekly rule; otherwise the date of the first shift in `shiftIds`. */
  date: LocalDate;
  actualMin: number;
  limitMin: number;
}

const ADULT_LIMITS = {
  unbrokenWorkMin: 6 * 60,
  breakMin: 20,
  dailyRestMin: 11 * 60,
  weeklyRestMin: 24 * 60,
  weeklyWorkMin: 48 * 60,
  dailyWorkMin: Infinity,
  allowsNightWork: true,
};

const UNDER_18_LIMITS: typeof ADULT_LIMITS = {
  unbrokenWorkMin: 4.5 * 60,
  breakMin: 30,
  dailyRestMin: 12 * 60,
  weeklyRestMin: 48 * 60,
  weeklyWorkMin: 40 * 60,
  dailyWorkMin: 8 * 60,
  allowsNightWork: false,
};

interface DatedShift extends ShiftTimes {
  id: string;
  date: LocalDate;
  /** The limits for the user's age on `date`. A group of shifts uses those of its first. */
  limits: typeof ADULT_LIMITS;
}

/** `shifts` are ordered by start. */
type RuleCheck = (
  shifts: DatedShift[],
  timezone: string,
) => WorkingTimeViolation[];

function createViolation(
  rule: WorkingTimeRule,
  shifts: DatedShift[],
  date: LocalDate,
  actualMin: number,
  limitMin: number,
): WorkingTimeViolation {
  return {
    rule,
    shiftIds: shifts.map(({ id }) => id),
    date,
    actualMin,
    limitMin,
  };
}

/** Shifts separated by less than the minimum break are one period, which needs one uninterrupted break. */
const checkRestBreak: RuleCheck = (shifts) => {
  const periods: [DatedShift, ...DatedShift[]][] = [];
  shifts.forEach((shift, index) => {
    const previous = shifts[index - 1];
    if (
      previous &&
      diffMinutes(previous.end, shift.start) < previous.limits.breakMin
    )
      periods.at(-1)?.push(shift);
    else periods.push([shift]);
  });
  return periods.flatMap((period) => {
    const { date, limits } = period[0];
    const breakMin = Math.max(...period.map((shift) => shift.breakMin));
    return sumBy(period, getScheduledMinutes) > limits.unbrokenWorkMin &&
      breakMin < limits.breakMin
      ? createViolation('rest_break', period, date, breakMin, limits.breakMin)
      : [];
  });
};

const checkDailyRest: RuleCheck = (shifts) =>
  shifts.flatMap((shift, index) => {
    const previous = shifts[index - 1];
    if (!previous || previous.date === shift.date) return [];
    const restMin = Math.max(0, diffMinutes(previous.end, shift.start));
    const { dailyRestMin } = shift.limits;
    return restMin < dailyRestMin
      ? createViolation(
          'daily_rest',
          [previous, shift],
          previous.date,
          restMin,
          dailyRestMin,
        )
      : [];
  });

function getLongestRestMinutes(shifts: DatedShift[], week: Interval): number {
  const restStarts = [week.start, ...shifts.map(({ end }) => end)];
  return Math.max(
    0,
    ...restStarts.map((restStart, index) =>
      diffMinutes(restStart, shifts[index]?.start ?? week.end),
    ),
  );
}

const checkWeeklyRest: RuleCheck = (shifts, timezone) =>
  removeDuplicates(shifts.map(({ date }) => getWeekStart(date))).flatMap(
    (weekStart) => {
      const week = toInterval(getWeekRange(weekStart), timezone);
      const weekShifts = shifts.filter((shift) => hasOverlap(shift, week));
      const limitMin =
        weekShifts.find(({ date }) => date >= weekStart)?.limits
          .weeklyRestMin ?? 0;
      const restMin = getLongestRestMinutes(weekShifts, week);
      return restMin < limitMin
        ? createViolation(
            'weekly_rest',
            weekShifts,
            weekStart,
            restMin,
            limitMin,
          )
        : [];
    },
  );

function createHoursCheck(
  rule: WorkingTimeRule,
  limitName: 'weeklyWorkMin' | 'dailyWorkMin',
  getPeriodStart: (shift: DatedShift) => LocalDate,
): RuleCheck {
  return (shifts) =>
    [...groupBy(shifts, getPeriodStart)].flatMap(
      ([periodStart, periodShifts]) => {
        const workMin = sumBy(periodShifts, getScheduledMinutes);
        const limitMin = periodShifts[0]?.limits[limitName] ?? Infinity;
        return workMin > limitMin
          ? createViolation(rule, periodShifts, periodStart, workMin, limitMin)
          : [];
      },
    );
}

const checkNightWork: RuleCheck = (shifts, timezone) =>
  shifts.flatMap((shift) => {
    if (shift.limits.allowsNightWork) return [];
    const isAtNight = [addDays(shift.date, -1), shift.date].some((date) =>
      hasOverlap(
        shift,
        createShiftInterval({
          date,
          startTime: '22:00',
          endTime: '06:00',
          timezone,
        }),
      ),
    );
    return isAtNight
      ? createViolation(
          'night_work',
          [shift],
          shift.date,
          getScheduledMinutes(shift),
          0,
        )
      : [];
  });

const RULE_CHECKS = [
  checkRestBreak,
  checkDailyRest,
  checkWeeklyRest,
  createHoursCheck('weekly_hours', 'weeklyWorkMin', ({ date }) =>
    getWeekStart(date),
  ),
  createHoursCheck('daily_hours', 'dailyWorkMin', ({ date }) => date),
  checkNightWork,
];

/** Checks one user's `shifts`, from every site and in any order. Without `dateOfBirth`, the adult limits apply. */
export function findWorkingTimeViolations({
  shifts,
  timezone,
  dateOfBirth = null,
  hasWeeklyHoursOptOut,
}: {
  shifts: readonly (ShiftTimes & { id: string })[];
  timezone: string;
  dateOfBirth?: LocalDate | null;
  hasWeeklyHoursOptOut: boolean;
}): WorkingTimeViolation[] {
  const adultLimits = hasWeeklyHoursOptOut
    ? { ...ADULT_LIMITS, weeklyWorkMin: Infinity }
    : ADULT_LIMITS;
  const datedShifts = sortBy(shifts, ({ start }) => Date.parse(start)).map(
    (shift) => {
      const date = toLocalDate(shift.start, timezone);
      return {
        ...shift,
        date,
        limits: isUnder18(dateOfBirth, date) ? UNDER_18_LIMITS : adultLimits,
      };
    },
  );
  return RULE_CHECKS.flatMap((checkRule) => checkRule(datedShifts, timezone));
}
