import { addDays, toLocalDate } from '../time';
import {
  findAssignmentBlocker,
  findOverlappingAbsence,
  type Schedule,
} from './schedule';
import {
  createShiftInterval,
  findShiftTimesViolation,
  hasSameSlot,
  toShiftPattern,
} from './shift';
import type { Shift } from './types';

export const COPY_SKIP_TEXTS = {
  duplicate: 'already on the rota',
  overlap: 'clashes with another shift',
  leave: 'on leave',
  ineligible: 'no longer works here',
  invalid_times: 'the clocks change during it',
  open_shifts_disabled: 'open shifts are switched off',
};

export type CopySkipReason = keyof typeof COPY_SKIP_TEXTS;

/** Returns `shift` moved by `dayCount` calendar days, with unchanged local times. */
export function moveShiftByDays(
  shift: Shift,
  dayCount: number,
  timezone: string,
): Shift {
  const date = addDays(toLocalDate(shift.start, timezone), dayCount);
  return {
    ...shift,
    ...createShiftInterval({
      ...toShiftPattern(shift, timezone),
      date,
      timezone,
    }),
  };
}

function findScheduleSkipReason(
  schedule: Schedule,
  copy: Shift,
): CopySkipReason | null {
  const blocker = findAssignmentBlocker(schedule, [copy]);
  if (blocker)
    return blocker.code === 'shift_overlap' ? 'overlap' : 'ineligible';
  // Sickness may have ended by then, so it only warns.
  const leave = schedule.absences.filter(({ kind }) => kind === 'leave');
  return findOverlappingAbsence({ ...schedule, absences: leave }, copy)
    ? 'leave'
    : null;
}

/**
 * Decides which of `copies` to store. Each of `existingShifts` is the duplicate of at
 * most one copy, so that identical open shifts are all copied, but only once.
 */
export function planCopies(
  copies: Shift[],
  {
    existingShifts,
    schedules,
    allowsOpenShifts,
  }: {
    existingShifts: Shift[];
    schedules: Schedule[];
    allowsOpenShifts: boolean;
  },
): { copy: Shift; skipReason: CopySkipReason | null }[] {
  const existingIds = new Set(existingShifts.map(({ id }) => id));
  const copyIds = new Set(copies.map(({ id }) => id));
  const unmatchedShifts = existingShifts.filter(({ id }) => !copyIds.has(id));
  const schedulesByUserId = new Map(
    schedules.map((schedule) => [
      schedule.user.id,
      { ...schedule, shifts: [...schedule.shifts] },
    ]),
  );

  function planCopy(copy: Shift): CopySkipReason | null {
    if (existingIds.has(copy.id)) return 'duplicate';
    const duplicateIndex = unmatchedShifts.findIndex(
      (shift) => shift.userId === copy.userId && hasSameSlot(shift, copy),
    );
    if (duplicateIndex >= 0) {
      unmatchedShifts.splice(duplicateIndex, 1);
      return 'duplicate';
    }
    if (findShiftTimesViolation(copy)) return 'invalid_times';
    if (!copy.userId) return allowsOpenShifts ? null : 'open_shifts_disabled';
    const schedule = schedulesByUserId.get(copy.userId);
    if (!schedule) return 'ineligible';
    const skipReason = findScheduleSkipReason(schedule, copy);
    if (!skipReason) schedule.shifts.push(copy);
    return skipReason;
  }

  return copies.map((copy) => ({ copy, skipReason: planCopy(copy) }));
}
