import { ApiError, assertNoViolation } from '@shiftlark/api';
import {
  assessTransfer,
  excludeDrafts,
  formatShift,
} from '@shiftlark/domain/rota';
import { listPage } from '../db/pagination';
import { getRecord } from '../db/read';
import { runScheduleTransaction } from '../derived/schedule-transaction';
import type { Handler } from '../http/handler';
import { getTeamUser, listSiteManagers } from '../org/team';
import { writeAuditRecord } from '../org/write-audit-record';
import { loadUpcomingSchedule } from './derived-schedules';
import { createShiftLink, sendRotaNotification } from './rota-notifications';
import { loadSchedule } from './schedules';
import { assertShiftVersion } from './shift-access';
import { transferShift } from './transfer-shift';

export const listOpenShifts: Handler<'listOpenShifts'> = async (
  context,
  { cursor },
) => {
  const { db, user, now } = context;
  if (user.siteIds.length === 0) return { items: [], nextCursor: null };
  const { items: shifts, nextCursor } = await listPage(
    db.shifts
      .where('siteId', 'in', user.siteIds)
      .where('status', '==', 'open')
      .where('start', '>', now),
    { orderField: 'start', direction: 'asc', cursor },
  );
  if (shifts.length === 0) return { items: [], nextCursor };
  const schedule = excludeDrafts(
    await loadUpcomingSchedule(context, user.id, shifts),
  );
  return {
    items: shifts.map((shift) => ({
      shift,
      ...assessTransfer(schedule, shift),
    })),
    nextCursor,
  };
};

export const pickUpShift: Handler<'pickUpShift'> = (
  context,
  { shiftId, version },
) =>
  runScheduleTransaction(context, async (transaction) => {
    const { db, org, user, now } = context;
    const shift = await getRecord(
      db.shifts.doc(shiftId),
      ({ siteId, status }) =>
        status !== 'draft' && user.siteIds.includes(siteId),
      transaction,
    );
    if (shift.status === 'published' && shift.userId === user.id) return shift;
    if (shift.status !== 'open')
      throw new ApiError('shift_not_open', `shift.status is ${shift.status}`);
    if (shift.start <= now)
      throw new ApiError(
        'shift_started',
        `shift.start ${shift.start} has passed`,
      );
    assertShiftVersion(shift, version);
    const schedule = await loadSchedule(
      context,
      await getTeamUser(context, user.id, transaction),
      [shift],
      transaction,
    );
    const { blocker, warnings } = assessTransfer(
      excludeDrafts(schedule),
      shift,
    );
    assertNoViolation(blocker);

    const shiftText = formatShift(shift, org.timezone);
    const warningText =
      warnings.length > 0 ? ', with a working-time warning' : '';
    const managers = await listSiteManagers(context, [shift.siteId]);
    sendRotaNotification(
      context,
      transaction,
      managers.map(({ id }) => id),
      {
        title: 'Open shift picked up',
        body: `${user.name} picked up ${shiftText}${warningText}.`,
        link: createShiftLink(shift),
      },
    );
    writeAuditRecord(context, transaction, {
      action: 'shift_picked_up',
      recordId: shiftId,
      userIds: [],
      summary: `Picked up the open shift on ${shiftText}${warningText}.`,
      details: { overriddenWarnings: warnings },
    });
    return transferShift(context, transaction, shift, schedule);
  });
