import {
  findShiftBlock,
  type OpenWorkPeriod,
  type ScheduledShift,
} from '@shiftlark/domain/clock';
import { findCurrentOrNextShift, formatShift } from '@shiftlark/domain/rota';
import {
  addMinutes,
  diffMinutes,
  formatDuration,
  formatTimeRange,
  type Instant,
} from '@shiftlark/domain/time';

/** Returns the instant from which a running timer equals the worked time. */
export function getWorkTimerStart({
  clockInAt,
  breakMin,
}: OpenWorkPeriod): Instant {
  return addMinutes(clockInAt, breakMin);
}

/** `3:07:45` */
export function formatTimer(startAt: Instant, now: Instant): string {
  const elapsedMs = Math.max(0, Date.parse(now) - Date.parse(startAt));
  return `${Math.floor(elapsedMs / 3_600_000)}${new Date(elapsedMs).toISOString().slice(13, 19)}`;
}

/** `fraction` is the part of the scheduled shift that has passed, and 0 unless the user is clocked in. */
export function getShiftProgress({
  workPeriod,
  shifts,
  now,
  timezone,
}: {
  workPeriod: OpenWorkPeriod | null;
  shifts: readonly ScheduledShift[];
  now: Instant;
  timezone: string;
}): { fraction: number; text: string } {
  const block =
    findShiftBlock(shifts, workPeriod?.clockInAt ?? now) ??
    findShiftBlock(shifts, now);
  if (!block) {
    const nextShift = workPeriod
      ? undefined
      : findCurrentOrNextShift(shifts, now);
    return {
      fraction: 0,
      text: nextShift
        ? `Next shift ${formatShift(nextShift, timezone)}`
        : 'No shift on the rota right now',
    };
  }
  const elapsedMin = diffMinutes(block.start, now);
  const remainingMin = diffMinutes(now, block.end);
  const fraction = workPeriod
    ? Math.min(1, Math.max(0, elapsedMin / (elapsedMin + remainingMin)))
    : 0;
  return {
    fraction,
    text: `Shift ${formatTimeRange(block, timezone)} · ${formatCountdown(elapsedMin, remainingMin)}`,
  };
}

function formatCountdown(elapsedMin: number, remainingMin: number): string {
  if (elapsedMin < 0) return `starts in ${formatDuration(-elapsedMin)}`;
  if (remainingMin === 0) return 'ends now';
  return remainingMin > 0
    ? `ends in ${formatDuration(remainingMin)}`
    : `ended ${formatDuration(-remainingMin)} ago`;
}
