import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  groupBy,
  indexById,
  removeDuplicates,
  sortBy,
} from '@shiftlark/domain/common';
import type { LeaveDates, SicknessDates } from '@shiftlark/domain/leave';
import { sharesSite } from '@shiftlark/domain/org';
import { getMonthRange, getMonthStart } from '@shiftlark/domain/time';
import type { Transaction } from 'firebase-admin/firestore';
import type { OrgContext } from '../context';
import type {
  AbsenceCalendarRecord,
  AbsenceCopies,
  ScheduleCopy,
} from '../db/collections/derived';
import {
  listLeaveRequests,
  listSicknessReports,
  listStartedRecords,
} from '../leave/absence-queries';
import {
  filterAbsenceCopies,
  MAX_DATE,
  toLeaveDates,
  toSicknessDates,
} from './copies';
import { listPendingRequests } from './leave-approvals';
import type { ScheduleUpdate } from './schedule-changes';

/** Below Firestore's limit of 1 MiB for a document. */
const MAX_CALENDAR_BYTE_COUNT = 900_000;
/** A commit is limited to 10 MiB, or 4 MiB in the emulator. Open sickness changes every future calendar of its sites. */
const MAX_TOTAL_BYTE_COUNT = 3_500_000;

type AbsenceCopy = LeaveDates | SicknessDates;

/** Returns the id, sites and dates of the calendar that serves `request`. */
export function getCalendarScope(request: LeaveDates) {
  const scope = {
    siteIds: [...request.siteIds].sort(),
    startDate: getMonthStart(request.startDate),
    endDate: getMonthRange(request.endDate).endDate,
  };
  return {
    ...scope,
    id: createHash('sha256').update(JSON.stringify(scope)).digest('hex'),
  };
}

/** Returns the previous and the next version of each absence that the update changes. */
function listChangedAbsences({
  previous,
  next,
}: ScheduleUpdate): AbsenceCopy[] {
  const listDifference = (first: ScheduleCopy, second: ScheduleCopy) =>
    (['requests', 'reports'] as const).flatMap((name): AbsenceCopy[] => {
      const copiesById = indexById<AbsenceCopy>(second.absences[name]);
      return first.absences[name].filter(
        (copy) => !isDeepStrictEqual(copy, copiesById.get(copy.id)),
      );
    });
  return [...listDifference(previous, next), ...listDifference(next, previous)];
}

/** Returns at least the calendars that one of `absences` belongs in. */
function listAffectedCalendars(
  { db }: OrgContext,
  transaction: Transaction,
  absences: AbsenceCopy[],
): Promise<AbsenceCalendarRecord[]> {
  const dates = absences
    .flatMap(({ startDate, endDate }) => [startDate, endDate ?? MAX_DATE])
    .sort();
  const range = {
    startDate: dates[0] ?? MAX_DATE,
    endDate: dates.at(-1) ?? MAX_DATE,
  };
  return listStartedRecords(
    db.absenceCalendars.where('endDate', '>=', range.startDate),
    { siteIds: removeDuplicates(absences.flatMap(({ siteIds }) => siteIds)) },
    range,
    transaction,
  );
}

async function buildCalendar(
  context: OrgContext,
  transaction: Transaction,
  request: LeaveDates,
): Promise<AbsenceCalendarRecord> {
  const scope = getCalendarScope(request);
  const [approvedRequests, pendingRequests, reports] = await Promise.all([
    listLeaveRequests(context, scope, 'approved', scope, transaction),
    listLeaveRequests(context, scope, 'pending', scope, transaction),
    listSicknessReports(context, scope, scope, transaction),
  ]);
  return {
    ...scope,
    requestIds: [],
    absences: {
      requests: [...approvedRequests, ...pendingRequests].map(toLeaveDates),
      reports: reports.map(toSicknessDates),
    },
  };
}

/** Returns the absences of `calendar` with those of the users of `schedules` replaced. */
function replaceAbsences(
  calendar: AbsenceCalendarRecord,
  schedules: ScheduleCopy[],
): AbsenceCopies | null {
  if (!calendar.absences) return null;
  const schedulesById = indexById(schedules);
  const replaceCopies = <Copy extends AbsenceCopy>(
    storedCopies: Copy[],
    copies: Copy[],
  ) => [
    ...storedCopies.filter(({ userId }) => !schedulesById.has(userId)),
    ...copies.filter((copy) => sharesSite(copy, calendar)),
  ];
  return filterAbsenceCopies(
    {
      requests: replaceCopies(
        calendar.absences.requests,
        schedules.flatMap((schedule) => schedule.absences.requests),
      ),
      reports: replaceCopies(
        calendar.absences.reports,
        schedules.flatMap((schedule) => schedule.absences.reports),
      ),
    },
    calendar,
  );
}

/** Drops the absences of the largest `calendars` until the rest fit, so that no size limit can refuse a change of absence. */
function limitCalendarSizes(
  calendars: AbsenceCalendarRecord[],
): AbsenceCalendarRecord[] {
  const sizedCalendars = calendars.map((calendar) => ({
    calendar,
    byteCount: Buffer.byteLength(JSON.stringify(calendar)),
  }));
  let totalByteCount = 0;
  return sortBy(sizedCalendars, ({ byteCount }) => byteCount).map(
    ({ calendar, byteCount }) => {
      totalByteCount += byteCount;
      return byteCount > MAX_CALENDAR_BYTE_COUNT ||
        totalByteCount > MAX_TOTAL_BYTE_COUNT
        ? { ...calendar, absences: null }
        : calendar;
    },
  );
}

export async function writeAbsenceCalendars(
  context: OrgContext,
  transaction: Transaction,
  updates: ScheduleUpdate[],
): Promise<void> {
  const changedAbsences = updates.flatMap(listChangedAbsences);
  if (changedAbsences.length === 0) return;
  const schedules = updates.map(({ next }) => next);
  const previousRequestsById = indexById(
    updates.flatMap(({ previous }) => listPendingRequests(previous)),
  );
  const pendingRequests = schedules
    .flatMap(listPendingRequests)
    .filter(({ siteIds }) => siteIds.length > 0);
  const requestsByCalendarId = groupBy(
    pendingRequests,
    (request) => getCalendarScope(request).id,
  );

  const calendars = await listAffectedCalendars(
    context,
    transaction,
    changedAbsences,
  );
  for (const [calendarId, requests] of requestsByCalendarId) {
    const changedRequest = requests.find((request) =>
      changedAbsences.includes(request),
    );
    if (changedRequest && !calendars.some(({ id }) => id === calendarId))
      calendars.push(await buildCalendar(context, transaction, changedRequest));
  }

  const nextCalendars = calendars.map((calendar) => ({
    ...calendar,
    requestIds: [
      ...calendar.requestIds.filter((id) => !previousRequestsById.has(id)),
      ...(requestsByCalendarId.get(calendar.id) ?? []).map(({ id }) => id),
    ],
    absences: replaceAbsences(calendar, schedules),
  }));
  for (const calendar of limitCalendarSizes(nextCalendars)) {
    const reference = context.db.absenceCalendars.doc(calendar.id);
    if (calendar.requestIds.length === 0) transaction.delete(reference);
    else transaction.set(reference, calendar);
  }
}
