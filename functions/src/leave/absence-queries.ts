import type {
  Absence,
  LeaveRequest,
  LeaveStatus,
  SicknessReport,
  TeamAbsence,
} from '@shiftlark/domain/leave';
import type { DateRange } from '@shiftlark/domain/time';
import type { Query, Transaction } from 'firebase-admin/firestore';
import type { OrgContext } from '../context';
import { listRecords } from '../db/read';
import { listCopiedAbsences, listCopiedTeamAbsences } from '../derived/copies';

/** `userIds` has at most `MAX_DISJUNCTION_COUNT` elements. */
export type AbsenceScope =
  | { userId: string }
  | { userIds: readonly string[] }
  | { siteIds: readonly string[] };

/** Returns `null` for an empty scope, which Firestore cannot query. */
function filterByScope<StoredRecord extends object>(
  query: Query<StoredRecord, StoredRecord>,
  scope: AbsenceScope,
): Query<StoredRecord, StoredRecord> | null {
  if ('userId' in scope) return query.where('userId', '==', scope.userId);
  if ('userIds' in scope)
    return scope.userIds.length > 0
      ? query.where('userId', 'in', scope.userIds)
      : null;
  return scope.siteIds.length > 0
    ? query.where('siteIds', 'array-contains-any', scope.siteIds)
    : null;
}

/** Reads the records of `scope` that match `query` and start on or before `range.endDate`. */
export async function listStartedRecords<StoredRecord extends object>(
  query: Query<StoredRecord, StoredRecord>,
  scope: AbsenceScope,
  range: DateRange,
  transaction?: Transaction,
): Promise<StoredRecord[]> {
  const scopedQuery = filterByScope(query, scope);
  return scopedQuery
    ? listRecords(
        scopedQuery.where('startDate', '<=', range.endDate),
        transaction,
      )
    : [];
}

/** Returns the requests with `status` that overlap `range`. */
export function listLeaveRequests(
  { db }: OrgContext,
  scope: AbsenceScope,
  status: LeaveStatus,
  range: DateRange,
  transaction?: Transaction,
): Promise<LeaveRequest[]> {
  const query = db.leaveRequests
    .where('status', '==', status)
    .where('endDate', '>=', range.startDate);
  return listStartedRecords(query, scope, range, transaction);
}

/** Returns the closed reports that overlap `range` and the open ones that start by its end. */
export async function listSicknessReports(
  { db }: OrgContext,
  scope: AbsenceScope,
  range: DateRange,
  transaction?: Transaction,
): Promise<SicknessReport[]> {
  const queries = [
    db.sicknessReports.where('status', '==', 'open'),
    db.sicknessReports.where('endDate', '>=', range.startDate),
  ];
  return (
    await Promise.all(
      queries.map((query) =>
        listStartedRecords(query, scope, range, transaction),
      ),
    )
  ).flat();
}

async function listAbsences(
  context: OrgContext,
  scope: AbsenceScope,
  range: DateRange,
  transaction?: Transaction,
): Promise<Absence[]> {
  const [requests, reports] = await Promise.all([
    listLeaveRequests(context, scope, 'approved', range, transaction),
    listSicknessReports(context, scope, range, transaction),
  ]);
  return listCopiedAbsences({ requests, reports }, range, context.today);
}

/** Returns the approved leave and the sickness of one user that overlap `range`, by start date. */
export function listUserAbsences(
  context: OrgContext,
  userId: string,
  range: DateRange,
  transaction?: Transaction,
): Promise<Absence[]> {
  return listAbsences(context, { userId }, range, transaction);
}

/** `listUserAbsences` for up to `MAX_DISJUNCTION_COUNT` users. */
export function listAbsencesOfUsers(
  context: OrgContext,
  userIds: readonly string[],
  range: DateRange,
  transaction?: Transaction,
): Promise<Absence[]> {
  return listAbsences(context, { userIds }, range, transaction);
}

/** Returns the approved leave and the sickness of the users of `siteIds` that overlap `range`, by start date. */
export function listSiteAbsences(
  context: OrgContext,
  siteIds: string[],
  range: DateRange,
  transaction?: Transaction,
): Promise<Absence[]> {
  return listAbsences(context, { siteIds }, range, transaction);
}

/** `listSicknessReports` without reading the reports that are withdrawn, or expected to end before `range`. */
async function listOverlappingSickness(
  { db, today }: OrgContext,
  scope: AbsenceScope,
  range: DateRange,
): Promise<SicknessReport[]> {
  const openReports = db.sicknessReports.where('status', '==', 'open');
  const queries = [
    db.sicknessReports
      .where('isWithdrawn', '==', false)
      .where('endDate', '>=', range.startDate),
    ...(range.startDate <= today
      ? [openReports]
      : [
          openReports.where('expectedReturn', '==', null),
          openReports.where('expectedReturn', '<=', today),
          openReports.where('expectedReturn', '>', range.startDate),
        ]),
  ];
  const results = await Promise.all(
    queries.map((query) => listStartedRecords(query, scope, range)),
  );
  return results.flat();
}

/** `listSiteAbsences`, followed by the pending requests. */
export async function listTeamAbsences(
  context: OrgContext,
  siteIds: string[],
  range: DateRange,
): Promise<TeamAbsence[]> {
  const [reports, ...requestLists] = await Promise.all([
    listOverlappingSickness(context, { siteIds }, range),
    listLeaveRequests(context, { siteIds }, 'approved', range),
    listLeaveRequests(context, { siteIds }, 'pending', range),
  ]);
  return listCopiedTeamAbsences(
    { requests: requestLists.flat(), reports },
    range,
    context.today,
  );
}
