import { hasAbsenceOverlap, type Absence } from '../leave';
import { hasOverlap, toLocalDate, type LocalDate } from '../time';
import { findEligibilityViolation, type EligibilityCode } from './eligibility';
import { formatShift } from './format';
import type {
  ScheduleShift,
  ScheduleUser,
  ShiftSummary,
  WorkingTimeProfile,
} from './types';
import {
  findWorkingTimeViolations,
  type WorkingTimeViolation,
} from './working-time';

/** One user's shifts at every site, and their absences, around the dates being checked. */
export interface Schedule<Item extends ScheduleShift = ScheduleShift> {
  user: ScheduleUser;
  isCaller: boolean;
  shifts: Item[];
  absences: Absence[];
  timezone: string;
}

export interface ShiftBlocker {
  code: EligibilityCode | 'shift_overlap' | `shift_during_${Absence['kind']}`;
  /** `userName` is `null` for the caller. `shiftText` describes the overlapping shift, or else the checked one. */
  details: { userName: string | null; shiftText: string };
}

export type ShiftWarning =
  | WorkingTimeViolation
  | { rule: Absence['kind']; shiftIds: string[]; date: LocalDate };

export interface ShiftAssessment {
  blocker: ShiftBlocker | null;
  /** Empty if there is a blocker. */
  warnings: ShiftWarning[];
}

export function excludeDrafts(schedule: Schedule): Schedule {
  return {
    ...schedule,
    shifts: schedule.shifts.filter(({ status }) => status !== 'draft'),
  };
}

export function excludeShift(
  schedule: Schedule,
  shiftId: string | undefined,
): Schedule {
  return {
    ...schedule,
    shifts: schedule.shifts.filter(({ id }) => id !== shiftId),
  };
}

function createBlocker(
  { user, isCaller, timezone }: Schedule,
  code: ShiftBlocker['code'],
  shift: ShiftSummary,
): ShiftBlocker {
  return {
    code,
    details: {
      userName: isCaller ? null : user.name,
      shiftText: formatShift(shift, timezone),
    },
  };
}

export function findOverlappingAbsence(
  { absences, timezone }: Pick<Schedule, 'absences' | 'timezone'>,
  shift: ShiftSummary,
): Absence | undefined {
  return absences.find((absence) =>
    hasAbsenceOverlap(absence, shift, timezone),
  );
}

/** Returns why `addedShifts` cannot join `schedule`: ineligibility, or overlap with it or with each other. */
export function findAssignmentBlocker(
  schedule: Schedule,
  addedShifts: ShiftSummary[],
): ShiftBlocker | null {
  for (const [index, shift] of addedShifts.entries()) {
    const eligibilityCode = findEligibilityViolation(
      schedule.user,
      shift,
      schedule.timezone,
    );
    if (eligibilityCode) return createBlocker(schedule, eligibilityCode, shift);
    const overlappingShift = [
      ...schedule.shifts,
      ...addedShifts.slice(0, index),
    ].find((other) => hasOverlap(other, shift));
    if (overlappingShift)
      return createBlocker(schedule, 'shift_overlap', overlappingShift);
  }
  return null;
}

/** Returns the warnings that involve `checkedShifts`, which may or may not be in `schedule` already. */
export function listShiftWarnings(
  schedule: Omit<Schedule, 'user' | 'isCaller'> & { user: WorkingTimeProfile },
  checkedShifts: ShiftSummary[],
): ShiftWarning[] {
  const { user, timezone } = schedule;
  const checkedIds = new Set(checkedShifts.map(({ id }) => id));
  const absenceWarnings = checkedShifts.flatMap((shift) => {
    const absence = findOverlappingAbsence(schedule, shift);
    return absence
      ? {
          rule: absence.kind,
          shiftIds: [shift.id],
          date: toLocalDate(shift.start, timezone),
        }
      : [];
  });
  const violations = findWorkingTimeViolations({
    shifts: [
      ...schedule.shifts.filter(({ id }) => !checkedIds.has(id)),
      ...checkedShifts,
    ],
    timezone,
    dateOfBirth: user.dateOfBirth,
    hasWeeklyHoursOptOut: user.hasWeeklyHoursOptOut,
  });
  return [
    ...absenceWarnings,
    ...violations.filter(({ shiftIds }) =>
      shiftIds.some((id) => checkedIds.has(id)),
    ),
  ];
}

/** Assesses a manager's assignment of `shifts`: absence only warns. */
export function assessAssignment(
  schedule: Schedule,
  shifts: ShiftSummary[],
): ShiftAssessment {
  const blocker = findAssignmentBlocker(schedule, shifts);
  return {
    blocker,
    warnings: blocker ? [] : listShiftWarnings(schedule, shifts),
  };
}

/** Assesses receiving `shift` by pick-up, swap or cover: absence blocks. */
export function assessTransfer(
  schedule: Schedule,
  shift: ShiftSummary,
): ShiftAssessment {
  const absence = findOverlappingAbsence(schedule, shift);
  return absence
    ? {
        blocker: createBlocker(schedule, `shift_during_${absence.kind}`, shift),
        warnings: [],
      }
    : assessAssignment(schedule, [shift]);
}
