import { isDeepStrictEqual } from 'node:util';
import {
  groupBy,
  pickFields,
  removeDuplicates,
} from '@shiftlark/domain/common';
import type { Shift } from '@shiftlark/domain/rota';
import {
  addDays,
  addMinutes,
  getWeekRange,
  getWeekStart,
  listDates,
  toInterval,
  type DateRange,
  type LocalDate,
} from '@shiftlark/domain/time';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { OrgContext } from '../context';
import type {
  UserScheduleRecord,
  UserWeekRecord,
} from '../db/collections/derived';
import { listRecordsByIds } from '../db/read';
import {
  getAbsenceRange,
  LONGEST_DAILY_REST_MIN,
} from '../rota/schedule-ranges';
import { filterAbsenceCopies } from './copies';
import type { ScheduleUpdate } from './schedule-changes';

const MAX_UTC_OFFSET_MIN = 14 * 60;

function getUserWeekId(userId: string, weekStart: LocalDate): string {
  return `${userId}_${weekStart}`;
}

function listWeekStarts(range: DateRange): LocalDate[] {
  return removeDuplicates(listDates(range).map(getWeekStart));
}

/**
 * A record covers its week's schedule interval in every time zone, so it stays valid when `org.timezone`
 * changes. It also covers the next UTC week, whose weekly rest a Sunday night shift can shorten.
 */
export function listContainingWeekStarts({
  status,
  start,
  end,
}: Shift): LocalDate[] {
  if (status === 'cancelled') return [];
  const latest = addMinutes(end, LONGEST_DAILY_REST_MIN + MAX_UTC_OFFSET_MIN);
  return listWeekStarts({
    startDate: addDays(start.slice(0, 10), -7),
    endDate: latest.slice(0, 10),
  });
}

function selectWeekFields(
  schedule: UserScheduleRecord,
  weekStart: LocalDate,
): UserWeekRecord {
  const { requests, reports } = filterAbsenceCopies(
    schedule.absences,
    getAbsenceRange(getWeekRange(weekStart)),
  );
  return {
    user: pickFields(schedule, [
      'id',
      'name',
      'dateOfBirth',
      'hasWeeklyHoursOptOut',
    ]),
    absences: {
      requests: requests.filter(({ status }) => status === 'approved'),
      reports,
    },
  };
}

/** Writes each of the user's week records that the update changes, once. */
export function writeUserWeeks(
  { db }: OrgContext,
  transaction: Transaction,
  { previous, next, changes }: ScheduleUpdate,
): void {
  const listEntries = (shift: Shift, value: Shift | FieldValue) =>
    listContainingWeekStarts(shift).map((weekStart) => ({
      weekStart,
      shiftId: shift.id,
      value,
    }));
  const entriesByWeek = groupBy(
    [
      ...changes.previousShifts.flatMap((shift) =>
        listEntries(shift, FieldValue.delete()),
      ),
      ...changes.shifts.flatMap((shift) => listEntries(shift, shift)),
    ],
    ({ weekStart }) => weekStart,
  );
  for (const weekStart of new Set([
    ...next.weekStarts,
    ...entriesByWeek.keys(),
  ])) {
    const entries = entriesByWeek.get(weekStart);
    const fields = selectWeekFields(next, weekStart);
    if (
      !entries &&
      isDeepStrictEqual(fields, selectWeekFields(previous, weekStart))
    )
      continue;
    const shiftsById =
      entries &&
      Object.fromEntries(entries.map(({ shiftId, value }) => [shiftId, value]));
    transaction.set(
      db.userWeeks.doc(getUserWeekId(next.id, weekStart)),
      { ...fields, ...(shiftsById && { shiftsById }) },
      { merge: true },
    );
  }
}

/** Reads the records that cover `weeks`. One per user covers two weeks, except in a time zone behind UTC. */
export async function listUserWeeks(
  { db, org }: OrgContext,
  userIds: readonly string[],
  weeks: DateRange,
  transaction?: Transaction,
): Promise<UserWeekRecord[]> {
  const lastUtcDate = addMinutes(toInterval(weeks, org.timezone).end, -1).slice(
    0,
    10,
  );
  const weekStarts = listWeekStarts(weeks).filter(
    (weekStart, index) => index === 0 || addDays(weekStart, 7) <= lastUtcDate,
  );
  const records = await listRecordsByIds(
    db.userWeeks,
    userIds.flatMap((userId) =>
      weekStarts.map((weekStart) => getUserWeekId(userId, weekStart)),
    ),
    transaction,
  );
  // A record that lost its last shift in format version 1 has no other field.
  return records.filter((record) => 'user' in record);
}
