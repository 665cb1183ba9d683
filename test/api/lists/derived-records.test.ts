import { addDays } from '@shiftlark/domain/time';
import { listRecords } from '@shiftlark/functions/db/read';
import { expect, test } from 'vitest';
import { server } from '../../support/api-test';
import { decideLeave, reportSickness, requestLeave } from '../../support/leave';
import { createPublishedShift } from '../../support/rota';
import { createRotaTeam, listRules, WEEK_START } from '../rota/fixtures';
import { createScheduledTeam, NIGHT } from './fixtures';

/** Runs each of `changes` in turn, and compares the lists with the source records after each. */
async function expectListsToFollow(team, changes) {
  for (const applyChange of changes) {
    await applyChange();
    await team.expectCurrentLists();
  }
}

test('a leave approval has the balance, the shifts and who else is off', async () => {
  const { manager } = await createScheduledTeam();
  expect((await manager.api.listLeaveApprovals()).items[0]).toMatchObject({
    userName: 'Amy Lee',
    facts: {
      balances: [{ year: 2027, remainingDays: 28, pendingDays: 5 }],
      shifts: [{ start: '2027-01-24T22:00:00.000Z' }],
      otherAbsences: [{ userName: 'Ben Cole', isPending: true }],
    },
  });
});

test("cover for a Sunday night warns of the next week's rest, at any age", async () => {
  const { manager, ben, openShifts } = await createScheduledTeam();
  for (const { id } of openShifts) {
    const candidates = await manager.api.listCoverCandidates({ shiftId: id });
    expect(
      listRules(candidates.find(({ user }) => user.id === ben.id)),
    ).toEqual(['weekly_rest']);
  }
});

test('the lists follow every change of a shift or a swap', async () => {
  const team = await createScheduledTeam();
  const { org, manager, amy, ben, siteWeek } = team;
  const [overlapped, deleted, moved, reassigned] = await team.createDrafts({
    dates: [1, 3, 4, 5].map((dayCount) => addDays(WEEK_START, dayCount)),
    ...NIGHT,
  });
  const openShift = await createPublishedShift(org, {
    userId: null,
    start: overlapped.start,
    end: overlapped.end,
  });
  const deleteShift = async ({ id }) =>
    manager.api.deleteShift({
      shiftId: id,
      version: (await team.readShift({ id })).version,
    });
  await expectListsToFollow(team, [
    () =>
      amy.api.pickUpShift({
        shiftId: openShift.id,
        version: openShift.version,
      }),
    () => deleteShift(deleted),
    () => team.updateShift(moved, { date: addDays(WEEK_START, 17) }),
    () => team.updateShift(reassigned, { userId: ben.id }),
    () => team.publishWeek(),
    () =>
      manager.api.copyRotaWeek({
        ...siteWeek,
        weekStart: addDays(WEEK_START, 7),
        sourceWeekStart: WEEK_START,
      }),
    () => deleteShift(reassigned),
    () => team.approveSwap(team.swap),
  ]);
  expect(await listRecords(org.db.swapApprovals)).toEqual([]);
});

test('the lists follow every change of an absence', async () => {
  const team = await createScheduledTeam();
  const { org, manager, amy, amyRequest, benRequest } = team;
  const { id: reportId } = await reportSickness(amy, '2027-01-11');
  await expectListsToFollow(team, [
    () =>
      amy.api.updateExpectedReturn({ reportId, expectedReturn: '2027-01-13' }),
    () => server.setCurrentTime('2027-01-13T09:00:00Z'),
    () => requestLeave(amy, '2027-12-29', '2028-01-05'),
    () => decideLeave(manager, amyRequest),
    () => server.setCurrentTime('2027-01-21T09:00:00Z'),
    () => manager.api.restoreHolidayDays({ reportId, dates: ['2027-01-20'] }),
    () => amy.api.closeSicknessReport({ reportId, returnDate: '2027-01-21' }),
    () => manager.api.cancelLeaveRequest({ requestId: amyRequest.id }),
    () => decideLeave(manager, benRequest, 'rejected'),
  ]);
  expect(await listRecords(org.db.absenceCalendars)).toMatchObject([
    { startDate: '2027-12-01', endDate: '2028-01-31' },
  ]);
});

test('the lists follow every change of a user or a setting', async () => {
  const team = await createScheduledTeam();
  const { org, admin, amy, ben, updateUser } = team;
  const otherSite = await org.createSite();
  await expectListsToFollow(team, [
    () =>
      updateUser(amy, {
        name: 'Amy Shaw',
        dateOfBirth: '2010-06-01',
        entitlementDays: 20,
      }),
    () => admin.api.updateOrg({ timezone: 'Pacific/Kiritimati' }),
    () => admin.api.updateOrg({ timezone: 'Pacific/Pago_Pago' }),
    () =>
      admin.api.updateOrg({
        timezone: 'America/Sao_Paulo',
        leaveYearStart: '04-01',
      }),
    () => updateUser(ben, { siteIds: [otherSite.id, org.site.id] }),
    () => updateUser(amy, { siteIds: [otherSite.id] }),
    () => updateUser(amy, { siteIds: [org.site.id] }),
    () => admin.api.deactivateUser({ userId: ben.id }),
    () => admin.api.reactivateUser({ userId: ben.id }),
  ]);
});

test('concurrent leave requests each show the other', async () => {
  const { manager, amy, ben } = await createRotaTeam();
  await Promise.all([amy, ben].map((user) => requestLeave(user, '2027-03-01')));
  const { items } = await manager.api.listLeaveApprovals();
  expect(
    items.map(({ facts }) => facts.otherAbsences.map(({ id }) => id)),
  ).toEqual([[items[1].id], [items[0].id]]);
});

test.each([
  ['a document', 900_000, 8],
  ['a transaction', 800_000, 4],
])(
  'calendars that outgrow %s block no absence and lose no fact',
  async (_, byteCount, droppedCount) => {
    const team = await createScheduledTeam();
    const { absenceCalendars } = team.org.db;
    for (const month of [3, 4, 5, 6, 7, 8])
      await requestLeave(team.amy, `2027-0${month}-10`);
    const report = {
      userId: 'other',
      userName: 'x'.repeat(byteCount),
      siteIds: [],
      startDate: '2027-01-01',
      endDate: null,
      expectedReturn: null,
    };
    for (const { id } of await listRecords(absenceCalendars))
      await absenceCalendars.doc(id).update({ 'absences.reports': [report] });
    await reportSickness(team.ben, '2027-01-11');
    expect(
      await listRecords(absenceCalendars.where('absences', '==', null)),
    ).toHaveLength(droppedCount);
    await team.expectCurrentLists();
  },
);

test('the editor lists a leaver until their last shift, if that is after their leaving date', async () => {
  const { manager, amy, siteWeek, updateUser } = await createScheduledTeam();
  await updateUser(amy, { employmentEndDate: '2026-10-31' });
  const isListed = async (weekStart) =>
    (await manager.api.listRotaRows({ ...siteWeek, weekStart })).items.some(
      ({ user }) => user.id === amy.id,
    );
  expect(await isListed('2026-11-09')).toBe(true);
  expect(await isListed('2026-11-16')).toBe(false);
});
