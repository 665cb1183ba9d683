import { sumBy } from '@shiftlark/domain/common';
import type { HomeSummary } from '@shiftlark/domain/home';
import {
  filterShiftsByStart,
  getScheduledMinutes,
} from '@shiftlark/domain/rota';
import {
  getWeekRange,
  isDateInRange,
  toInterval,
  toLocalDate,
  type Instant,
  type LocalDate,
} from '@shiftlark/domain/time';

interface WeekHoursInput {
  home: Pick<HomeSummary, 'rota' | 'timesheet'>;
  runningPeriod: { clockInAt: Instant; workedMin: number } | null;
  today: LocalDate;
  timezone: string;
}

/** Returns `null` if `home` was cached in another week, whose totals do not apply to `today`. */
export function calculateWeekHours({
  home,
  runningPeriod,
  today,
  timezone,
}: WeekHoursInput) {
  const week = getWeekRange(today);
  if (home.timesheet.weekStart !== week.startDate) return null;
  const shifts = filterShiftsByStart(
    home.rota.shifts,
    toInterval(week, timezone),
  );
  // A work period belongs to the week of its clock-in.
  const runningMin =
    runningPeriod &&
    isDateInRange(toLocalDate(runningPeriod.clockInAt, timezone), week)
      ? runningPeriod.workedMin
      : 0;
  return {
    workedMin: home.timesheet.workedMin + runningMin,
    scheduledMin: sumBy(shifts, getScheduledMinutes),
    shiftCount: shifts.length,
  };
}
