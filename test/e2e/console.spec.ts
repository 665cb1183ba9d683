import { randomUUID } from 'node:crypto';
import { findRecord, listRecords } from '@shiftlark/functions/db/read';
import { CONSOLE_PATH } from '../../dev/gateway-contract';
import { createPdf } from '../support/documents';
import { expectNoAxeViolations, submitCredentials } from './support/app';
import {
  chooseFiles,
  clickButton,
  DESKTOP_VIEWPORT,
  openConsolePage,
  setPasswordFromMail,
  signInToConsole,
} from './support/console';
import { createOrg, expect, test } from './support/fixtures';

test.use({
  viewport: DESKTOP_VIEWPORT,
  permissions: ['geolocation'],
  geolocation: { latitude: 55.95, longitude: -3.19, accuracy: 20 },
  contextOptions: { reducedMotion: 'reduce' },
});

async function chooseOption(page, label, optionName) {
  await page
    .getByRole('combobox', { name: label, exact: true })
    .fill(optionName);
  await page.getByRole('option', { name: optionName }).click();
}

test('an admin edits settings, a site and a user, and finds the changes in the audit log', async ({
  page,
}) => {
  const org = await createOrg();
  const admin = await org.createAdmin();
  await signInToConsole(page, admin);

  await openConsolePage(page, 'Organisation');
  await page.getByLabel('Month').selectOption('April');
  await page.getByLabel('Days a year').pressSequentially('30.50');
  await page.getByRole('switch', { name: 'Plate clocking' }).check();
  await expectNoAxeViolations(page);
  await openConsolePage(page, 'Sites');
  await clickButton(
    page.getByRole('dialog', { name: 'Leave this page?' }),
    'Cancel',
  );
  await clickButton(page, 'Save settings');
  await expect(page.getByText('Unsaved changes')).toBeHidden();
  expect(await findRecord(org.db.org)).toMatchObject({
    leaveYearStart: '04-01',
    defaultEntitlementDays: 30.5,
    features: { plateClock: true },
  });

  await openConsolePage(page, 'Sites');
  await clickButton(page, 'Edit Harbour House');
  await clickButton(page, 'Use my current position');
  await expect(page.getByLabel('Coordinates')).toHaveValue(
    '55.950000, -3.190000',
  );
  await page.getByPlaceholder('Type an ID').fill('04:a2:3b:1c');
  await clickButton(page, 'Save site');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await listRecords(org.db.sites)).toMatchObject([
    { lat: 55.95, lng: -3.19, plateIds: ['04A23B1C'] },
  ]);

  await openConsolePage(page, 'Staff');
  await clickButton(page, 'Invite someone');
  await page.getByLabel('Full name').fill('<b>Siân</b>');
  await page.getByLabel('Email').fill(admin.email);
  await page.getByText('Fri', { exact: true }).click();
  await clickButton(page, 'Send invitation');
  await expect(
    page.getByText(`${admin.name} already has that email address`),
  ).toBeVisible();
  await page.getByLabel('Email').fill(`sian@${org.id}.example`);
  await clickButton(page, 'Send invitation');
  await clickButton(page, 'Edit <b>Siân</b>');
  await page.getByLabel('Date of birth').fill('1990-03-04');
  await page.getByLabel('Days carried into this year').fill('2.5');
  await clickButton(page, 'Save changes');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(
    await listRecords(org.db.users.where('isAdmin', '==', false)),
  ).toMatchObject([
    {
      workingDays: [1, 2, 3, 4],
      dateOfBirth: '1990-03-04',
      leaveAdjustments: [{ carryOverDays: 2.5, takenDays: 0 }],
    },
  ]);

  await openConsolePage(page, 'Audit log');
  await chooseOption(page, 'Person', 'sian');
  await expect(page.getByRole('row')).toHaveText([
    /When/,
    /Changed the date of birth and carry-over/,
    /Added <b>Siân<\/b>/,
  ]);
  await page.getByLabel('First day').fill('2020-01-01');
  await expect(page.getByText('Choose 366 days or fewer')).toBeVisible();
});

test('an admin resolves an ambiguous payslip, withdraws it and issues a contract', async ({
  page,
}) => {
  const org = await createOrg();
  await org.createEmployee({ name: 'John Smith', payrollNumber: 'E1' });
  const employee = await org.createEmployee({
    name: 'John Smith',
    payrollNumber: 'E2',
  });
  const listTitles = async (category) =>
    (await employee.api.listDocuments({ category })).items.map(
      ({ title }) => title,
    );
  await page.emulateMedia({ colorScheme: 'dark' });
  await signInToConsole(page, await org.createAdmin());

  await openConsolePage(page, 'Payslips');
  await chooseFiles(page, { 'Smith, John.pdf': await createPdf() });
  await expect(page.getByText('0 of 1 file matched')).toBeVisible();
  await expectNoAxeViolations(page);
  await chooseOption(page, 'Person for Smith, John.pdf', '(E2)');
  await clickButton(page, 'Issue 1 payslip');
  await clickButton(page, 'Confirm and issue');
  await clickButton(page, 'Done');
  expect(await listTitles('payslips')).toHaveLength(1);

  await clickButton(page, 'Withdraw John Smith’s payslip');
  await clickButton(page, 'Withdraw');
  await expect(page.getByText('No payslips yet')).toBeVisible();
  expect(await listTitles('payslips')).toEqual([]);

  await openConsolePage(page, 'Contracts');
  await clickButton(page, 'Issue a contract');
  await chooseFiles(page, { 'Terms_2027.pdf': await createPdf() });
  await chooseOption(page, 'Person', '(E2)');
  await clickButton(page, 'Issue contract');
  await expect(page.getByRole('row', { name: /John Smith/ })).toContainText(
    'Not signed',
  );
  expect(await listTitles('contracts')).toEqual(['Terms 2027']);
});

test('an expired link offers a new one, and the console refuses an employee', async ({
  page,
}) => {
  const employee = {
    ...(await (await createOrg()).createEmployee()),
    password: randomUUID(),
  };
  await page.goto(`${CONSOLE_PATH}#/set-password?oobCode=expired`);
  await expect(
    page.getByRole('heading', { name: 'This link has expired' }),
  ).toBeVisible();
  await page.getByLabel('Email').fill(employee.email);
  await clickButton(page, 'Email me a new link');
  await setPasswordFromMail(page, employee);

  await page.getByRole('link', { name: 'Open the employer console' }).click();
  await submitCredentials(page, { ...employee, orgId: 'other' });
  await expect(page.getByText('Wrong details')).toBeVisible();
  await submitCredentials(page, employee);
  await expect(
    page.getByRole('heading', { name: 'This console is for admins' }),
  ).toBeVisible();
});
