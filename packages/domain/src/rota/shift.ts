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
