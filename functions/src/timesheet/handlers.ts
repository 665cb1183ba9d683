import type { HandlerTable } from '../http/handler';
import { getTeamUser } from '../org/team';
import {
  canDecideEntries,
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
  async getTimesheet(context, { userId = context.user.id, ...range }) {
    const { id, name, siteIds } =
      userId === context.user.id
        ? context.user
        : await getTeamUser(context, userId);
    const [entries, canDecide] = await Promise.all([
      listEntriesInRange(queryUserEntries(context, id), range),
      canDecideEntries(context, id),
    ]);
    return { user: { id, name, siteIds }, entries, canDecide };
  },
  async getTimesheetEntry(context, { entryId }) {
    const { entry, owner } = await getTeamEntry(context, entryId);
    return {
      entry: { ...entry, userName: owner.name, userSiteIds: owner.siteIds },
      canDecide: await canDecideEntries(context, owner.id),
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
