import { createMessagingPair, sendTestMessage } from '../support/messages';
import {
  createTestNotification,
  publishTestChange,
} from '../support/notifications';
import {
  expectNoAxeViolations,
  signIn,
  submitCredentials,
} from './support/app';
import { createOrg, expect, test } from './support/fixtures';
import { countPushDevices, waitForPush } from './support/notifications';
import { setForeground, setStandInState } from './support/stand-ins';

test('a push that launches the app opens its thread after unlock', async ({
  page,
}) => {
  const { org, manager, employee, threadId } = await createMessagingPair(
    await createOrg(),
  );
  const getReadAt = async () =>
    (await manager.api.getConversation({ threadId })).messages[0].readAt;
  await page.goto('/');
  await setStandInState(page, 'biometricKind', 'face_id');
  await submitCredentials(page, employee);
  await page.getByRole('button', { name: 'Use Face ID' }).click();
  await expect.poll(() => countPushDevices(org, employee)).toBe(1);

  await sendTestMessage(manager, employee, 'Can you cover tonight?');
  await setStandInState(
    page,
    'launchPush',
    (await waitForPush(page, /Helen Marsden/)).data,
  );
  await setStandInState(page, 'biometricResult', 'interrupted');
  await page.reload();
  const unlockButton = page.getByRole('button', {
    name: 'Unlock with Face ID',
  });
  await expect(unlockButton).toBeVisible();
  await expect(page.getByText('Can you cover tonight?')).toHaveCount(0);
  expect(await getReadAt()).toBeNull();

  await setStandInState(page, 'biometricResult', 'success');
  await unlockButton.click();
  await expect(page.getByRole('heading', { name: manager.name })).toBeVisible();
  await expect(page.getByText('Can you cover tonight?')).toBeVisible();
  await expect.poll(getReadAt).not.toBeNull();
});

test('nothing polls in the background, and the foreground catches up with the session and Home', async ({
  page,
}) => {
  const org = await createOrg();
  const employee = await org.createEmployee();
  const reportsAction = page.getByRole('button', {
    name: 'Reports',
    exact: true,
  });
  await page.clock.install();
  await signIn(page, employee);
  await expect(reportsAction).toBeVisible();

  await setForeground(page, false);
  const pollUrls = [];
  page.on(
    'request',
    (request) =>
      request.url().includes('/changes') && pollUrls.push(request.url()),
  );
  await page.clock.fastForward('02:00');
  await org.db.org.update({
    'features.incidents': false,
    'features.refusedSales': false,
  });
  await publishTestChange(org, ['auth'], { isOrgWide: true });
  expect(pollUrls).toEqual([]);

  const pollResponse = page.waitForResponse(/\/changes/);
  await setForeground(page, true);
  await pollResponse;
  await expect(reportsAction).toBeHidden();

  await org.db.org.update({ 'features.incidents': true });
  await createTestNotification(org, employee);
  await publishTestChange(org, ['auth'], { isOrgWide: true });
  await page.clock.fastForward('00:15');
  await expect(reportsAction).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Notifications.*1/ }),
  ).toBeVisible();
});

test('notifications are marked read together, and their settings are stored', async ({
  page,
}) => {
  const org = await createOrg();
  const employee = await org.createEmployee();
  await createTestNotification(org, employee);
  await signIn(page, employee);
  await page.getByRole('button', { name: /^Notifications/ }).click();
  const unreadRow = page.getByRole('button', {
    name: 'Rota published, unread',
  });
  await expect(unreadRow).toBeVisible();
  await page.getByRole('button', { name: 'Mark all as read' }).click();
  await expect(unreadRow).toBeHidden();

  await page.getByRole('button', { name: 'Notification settings' }).click();
  await page.getByRole('switch', { name: 'Announcements' }).click();
  await page.getByRole('radio', { name: '30m' }).click();
  await expect
    .poll(async () => (await org.db.preferences.doc(employee.id).get()).data())
    .toMatchObject({
      mutedCategories: ['announcements'],
      shiftReminderLeadMin: 30,
    });
  await expectNoAxeViolations(page);
});
