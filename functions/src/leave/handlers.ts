import { toUserSummary } from '@shiftlark/domain/common';
import { toShiftSummary } from '@shiftlark/domain/rota';
import { toInterval } from '@shiftlark/domain/time';
import type { HandlerTable } from '../http/handler';
import { getTeamUser, listSiteUsers, resolveSiteIds } from '../org/team';
import { listUserShifts } from '../rota/shift-queries';
import { listTeamAbsences } from './absence-queries';
import { listLeaveApprovals } from './approval-queue';
import { recordLeave, requestLeave } from './create-leave';
import { cancelLeaveRequest, decideLeaveRequest } from './decide-leave';
import { attachFitNote, getFitNoteUrl } from './fit-notes';
import {
  getSicknessReport,
  openSicknessShifts,
  restoreHolidayDays,
} from './manage-sickness';
import { getLeave, getLeaveRequest } from './read-leave';
import {
  closeSicknessReport,
  reportSickness,
  updateExpectedReturn,
} from './report-sickness';

export const leaveHandlers = {
  attachFitNote,
  cancelLeaveRequest,
  closeSicknessReport,
  decideLeaveRequest,
  getFitNoteUrl,
  getLeave,
  getLeaveRequest,
  getSicknessReport,
  listLeaveApprovals,
  openSicknessShifts,
  recordLeave,
  reportSickness,
  requestLeave,
  restoreHolidayDays,
  updateExpectedReturn,

  async listLeaveShifts(context, { userId, ...range }) {
    const owner = await getTeamUser(context, userId);
    const shifts = await listUserShifts(
      context,
      owner.id,
      toInterval(range, context.org.timezone),
    );
    return shifts.map(toShiftSummary);
  },

  async listLeaveUsers(context) {
    const users = await listSiteUsers(context, context.user.siteIds);
    return users.map(toUserSummary);
  },

  listTeamAbsences: (context, { siteId, ...range }) =>
    listTeamAbsences(context, resolveSiteIds(context, siteId), range),
} satisfies HandlerTable;
