import { groupBy } from '../common';
import { coversWholeShift, type Absence } from '../leave';
import { hasOverlap, type Instant } from '../time';
import { getAttendedInterval, type TimesheetEntry } from '../timesheet';
import { HOURS_ENTRY_FIELDS, type HoursShift } from './hours';
import type { PayrollIssueKind } from './types';

export const PAYROLL_ENTRY_FIELDS = [
  ...HOURS_ENTRY_FIELDS,
  'id',
  'start',
  'end',
  'expiresAt',
  'schedule',
  'flags',
  'needsReview',
  'isVoid',
] as const;
export type PayrollEntry = Pick<
  TimesheetEntry,
  (typeof PAYROLL_ENTRY_FIELDS)[number]
>;

/** Returns whether a correction or a late clock event, which `workedMin` does not count yet, awaits a manager. */
export function hasUndecidedChange({
  needsReview,
  flags,
}: Pick<TimesheetEntry, 'needsReview' | 'flags'>): boolean {
  return (
    needsReview &&
    (flags.includes('correction_proposed') || flags.includes('late_event'))
  );
}

export function findEntryIssueKind(
  entry: PayrollEntry,
): PayrollIssueKind | null {
  if (entry.status === 'queried' || entry.status === 'running')
    return entry.status;
  // A reply makes an expired entry pending while it still has 0 minutes.
  if (entry.end === null && !entry.isVoid) return 'missing_clock_out';
  return hasUndecidedChange(entry) ? 'undecided_change' : null;
}

export interface ShiftEvidence {
  /** Void entries count: a manager has decided that their time was not worked. */
  entries: readonly PayrollEntry[];
  absences: readonly Absence[];
  now: Instant;
  timezone: string;
}

/** Returns the shifts that have started, overlap no entry of their user and are not wholly replaced by absence. */
export function filterShiftsWithoutEntry(
  shifts: readonly HoursShift[],
  { entries, absences, now, timezone }: ShiftEvidence,
): HoursShift[] {
  const entriesByUserId = groupBy(entries, ({ userId }) => userId);
  const absencesByUserId = groupBy(absences, ({ userId }) => userId);
  const hasEntry = (shift: HoursShift) =>
    entriesByUserId
      .get(shift.userId)
      ?.some((entry) => hasOverlap(shift, getAttendedInterval(entry)));
  const isAbsent = (shift: HoursShift) =>
    absencesByUserId
      .get(shift.userId)
      ?.some((absence) => coversWholeShift(absence, shift, timezone));
  return shifts.filter(
    (shift) => shift.start <= now && !hasEntry(shift) && !isAbsent(shift),
  );
}
