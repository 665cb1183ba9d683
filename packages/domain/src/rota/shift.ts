import {
  addDays,
  diffMinutes,
  toInstant,
  toLocalTime,
  type Instant,
  type Interval,
  type LocalDate,
  type LocalTime,
} from '../time';
import type {
  Shift,
  ShiftContent,
  ShiftPattern,
  ShiftSummary,
  ShiftTimes,
} from './types';

export const MAX_SHIFT_MIN = 24 * 60;

/** Returns the elapsed minutes of `shift` minus its break. */
export function getScheduledMinutes({
  start,
  end,
  breakMin,
}: ShiftTimes): number {
  return diffMinutes(start, end) - breakMin;
}

/** An `endTime` at or before `startTime` is on the day after `date`. */
export function createShiftInterval({
  date,
  startTime,
  endTime,
  timezone,
}: {
  date: LocalDate;
  startTime: LocalTime;
  endTime: LocalTime;
  timezone: string;
}): Interval {
  const endDate = endTime <= startTime ? addDays(date, 1) : date;
  return {
    start: toInstant({ date, time: startTime, timezone }),
    end: toInstant({ date: endDate, time: endTime, timezone }),
  };
}

export function toShiftPattern(
  { start, end, breakMin }: ShiftTimes,
  timezone: string,
): ShiftPattern {
  return {
    startTime: toLocalTime(start, timezone),
    endTime: toLocalTime(end, timezone),
    breakMin,
  };
}

export function toShiftSummary({
  id,
  siteId,
  start,
  end,
  breakMin,
}: ShiftSummary): ShiftSummary {
  return { id, siteId, start, end, breakMin };
}

export function toShiftContent({
  start,
  end,
  breakMin,
  note,
}: ShiftContent): ShiftContent {
  return { start, end, breakMin, note };
}

export function createDraftShift(
  fields: ShiftSummary & Pick<Shift, 'userId' | 'note'>,
  now: Instant,
): Shift {
  return {
    ...toShiftSummary(fields),
    userId: fields.userId,
    note: fields.note,
    status: 'draft',
    version: 1,
    publishedContent: null,
    publishedAt: null,
    changedAt: null,
    cancelledAt: null,
    remindedAt: null,
    updatedAt: now,
  };
}

/** Returns `draft` as a published shift, or as an open shift if it has no user. */
export function publishDraftShift(draft: Shift, now: Instant): Shift {
  return {
    ...draft,
    status: draft.userId ? 'published' : 'open',
    version: draft.version + 1,
    publishedContent: toShiftContent(draft),
    publishedAt: now,
    updatedAt: now,
  };
}

/** Returns the shift that is running at `now`, or else the next one. `shifts` must be ordered by start. */
export function findCurrentOrNextShift<Item extends Interval>(
  shifts: readonly Item[],
  now: Instant,
): Item | undefined {
  return shifts.find(({ end }) => end > now);
}

export function filterShiftsByStart<Item extends Interval>(
  shifts: readonly Item[],
  interval: Interval,
): Item[] {
  return shifts.filter(
    ({ start }) => interval.start <= start && start < interval.end,
  );
}

export function hasSameSlot(
  first: ShiftSummary,
  second: ShiftSummary,
): boolean {
  return (
    first.siteId === second.siteId &&
    first.start === second.start &&
    first.end === second.end
  );
}

/** A clock change can make valid wall-clock times span 25 hours, or none. */
export function findShiftTimesViolation(shift: ShiftTimes): {
  code: 'shift_too_long' | 'shift_times_skipped' | 'shift_break_too_long';
} | null {
  const durationMin = diffMinutes(shift.start, shift.end);
  if (durationMin > MAX_SHIFT_MIN) return { code: 'shift_too_long' };
  if (durationMin <= 0) return { code: 'shift_times_skipped' };
  return shift.breakMin >= durationMin
    ? { code: 'shift_break_too_long' }
    : null;
}
