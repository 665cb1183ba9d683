import { pickFields } from '@shiftlark/domain/common';
import { sharesSite } from '@shiftlark/domain/org';
import { addMinutes, type Instant } from '@shiftlark/domain/time';
import {
  buildAttendanceRows,
  type AttendanceChanges,
  type AttendanceRecord,
  type AttendanceRow,
  type AttendanceSnapshot,
} from '@shiftlark/domain/timesheet';
import type { OrgContext } from '../context';
import { listRecords, listRecordsByIds } from '../db/read';
import { listSiteAbsences } from '../leave/absence-queries';
import { listSiteShifts } from '../rota/shift-queries';

/** `updatedAt` is a request's start time, so a cursor overlaps by more than the longest request. */
const CURSOR_OVERLAP_MIN = 1.5;
/** A snapshot includes the shifts that start this soon, so that the app can mark a user as late before it refetches. */
const SHIFT_LOOKAHEAD_MIN = 10;

const RECORD_FIELDS = [
  'userId',
  'userName',
  'workPeriod',
  'lastClockOutAt',
  'revision',
] satisfies (keyof AttendanceRecord)[];

/** Returns the users of `siteIds` whose state changed after `updatedAfter`, or without it those who are clocked in, by name. */
export async function listAttendanceRecords(
  { db, now }: OrgContext,
  siteIds: string[],
  { updatedAfter, limit }: { updatedAfter?: Instant; limit?: number } = {},
): Promise<AttendanceChanges> {
  const cursor = addMinutes(now, -CURSOR_OVERLAP_MIN);
  if (siteIds.length === 0) return { records: [], cursor };
  const teamQuery = db.clockStates.where(
    'userSiteIds',
    'array-contains-any',
    siteIds,
  );
  const query = updatedAfter
    ? teamQuery.where('updatedAt', '>', updatedAfter)
    : teamQuery.where('isClockedIn', '==', true).orderBy('sortName');
  const records = await listRecords(
    (limit ? query.limit(limit) : query).select(...RECORD_FIELDS),
  );
  return { records: records as AttendanceRecord[], cursor };
}

export async function getAttendanceSnapshot(
  context: OrgContext,
  siteIds: string[],
  lookaheadMin = SHIFT_LOOKAHEAD_MIN,
): Promise<AttendanceSnapshot> {
  const { db, now, today } = context;
  const [{ records, cursor }, shifts, absences] = await Promise.all([
    listAttendanceRecords(context, siteIds),
    listSiteShifts(context, siteIds, {
      start: now,
      end: addMinutes(now, lookaheadMin),
    }),
    listSiteAbsences(context, siteIds, { startDate: today, endDate: today }),
  ]);
  const namesById = new Map(
    records.map(({ userId, userName }) => [userId, userName]),
  );
  const listUnnamedUserIds = () =>
    shifts.flatMap(({ userId }) =>
      userId && !namesById.has(userId) ? userId : [],
    );
  const clockedOutStates = await listRecordsByIds(
    db.clockStates,
    listUnnamedUserIds(),
  );
  for (const { userId, userName } of clockedOutStates)
    namesById.set(userId, userName);
  // Only a user who has never clocked has no state.
  for (const { id, name } of await listRecordsByIds(
    db.users,
    listUnnamedUserIds(),
  ))
    namesById.set(id, name);
  return {
    records: [
      ...records,
      ...clockedOutStates.map((state) => pickFields(state, RECORD_FIELDS)),
    ],
    cursor,
    shifts: shifts.flatMap(({ userId, siteId, start, end }) => {
      const userName = userId && namesById.get(userId);
      return userId && userName ? { userId, userName, siteId, start, end } : [];
    }),
    absences,
  };
}

/** Returns who is in, on a break, due but not in, or absent at `siteIds` now. */
export async function listAttendanceRows(
  context: OrgContext,
  siteIds: string[],
): Promise<AttendanceRow[]> {
  const rows = buildAttendanceRows(
    await getAttendanceSnapshot(context, siteIds, 1),
    context.now,
    context.org.timezone,
  );
  return rows.filter((row) => sharesSite(row, { siteIds }));
}
