import { toLocalDate, type Instant } from '../time';
import { toShiftContent } from './shift';
import type { Shift, ShiftContent } from './types';

export type ShiftChange = Partial<ShiftContent & Pick<Shift, 'userId'>>;

export function hasSameContent(
  first: ShiftContent,
  second: ShiftContent,
): boolean {
  return (
    first.start === second.start &&
    first.end === second.end &&
    first.breakMin === second.breakMin &&
    first.note === second.note
  );
}

/** Returns the next version of `shift`. A draft stays a draft; any other status follows `userId`. */
export function applyShiftChange(
  shift: Shift,
  change: ShiftChange,
  now: Instant,
  timezone: string,
): Shift {
  const changed = {
    ...shift,
    ...change,
    version: shift.version + 1,
    updatedAt: now,
  };
  if (shift.status === 'draft') return changed;
  const isReassigned = changed.userId !== shift.userId;
  const isOnAnotherDate =
    toLocalDate(changed.start, timezone) !== toLocalDate(shift.start, timezone);
  return {
    ...changed,
    status: changed.userId ? 'published' : 'open',
    changedAt: now,
    publishedContent: isReassigned
      ? toShiftContent(changed)
      : shift.publishedContent,
    remindedAt: isReassigned || isOnAnotherDate ? null : shift.remindedAt,
  };
}

export function cancelShift(shift: Shift, now: Instant): Shift {
  return {
    ...shift,
    status: 'cancelled',
    version: shift.version + 1,
    cancelledAt: now,
    updatedAt: now,
  };
}
