import {
  findShiftBlock,
  getElapsedMinutes,
  type OpenWorkPeriod,
  type ScheduledShift,
} from '@shiftlark/domain/clock';
import { formatDuration, toLocalTime } from '@shiftlark/domain/time';
import type { LiveActivityContent } from '@/adapters/clock/types';
import { getWorkTimerStart } from './shift-progress';

/** The content does not depend on the current time, so it stays correct while the app is suspended. */
export function buildLiveActivityContent(
  workPeriod: OpenWorkPeriod,
  shifts: readonly ScheduledShift[],
  timezone: string,
): LiveActivityContent {
  const { clockInAt, breakStartedAt } = workPeriod;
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
  return {
    title: 'Clocked in',
    subtitle,
    timerStartAt: getWorkTimerStart(workPeriod),
  };
}
