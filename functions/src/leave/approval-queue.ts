import { indexById, type Page } from '@shiftlark/domain/common';
import {
  calculateLeaveBalance,
  listLeaveYears,
  toLeaveAbsence,
  type LeaveApprovalRow,
} from '@shiftlark/domain/leave';
import { sharesSite } from '@shiftlark/domain/org';
import { toShiftSummary } from '@shiftlark/domain/rota';
import { listDecidableItems } from '../approvals/decidable-items';
import type { RequestContext } from '../context';
import type {
  AbsenceCalendarRecord,
  LeaveApprovalRecord,
} from '../db/collections/derived';
import { listRecordsByIds } from '../db/read';
import { getCalendarScope } from '../derived/absence-calendars';
import { listCopiedTeamAbsences } from '../derived/copies';
import type { Handler } from '../http/handler';
import { listTeamAbsences } from './absence-queries';
import { filterAffectedShifts } from './affected-shifts';

const APPROVAL_PAGE_SIZE = 20;

/** Reads one page of the pending requests that the caller can decide, earliest first. */
export async function listLeaveQueue(
  context: RequestContext,
  cursor: string | undefined,
): Promise<Page<LeaveApprovalRecord>> {
  const { db, user } = context;
  if (user.siteIds.length === 0) return { items: [], nextCursor: null };
  return listDecidableItems(
    context,
    db.leaveApprovals.where('siteIds', 'array-contains-any', user.siteIds),
    {
      orderField: 'startDate',
      direction: 'asc',
      cursor,
      pageSize: APPROVAL_PAGE_SIZE,
    },
  );
}

async function toApprovalRow(
  context: RequestContext,
  { schedule, ...request }: LeaveApprovalRecord,
  calendar: AbsenceCalendarRecord | undefined,
): Promise<LeaveApprovalRow> {
  const { org, user, today } = context;
  const siteIds = user.siteIds.filter((siteId) =>
    schedule.siteIds.includes(siteId),
  );
  // The calendar is missing if the request was decided after the page was read.
  const teamAbsences = calendar?.absences
    ? listCopiedTeamAbsences(calendar.absences, request, today)
    : await listTeamAbsences(context, siteIds, request);
  const account = {
    profile: schedule,
    policy: org,
    requests: schedule.absences.requests,
    today,
  };
  return {
    ...request,
    facts: {
      hasVariablePattern: schedule.hasVariablePattern,
      balances: listLeaveYears(request, org).map((year) =>
        calculateLeaveBalance(account, year),
      ),
      shifts: filterAffectedShifts(
        context,
        toLeaveAbsence(request),
        schedule.shifts,
      ).map(toShiftSummary),
      otherAbsences: teamAbsences.filter(
        (absence) =>
          absence.userId !== request.userId && sharesSite(absence, { siteIds }),
      ),
      canDecide: true,
    },
  };
}

export const listLeaveApprovals: Handler<'listLeaveApprovals'> = async (
  context,
  { cursor },
) => {
  const { items, nextCursor } = await listLeaveQueue(context, cursor);
  // A user's requests receive their new sites one transaction after `schedule` does.
  const records = items.filter(({ schedule }) =>
    sharesSite(context.user, schedule),
  );
  const getCalendarId = (record: LeaveApprovalRecord) =>
    getCalendarScope(record).id;
  const calendarsById = indexById(
    await listRecordsByIds(
      context.db.absenceCalendars,
      records.map(getCalendarId),
    ),
  );
  return {
    items: await Promise.all(
      records.map((record) =>
        toApprovalRow(
          context,
          record,
          calendarsById.get(getCalendarId(record)),
        ),
      ),
    ),
    nextCursor,
  };
};
