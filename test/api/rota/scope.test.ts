import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { expectApiError, server } from '../../support/api-test';
import { createTestShifts, offerTestSwap } from '../../support/rota';
import { createRotaTeam, WEEK_START } from './fixtures';

test("another site's and another organisation's ids are not_found and change nothing", async () => {
  const { org, amy, ben, siteWeek, updateShift, createDrafts } =
    await createRotaTeam();
  const [shift, benShift, openShift] = await createTestShifts(org, [
    { userId: amy.id, date: WEEK_START },
    { userId: ben.id, date: '2027-01-19' },
    { userId: null, date: WEEK_START },
  ]);
  const { id: swapId } = await offerTestSwap(amy, shift, benShift);
  const outsiders = [
    await org.createManager({ siteIds: [(await org.createSite()).id] }),
    await (await server.createOrg()).createManager(),
  ];
  const { siteId } = siteWeek;
  const { id: shiftId, version } = shift;
  const values = {
    siteId,
    userId: null,
    dates: [WEEK_START],
    startTime: '09:00',
    endTime: '17:00',
    breakMin: 0,
  };
  const initialData = await org.readAllData();

  for (const outsider of outsiders) {
    const inputs = {
      getShift: { shiftId },
      listSiteStaff: { siteId },
      pickUpShift: { shiftId: openShift.id, version },
      listSwapOptions: { shiftId, colleagueId: ben.id },
      offerSwap: { id: swapId, fromShiftId: shiftId, toShiftId: benShift.id },
      answerSwap: { swapId, status: 'accepted' },
      withdrawSwap: { swapId },
      decideSwap: { swapId, status: 'rejected' },
      getRotaWeek: siteWeek,
      listRotaRows: siteWeek,
      listRotaDayRows: { siteId, date: WEEK_START },
      checkShifts: values,
      createShifts: { ...values, id: randomUUID(), note: '' },
      assignShift: { shiftId, version, userId: null },
      deleteShift: { shiftId, version },
      listCoverCandidates: { shiftId },
      copyRotaWeek: {
        siteId,
        weekStart: '2027-01-25',
        sourceWeekStart: WEEK_START,
      },
      previewPublication: siteWeek,
      publishRotaWeek: { ...siteWeek, reviewedAt: server.getCurrentTime() },
    };
    for (const [routeName, input] of Object.entries(inputs))
      await expectApiError(outsider.api[routeName](input), 'not_found');
    await expectApiError(
      updateShift(shift, { note: 'Changed' }, outsider),
      'not_found',
    );
    await expectApiError(createDrafts({ userId: outsider.id }), 'not_found');
    await expectApiError(
      amy.api.listSwapOptions({ shiftId, colleagueId: outsider.id }),
      'not_found',
    );
  }
  await expectApiError(offerTestSwap(ben, shift, benShift), 'not_found');
  await expectApiError(
    amy.api.answerSwap({ swapId, status: 'accepted' }),
    'not_found',
  );
  await expectApiError(ben.api.withdrawSwap({ swapId }), 'not_found');
  expect(await org.readAllData()).toEqual(initialData);
});

test('colleagues see only names and published times', async () => {
  const { org, manager, amy, ben } = await createRotaTeam();
  const [shift, { id, siteId, start, end, breakMin }] = await createTestShifts(
    org,
    [
      { userId: amy.id, date: WEEK_START },
      {
        userId: ben.id,
        date: WEEK_START,
        startTime: '16:00',
        note: 'Return-to-work meeting',
      },
      {
        userId: ben.id,
        date: WEEK_START,
        startTime: '17:00',
        endTime: '20:00',
      },
      { userId: manager.id, date: WEEK_START, isDraft: true },
    ],
  );
  expect(
    (await amy.api.getShift({ shiftId: shift.id })).colleagueShifts,
  ).toEqual([{ id, siteId, start, end, breakMin, userName: 'Ben Cole' }]);
  expect(await amy.api.listSiteStaff({ siteId })).toEqual(
    [amy, ben, manager].map((user) => ({ id: user.id, name: user.name })),
  );
  await expectApiError(amy.api.getShift({ shiftId: id }), 'not_found');
});
