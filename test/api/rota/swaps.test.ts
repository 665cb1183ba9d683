import {
  countSwapApprovals,
  getRotaSummary,
} from '@shiftlark/functions/rota/home-summary';
import { syncRotaUser } from '@shiftlark/functions/rota/sync-user';
import { expect, test } from 'vitest';
import { expectApiError, server } from '../../support/api-test';
import {
  createPublishedShift,
  createTestShifts,
  offerTestSwap,
} from '../../support/rota';
import { createSwapTeam, listOutcomes, WEEK_START } from './fixtures';

test('an accepted and approved swap exchanges the users', async () => {
  const {
    manager,
    amy,
    ben,
    amyShift,
    benShift,
    createContext,
    approveSwap,
    readShift,
    listTitles,
  } = await createSwapTeam();
  const swap = await offerTestSwap(amy, amyShift, benShift);
  expect(
    await amy.api.offerSwap({
      id: swap.id,
      fromShiftId: amyShift.id,
      toShiftId: benShift.id,
    }),
  ).toEqual(swap);
  await expectApiError(
    offerTestSwap(ben, benShift, amyShift),
    'swap_already_offered',
  );
  await expectApiError(approveSwap(swap), 'swap_not_accepted');
  expect(await getRotaSummary(createContext(ben))).toMatchObject({
    incomingSwapCount: 1,
    pendingSwapCount: 0,
  });
  expect(await getRotaSummary(createContext(amy))).toMatchObject({
    incomingSwapCount: 0,
    pendingSwapCount: 1,
  });

  await ben.api.answerSwap({ swapId: swap.id, status: 'accepted' });
  expect(await countSwapApprovals(createContext(manager))).toBe(1);
  await approveSwap(swap);
  expect([
    (await readShift(amyShift)).userId,
    (await readShift(benShift)).userId,
  ]).toEqual([ben.id, amy.id]);
  expect(await listTitles(amy)).toEqual([
    'Ben Cole accepted your swap',
    'Swap approved',
  ]);
  expect(await listTitles(manager)).toEqual(['Swap to approve']);
  await expectApiError(
    manager.api.decideSwap({ swapId: swap.id, status: 'rejected' }),
    'already_decided',
    { deciderName: 'Helen Marsden' },
  );
});

test('swap options omit drafts, started shifts and shifts that would overlap for either user', async () => {
  const { org, amy, ben, amyShift, benShift } = await createSwapTeam();
  const [overlappingShift] = await createTestShifts(org, [
    { userId: ben.id, date: '2027-01-21' },
    { userId: amy.id, date: '2027-01-21', startTime: '16:00' },
    { userId: ben.id, date: '2027-01-22', isDraft: true },
    { userId: ben.id, date: '2027-01-11' },
  ]);
  const listOptionIds = async () =>
    (
      await amy.api.listSwapOptions({
        shiftId: amyShift.id,
        colleagueId: ben.id,
      })
    ).map(({ shift }) => shift.id);
  expect(await listOptionIds()).toEqual([benShift.id]);
  await expectApiError(
    offerTestSwap(amy, amyShift, overlappingShift),
    'shift_overlap',
  );

  const sameDayShift = await createPublishedShift(org, {
    userId: ben.id,
    date: WEEK_START,
    startTime: '14:00',
    endTime: '22:00',
  });
  expect(await listOptionIds()).toEqual([sameDayShift.id]);
});

test('of two accepted offers of one shift that are approved concurrently, one happens', async () => {
  const { org, amy, createAcceptedSwap, approveSwap } = await createSwapTeam();
  const cara = await org.createEmployee();
  const caraShift = await createPublishedShift(org, {
    userId: cara.id,
    date: '2027-01-21',
  });
  const swaps = [
    await createAcceptedSwap(),
    await createAcceptedSwap(cara, caraShift),
  ];
  expect(await listOutcomes(swaps.map((swap) => approveSwap(swap)))).toEqual([
    'fulfilled',
    'swap_not_pending',
  ]);
  const { items } = await amy.api.listSwaps();
  expect(
    items.map(({ status, rejectReason }) => [status, rejectReason]).sort(),
  ).toEqual([
    ['approved', null],
    ['rejected', 'shift_reassigned'],
  ]);
  expect(
    await amy.api.listMyShifts({
      startDate: WEEK_START,
      endDate: '2027-01-24',
    }),
  ).toHaveLength(1);
});

test.each([
  [
    'shift_changed',
    ({ updateShift, benShift }) => updateShift(benShift, { endTime: '18:00' }),
  ],
  [
    'shift_cancelled',
    ({ manager, amyShift }) =>
      manager.api.deleteShift({
        shiftId: amyShift.id,
        version: amyShift.version,
      }),
  ],
  [
    'shift_reassigned',
    ({ createContext, manager, ben }) =>
      syncRotaUser(createContext(manager), { ...ben, status: 'deactivated' }),
  ],
])(
  '%s rejects a pending swap with the reason',
  async (rejectReason, changeShift) => {
    const team = await createSwapTeam();
    const swap = await team.createAcceptedSwap();
    await changeShift(team);
    expect((await team.amy.api.listSwaps()).items).toMatchObject([
      { status: 'rejected', rejectReason },
    ]);
    expect(await team.listTitles(team.amy)).toContain('Swap can’t go ahead');
    await expectApiError(team.approveSwap(swap), 'swap_not_pending');
  },
);

test('a declined, withdrawn or expired swap cannot proceed', async () => {
  const {
    manager,
    amy,
    ben,
    amyShift,
    benShift,
    createAcceptedSwap,
    approveSwap,
    readShift,
  } = await createSwapTeam();
  const declined = await offerTestSwap(amy, amyShift, benShift);
  await ben.api.answerSwap({ swapId: declined.id, status: 'declined' });
  await expectApiError(
    ben.api.answerSwap({ swapId: declined.id, status: 'accepted' }),
    'swap_not_pending',
    { state: 'declined' },
  );

  const withdrawn = await createAcceptedSwap();
  await amy.api.withdrawSwap({ swapId: withdrawn.id });
  await expectApiError(approveSwap(withdrawn), 'swap_not_pending', {
    state: 'withdrawn',
  });

  const expired = await createAcceptedSwap();
  server.setCurrentTime(amyShift.start);
  await expectApiError(approveSwap(expired), 'swap_not_pending', {
    state: 'expired',
  });
  await expectApiError(
    offerTestSwap(amy, amyShift, benShift),
    'swap_shift_unavailable',
  );
  expect((await manager.api.listSwapApprovals()).items).toEqual([]);
  expect(await readShift(amyShift)).toEqual(amyShift);
});

test("the colleague's warnings and absence are shown to them and to managers only", async () => {
  const {
    org,
    manager,
    amy,
    ben,
    amyShift,
    benShift,
    createAcceptedSwap,
    recordLeave,
  } = await createSwapTeam();
  await createPublishedShift(org, {
    userId: ben.id,
    date: '2027-01-17',
    startTime: '16:00',
    endTime: '00:00',
  });
  const { id } = await createAcceptedSwap();
  const benAssessment = { userId: ben.id, warnings: [{ rule: 'daily_rest' }] };
  const amyAssessment = { userId: amy.id, blocker: null, warnings: [] };
  expect((await amy.api.listSwaps()).items[0].assessments).toEqual([
    amyAssessment,
  ]);
  expect((await ben.api.listSwaps()).items[0].assessments).toMatchObject([
    benAssessment,
  ]);
  expect(
    (await manager.api.listSwapApprovals()).items[0].assessments,
  ).toMatchObject([amyAssessment, benAssessment]);

  await manager.api.decideSwap({
    swapId: id,
    status: 'rejected',
    note: 'Too little rest',
  });
  await recordLeave(ben, WEEK_START);
  const swap = await offerTestSwap(amy, amyShift, benShift);
  await expectApiError(
    ben.api.answerSwap({ swapId: swap.id, status: 'accepted' }),
    'shift_during_leave',
  );
});

test('approval checks overlaps again', async () => {
  const { org, ben, createAcceptedSwap, approveSwap } = await createSwapTeam();
  const swap = await createAcceptedSwap();
  await createPublishedShift(org, { userId: ben.id, date: WEEK_START });
  await expectApiError(approveSwap(swap), 'shift_overlap', {
    userName: 'Ben Cole',
  });
});

test('only a sole manager decides their own swap', async () => {
  const {
    org,
    manager,
    createContext,
    createAcceptedSwap,
    approveSwap,
    listAuditRecords,
  } = await createSwapTeam();
  const otherManager = await org.createManager();
  const swap = await createAcceptedSwap(
    manager,
    await createPublishedShift(org, { userId: manager.id, date: '2027-01-21' }),
  );
  await expectApiError(approveSwap(swap), 'self_decision_denied');
  expect((await manager.api.listSwapApprovals()).items).toEqual([]);
  expect(await countSwapApprovals(createContext(manager))).toBe(0);

  await org.db.users.doc(otherManager.id).update({ role: 'employee' });
  await approveSwap(swap);
  expect(await listAuditRecords('swap_approved')).toMatchObject([
    { details: { isSelfDecision: true } },
  ]);
});

test('Home falls back to the first shift after next week', async () => {
  const { org, manager, createContext } = await createSwapTeam();
  const [nextShift] = await createTestShifts(
    org,
    ['2027-02-08', '2027-02-09'].map((date) => ({ userId: manager.id, date })),
  );
  expect((await getRotaSummary(createContext(manager))).shifts).toEqual([
    nextShift,
  ]);
});
