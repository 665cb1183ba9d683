import { sortBy } from '@shiftlark/domain/common';
import {
  calculateCurrentBalances,
  calculateLeaveBalance,
  listLeaveYears,
  toLeaveAbsence,
} from '@shiftlark/domain/leave';
import { toShiftSummary } from '@shiftlark/domain/rota';
import { addDays, addMonths } from '@shiftlark/domain/time';
import { canDecideForUser } from '../approvals/authorize-decision';
import { listDecidableItems } from '../approvals/decidable-items';
import type { Handler } from '../http/handler';
import { getTeamUser } from '../org/team';
import { getOwnedRecord } from './absence-access';
import { listSicknessReports, listTeamAbsences } from './absence-queries';
import { listAffectedShifts } from './affected-shifts';
import { getLeaveAccount } from './leave-account';

const APPROVAL_PAGE_SIZE = 20;

export const getLeave: Handler<'getLeave'> = async (context, { userId }) => {
  const owner = await getTeamUser(context, userId);
  const pastYear = {
    startDate: addMonths(context.today, -12),
    endDate: addDays(context.today, 1),
  };
  const [account, sicknessReports] = await Promise.all([
    getLeaveAccount(context, owner, pastYear.startDate),
    listSicknessReports(context, { userId: owner.id }, pastYear),
  ]);
  return {
    profile: account.profile,
    balances: calculateCurrentBalances(account),
    requests: sortBy(account.requests, ({ startDate }) => startDate),
    sicknessReports: sortBy(sicknessReports, ({ startDate }) => startDate),
  };
};

export const getLeaveRequest: Handler<'getLeaveRequest'> = async (
  context,
  { requestId },
) => {
  const { db, org, user } = context;
  const [request, owner] = await getOwnedRecord(
    context,
    db.leaveRequests.doc(requestId),
  );
  const isPending = request.status === 'pending';
  const sharedSiteIds = user.siteIds.filter((siteId) =>
    owner.siteIds.includes(siteId),
  );
  const [account, shifts, teamAbsences, canDecide] = await Promise.all([
    getLeaveAccount(context, owner, request.startDate),
    isPending || request.status === 'approved'
      ? listAffectedShifts(context, toLeaveAbsence(request))
      : [],
    isPending && user.role === 'manager'
      ? listTeamAbsences(context, sharedSiteIds, request)
      : [],
    canDecideForUser(context, owner.id),
  ]);
  return {
    request,
    hasVariablePattern: owner.hasVariablePattern,
    balances: listLeaveYears(request, org).map((year) =>
      calculateLeaveBalance(account, year),
    ),
    shifts: shifts.map(toShiftSummary),
    otherAbsences: teamAbsences.filter(({ userId }) => userId !== owner.id),
    canDecide,
  };
};

export const listLeaveApprovals: Handler<'listLeaveApprovals'> = async (
  context,
  { cursor },
) => {
  const { db, user } = context;
  if (user.siteIds.length === 0) return { items: [], nextCursor: null };
  return listDecidableItems(
    context,
    db.leaveRequests
      .where('status', '==', 'pending')
      .where('siteIds', 'array-contains-any', user.siteIds),
    {
      orderField: 'startDate',
      direction: 'asc',
      cursor,
      pageSize: APPROVAL_PAGE_SIZE,
    },
    ({ userId }) => userId === user.id,
  );
};
