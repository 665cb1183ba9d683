import { groupBy, splitIntoChunks } from '@shiftlark/domain/common';
import type { User } from '@shiftlark/domain/org';
import type { Schedule, Shift } from '@shiftlark/domain/rota';
import {
  addDays,
  getWeekRange,
  getWeekStart,
  toLocalDate,
  type DateRange,
  type Interval,
} from '@shiftlark/domain/time';
import type { Transaction } from 'firebase-admin/firestore';
import type { OrgContext } from '../context';
import { createNotFoundError } from '../db/read';
import { listAbsencesOfUsers } from '../leave/absence-queries';
import { listAssignedShifts, MAX_DISJUNCTION_COUNT } from './shift-queries';
import { getScheduleInterval, listUserWeekShifts } from './user-weeks';

/** Loads what the rules need for any shift that starts in `weeks`, drafts included, in the order of `users`. */
type ScheduleLoader = (
  context: OrgContext,
  users: User[],
  weeks: DateRange,
  transaction?: Transaction,
) => Promise<Schedule[]>;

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

async function assembleSchedules(
  context: OrgContext,
  users: User[],
  weeks: DateRange,
  transaction: Transaction | undefined,
  listShifts: (userIds: string[]) => Promise<Shift[]>,
): Promise<Schedule[]> {
  const { timezone } = context.org;
  const userIds = users.map(({ id }) => id);
  const absenceRange = { ...weeks, endDate: addDays(weeks.endDate, 1) };
  const [shifts, ...absenceChunks] = await Promise.all([
    listShifts(userIds),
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

/** Reads one record per shift. Use it where `weeks` can be long, or where the shifts are written back. */
export const loadSchedules: ScheduleLoader = (
  context,
  users,
  weeks,
  transaction,
) =>
  assembleSchedules(context, users, weeks, transaction, (userIds) =>
    listAssignedShifts(
      context,
      userIds,
      getScheduleInterval(weeks, context.org.timezone),
      transaction,
    ),
  );

/** Reads one record per user and week. Use it for many users in one or two weeks. */
export const loadTeamSchedules: ScheduleLoader = (
  context,
  users,
  weeks,
  transaction,
) =>
  assembleSchedules(context, users, weeks, transaction, (userIds) =>
    listUserWeekShifts(context, userIds, weeks, transaction),
  );

/** Loads only the weeks in which each user's `listShifts(userId)` can be assessed, with one read per week. */
export function loadSparseSchedules(
  context: OrgContext,
  users: User[],
  listShifts: (userId: string) => Interval[],
): Promise<Schedule[]> {
  const weeks = getShiftWeeks(
    context,
    users.flatMap(({ id }) => listShifts(id)),
  );
  const listRanges = (userId: string) =>
    listShifts(userId).map((shift) => getShiftWeeks(context, [shift]));
  return assembleSchedules(context, users, weeks, undefined, (userIds) =>
    listUserWeekShifts(context, userIds, weeks, undefined, listRanges),
  );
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
