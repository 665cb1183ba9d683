import {
  buildPayroll,
  filterShiftsWithoutEntry,
  PAYROLL_ENTRY_FIELDS,
  type HoursShift,
  type Payroll,
  type PayrollEntry,
} from '@shiftlark/domain/analytics';
import {
  indexById,
  removeDuplicates,
  splitIntoChunks,
} from '@shiftlark/domain/common';
import { toAbsences } from '@shiftlark/domain/leave';
import type { User } from '@shiftlark/domain/org';
import { addDays, isDateInRange } from '@shiftlark/domain/time';
import type { RequestContext } from '../context';
import { listRecords } from '../db/read';
import {
  listLeaveRequests,
  listSicknessReports,
  type AbsenceScope,
} from '../leave/absence-queries';
import { MAX_DISJUNCTION_COUNT } from '../rota/shift-queries';
import { listFormerSiteScopes } from './former-sites';
import {
  listAcrossScopes,
  listScopeEntries,
  listScopeShifts,
} from './record-queries';
import { loadTeamUsers, type ReportScope } from './scope';

/** Returns scopes that together cover the caller's team, or the organisation. They can overlap. */
async function listAbsenceScopes(
  { db, user }: RequestContext,
  scope: ReportScope,
): Promise<AbsenceScope[]> {
  if (scope.siteIds) return [{ siteIds: user.siteIds }];
  const [sites, usersWithoutSite] = await Promise.all([
    listRecords(db.sites),
    listRecords(db.users.where('siteIds', '==', [])),
  ]);
  const splitIds = (records: { id: string }[]) =>
    splitIntoChunks(
      records.map(({ id }) => id),
      MAX_DISJUNCTION_COUNT,
    );
  return [
    ...splitIds(sites).map((siteIds) => ({ siteIds })),
    ...splitIds(usersWithoutSite).map((userIds) => ({ userIds })),
  ];
}

async function loadAbsenceRecords(context: RequestContext, scope: ReportScope) {
  const absenceScopes = await listAbsenceScopes(context, scope);
  async function listDistinct<StoredRecord extends { id: string }>(
    listScopeRecords: (absenceScope: AbsenceScope) => Promise<StoredRecord[]>,
  ) {
    const results = await Promise.all(absenceScopes.map(listScopeRecords));
    return [...indexById(results.flat()).values()];
  }
  const [approvedRequests, pendingRequests, sicknessReports] =
    await Promise.all([
      listDistinct((owners) =>
        listLeaveRequests(context, owners, 'approved', scope.range),
      ),
      listDistinct((owners) =>
        listLeaveRequests(context, owners, 'pending', scope.range),
      ),
      listDistinct((owners) =>
        listSicknessReports(context, owners, scope.range),
      ),
    ]);
  return {
    requests: [...approvedRequests, ...pendingRequests],
    sicknessReports,
  };
}

/** Includes the adjacent dates, because the entry of a shift near midnight can be dated on either. */
function listNearbyEntries(
  context: RequestContext,
  scope: ReportScope,
): Promise<PayrollEntry[]> {
  const range = {
    startDate: addDays(scope.range.startDate, -1),
    endDate: addDays(scope.range.endDate, 1),
  };
  return listScopeEntries(context, { ...scope, range }, PAYROLL_ENTRY_FIELDS);
}

/** Reads the entries, at every site, of the users of `shifts` who can clock in at a site outside `scope`. */
async function listOtherSiteEntries(
  context: RequestContext,
  { range, siteIds }: ReportScope,
  shifts: readonly HoursShift[],
  usersById: ReadonlyMap<string, User>,
): Promise<PayrollEntry[]> {
  if (!siteIds) return [];
  const userIds = removeDuplicates(shifts.map(({ userId }) => userId)).filter(
    (userId) =>
      usersById
        .get(userId)
        ?.siteIds.some((siteId) => !siteIds.includes(siteId)) ?? true,
  );
  return listAcrossScopes(
    userIds.map((userId) => ({ range, siteIds: null, userId })),
    (userScope) => listNearbyEntries(context, userScope),
  );
}

export async function loadPayroll(
  context: RequestContext,
  scope: ReportScope,
): Promise<Payroll> {
  const { org, now, today } = context;
  const workScopes = [scope, ...(await listFormerSiteScopes(context, scope))];
  const [nearbyEntries, shifts, { requests, sicknessReports }] =
    await Promise.all([
      listAcrossScopes(workScopes, (workScope) =>
        listNearbyEntries(context, workScope),
      ),
      listAcrossScopes(workScopes, (workScope) =>
        listScopeShifts(context, workScope),
      ),
      loadAbsenceRecords(context, scope),
    ]);
  const entries = nearbyEntries.filter(({ date }) =>
    isDateInRange(date, scope.range),
  );
  const teamUsersById = await loadTeamUsers(
    context,
    scope,
    [...entries, ...shifts, ...requests, ...sicknessReports].map(
      ({ userId }) => userId,
    ),
  );
  const evidence = {
    entries: nearbyEntries,
    absences: toAbsences(requests, sicknessReports, today),
    now,
    timezone: org.timezone,
  };
  const unmatchedShifts = filterShiftsWithoutEntry(shifts, evidence);
  const shiftsWithoutEntry = filterShiftsWithoutEntry(unmatchedShifts, {
    ...evidence,
    entries: await listOtherSiteEntries(
      context,
      scope,
      unmatchedShifts,
      teamUsersById,
    ),
  });
  return buildPayroll({
    ...scope,
    org,
    today,
    teamUsersById,
    entries,
    shifts,
    shiftsWithoutEntry,
    requests,
    sicknessReports,
  });
}
