import {
  toAbsences,
  toLeaveAbsence,
  type Absence,
  type LeaveRequest,
  type LeaveStatus,
  type SicknessReport,
  type TeamAbsence,
} from '@shiftlark/domain/leave';
import type { DateRange } from '@shiftlark/domain/time';
import type { Query, Transaction } from 'firebase-admin/firestore';
import type { OrgContext } from '../context';
import { listRecords } from '../db/read';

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
async function listStartedRecords<StoredRecord extends object>(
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
  return toAbsences(requests, reports, context.today).filter(
    ({ endDate }) => endDate === null || endDate >= range.startDate,
  );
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

/** `listSiteAbsences`, followed by the pending requests. */
export async function listTeamAbsences(
  context: OrgContext,
  siteIds: string[],
  range: DateRange,
): Promise<TeamAbsence[]> {
  const [absences, pendingRequests] = await Promise.all([
    listSiteAbsences(context, siteIds, range),
    listLeaveRequests(context, { siteIds }, 'pending', range),
  ]);
  return [
    ...absences.map((absence) => ({ ...absence, isPending: false })),
    ...pendingRequests.map((request) => ({
      ...toLeaveAbsence(request),
      isPending: true,
    })),
  ];
}
