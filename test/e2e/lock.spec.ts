import { expectNoAxeViolations, submitCredentials } from './support/app';
import { createOrg, expect, test } from './support/fixtures';
import { getButton, getHeading } from './support/locators';
import {
  getStandInState,
  setForeground,
  setStandInState,
} from './support/stand-ins';

async function signInAndEnrol(page, biometricKind, buttonName) {
  const org = await createOrg();
  const employee = await org.createEmployee();
  await page.goto('/');
  await setStandInState(page, 'biometricKind', biometricKind);
  await submitCredentials(page, employee);
  await getButton(page, buttonName).click();
  await expect(getHeading(page, org.name)).toBeVisible();
  return { org, employee };
}

async function advanceTimeInBackground(page, minuteCount) {
  await setForeground(page, false);
  await expect(page.getByTestId('privacy-cover')).toBeVisible();
  await page.clock.setSystemTime(
    (await page.evaluate(() => Date.now())) + minuteCount * 60_000,
  );
  await setForeground(page, true);
}

test('launch is locked, three failures offer the passcode, and a deep link waits for unlock', async ({
  page,
}) => {
  const { org, employee } = await signInAndEnrol(
    page,
    'face_id',
    'Use Face ID',
  );
  expect(await getStandInState(page, 'appSwitcherPrivacy')).toBe(true);
  await expect
    .poll(async () =>
      (await org.db.preferences.doc(employee.id).get()).get('faceIdEnabled'),
    )
    .toBe(true);

  await setStandInState(page, 'biometricResult', 'failure');
  await page.goto('/settings');
  // The prompt that opens automatically is the first failure.
  await getButton(page, 'Unlock with Face ID').click();
  await expect(getButton(page, 'Use passcode')).toBeHidden();
  await expect(page.getByText(org.name)).toBeHidden();
  await expect(page.getByText('Change password')).toHaveCount(0);
  await getButton(page, 'Unlock with Face ID').click();
  await expectNoAxeViolations(page);
  await getButton(page, 'Use passcode').click();
  await expect(getHeading(page, 'Settings')).toBeVisible();

  await page.getByRole('switch', { name: 'Unlock with Face ID' }).click();
  await expect
    .poll(() => getStandInState(page, 'appSwitcherPrivacy'))
    .toBe(false);
  await page.goto('/');
  await expect(getHeading(page, org.name)).toBeVisible();
});

test('five minutes in the background lock the app and keep typed input', async ({
  page,
}) => {
  await page.clock.install();
  await signInAndEnrol(page, 'fingerprint', 'Use fingerprint');
  await page.goto('/settings');
  await getButton(page, 'Change password').click();
  const input = page.getByLabel('New password');
  await input.fill('half typed');
  await setStandInState(page, 'biometricResult', 'unavailable');

  await advanceTimeInBackground(page, 4);
  await expect(input).toBeVisible();

  await advanceTimeInBackground(page, 5);
  await expect(input).toBeHidden();
  await getButton(page, 'Use passcode').click();
  await expect(input).toBeVisible();
  await expect(input).toHaveValue('half typed');

  await advanceTimeInBackground(page, 5);
  await getButton(page, 'Sign in again').click();
  await expect(page.getByLabel('Organisation code')).toBeVisible();
});
