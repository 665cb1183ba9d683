import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { expectApiError } from '../../support/api-test';
import { createPublishedShift, createTestShifts } from '../../support/rota';
import {
  createRotaTeam,
  listOutcomes,
  listRules,
  WEEK_START,
} from './fixtures';

function pickUpShift(user, { id, version }) {
  return user.api.pickUpShift({ shiftId: id, version });
}

test('an adjacent shift can be picked up, with a warning, and notifies the managers once', async () => {
  const { org, manager, amy } = await createRotaTeam();
  const [shift] = await createTestShifts(org, [
    {
      userId: null,
      date: WEEK_START,
      startTime: '12:00',
      endTime: '16:00',
      breakMin: 0,
    },
    {
      userId: amy.id,
      date: WEEK_START,
      startTime: '08:00',
      endTime: '12:00',
      breakMin: 0,
    },
  ]);
  expect((await amy.api.listOpenShifts()).items).toMatchObject([
    { blocker: null, warnings: [{ rule: 'rest_break' }] },
  ]);
  expect(await pickUpShift(amy, shift)).toMatchObject({
    status: 'published',
    userId: amy.id,
  });
  await pickUpShift(amy, shift);
  expect(await org.listNotifications(manager)).toMatchObject([
    {
      body: 'Amy Lee picked up Mon 18 Jan, 12:00–16:00, with a working-time warning.',
    },
  ]);
  expect(listRules(await manager.api.getShift({ shiftId: shift.id }))).toEqual([
    'rest_break',
  ]);
});

test('overlap with a night shift blocks the pick-up, and the shift stays open', async () => {
  const { org, amy, readShift } = await createRotaTeam();
  const [shift] = await createTestShifts(org, [
    { userId: null, date: '2027-01-12', startTime: '05:00', endTime: '09:00' },
    {
      userId: amy.id,
      date: '2027-01-11',
      startTime: '22:00',
      endTime: '06:00',
    },
  ]);
  expect(
    (await amy.api.getShift({ shiftId: shift.id })).pickUpAssessment.blocker
      .code,
  ).toBe('shift_overlap');
  await expectApiError(pickUpShift(amy, shift), 'shift_overlap', {
    userName: null,
    shiftText: 'Mon 11 Jan, 22:00–06:00',
  });
  expect(await readShift(shift)).toEqual(shift);
});

test('of two concurrent pick-ups, one succeeds', async () => {
  const { org, manager, amy, ben, listTitles } = await createRotaTeam();
  const shift = await createPublishedShift(org, {
    userId: null,
    date: WEEK_START,
  });
  expect(
    await listOutcomes([pickUpShift(amy, shift), pickUpShift(ben, shift)]),
  ).toEqual(['fulfilled', 'shift_not_open']);
  expect(await listTitles(manager)).toEqual(['Open shift picked up']);
});

test('one user cannot pick up two overlapping shifts concurrently', async () => {
  const { org, amy } = await createRotaTeam();
  const shifts = await createTestShifts(
    org,
    Array(2).fill({ userId: null, date: WEEK_START }),
  );
  expect(
    await listOutcomes(shifts.map((shift) => pickUpShift(amy, shift))),
  ).toEqual(['fulfilled', 'shift_overlap']);
});

test('leave and sickness block a pick-up; the other half of a half day does not', async () => {
  const { org, amy, ben, recordLeave } = await createRotaTeam();
  const [morning, afternoon] = await createTestShifts(org, [
    { userId: null, date: WEEK_START, endTime: '12:00' },
    { userId: null, date: WEEK_START, startTime: '13:00' },
  ]);
  await recordLeave(amy, WEEK_START, { halfStart: true });
  await ben.api.reportSickness({
    id: randomUUID(),
    startDate: '2027-01-11',
    expectedReturn: null,
    reason: 'cold_flu',
  });
  await expectApiError(pickUpShift(amy, afternoon), 'shift_during_leave');
  await expectApiError(pickUpShift(ben, morning), 'shift_during_sickness');
  expect(await pickUpShift(amy, morning)).toMatchObject({ userId: amy.id });
});

test('a started or edited shift is not picked up', async () => {
  const { org, amy, updateShift } = await createRotaTeam();
  const [started, edited] = await createTestShifts(org, [
    { userId: null, date: '2027-01-11' },
    { userId: null, date: WEEK_START },
  ]);
  await updateShift(edited, { endTime: '22:00' });
  await expectApiError(pickUpShift(amy, started), 'shift_started');
  await expectApiError(pickUpShift(amy, edited), 'shift_version_conflict');
});

test('an overlapping draft is not revealed; it is unassigned and the managers are told', async () => {
  const { org, manager, amy, readShift, listTitles } = await createRotaTeam();
  const [shift, draft] = await createTestShifts(org, [
    { userId: null, date: WEEK_START },
    { userId: amy.id, date: WEEK_START, isDraft: true },
  ]);
  expect((await amy.api.listOpenShifts()).items).toMatchObject([
    { blocker: null, warnings: [] },
  ]);
  await pickUpShift(amy, shift);
  expect(await readShift(draft)).toMatchObject({
    status: 'draft',
    userId: null,
  });
  expect(await listTitles(manager)).toEqual([
    'A draft shift needs cover',
    'Open shift picked up',
  ]);
});

test('the server refuses open shifts and swaps while their flags are off', async () => {
  const { org, amy } = await createRotaTeam({
    features: { openShifts: false, swaps: false },
  });
  const shift = await createPublishedShift(org, {
    userId: null,
    date: WEEK_START,
  });
  await expectApiError(pickUpShift(amy, shift), 'feature_disabled');
  await expectApiError(amy.api.listSwaps(), 'feature_disabled');
  await expectApiError(amy.api.getShift({ shiftId: shift.id }), 'not_found');
});
