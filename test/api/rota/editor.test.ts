import { randomUUID } from 'node:crypto';
import { describeCoverCandidate } from '@shiftlark/domain/rota';
import { expect, test } from 'vitest';
import { expectApiError, server } from '../../support/api-test';
import { createPublishedShift, createTestShifts } from '../../support/rota';
import {
  createRotaTeam,
  listOutcomes,
  listRules,
  WEEK_START,
} from './fixtures';

test('drafts are stored in UTC, once per request id, and are hidden from employees', async () => {
  const { org, amy, createDrafts, listTitles } = await createRotaTeam();
  const fields = { id: randomUUID(), dates: ['2027-06-07', '2027-06-08'] };
  const [draft] = await createDrafts(fields);
  await createDrafts(fields);

  expect(draft).toMatchObject({
    start: '2027-06-07T08:00:00.000Z',
    end: '2027-06-07T16:00:00.000Z',
    status: 'draft',
  });
  expect((await org.db.shifts.get()).size).toBe(2);
  expect(
    await amy.api.listMyShifts({
      startDate: '2027-06-01',
      endDate: '2027-06-30',
    }),
  ).toEqual([]);
  await expectApiError(amy.api.getShift({ shiftId: draft.id }), 'not_found');
  expect(await listTitles(amy)).toEqual([]);
});

test('overlap blocks and warnings count the shifts at every site', async () => {
  const { org, manager, siteWeek, createDrafts, recordLeave } =
    await createRotaTeam();
  const otherSite = await org.createSite();
  const cara = await org.createEmployee({
    name: 'Cara Diaz',
    siteIds: [org.site.id, otherSite.id],
  });
  await createPublishedShift(org, {
    userId: cara.id,
    siteId: otherSite.id,
    date: WEEK_START,
    startTime: '14:00',
    endTime: '22:00',
    note: 'Private',
  });
  await recordLeave(cara, '2027-01-20');
  await expectApiError(createDrafts({ userId: cara.id }), 'shift_overlap', {
    userName: 'Cara Diaz',
    shiftText: 'Mon 18 Jan, 14:00–22:00',
  });

  const fields = {
    siteId: org.site.id,
    userId: cara.id,
    dates: ['2027-01-19', '2027-01-20'],
    startTime: '07:00',
    endTime: '15:00',
    breakMin: 30,
  };
  expect(listRules(await manager.api.checkShifts(fields))).toEqual([
    'leave',
    'daily_rest',
  ]);
  await createDrafts(fields);
  const row = (await manager.api.listRotaRows(siteWeek)).items.find(
    ({ user }) => user.id === cara.id,
  );
  expect(listRules(row)).toEqual(['leave', 'daily_rest']);
  expect(row.otherSiteShifts).toEqual([
    expect.not.objectContaining({ note: 'Private' }),
  ]);
  const { items } = await manager.api.listRotaDayRows({
    siteId: org.site.id,
    date: '2027-01-19',
  });
  expect(items).toMatchObject([
    {
      userName: 'Cara Diaz',
      warnings: [{ rule: 'daily_rest', actualMin: 540 }],
    },
  ]);
});

test('invalid assignments are refused', async () => {
  const { org, createDrafts } = await createRotaTeam({
    features: { openShifts: false },
  });
  const leaver = await org.createEmployee({ employmentEndDate: '2027-01-17' });
  await expectApiError(
    createDrafts({ userId: leaver.id }),
    'shift_outside_employment',
  );
  await expectApiError(createDrafts({ breakMin: 480 }), 'shift_break_too_long');
  await expectApiError(
    createDrafts({ dates: ['2027-10-30'], endTime: '09:00' }),
    'shift_too_long',
  );
  await expectApiError(createDrafts({ userId: null }), 'feature_disabled');
  expect((await org.db.shifts.get()).size).toBe(0);
});

test('each edit of a published shift is recorded and notifies the users affected', async () => {
  const {
    org,
    manager,
    amy,
    ben,
    updateShift,
    readShift,
    listTitles,
    listAuditRecords,
  } = await createRotaTeam();
  const shift = await createPublishedShift(org, {
    userId: amy.id,
    date: WEEK_START,
  });
  server.advanceMinutes(5);
  const changed = await updateShift(shift, { breakMin: 0 });
  await updateShift(shift, { breakMin: 0 });
  expect(changed).toMatchObject({
    changedAt: server.getCurrentTime(),
    publishedAt: shift.publishedAt,
    publishedContent: { breakMin: 30 },
  });
  expect(await listAuditRecords('shift_changed')).toMatchObject([
    { details: { overriddenWarnings: [{ rule: 'rest_break' }] } },
  ]);

  const opened = await manager.api.assignShift({
    shiftId: shift.id,
    version: changed.version,
    userId: null,
  });
  const assigned = await manager.api.assignShift({
    shiftId: shift.id,
    version: opened.version,
    userId: ben.id,
  });
  await manager.api.deleteShift({
    shiftId: shift.id,
    version: assigned.version,
  });
  expect([opened.status, assigned.status]).toEqual(['open', 'published']);
  expect(await readShift(shift)).toMatchObject({
    status: 'cancelled',
    cancelledAt: server.getCurrentTime(),
  });
  expect(await listTitles(amy)).toEqual(['Shift changed', 'Shift removed']);
  expect(await listTitles(ben)).toEqual([
    'New shift',
    'Open shift available',
    'Shift cancelled',
  ]);
  await expectApiError(updateShift(assigned), 'shift_cancelled');
});

test('of two concurrent edits, the second is refused and overwrites nothing', async () => {
  const { org, manager, createDrafts, updateShift, readShift } =
    await createRotaTeam();
  const otherManager = await org.createManager();
  const [draft] = await createDrafts();
  const edits = [
    updateShift(draft, { note: 'First' }),
    updateShift(draft, { note: 'Second' }, otherManager),
  ];
  expect(await listOutcomes(edits)).toEqual([
    'fulfilled',
    'shift_version_conflict',
  ]);
  expect(await readShift(draft)).toEqual(await Promise.any(edits));

  await expectApiError(
    manager.api.deleteShift({ shiftId: draft.id, version: 1 }),
    'shift_version_conflict',
  );
  await manager.api.deleteShift({ shiftId: draft.id, version: 2 });
  expect(await readShift(draft)).toBeUndefined();
});

test('rows are paged, while day totals cover the whole site', async () => {
  const { org, manager, amy, siteWeek } = await createRotaTeam();
  const profile = (await org.db.users.doc(amy.id).get()).data();
  const userIds = Array.from({ length: 30 }, (_, index) => `worker-${index}`);
  await Promise.all(
    userIds.map((id) => org.db.users.doc(id).set({ ...profile, id, name: id })),
  );
  await createTestShifts(org, [
    ...userIds.map((userId) => ({ userId, date: WEEK_START, isDraft: true })),
    {
      userId: null,
      date: '2027-01-24',
      startTime: '22:00',
      endTime: '06:00',
      breakMin: 0,
    },
    {
      userId: amy.id,
      date: '2027-01-17',
      startTime: '22:00',
      endTime: '06:00',
      breakMin: 0,
    },
  ]);

  const firstPage = await manager.api.listRotaRows(siteWeek);
  const lastPage = await manager.api.listRotaRows({
    ...siteWeek,
    cursor: firstPage.nextCursor,
  });
  expect([
    firstPage.items.length,
    lastPage.items.length,
    lastPage.nextCursor,
  ]).toEqual([8, 25, null]);
  const week = await manager.api.getRotaWeek(siteWeek);
  expect(week.dayTotals.map(({ scheduledMin }) => scheduledMin)).toEqual([
    30 * 450,
    0,
    0,
    0,
    0,
    0,
    480,
  ]);
  expect(week).toMatchObject({
    draftCount: 30,
    unassignedShifts: [{ status: 'open' }],
  });
  expect(week.recentPatterns).toContainEqual({
    startTime: '09:00',
    endTime: '17:00',
    breakMin: 30,
  });
});

test('cover candidates are ranked by availability, warnings and weekly hours', async () => {
  const { org, manager, amy, ben, recordLeave } = await createRotaTeam();
  const [cara, dan, eve] = await Promise.all(
    ['Cara', 'Dan', 'Eve'].map((name) => org.createEmployee({ name })),
  );
  const [shift] = await createTestShifts(org, [
    { userId: amy.id, date: '2027-01-19' },
    { userId: ben.id, date: '2027-01-21' },
    { userId: cara.id, date: WEEK_START, startTime: '21:00', endTime: '00:00' },
    { userId: dan.id, date: '2027-01-19' },
  ]);
  await recordLeave(eve, '2027-01-19');
  const candidates = await manager.api.listCoverCandidates({
    shiftId: shift.id,
  });
  expect(
    candidates.map(
      (candidate) =>
        `${candidate.user.name}: ${describeCoverCandidate(candidate)}`,
    ),
  ).toEqual([
    'Helen Marsden: Free, no shifts that week',
    'Ben Cole: Free, 7h 30m that week',
    'Cara: Free, 2h 30m that week. Only 9h rest after Monday’s shift',
    'Eve: On leave',
    'Dan: Already working Tue 19 Jan, 09:00–17:00',
  ]);
});
