import {
  findShiftBlock,
  getElapsedMinutes,
  type OpenWorkPeriod,
  type ScheduledShift,
} from '@shiftlark/domain/clock';
import {
  addMinutes,
  formatDuration,
  toLocalTime,
} from '@shiftlark/domain/time';
import type { LiveActivityContent } from '@/adapters/clock/types';

/** The content does not depend on the current time, so it stays correct while the app is suspended. */
export function buildLiveActivityContent(
  workPeriod: OpenWorkPeriod,
  shifts: readonly ScheduledShift[],
  timezone: string,
): LiveActivityContent {
  const { clockInAt, breakStartedAt, breakMin } = workPeriod;
  const finishAt = findShiftBlock(shifts, clockInAt)?.end;
  const subtitle = `Started ${toLocalTime(clockInAt, timezone)}${finishAt ? ` · Finish ${toLocalTime(finishAt, timezone)}` : ''}`;
  if (breakStartedAt) {
    const { workedMin } = getElapsedMinutes(workPeriod, breakStartedAt);
    return {
      title: `On break · ${formatDuration(workedMin)} worked`,
      subtitle,
      timerStartAt: null,
    };
  }
  // Worked time counts from the start of the clock-in's minute, as on the timesheet.
  const clockInMinute = `${clockInAt.slice(0, 16)}Z`;
  return {
    title: 'Clocked in',
    subtitle,
    timerStartAt: addMinutes(clockInMinute, breakMin),
  };
}
