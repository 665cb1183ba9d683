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
import type { Handler } from '../http/handler';
import { getTeamUser } from '../org/team';
import { getOwnedRecord } from './absence-access';
import { listSicknessReports, listTeamAbsences } from './absence-queries';
import { listAffectedShifts } from './affected-shifts';
import { getLeaveAccount } from './leave-account';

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
