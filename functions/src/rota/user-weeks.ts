import { groupBy, indexById, sortBy } from '@shiftlark/domain/common';
import { MAX_SHIFT_MIN, type Shift } from '@shiftlark/domain/rota';
import {
  addMinutes,
  getWeekStart,
  hasOverlap,
  listDates,
  toInterval,
  type DateRange,
  type Interval,
} from '@shiftlark/domain/time';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { OrgContext } from '../context';
import { listRecordsByIds } from '../db/read';

const LONGEST_DAILY_REST_MIN = 12 * 60;
const LOOKAHEAD_MIN = MAX_SHIFT_MIN + LONGEST_DAILY_REST_MIN;
const MAX_UTC_OFFSET_MIN = 14 * 60;

/** Returns the interval whose shifts can affect the rules for a shift that starts in `weeks`. */
export function getScheduleInterval(
  weeks: DateRange,
  timezone: string,
): Interval {
  const { start, end } = toInterval(weeks, timezone);
  return {
    start: addMinutes(start, -LONGEST_DAILY_REST_MIN),
    end: addMinutes(end, LOOKAHEAD_MIN),
  };
}

function listUserWeekIds(userId: string, range: DateRange): string[] {
  const weekStarts = new Set(listDates(range).map(getWeekStart));
  return [...weekStarts].map((weekStart) => `${userId}_${weekStart}`);
}

/** Covers the schedule interval in every time zone, so the records stay valid when `org.timezone` changes. */
function listContainingIds({ userId, status, start, end }: Shift): string[] {
  if (!userId || status === 'cancelled') return [];
  const earliest = addMinutes(start, -LOOKAHEAD_MIN - MAX_UTC_OFFSET_MIN);
  const latest = addMinutes(end, LONGEST_DAILY_REST_MIN + MAX_UTC_OFFSET_MIN);
  return listUserWeekIds(userId, {
    startDate: earliest.slice(0, 10),
    endDate: latest.slice(0, 10),
  });
}

/** Replaces the copies of `previousShifts` with copies of `shifts`, in one write per record. */
export function writeUserWeeks(
  { db }: OrgContext,
  transaction: Transaction,
  shifts: readonly Shift[],
  previousShifts: readonly Shift[],
): void {
  const listUpdates = (shift: Shift, value: Shift | FieldValue) =>
    listContainingIds(shift).map((id) => ({ id, shiftId: shift.id, value }));
  const updates = [
    ...previousShifts.flatMap((shift) =>
      listUpdates(shift, FieldValue.delete()),
    ),
    ...shifts.flatMap((shift) => listUpdates(shift, shift)),
  ];
  for (const [id, recordUpdates] of groupBy(updates, (update) => update.id)) {
    const shiftsById = Object.fromEntries(
      recordUpdates.map(({ shiftId, value }) => [shiftId, value]),
    );
    transaction.set(db.userWeeks.doc(id), { shiftsById }, { merge: true });
  }
}

/** Equals `listAssignedShifts` over the schedule interval of `weeks`, with one read per user and week. `listRanges` narrows `weeks` for each user. */
export async function listUserWeekShifts(
  { db, org }: OrgContext,
  userIds: readonly string[],
  weeks: DateRange,
  transaction?: Transaction,
  listRanges: (userId: string) => DateRange[] = () => [weeks],
): Promise<Shift[]> {
  const records = await listRecordsByIds(
    db.userWeeks,
    userIds.flatMap((userId) =>
      listRanges(userId).flatMap((range) => listUserWeekIds(userId, range)),
    ),
    transaction,
  );
  const interval = getScheduleInterval(weeks, org.timezone);
  const shifts = records
    .flatMap(({ shiftsById = {} }) => Object.values(shiftsById))
    .filter((shift) => hasOverlap(shift, interval));
  return sortBy([...indexById(shifts).values()], ({ start }) => start);
}
