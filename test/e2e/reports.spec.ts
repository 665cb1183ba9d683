import { createPng } from '../support/documents';
import { createMessagingPair } from '../support/messages';
import {
  expectNoAxeViolations,
  openTab,
  signInToMenuItem,
} from './support/app';
import { attachFile } from './support/files';
import { createOrg, expect, test } from './support/fixtures';
import { setOffline } from './support/stand-ins';

test('acceptance 9: an incident with 2 photos appears in My reports as submitted, and a manager closes it', async ({
  page,
  openDevice,
}) => {
  const { manager, employee } = await createMessagingPair(await createOrg());
  await signInToMenuItem(page, employee, 'Reports');
  await expect(page.getByText('No reports sent')).toBeVisible();
  await page.getByRole('button', { name: 'New incident' }).click();

  const sendButton = page.getByRole('button', { name: 'Send report' });
  await page.getByLabel('Place').fill('Kitchen');
  await page.getByLabel('What happened').fill('Wet floor');
  await sendButton.click();
  await expect(
    page.getByText('Describe what happened in at least 10 characters'),
  ).toBeVisible();
  await page
    .getByLabel('What happened')
    .fill('A resident slipped on the wet floor.');
  const buffer = Buffer.from(await createPng());
  await attachFile(
    page,
    'Choose photo',
    ['floor.png', 'sign.png'].map((name) => ({
      name,
      mimeType: 'image/png',
      buffer,
    })),
  );
  await expect(page.getByRole('button', { name: /^Remove/ })).toHaveCount(2);
  await sendButton.click();
  await expect(
    page.getByRole('button', {
      name: /^Incident.*Submitted.*Kitchen · 2 photos/,
    }),
  ).toBeVisible();

  const managerPage = await openDevice();
  await signInToMenuItem(managerPage, manager, 'Reports');
  await openTab(managerPage, 'Team');
  await managerPage.getByRole('button', { name: 'A resident slipped' }).click();
  await expect(
    managerPage.getByRole('button', { name: /Photo \d/i }).locator('img'),
  ).toHaveCount(2);
  await expectNoAxeViolations(managerPage);
  await managerPage.getByRole('button', { name: 'Close report' }).click();
  await managerPage.getByLabel('Note').fill('A new mat is on order.');
  await managerPage.getByRole('button', { name: 'Confirm' }).click();
  await expect(managerPage.getByText('Closed by Helen Marsden')).toBeVisible();
  expect((await employee.api.listMyReports()).items).toMatchObject([
    { status: 'closed', reviews: [{ note: 'A new mat is on order.' }] },
  ]);
});

test('acceptance 10: with refused sales disabled, Reports has no refused-sale option', async ({
  page,
}) => {
  const org = await createOrg({ features: { refusedSales: false } });
  await signInToMenuItem(page, await org.createEmployee(), 'Reports');
  await expect(
    page.getByRole('button', { name: 'New incident' }),
  ).toBeVisible();
  await expect(page.getByText(/refused sale/i)).toHaveCount(0);
});

test('a refused sale takes three taps, keeps its input offline, and can be backdated in the organisation’s time zone', async ({
  page,
}) => {
  const employee = await (await createOrg()).createEmployee();
  const recordButton = page.getByRole('button', { name: 'Record refusal' });
  async function fillRefusal(product, reason) {
    await page.getByRole('button', { name: 'New refused sale' }).click();
    for (const name of [product, reason])
      await page.getByRole('radio', { name }).click();
  }

  await signInToMenuItem(page, employee, 'Reports');
  await fillRefusal('Alcohol', 'No ID shown');
  await recordButton.click();
  await expect(page.getByText('Alcohol: No ID shown')).toBeVisible();

  await fillRefusal('Tobacco', 'Born in 2009 or later');
  await page.getByLabel('Date').fill('2025-06-07');
  await page.getByLabel('Time', { exact: true }).fill('09:00');
  await setOffline(page, true);
  await recordButton.click();
  await expect(page.getByText('Can’t reach Shiftlark')).toBeVisible();
  await setOffline(page, false);
  await recordButton.click();
  await expect(page.getByText('7 Jun 2025, 09:00')).toBeVisible();
  expect((await employee.api.listMyReports()).items[0].occurredAt).toBe(
    '2025-06-07T08:00:00.000Z',
  );
});
