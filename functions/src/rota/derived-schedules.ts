import { groupBy, indexById, sortBy } from '@shiftlark/domain/common';
import type { Schedule, ScheduleShift, Shift } from '@shiftlark/domain/rota';
import {
  hasOverlap,
  type DateRange,
  type Interval,
} from '@shiftlark/domain/time';
import type { Query, Transaction } from 'firebase-admin/firestore';
import type { OrgContext } from '../context';
import type {
  AbsenceCopies,
  ScheduleCopy,
  UserWeekRecord,
} from '../db/collections/derived';
import { getRecord } from '../db/read';
import { listCopiedAbsences, PROFILE_COPY_FIELDS } from '../derived/copies';
import { listUserWeeks } from '../derived/user-weeks';
import {
  getAbsenceRange,
  getScheduleInterval,
  getShiftWeeks,
} from './schedule-ranges';

export type AbsenceProfile = Omit<ScheduleCopy, 'shifts'>;

/** Matches every user's profile and absences, without transferring their shifts. */
export function queryAbsenceProfiles({ db }: OrgContext) {
  return db.userSchedules.select(...PROFILE_COPY_FIELDS, 'absences') as Query<
    AbsenceProfile,
    AbsenceProfile
  >;
}

/** Returns a function that builds from one user's copies the schedule that `loadSchedules` would load for `weeks`. */
function createScheduleBuilder(
  { org: { timezone }, today, user: caller }: OrgContext,
  weeks: DateRange,
) {
  const interval = getScheduleInterval(weeks, timezone);
  const absenceRange = getAbsenceRange(weeks);
  return <Profile extends { id: string }, Item extends ScheduleShift>(
    user: Profile,
    absences: AbsenceCopies,
    shifts: Item[],
  ) => ({
    user,
    isCaller: user.id === caller?.id,
    shifts: shifts.filter((shift) => hasOverlap(shift, interval)),
    absences: listCopiedAbsences(absences, absenceRange, today),
    timezone,
  });
}

/** Builds the schedules around `shifts`, which must be recent enough for `copies` to cover. */
export function toSchedules(
  context: OrgContext,
  copies: ScheduleCopy[],
  shifts: Interval[],
): Schedule[] {
  const buildSchedule = createScheduleBuilder(
    context,
    getShiftWeeks(context, shifts),
  );
  return copies.map((copy) => buildSchedule(copy, copy.absences, copy.shifts));
}

/** Loads one user's schedule around `shifts`, which must not start in the past, with one read. */
export async function loadUpcomingSchedule(
  context: OrgContext,
  userId: string,
  shifts: Interval[],
): Promise<Schedule> {
  const copy = await getRecord(
    context.db.userSchedules.doc(userId),
    () => true,
  );
  const buildSchedule = createScheduleBuilder(
    context,
    getShiftWeeks(context, shifts),
  );
  return buildSchedule(copy, copy.absences, copy.shifts);
}

function listWeekShifts(records: UserWeekRecord[]): Shift[] {
  const shifts = records.flatMap(({ shiftsById = {} }) =>
    Object.values(shiftsById),
  );
  return sortBy([...indexById(shifts).values()], ({ start }) => start);
}

/** Adds to each of `profiles` the user's shifts around one or two `weeks` of any age. */
export async function loadTeamSchedules(
  context: OrgContext,
  profiles: AbsenceProfile[],
  weeks: DateRange,
  transaction?: Transaction,
): Promise<Schedule<Shift>[]> {
  const records = await listUserWeeks(
    context,
    profiles.map(({ id }) => id),
    weeks,
    transaction,
  );
  const recordsByUserId = groupBy(records, ({ user }) => user.id);
  const buildSchedule = createScheduleBuilder(context, weeks);
  return profiles.map((profile) =>
    buildSchedule(
      profile,
      profile.absences,
      listWeekShifts(recordsByUserId.get(profile.id) ?? []),
    ),
  );
}

/** Loads what `listShiftWarnings` needs for stored `shifts` that start in `week`, with one read per user. */
export async function loadOwnerSchedules(
  context: OrgContext,
  shifts: Shift[],
  week: DateRange,
) {
  const records = await listUserWeeks(
    context,
    shifts.flatMap(({ userId }) => userId ?? []),
    week,
  );
  const buildSchedule = createScheduleBuilder(context, week);
  return records.map((record) =>
    buildSchedule(record.user, record.absences, listWeekShifts([record])),
  );
}
