import { getWorkPeriodExpiry } from '../clock';
import { diffMinutes, type Instant, type LocalDate } from '../time';
import type { AdjacentEntries } from './assign-event';
import type { TimesheetEntry, WorkTimes } from './types';
import { toTransitions } from './work-times';

export const MAX_ENTRY_HOURS = 48;

export interface EntryViolation {
  code:
    | 'entry_ends_before_start'
    | 'entry_break_invalid'
    | 'entry_in_future'
    | 'entry_too_long'
    | 'entry_finish_required'
    | 'entry_overlap';
  details?: { date: LocalDate };
}

/** Checks times that a person entered, without regard to other entries. */
export function findTimesViolation(
  times: WorkTimes,
  now: Instant,
): EntryViolation | null {
  const { start, end, breaks } = times;
  if (end !== null && diffMinutes(start, end) <= 0)
    return { code: 'entry_ends_before_start' };
  if (end !== null && diffMinutes(start, end) > MAX_ENTRY_HOURS * 60)
    return { code: 'entry_too_long' };
  const instants = toTransitions(times).map(({ at }) => at);
  const isOrdered = instants.every(
    (instant, index) => instant <= (instants[index + 1] ?? instant),
  );
  // Only the last break of a running work period can have no end.
  const finishedBreaks = end === null ? breaks.slice(0, -1) : breaks;
  if (!isOrdered || finishedBreaks.some((workBreak) => workBreak.end === null))
    return { code: 'entry_break_invalid' };
  return instants.some((instant) => instant > now)
    ? { code: 'entry_in_future' }
    : null;
}

/** Checks `times` against the user's other entries around `times.start`. `entry` is the one that they are for. */
export function findTimelineViolation(
  { start, end }: WorkTimes,
  { entry, previous, next }: AdjacentEntries & { entry: TimesheetEntry },
  now: Instant,
): EntryViolation | null {
  if (previous) {
    // An expired entry has no known duration, so it occupies only its first instant.
    const isRunning = previous.status === 'running' && now < previous.expiresAt;
    if (
      isRunning ||
      previous.start === start ||
      diffMinutes(start, previous.end ?? previous.start) > 0
    ) {
      return { code: 'entry_overlap', details: { date: previous.date } };
    }
  }
  if (end === null) {
    const expiresAt =
      entry.status === 'running' && start >= entry.start
        ? entry.expiresAt
        : getWorkPeriodExpiry(start, []);
    return next || now >= expiresAt ? { code: 'entry_finish_required' } : null;
  }
  return next && diffMinutes(next.start, end) > 0
    ? { code: 'entry_overlap', details: { date: next.date } }
    : null;
}
