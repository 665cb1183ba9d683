import { toUserSummary } from '@shiftlark/domain/common';
import { toInterval } from '@shiftlark/domain/time';
import type { HandlerTable } from '../http/handler';
import { resolveSiteIds } from '../org/team';
import { copyRotaWeek } from './copy-week';
import { listCoverCandidates } from './cover';
import {
  assignShift,
  checkShifts,
  createShifts,
  deleteShift,
  updateShift,
} from './edit-shifts';
import { getRotaWeek, listRotaDayRows, listRotaRows } from './editor-queries';
import { listSwapOptions, offerSwap } from './offer-swap';
import { listOpenShifts, pickUpShift } from './open-shifts';
import { previewPublication, publishRotaWeek } from './publish-week';
import { answerSwap, decideSwap, withdrawSwap } from './resolve-swap';
import { getManagedShift } from './shift-access';
import { getShift } from './shift-detail';
import { listUserShifts } from './shift-queries';
import { listCurrentStaff } from './site-staff';
import { listSwapApprovals, listSwaps } from './swap-lists';

export const rotaHandlers = {
  listMyShifts: (context, range) =>
    listUserShifts(
      context,
      context.user.id,
      toInterval(range, context.org.timezone),
    ),
  async listSiteStaff(context, { siteId }) {
    resolveSiteIds(context, siteId);
    return (await listCurrentStaff(context, siteId)).map(toUserSummary);
  },
  listCoverCandidates: async (context, { shiftId }) =>
    listCoverCandidates(context, await getManagedShift(context, shiftId)),
  getShift,
  listOpenShifts,
  pickUpShift,
  listSwaps,
  listSwapOptions,
  offerSwap,
  answerSwap,
  withdrawSwap,
  listSwapApprovals,
  decideSwap,
  getRotaWeek,
  listRotaRows,
  listRotaDayRows,
  checkShifts,
  createShifts,
  updateShift,
  assignShift,
  deleteShift,
  copyRotaWeek,
  previewPublication,
  publishRotaWeek,
} satisfies HandlerTable;
