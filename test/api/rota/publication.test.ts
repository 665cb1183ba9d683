import { Transaction } from 'firebase-admin/firestore';
import { expect, test, vi } from 'vitest';
import { expectApiError, server } from '../../support/api-test';
import { createTestShifts } from '../../support/rota';
import { createRotaTeam, listOutcomes, WEEK_START } from './fixtures';

test('publishing previews warnings, audits the override and notifies each person once', async () => {
  const {
    org,
    manager,
    amy,
    ben,
    siteWeek,
    createDrafts,
    publishWeek,
    listTitles,
    listAuditRecords,
  } = await createRotaTeam();
  await createDrafts({ dates: [WEEK_START, '2027-01-19'] });
  await createDrafts({ dates: ['2027-01-20'], breakMin: 0 });
  await createDrafts({ userId: null });
  await createDrafts({ dates: ['2027-01-25'] });

  expect(await manager.api.previewPublication(siteWeek)).toMatchObject({
    shiftCount: 4,
    openShiftCount: 1,
    userCount: 1,
    scheduledMin: 1830,
    userWarnings: [
      { user: { name: 'Amy Lee' }, warnings: [{ rule: 'rest_break' }] },
    ],
  });
  expect(await publishWeek()).toEqual({
    publishedCount: 4,
    remainingDraftCount: 0,
  });
  expect(await publishWeek()).toEqual({
    publishedCount: 0,
    remainingDraftCount: 0,
  });
  expect(await org.listNotifications(amy)).toMatchObject([
    {
      body: 'You have 3 new shifts in the week of 18 Jan. 1 open shift can be picked up.',
    },
  ]);
  expect(await listTitles(ben)).toEqual(['Open shift available']);
  expect(
    await amy.api.listMyShifts({
      startDate: WEEK_START,
      endDate: '2027-01-31',
    }),
  ).toHaveLength(3);
  expect(
    (await listAuditRecords('shifts_published')).flatMap(
      ({ details }) => details.overriddenWarnings,
    ),
  ).toMatchObject([{ rule: 'rest_break' }]);
});

test('a draft changed after the preview stays a draft', async () => {
  const { manager, ben, siteWeek, createDrafts, publishWeek } =
    await createRotaTeam();
  await createDrafts();
  const { reviewedAt } = await manager.api.previewPublication(siteWeek);
  server.advanceMinutes(1);
  await createDrafts({ userId: ben.id });
  expect(await publishWeek({ reviewedAt })).toEqual({
    publishedCount: 1,
    remainingDraftCount: 1,
  });
});

test('a publication that failed midway can be repeated, also concurrently', async () => {
  const { amy, ben, createDrafts, publishWeek, listTitles } =
    await createRotaTeam();
  await createDrafts();
  const [failingDraft] = await createDrafts({ userId: ben.id });
  const { set } = Transaction.prototype;
  const spy = vi
    .spyOn(Transaction.prototype, 'set')
    .mockImplementation(function (reference, ...rest) {
      if (reference.id === failingDraft.id)
        throw new Error('Injected write failure');
      return set.call(this, reference, ...rest);
    });
  await expectApiError(publishWeek(), 'internal');
  spy.mockRestore();
  expect([await listTitles(amy), await listTitles(ben)]).toEqual([
    ['Your rota is ready'],
    [],
  ]);

  expect(await listOutcomes([publishWeek(), publishWeek()])).toEqual([
    'fulfilled',
    'fulfilled',
  ]);
  expect([await listTitles(amy), await listTitles(ben)]).toEqual([
    ['Your rota is ready'],
    ['Your rota is ready'],
  ]);
});

test('an unassigned draft is not published while openShifts is off', async () => {
  const { org, manager, siteWeek, publishWeek } = await createRotaTeam({
    features: { openShifts: false },
  });
  await createTestShifts(org, [
    { userId: null, date: WEEK_START, isDraft: true },
  ]);
  expect(await manager.api.previewPublication(siteWeek)).toMatchObject({
    shiftCount: 0,
    unpublishableCount: 1,
  });
  expect(await publishWeek()).toEqual({
    publishedCount: 0,
    remainingDraftCount: 1,
  });
});

test('copying the week of 22 March to 29 March keeps local times, and a repeat adds nothing', async () => {
  const { org, manager, amy, ben } = await createRotaTeam();
  await createTestShifts(org, [
    { userId: amy.id, date: '2027-03-22' },
    { userId: null, date: '2027-03-23' },
    { userId: null, date: '2027-03-23' },
  ]);
  const siteWeek = { siteId: org.site.id, weekStart: '2027-03-29' };
  const copyWeek = () =>
    manager.api.copyRotaWeek({ ...siteWeek, sourceWeekStart: '2027-03-22' });

  expect(await copyWeek()).toEqual({ copiedCount: 3, skippedShifts: [] });
  const [copy] = (await manager.api.listRotaRows(siteWeek)).items[0].shifts;
  expect(copy).toMatchObject({
    status: 'draft',
    start: '2027-03-29T08:00:00.000Z',
    end: '2027-03-29T16:00:00.000Z',
  });
  await manager.api.assignShift({
    shiftId: copy.id,
    version: copy.version,
    userId: ben.id,
  });
  expect(await copyWeek()).toMatchObject({
    copiedCount: 0,
    skippedShifts: Array(3).fill({ reason: 'duplicate' }),
  });
});

test('copying reports each skipped shift with its reason', async () => {
  const { org, manager, amy, siteWeek, recordLeave } = await createRotaTeam();
  const leaver = await org.createEmployee({
    name: 'Cara Diaz',
    employmentEndDate: '2027-01-17',
  });
  await createTestShifts(org, [
    ...[11, 12, 13, 14, 18].map((day) => ({
      userId: amy.id,
      date: `2027-01-${day}`,
    })),
    { userId: amy.id, date: '2027-01-19', startTime: '12:00' },
    { userId: leaver.id, date: '2027-01-15' },
    ...[16, 16, 23].map((day) => ({ userId: null, date: `2027-01-${day}` })),
  ]);
  await recordLeave(amy, '2027-01-20');
  const { copiedCount, skippedShifts } = await manager.api.copyRotaWeek({
    ...siteWeek,
    sourceWeekStart: '2027-01-11',
  });
  expect(copiedCount).toBe(2);
  expect(
    skippedShifts.map(({ userName, reason }) => [userName, reason]),
  ).toEqual([
    ['Amy Lee', 'duplicate'],
    ['Amy Lee', 'overlap'],
    ['Amy Lee', 'leave'],
    ['Cara Diaz', 'ineligible'],
    [null, 'duplicate'],
  ]);
});
