import {
  expectNoAxeViolations,
  openMenuItem,
  signIn,
  submitCredentials,
  submitManagerCode,
  waitForManagerCode,
} from './support/app';
import { createOrg, expect, test } from './support/fixtures';
import { getButton, getHeading } from './support/locators';

async function submitPasswordChange(page, currentPassword, newPassword) {
  await page.getByLabel('Current password').fill(currentPassword);
  await page.getByLabel('New password').fill(newPassword);
  await getButton(page, 'Save password').click();
}

test('an employee sets the appearance, changes their password and signs out', async ({
  page,
}) => {
  const org = await createOrg();
  const employee = await org.createEmployee();
  const newPassword = `${employee.password}-new`;
  await signIn(page, employee);
  await openMenuItem(page, 'Settings');

  await page.getByRole('tab', { name: 'Dark' }).click();
  await expect
    .poll(async () =>
      (await org.db.preferences.doc(employee.id).get()).get('appearance'),
    )
    .toBe('dark');
  await page.goto('/settings');
  await expect(getHeading(page, 'Settings')).toHaveCSS(
    'color',
    'rgb(249, 250, 251)',
  );
  await expectNoAxeViolations(page);

  await getButton(page, 'Change password').click();
  await submitPasswordChange(page, 'wrong password', newPassword);
  await expect(
    page.getByText('That isn’t your current password'),
  ).toBeVisible();
  await submitPasswordChange(page, employee.password, newPassword);
  await expect(page.getByText('Password changed')).toBeVisible();

  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  const storedText = await page.evaluate(() => JSON.stringify(localStorage));
  for (const text of [employee.email, org.name, 'query-cache'])
    expect(storedText).not.toContain(text);

  await submitCredentials(page, { ...employee, password: newPassword });
  await expect(getHeading(page, org.name)).toBeVisible();
});

test('a manager enters a new code after changing their password', async ({
  page,
}) => {
  const org = await createOrg();
  const manager = await org.createManager();
  await signIn(page, manager);
  // Ends the 30 s resend interval.
  await org.db.managerCodes.doc(manager.id).update({ sendTimes: [] });
  await openMenuItem(page, 'Settings');
  await getButton(page, 'Change password').click();
  await submitPasswordChange(page, manager.password, `${manager.password}-new`);

  await expect(page.getByText('We’ve emailed a code')).toBeVisible();
  await submitManagerCode(page, await waitForManagerCode(manager));
  await expect(getHeading(page, 'Your team')).toBeVisible();
});
