import { diffMinutes, type Instant } from '../time';
import { getWorkPeriodExpiry, type ScheduledShift } from './schedule';
import { findTransitionViolation } from './state-machine';
import type { ClockEventPayload, ClockState, OpenWorkPeriod } from './types';

/** Returns `null` if `workPeriod` has expired at `instant`. */
export function getUnexpiredWorkPeriod(
  workPeriod: OpenWorkPeriod | null,
  instant: Instant,
): OpenWorkPeriod | null {
  return workPeriod && Date.parse(instant) < Date.parse(workPeriod.expiresAt)
    ? workPeriod
    : null;
}

export function getClockState(workPeriod: OpenWorkPeriod | null): ClockState {
  if (!workPeriod) return 'out';
  return workPeriod.breakStartedAt ? 'on_break' : 'in';
}

/** Returns the open work period after `event`. An invalid transition changes nothing. */
export function applyClockEvent(
  previousWorkPeriod: OpenWorkPeriod | null,
  { type, at, siteId }: Pick<ClockEventPayload, 'type' | 'at' | 'siteId'>,
  shifts: readonly ScheduledShift[],
): OpenWorkPeriod | null {
  const workPeriod = getUnexpiredWorkPeriod(previousWorkPeriod, at);
  if (findTransitionViolation(getClockState(workPeriod), type))
    return workPeriod;
  if (!workPeriod) {
    return {
      siteId,
      clockInAt: at,
      breakStartedAt: null,
      breakMin: 0,
      expiresAt: getWorkPeriodExpiry(at, shifts),
    };
  }
  // An event from before the clock-in belongs to an earlier work period.
  if (Date.parse(at) < Date.parse(workPeriod.clockInAt)) return workPeriod;
  if (type === 'out') return null;
  return {
    ...workPeriod,
    breakStartedAt: type === 'break_start' ? at : null,
    breakMin: getElapsedMinutes(workPeriod, at).breakMin,
  };
}

/** Returns the minutes worked and on break up to `now`, including a running break. */
export function getElapsedMinutes(
  { clockInAt, breakStartedAt, breakMin }: OpenWorkPeriod,
  now: Instant,
) {
  return {
    workedMin: Math.max(
      0,
      diffMinutes(clockInAt, breakStartedAt ?? now) - breakMin,
    ),
    breakMin:
      breakMin +
      (breakStartedAt ? Math.max(0, diffMinutes(breakStartedAt, now)) : 0),
  };
}
