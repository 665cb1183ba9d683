import type { User } from '@shiftlark/domain/org';
import type { Schedule, Shift } from '@shiftlark/domain/rota';
import type { DateRange, Interval } from '@shiftlark/domain/time';
import type { Transaction } from 'firebase-admin/firestore';
import type { OrgContext } from '../context';
import { createNotFoundError } from '../db/read';
import { listAbsencesOfUsers } from '../leave/absence-queries';
import {
  getAbsenceRange,
  getScheduleInterval,
  getShiftWeeks,
} from './schedule-ranges';
import { listAssignedShifts } from './shift-queries';

/**
 * Loads what the rules need for any shift that starts in `weeks`, drafts included, for up to
 * `MAX_DISJUNCTION_COUNT` users. It reads the source records, so the shifts can be written back.
 */
export async function loadSchedules(
  context: OrgContext,
  users: User[],
  weeks: DateRange,
  transaction?: Transaction,
): Promise<Schedule<Shift>[]> {
  const { timezone } = context.org;
  const userIds = users.map(({ id }) => id);
  const [shifts, absences] = await Promise.all([
    listAssignedShifts(
      context,
      userIds,
      getScheduleInterval(weeks, timezone),
      transaction,
    ),
    listAbsencesOfUsers(context, userIds, getAbsenceRange(weeks), transaction),
  ]);
  return users.map((user) => ({
    user,
    isCaller: user.id === context.user?.id,
    shifts: shifts.filter(({ userId }) => userId === user.id),
    absences: absences.filter(({ userId }) => userId === user.id),
    timezone,
  }));
}

/** Loads the schedule of one user around `shifts`. */
export async function loadSchedule(
  context: OrgContext,
  user: User,
  shifts: Interval[],
  transaction?: Transaction,
): Promise<Schedule<Shift>> {
  return getUserSchedule(
    await loadSchedules(
      context,
      [user],
      getShiftWeeks(context, shifts),
      transaction,
    ),
    user.id,
  );
}

export function getUserSchedule(
  schedules: Schedule<Shift>[],
  userId: string,
): Schedule<Shift> {
  const schedule = schedules.find(({ user }) => user.id === userId);
  if (!schedule) throw createNotFoundError();
  return schedule;
}
