import { indexById } from '@shiftlark/domain/common';
import {
  assessTransfer,
  excludeDrafts,
  listShiftWarnings,
  toShiftSummary,
  type Shift,
} from '@shiftlark/domain/rota';
import type { RequestContext } from '../context';
import { getRecord } from '../db/read';
import type { Handler } from '../http/handler';
import { loadSchedule } from './schedules';
import { isSiteManager, listShiftUsers } from './shift-access';
import { listSiteShifts } from './shift-queries';

function isOfferedToCaller(
  { org, user }: RequestContext,
  { status, siteId }: Shift,
): boolean {
  return (
    status === 'open' &&
    org.features.openShifts &&
    user.siteIds.includes(siteId)
  );
}

function canReadShift(context: RequestContext, shift: Shift): boolean {
  const isOwnShift =
    shift.userId === context.user.id && shift.status !== 'draft';
  return (
    isOwnShift ||
    isSiteManager(context.user, shift.siteId) ||
    isOfferedToCaller(context, shift)
  );
}

export const getShift: Handler<'getShift'> = async (context, { shiftId }) => {
  const { db, user, now } = context;
  const shift = await getRecord(db.shifts.doc(shiftId), (candidate) =>
    canReadShift(context, candidate),
  );
  const isVisibleRota =
    shift.status !== 'cancelled' && user.siteIds.includes(shift.siteId);
  const siteShifts = isVisibleRota
    ? await listSiteShifts(context, [shift.siteId], shift)
    : [];
  const usersById = indexById(
    await listShiftUsers(context, [shift, ...siteShifts]),
  );
  const owner = usersById.get(shift.userId ?? '');
  const showsWarnings = owner && isVisibleRota && user.role === 'manager';
  const canPickUp = isOfferedToCaller(context, shift) && shift.start > now;
  return {
    shift,
    userName: owner?.name ?? null,
    colleagueShifts: siteShifts
      .filter(({ id }) => id !== shiftId)
      .map((other) => ({
        ...toShiftSummary(other),
        userName: usersById.get(other.userId ?? '')?.name ?? '',
      })),
    warnings: showsWarnings
      ? listShiftWarnings(await loadSchedule(context, owner, [shift]), [shift])
      : [],
    pickUpAssessment: canPickUp
      ? assessTransfer(
          excludeDrafts(await loadSchedule(context, user, [shift])),
          shift,
        )
      : null,
  };
};
