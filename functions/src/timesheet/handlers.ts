import { canDecideForUser } from '../approvals/authorize-decision';
import type { HandlerTable } from '../http/handler';
import { getTeamUser } from '../org/team';
import {
  listQueriedEntries,
  listRejectedClockEvents,
  listTimesheetApprovals,
} from './approval-queue';
import { getAttendanceSnapshot, listAttendanceRecords } from './attendance';
import { getTeamEntry } from './change-entry';
import {
  editTimesheetEntry,
  proposeTimesheetEntry,
  replyToTimesheetQuery,
} from './corrections';
import { approveTimesheetEntries, decideTimesheetEntry } from './decisions';
import { listEntriesInRange, queryUserEntries } from './entry-queries';

export const timesheetHandlers = {
  async getTimesheet(context, { userId, ...range }) {
    const { id, name, siteIds } = await getTeamUser(context, userId);
    const [entries, canDecide] = await Promise.all([
      listEntriesInRange(queryUserEntries(context, id), range),
      canDecideForUser(context, id),
    ]);
    return { user: { id, name, siteIds }, entries, canDecide };
  },
  async getTimesheetEntry(context, { entryId }) {
    const { entry, owner } = await getTeamEntry(context, entryId);
    return {
      entry: { ...entry, userName: owner.name, userSiteIds: owner.siteIds },
      canDecide: await canDecideForUser(context, owner.id),
    };
  },
  proposeTimesheetEntry,
  replyToTimesheetQuery,
  editTimesheetEntry,
  decideTimesheetEntry,
  listTimesheetApprovals,
  approveTimesheetEntries,
  listQueriedEntries,
  listRejectedClockEvents,
  getAttendance: (context) =>
    getAttendanceSnapshot(context, context.user.siteIds),
  listAttendanceRecords: (context, input) =>
    listAttendanceRecords(context, context.user.siteIds, input),
} satisfies HandlerTable;
