import type { TeamSummary } from '@shiftlark/domain/home';
import { getClockStatus } from '../clock/get-clock-status';
import type { RequestContext } from '../context';
import { getDocumentsSummary } from '../documents/home-summary';
import type { HandlerTable } from '../http/handler';
import { getLeaveSummary } from '../leave/home-summary';
import { getMessagesSummary } from '../messages/home-summary';
import { countUnreadNotifications } from '../notifications/home-summary';
import { countUnreviewedIncidents } from '../reports/home-summary';
import { getRotaSummary } from '../rota/home-summary';
import {
  getAttendanceSummary,
  getTimesheetSummary,
} from '../timesheet/home-summary';
import { getApprovalCounts } from './approval-counts';

async function getTeamSummary(
  context: RequestContext,
  omitsAttendance: boolean,
): Promise<TeamSummary> {
  const [attendance, approvalCounts, unreviewedIncidentCount] =
    await Promise.all([
      omitsAttendance ? null : getAttendanceSummary(context),
      getApprovalCounts(context),
      countUnreviewedIncidents(context),
    ]);
  return { attendance, approvalCounts, unreviewedIncidentCount };
}

export const homeHandlers = {
  async getHome(context, { omitsAttendance = false }) {
    const [
      rota,
      clock,
      timesheet,
      leave,
      messages,
      documents,
      unreadNotificationCount,
      team,
    ] = await Promise.all([
      getRotaSummary(context),
      getClockStatus(context),
      getTimesheetSummary(context),
      getLeaveSummary(context),
      getMessagesSummary(context),
      getDocumentsSummary(context),
      countUnreadNotifications(context),
      context.user.role === 'manager'
        ? getTeamSummary(context, omitsAttendance)
        : null,
    ]);
    return {
      rota,
      clock,
      timesheet,
      leave,
      messages,
      documents,
      unreadNotificationCount,
      team,
    };
  },
} satisfies HandlerTable;
