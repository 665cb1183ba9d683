import { createLongThread, createMessagingPair } from '../support/messages';
import { expectNoAxeViolations, openTab, signIn } from './support/app';
import { createOrg, expect, test } from './support/fixtures';
import { getVisibleText } from './support/locators';
import { countPushDevices, waitForPush } from './support/notifications';
import { setForeground, setOffline } from './support/stand-ins';

const getExactText = (page, text) =>
  getVisibleText(page, text, { exact: true });

async function sendMessage(page, body) {
  await page.getByRole('textbox', { name: 'Message' }).fill(body);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

for (const permission of ['granted', 'denied']) {
  test(`two devices hold a conversation with push ${permission}`, async ({
    page,
    openDevice,
  }) => {
    const { org, manager, employee } = await createMessagingPair(
      await createOrg(),
    );
    const managerPage = await openDevice();
    for (const device of [page, managerPage]) {
      await device.addInitScript(
        (json) => localStorage.setItem('stand-in:pushPermission', json),
        JSON.stringify(permission),
      );
    }
    await Promise.all([signIn(page, employee), signIn(managerPage, manager)]);
    await expect
      .poll(() => countPushDevices(org, manager))
      .toBe(permission === 'granted' ? 1 : 0);

    await openTab(page, 'Messages');
    await page.getByRole('button', { name: 'New message' }).click();
    await page.getByRole('button', { name: manager.name }).click();
    await sendMessage(page, 'Can I start at 10?');
    await expect(getExactText(page, 'Sent')).toBeVisible();

    if (permission === 'denied') await setForeground(managerPage, true);
    else
      expect((await waitForPush(managerPage, /Amy Lee/)).body).toBe(
        'Sent you a message',
      );
    await expect(getExactText(managerPage, '1 unread message')).toBeVisible({
      timeout: 30_000,
    });
    await openTab(managerPage, 'Messages');
    await managerPage
      .getByRole('button', { name: 'Amy Lee, 1 unread' })
      .click();
    await expect(getExactText(page, /^Read · /)).toBeVisible();

    await sendMessage(managerPage, 'Yes, that’s fine');
    await expect(getExactText(page, 'Yes, that’s fine')).toBeVisible();
  });
}

test('a thread pages back through its history, and a failed message survives a relaunch for retry', async ({
  page,
}) => {
  const { org, manager, employee } = await createMessagingPair(
    await createOrg(),
  );
  const threadId = await createLongThread(org, manager, employee, 45);
  await signIn(page, employee);
  await openTab(page, 'Messages');
  await page.getByRole('button', { name: manager.name }).click();
  await getExactText(page, 'Message 44').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(getExactText(page, 'Message 1')).toBeInViewport({
      timeout: 300,
    });
  }).toPass({ intervals: [100] });

  await setOffline(page, true);
  await sendMessage(page, 'On my way');
  await expect(getExactText(page, 'Not sent')).toBeInViewport();
  await expectNoAxeViolations(page);
  await setOffline(page, false);

  await page.goto('/messages');
  await page.getByRole('button', { name: 'Open', exact: true }).click();
  await page.getByRole('button', { name: 'Send again' }).click();
  await expect(getExactText(page, 'Sent')).toBeVisible();
  const { messages } = await manager.api.getConversation({
    threadId,
    afterSequenceNumber: 45,
  });
  expect(messages).toMatchObject([{ body: 'On my way' }]);
});

test('a manager posts an announcement and sees who has read it', async ({
  page,
  openDevice,
}) => {
  const { manager, employee } = await createMessagingPair(await createOrg());
  await signIn(page, manager);
  await openTab(page, 'Messages');
  await openTab(page, 'Announcements');
  await page.getByRole('button', { name: 'New announcement' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Fire drill');
  await page
    .getByRole('textbox', { name: 'Message' })
    .fill('Meet in the car park.');
  await page.getByRole('button', { name: 'Post announcement' }).click();
  await page.getByRole('button', { name: 'Read by 0 of 1' }).click();

  const employeePage = await openDevice();
  await signIn(employeePage, employee);
  await employeePage.getByRole('button', { name: /^Notifications/ }).click();
  const receiptResponse = employeePage.waitForResponse(
    /announcements\/.+\/read$/,
  );
  await employeePage
    .getByRole('button', { name: 'New announcement, unread' })
    .click();
  await expect(
    getExactText(employeePage, 'Meet in the car park.'),
  ).toBeVisible();
  await receiptResponse;

  await page.getByRole('button', { name: 'See who has read it' }).click();
  await expect(getExactText(page, 'Read by 1 of 1 in your team')).toBeVisible();
  await expect(getExactText(page, employee.name)).toBeVisible();
});
