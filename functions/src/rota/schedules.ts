import { groupBy, splitIntoChunks } from '@shiftlark/domain/common';
import type { User } from '@shiftlark/domain/org';
import { MAX_SHIFT_MIN, type Schedule } from '@shiftlark/domain/rota';
import {
  addDays,
  addMinutes,
  getWeekRange,
  getWeekStart,
  toInterval,
  toLocalDate,
  type DateRange,
  type Interval,
} from '@shiftlark/domain/time';
import type { Transaction } from 'firebase-admin/firestore';
import type { OrgContext } from '../context';
import { createNotFoundError } from '../db/read';
import { listAbsencesOfUsers } from '../leave/absence-queries';
import { listAssignedShifts, MAX_DISJUNCTION_COUNT } from './shift-queries';

const LONGEST_DAILY_REST_MIN = 12 * 60;

/** Returns the whole weeks that `shifts` touch, or the current week if there are none. */
export function getShiftWeeks(
  { org, now }: OrgContext,
  shifts: Interval[],
): DateRange {
  const instants = shifts.flatMap(({ start, end }) => [start, end]).sort();
  return {
    startDate: getWeekStart(toLocalDate(instants[0] ?? now, org.timezone)),
    endDate: getWeekRange(toLocalDate(instants.at(-1) ?? now, org.timezone))
      .endDate,
  };
}

/** Loads what the rules need for any shift that starts in `weeks`, drafts included, in the order of `users`. */
export async function loadSchedules(
  context: OrgContext,
  users: User[],
  weeks: DateRange,
  transaction?: Transaction,
): Promise<Schedule[]> {
  const { timezone } = context.org;
  const userIds = users.map(({ id }) => id);
  const { start, end } = toInterval(weeks, timezone);
  const shiftInterval = {
    start: addMinutes(start, -LONGEST_DAILY_REST_MIN),
    end: addMinutes(end, MAX_SHIFT_MIN + LONGEST_DAILY_REST_MIN),
  };
  const absenceRange = { ...weeks, endDate: addDays(weeks.endDate, 1) };
  const [shifts, ...absenceChunks] = await Promise.all([
    listAssignedShifts(context, userIds, shiftInterval, transaction),
    ...splitIntoChunks(userIds, MAX_DISJUNCTION_COUNT).map((chunk) =>
      listAbsencesOfUsers(context, chunk, absenceRange, transaction),
    ),
  ]);
  const shiftsByUserId = groupBy(shifts, ({ userId }) => userId);
  const absencesByUserId = groupBy(
    absenceChunks.flat(),
    ({ userId }) => userId,
  );
  return users.map((user) => ({
    user,
    isCaller: user.id === context.user?.id,
    shifts: shiftsByUserId.get(user.id) ?? [],
    absences: absencesByUserId.get(user.id) ?? [],
    timezone,
  }));
}

/** Loads the schedule of one user around `shifts`. */
export async function loadSchedule(
  context: OrgContext,
  user: User,
  shifts: Interval[],
  transaction?: Transaction,
): Promise<Schedule> {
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
  schedules: Schedule[],
  userId: string,
): Schedule {
  const schedule = schedules.find(({ user }) => user.id === userId);
  if (!schedule) throw createNotFoundError();
  return schedule;
}
