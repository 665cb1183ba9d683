import { expect, test } from 'vitest';
import { expectApiError, server } from '../../support/api-test';
import { reportSickness } from '../../support/leave';
import { createAcceptedTestSwap } from '../../support/rota';
import { createSwapTeam } from './fixtures';

const DATES = ['2027-02-01', '2027-02-03'];

async function expectQueue({ api }, swaps) {
  expect((await api.listSwapApprovals()).items).toMatchObject(swaps);
  expect((await api.getHome()).team.approvalCounts.swaps).toBe(swaps.length);
}

/** `areaManager` has both sites, and `remoteManager` only the one where no shift is. */
async function addSecondSite({ org }) {
  const { id } = await org.createSite();
  return {
    areaManager: await org.createManager({ siteIds: [org.site.id, id] }),
    remoteManager: await org.createManager({
      siteIds: [id],
      employmentEndDate: '2027-01-20',
    }),
  };
}

test("a manager of a manager's other site decides their swap, and learns nothing of the colleague", async () => {
  const team = await createSwapTeam();
  const { org, amy, approveSwap } = team;
  const { areaManager, remoteManager } = await addSecondSite(team);
  await (
    await org.createAdmin()
  ).api.deactivateUser({ userId: team.manager.id });
  const staffSwap = await team.createAcceptedSwap();
  const swap = await createAcceptedTestSwap(org, areaManager, amy, DATES);
  const report = await reportSickness(amy, '2027-01-10');

  await expectQueue(areaManager, [staffSwap]);
  await expectApiError(approveSwap(swap, areaManager), 'self_decision_denied');
  await expectApiError(approveSwap(staffSwap, remoteManager), 'not_found');
  expect(await team.listTitles(remoteManager)).toEqual(['Swap to approve']);
  await expectQueue(remoteManager, [
    {
      id: swap.id,
      toUserName: 'A colleague',
      assessments: [{ userId: areaManager.id }],
    },
  ]);
  await expectApiError(
    approveSwap(swap, remoteManager),
    'swap_user_unavailable',
  );

  await amy.api.closeSicknessReport({
    reportId: report.id,
    returnDate: '2027-01-11',
  });
  await approveSwap(swap, remoteManager);
  expect((await team.readShift(swap.fromShift)).userId).toBe(amy.id);
  expect(
    JSON.stringify(await org.listNotifications(remoteManager)),
  ).not.toContain(amy.name);
});

test('two managers decide a swap between themselves only while neither has a third', async () => {
  const team = await createSwapTeam();
  const { org, manager, amy, approveSwap } = team;
  const { areaManager, remoteManager } = await addSecondSite(team);
  const swap = await createAcceptedTestSwap(org, manager, areaManager, DATES);
  const staffSwap = await createAcceptedTestSwap(org, amy, manager, [
    '2027-02-08',
    '2027-02-10',
  ]);
  await expectQueue(manager, []);
  await expectQueue(remoteManager, [swap]);
  await expectApiError(approveSwap(swap), 'self_decision_denied');

  server.setCurrentTime('2027-01-21T09:00:00Z');
  await expectQueue(manager, [swap]);
  await expectQueue(areaManager, [swap, staffSwap]);
  await expectApiError(approveSwap(staffSwap), 'self_decision_denied');
  await approveSwap(swap);
  expect(await team.listAuditRecords('swap_approved')).toMatchObject([
    { details: { isSelfDecision: true } },
  ]);
});

test('a swap reaches the managers of a site that its manager gains later', async () => {
  const team = await createSwapTeam();
  const { org, manager, amy } = team;
  const swap = await createAcceptedTestSwap(org, amy, manager, DATES);
  await expectQueue(manager, [swap]);
  const { remoteManager } = await addSecondSite(team);
  await expectQueue(remoteManager, []);
  await (
    await org.createAdmin()
  ).api.updateUser({
    userId: manager.id,
    siteIds: [...manager.siteIds, ...remoteManager.siteIds],
  });
  await expectQueue(remoteManager, [swap]);
});
