import { removeDuplicates, sortBy } from '@shiftlark/domain/common';
import { isSicknessWithdrawn } from '@shiftlark/domain/leave';
import type { User } from '@shiftlark/domain/org';
import {
  getSwapState,
  toShiftSummary,
  type ScheduleShift,
} from '@shiftlark/domain/rota';
import {
  addMinutes,
  toLocalDate,
  type Instant,
  type LocalDate,
} from '@shiftlark/domain/time';
import type { Transaction } from 'firebase-admin/firestore';
import type { OrgContext } from '../context';
import type { UserScheduleRecord } from '../db/collections/derived';
import { getRecord, listRecords } from '../db/read';
import { listPendingSwaps } from '../rota/swap-queries';
import {
  MAX_DATE,
  toLeaveDates,
  toProfileCopy,
  toSicknessDates,
  upsertRecords,
} from './copies';
import type { ScheduleChanges, ScheduleUpdate } from './schedule-changes';
import { listContainingWeekStarts } from './user-weeks';

/** Covers the schedule interval of the current week at any time in it. */
const SHIFT_RETENTION_MIN = 9 * 24 * 60;

/** Returns the instant after which a shift must end to be in its user's `userSchedules` record. */
export function getShiftRetentionStart({ now }: OrgContext): Instant {
  return addMinutes(now, -SHIFT_RETENTION_MIN);
}

function createEmptySchedule(
  user: User,
  formerSiteIds: string[] = [],
): UserScheduleRecord {
  return {
    ...toProfileCopy(user),
    absences: { requests: [], reports: [] },
    shifts: [],
    acceptedSwaps: [],
    formerSiteIds,
    hasFormerSites: formerSiteIds.length > 0,
    weekStarts: [],
    lastPrunedShiftDate: null,
    lastRotaDate: MAX_DATE,
  };
}

function findLatestDate(dates: (LocalDate | null)[]): LocalDate | null {
  return dates.filter(Boolean).sort().at(-1) ?? null;
}

export function applyScheduleChanges(
  context: OrgContext,
  previous: UserScheduleRecord,
  changes: ScheduleChanges,
): ScheduleUpdate {
  const { org, now } = context;
  const profile = toProfileCopy(changes.updatedUsers.at(-1) ?? previous);
  const formerSiteIds = removeDuplicates([
    ...previous.formerSiteIds,
    ...previous.siteIds,
  ]).filter((siteId) => !profile.siteIds.includes(siteId));

  const replacedIds = new Set(changes.previousShifts.map(({ id }) => id));
  const shifts = sortBy(
    upsertRecords(
      previous.shifts.filter(({ id }) => !replacedIds.has(id)),
      changes.shifts.map((shift) => ({
        ...toShiftSummary(shift),
        status: shift.status,
      })),
    ).filter(({ status }) => status !== 'cancelled'),
    ({ start }) => start,
  );
  const retentionStart = getShiftRetentionStart(context);
  const findShiftDate = (shift: ScheduleShift | undefined) =>
    shift ? toLocalDate(shift.start, org.timezone) : null;
  const lastPrunedShiftDate = findLatestDate([
    previous.lastPrunedShiftDate,
    findShiftDate(shifts.filter(({ end }) => end <= retentionStart).at(-1)),
  ]);

  const next = {
    ...profile,
    absences: {
      requests: upsertRecords(
        previous.absences.requests,
        changes.requests.map(toLeaveDates),
      ).filter(({ status }) => status === 'pending' || status === 'approved'),
      reports: upsertRecords(
        previous.absences.reports,
        changes.reports.map(toSicknessDates),
      ).filter((report) => !isSicknessWithdrawn(report)),
    },
    shifts: shifts.filter(({ end }) => end > retentionStart),
    acceptedSwaps: upsertRecords(previous.acceptedSwaps, changes.swaps).filter(
      (swap) => getSwapState(swap, now) === 'accepted',
    ),
    formerSiteIds,
    hasFormerSites: formerSiteIds.length > 0,
    weekStarts: removeDuplicates([
      ...previous.weekStarts,
      ...changes.shifts.flatMap(listContainingWeekStarts),
    ]),
    lastPrunedShiftDate,
    lastRotaDate:
      (profile.employmentEndDate &&
        findLatestDate([
          profile.employmentEndDate,
          lastPrunedShiftDate,
          findShiftDate(shifts.at(-1)),
        ])) ??
      MAX_DATE,
  };
  return { previous, next, changes };
}

/** Only the audit log records the sites that a user had before their schedule record existed. */
async function listAuditedSiteIds(
  { db }: OrgContext,
  userId: string,
): Promise<string[]> {
  const records = await listRecords(
    db.auditRecords
      .where('recordId', '==', userId)
      .where('action', '==', 'user_updated'),
  );
  return records.flatMap(
    ({ details }: { details: { before?: Partial<User> } }) =>
      details.before?.siteIds ?? [],
  );
}

/** Applies `changes` to a user who has no schedule record. Each of their stored records counts as a change. */
export async function initializeSchedule(
  context: OrgContext,
  transaction: Transaction,
  userId: string,
  changes: ScheduleChanges,
): Promise<ScheduleUpdate> {
  const [createdUser] = changes.createdUsers;
  if (createdUser)
    return applyScheduleChanges(
      context,
      createEmptySchedule(createdUser),
      changes,
    );

  const { db } = context;
  const [user, siteIds, shifts, requests, reports, swaps] = await Promise.all([
    getRecord(db.users.doc(userId), () => true, transaction),
    listAuditedSiteIds(context, userId),
    listRecords(db.shifts.where('userId', '==', userId), transaction),
    listRecords(db.leaveRequests.where('userId', '==', userId), transaction),
    listRecords(db.sicknessReports.where('userId', '==', userId), transaction),
    listPendingSwaps(context, userId, transaction),
  ]);
  const replacedIds = new Set(changes.previousShifts.map(({ id }) => id));
  return applyScheduleChanges(context, createEmptySchedule(user, siteIds), {
    ...changes,
    shifts: [
      ...shifts.filter(({ id }) => !replacedIds.has(id)),
      ...changes.shifts,
    ],
    requests: upsertRecords(requests, changes.requests),
    reports: upsertRecords(reports, changes.reports),
    swaps: upsertRecords(swaps, changes.swaps),
  });
}
