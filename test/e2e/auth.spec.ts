import { REQUEST_TIMEOUT_MS } from '@shiftlark/api';
import { callAuthEmulator } from '../support/test-org';
import {
  expectNoAxeViolations,
  signIn,
  submitCredentials,
  submitManagerCode,
  waitForMailText,
  waitForManagerCode,
} from './support/app';
import { createOrg, expect, test } from './support/fixtures';
import { getButton, getHeading } from './support/locators';
import { setOffline } from './support/stand-ins';

test('acceptance 11: five wrong codes block sign-in until a new code is requested', async ({
  page,
}) => {
  const org = await createOrg();
  const manager = await org.createManager();
  await page.clock.install();
  await page.goto('/');
  await submitCredentials(page, manager);
  const firstCode = await waitForManagerCode(manager);
  const wrongCode = firstCode === '000000' ? '111111' : '000000';

  for (const expectedText of [
    '4 tries left',
    '3 tries left',
    '2 tries left',
    '1 try left',
    'Request a new code',
  ]) {
    await submitManagerCode(page, wrongCode);
    await expect(page.getByRole('alert')).toContainText(expectedText);
  }
  await expect(getButton(page, 'Verify')).toBeDisabled();
  await expectNoAxeViolations(page);

  await page.reload();
  await submitManagerCode(page, firstCode);
  await expect(page.getByRole('alert')).toContainText('Too many wrong codes');

  // Ends the 30 s resend interval on the server and on the device.
  await org.db.managerCodes.doc(manager.id).update({ sendTimes: [] });
  await page.clock.fastForward(30_000);
  await getButton(page, 'Send a new code').click();
  await expect(getButton(page, /Send a new code in/)).toBeDisabled();
  await submitManagerCode(page, await waitForManagerCode(manager));
  await expect(getHeading(page, org.name)).toBeVisible();
});

test('sign-in reports refused, unreachable and slow attempts, and accepts any letter case', async ({
  page,
}) => {
  const org = await createOrg();
  const employee = await org.createEmployee();
  await page.clock.install();
  await page.goto('/');

  for (const wrongField of [
    { password: 'wrong password' },
    { email: `unknown@${org.id}.example` },
    { orgId: 'other-org' },
  ]) {
    await submitCredentials(page, { ...employee, ...wrongField });
    await expect(page.getByRole('alert')).toHaveText('Wrong details');
  }
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    employee.id,
  );
  await expectNoAxeViolations(page);

  await setOffline(page, true);
  await submitCredentials(page, {
    ...employee,
    orgId: ` ${org.id.toUpperCase()} `,
    email: ` ${employee.email.toUpperCase()} `,
  });
  await expect(page.getByRole('alert')).toContainText('Can’t reach Shiftlark');

  await setOffline(page, false);
  await page.route('**/accounts:signInWithPassword*', () => undefined, {
    times: 1,
  });
  await Promise.all([
    page.waitForRequest('**/accounts:signInWithPassword*'),
    getButton(page, 'Retry').click(),
  ]);
  await page.clock.fastForward(REQUEST_TIMEOUT_MS);
  await expect(page.getByRole('alert')).toContainText('taking too long');

  await getButton(page, 'Retry').click();
  await expect(getHeading(page, org.name)).toBeVisible();
});

test('a password reset signs other devices out', async ({
  page,
  openDevice,
}) => {
  const org = await createOrg();
  const employee = await org.createEmployee();
  const otherPage = await openDevice();
  await signIn(otherPage, employee);

  await page.goto('/');
  await page.getByLabel('Email').fill(employee.email);
  await getButton(page, 'Forgotten your password?').click();
  await getButton(page, 'Send link').click();
  await expect(getHeading(page, 'Check your email')).toBeVisible();
  const oobCode = await waitForMailText(employee.email, /(?<=oobCode=)\S+/);
  const newPassword = `${employee.password}-new`;
  await callAuthEmulator('resetPassword', { oobCode, newPassword });

  await getButton(page, 'Back to sign-in').click();
  await submitCredentials(page, { ...employee, password: newPassword });
  await expect(getHeading(page, org.name)).toBeVisible();

  await otherPage.reload();
  await expect(getButton(otherPage, 'Sign in')).toBeVisible();
});

test('a promotion asks for a code, and deactivation signs the user out', async ({
  page,
}) => {
  const org = await createOrg();
  const employee = await org.createEmployee();
  await signIn(page, employee);

  await org.db.users.doc(employee.id).update({ role: 'manager' });
  await page.reload();
  await submitManagerCode(page, await waitForManagerCode(employee));
  await expect(getHeading(page, 'Your team')).toBeVisible();

  await setOffline(page, true);
  await org.db.users.doc(employee.id).update({ status: 'deactivated' });
  await setOffline(page, false);
  await expect(
    page.getByText('You no longer have access to this organisation.'),
  ).toBeVisible();
});

test('a user past their leaving date has only Documents and Settings', async ({
  page,
}) => {
  const org = await createOrg();
  await page.goto('/clock');
  await submitCredentials(
    page,
    await org.createEmployee({ employmentEndDate: '2020-01-31' }),
  );

  await expect(page.getByText('Your employment has ended')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expect(page.getByRole('main').getByRole('button')).toHaveText([
    /^Documents/,
    /^Settings/,
  ]);
});
