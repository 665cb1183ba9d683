import {
  clipRange,
  hasAbsenceOverlap,
  type Absence,
} from '@shiftlark/domain/leave';
import type { Shift } from '@shiftlark/domain/rota';
import { addDays, toInterval, type Interval } from '@shiftlark/domain/time';
import type { Transaction } from 'firebase-admin/firestore';
import type { OrgContext, RequestContext } from '../context';
import { createNotFoundError, listRecordsByIds } from '../db/read';
import type { ScheduleTransaction } from '../derived/schedule-transaction';
import { releaseShifts } from '../rota/release-shifts';
import { listUserShifts } from '../rota/shift-queries';

/** Days after today that are searched for sickness with no known end. */
const OPEN_ENDED_DAY_COUNT = 14;

/** Returns those of `shifts` that overlap `absence` and have not ended. */
export function filterAffectedShifts<Item extends Interval>(
  { org, now }: OrgContext,
  absence: Absence,
  shifts: Item[],
): Item[] {
  return shifts.filter(
    (shift) =>
      shift.end > now && hasAbsenceOverlap(absence, shift, org.timezone),
  );
}

/** Returns the user's published shifts that overlap `absence` and have not ended. */
export async function listAffectedShifts(
  context: OrgContext,
  absence: Absence,
  transaction?: Transaction,
): Promise<Shift[]> {
  const { org, today } = context;
  const endDate = absence.endDate ?? addDays(today, OPEN_ENDED_DAY_COUNT);
  const range = clipRange(
    { startDate: absence.startDate, endDate },
    today,
    null,
  );
  if (range.startDate > range.endDate) return [];
  const shifts = await listUserShifts(
    context,
    absence.userId,
    toInterval(range, org.timezone),
    transaction,
  );
  return filterAffectedShifts(context, absence, shifts);
}

/** Throws `not_found` unless each shift belongs to `ownerId` or to one of the caller's sites. */
async function assertShiftsInScope(
  { db, user }: RequestContext,
  ownerId: string,
  shiftIds: readonly string[],
): Promise<void> {
  const shifts = (await listRecordsByIds(db.shifts, shiftIds)).filter(
    ({ userId, siteId }) => userId === ownerId || user.siteIds.includes(siteId),
  );
  if (shifts.length < new Set(shiftIds).size) throw createNotFoundError();
}

/** Opens those of `shiftIds` that `absence` affects at the caller's sites, and returns their count. */
export async function openAffectedShifts(
  context: RequestContext,
  transaction: ScheduleTransaction,
  absence: Absence,
  shiftIds: readonly string[] = [],
): Promise<number> {
  if (shiftIds.length === 0) return 0;
  await assertShiftsInScope(context, absence.userId, shiftIds);
  const shifts = (
    await listAffectedShifts(context, absence, transaction)
  ).filter(
    ({ id, siteId }) =>
      shiftIds.includes(id) && context.user.siteIds.includes(siteId),
  );
  return (await releaseShifts(context, transaction, absence.userId, shifts))
    .length;
}
