import {
  assessSwap,
  filterShiftsByStart,
  listShiftWarnings,
  rankCoverCandidates,
} from '@shiftlark/domain/rota';
import { isCurrentEmployee } from '@shiftlark/domain/org';
import { getWeekRange, toInterval, toLocalDate } from '@shiftlark/domain/time';
import { findRecord, listRecords } from '@shiftlark/functions/db/read';
import { getShiftWeeks } from '@shiftlark/functions/rota/schedule-ranges';
import {
  getUserSchedule,
  loadSchedules,
} from '@shiftlark/functions/rota/schedules';
import { expect } from 'vitest';

function listSortedIds(records) {
  return records.map(({ id }) => id).sort();
}

async function expectCurrentEditor({ context, users, api }, { siteId, start }) {
  const { timezone } = context.org;
  const date = toLocalDate(start, timezone);
  const week = getWeekRange(date);
  const schedules = await loadSchedules(context, users, week);
  for (const row of (await api.listRotaDayRows({ siteId, date })).items) {
    const schedule =
      row.shift.userId && getUserSchedule(schedules, row.shift.userId);
    expect(row).toEqual({
      shift: row.shift,
      userName: schedule && schedule.user.name,
      warnings: schedule ? listShiftWarnings(schedule, [row.shift]) : [],
    });
  }
  for (const row of (
    await api.listRotaRows({ siteId, weekStart: week.startDate })
  ).items) {
    const schedule = getUserSchedule(schedules, row.user.id);
    const shifts = filterShiftsByStart(
      schedule.shifts,
      toInterval(week, timezone),
    );
    expect(row).toMatchObject({
      user: { name: schedule.user.name },
      shifts,
      absences: schedule.absences,
      warnings: listShiftWarnings(schedule, shifts),
    });
  }
}

async function expectCurrentCover({ context, users, api }, shift) {
  const staff = users.filter(
    (user) =>
      user.siteIds.includes(shift.siteId) &&
      isCurrentEmployee(user, context.today),
  );
  const schedules = await loadSchedules(
    context,
    staff,
    getShiftWeeks(context, [shift]),
  );
  expect(await api.listCoverCandidates({ shiftId: shift.id })).toEqual(
    rankCoverCandidates(schedules, shift, context.org.timezone),
  );
}

async function expectCurrentSwaps({ context, users, api }) {
  const swaps = await listRecords(
    context.db.swapRequests
      .where('status', '==', 'accepted')
      .where('expiresAt', '>', context.now),
  );
  const { items } = await api.listSwapApprovals();
  expect(listSortedIds(items)).toEqual(listSortedIds(swaps));
  for (const swap of swaps) {
    const schedules = await loadSchedules(
      context,
      users,
      getShiftWeeks(context, [swap.fromShift, swap.toShift]),
    );
    expect(items.find(({ id }) => id === swap.id)).toEqual({
      ...swap,
      fromUserName: getUserSchedule(schedules, swap.fromUserId).user.name,
      toUserName: getUserSchedule(schedules, swap.toUserId).user.name,
      assessments: swap.userIds.map((userId) => ({
        userId,
        ...assessSwap(getUserSchedule(schedules, userId), swap),
      })),
    });
  }
}

async function expectCurrentLeave({ context: { db, user }, api }) {
  const requests = await listRecords(
    db.leaveRequests
      .where('status', '==', 'pending')
      .where('siteIds', 'array-contains-any', user.siteIds),
  );
  const { items } = await api.listLeaveApprovals();
  expect(listSortedIds(items)).toEqual(listSortedIds(requests));
  for (const { facts, ...request } of items)
    expect({ ...facts, request }).toEqual(
      await api.getLeaveRequest({ requestId: request.id }),
    );
}

/** Asserts that the lists served from derived records equal what the source records give, around each of `openShifts`. */
export async function expectCurrentLists(org, manager, openShifts) {
  const source = {
    context: {
      ...org.createContext(manager),
      org: await findRecord(org.db.org),
    },
    users: await listRecords(org.db.users),
    api: manager.api,
  };
  source.context.today = toLocalDate(
    source.context.now,
    source.context.org.timezone,
  );
  await Promise.all([
    expectCurrentSwaps(source),
    expectCurrentLeave(source),
    ...openShifts.flatMap((shift) => [
      expectCurrentEditor(source, shift),
      expectCurrentCover(source, shift),
    ]),
  ]);
}
