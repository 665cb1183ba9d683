import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { CONSOLE_PATH, DEV_PROJECT_ID } from '../../dev/gateway-contract';
import { LOOPBACK_HOST } from '../../dev/runner/profile';
import { createPdf } from '../support/documents';
import { testProfile } from '../support/profile';
import { expectNoAxeViolations, openMenuItem } from './support/app';
import {
  getClockEvents,
  pressClockButton,
  signInToClock,
} from './support/clock';
import {
  chooseFiles,
  clickButton,
  DESKTOP_VIEWPORT,
  openConsolePage,
  setPasswordFromMail,
  signInToConsole,
} from './support/console';
import { expect, test } from './support/fixtures';

async function runOrgCreate({ orgId, email }) {
  const options = {
    project: DEV_PROJECT_ID,
    settings: 'dev/org-create.env',
    code: orgId,
    name: 'Owen’s Bakery',
    'admin-name': 'Pat Owen',
    'admin-email': email,
  };
  const optionArguments = Object.entries(options).map(
    ([name, value]) => `--${name}=${value}`,
  );
  // The environment takes precedence over the settings file, and already has the emulators' addresses.
  await promisify(execFile)(
    'npm',
    ['run', 'org:create', '--', ...optionArguments],
    {
      env: {
        ...process.env,
        SMTP_URL: `smtp://${LOOPBACK_HOST}:${testProfile.ports.smtp}`,
        CONSOLE_URL: testProfile.gatewayUrl + CONSOLE_PATH,
      },
    },
  );
}

test('a workplace goes from org:create to a read payslip and a deactivation', async ({
  page: phone,
  openDevice,
}) => {
  test.slow();
  const desktop = await openDevice({ viewport: DESKTOP_VIEWPORT });
  const orgId = `bakery-${randomUUID().slice(0, 8)}`;
  const [admin, employee] = ['pat', 'baker1'].map((name) => ({
    orgId,
    email: `${name}@${orgId}.example`,
    password: randomUUID(),
  }));

  await test.step('the admin follows the emailed link and adds a site', async () => {
    await runOrgCreate(admin);
    await setPasswordFromMail(desktop, admin);
    await signInToConsole(desktop, admin);
    await expect(desktop.getByText('0 of 6 done')).toBeVisible();
    await openConsolePage(desktop, 'Sites');
    await clickButton(desktop, 'Add a site');
    await desktop.getByLabel('Site name').fill('High Street');
    await desktop.getByLabel('Coordinates').fill('53.4808, -2.2426');
    await clickButton(desktop, 'Save site');
    await expect(desktop.getByRole('dialog')).toBeHidden();
  });

  await test.step('an interrupted import of 50 staff is repeated without duplicates', async () => {
    const rows = Array.from(
      { length: 50 },
      (_, index) =>
        `Baker ${index};baker${index}@${orgId}.example;${500 + index};01/02/2024`,
    );
    const files = {
      'staff.csv': [
        '\uFEFFStaff list',
        '',
        'Full Name;E-mail;Payroll No;Start Date',
        ...rows,
        'Jo Bloggs;jo',
      ].join('\r\n'),
    };
    await openConsolePage(desktop, 'Staff');
    await desktop.getByRole('link', { name: 'Import staff' }).click();
    await chooseFiles(desktop, files);
    await expect(
      desktop.getByRole('row', { name: /^54 Jo Bloggs/ }),
    ).toContainText('E-mail: Enter a valid email address');

    // The server completes the first batch, but its response is lost.
    await desktop.route(
      '**/org/users',
      (route) => route.fetch().then(() => route.abort()),
      { times: 1 },
    );
    await clickButton(desktop, 'Import and invite 50 people');
    await expect(desktop.getByText('Can’t reach Shiftlark')).toBeVisible();
    await desktop.reload();
    await chooseFiles(desktop, files);
    await clickButton(desktop, 'Import and invite 30 people');
    await desktop.getByRole('link', { name: 'Go to staff' }).click();
    await expect(desktop.getByText('51 people')).toBeVisible();
  });

  await test.step('the admin issues a policy and payslips', async () => {
    await openConsolePage(desktop, 'Policies');
    await clickButton(desktop, 'Issue a policy');
    await chooseFiles(desktop, { 'Food hygiene.pdf': await createPdf() });
    await clickButton(desktop, 'Issue policy');
    await expect(desktop.getByRole('dialog')).toBeHidden();

    await openConsolePage(desktop, 'Payslips');
    await chooseFiles(desktop, {
      'Payslip_500_2027-01.pdf': await createPdf({ text: 'Pay for 500' }),
      'Payslip_501_2027-01.pdf': await createPdf({ text: 'Pay for 501' }),
      'Summary.pdf': await createPdf(),
    });
    await expect(desktop.getByRole('row', { name: /Summary/ })).toContainText(
      'Choose a person',
    );
    await desktop.getByLabel('Name that staff see').fill('First pay');
    await clickButton(desktop, 'Issue 2 payslips');
    await clickButton(desktop, 'Confirm and issue');
    await expect(desktop.getByText('2 of 3 issued')).toBeVisible();
  });

  await test.step('an employee sets a password, clocks in, signs and reads their payslip', async () => {
    await setPasswordFromMail(phone, employee);
    await expect(phone.getByText(orgId, { exact: true })).toBeVisible();
    await expectNoAxeViolations(phone);
    await signInToClock(phone, employee);
    await pressClockButton(phone, 'Clock in');
    await expect(getClockEvents(phone)).toContainText(/sent/i);

    await openMenuItem(phone, 'Documents');
    await clickButton(phone, /First pay/);
    await expect(phone.getByText('Pay for 501 page 1')).toBeAttached();
    await clickButton(phone, 'Back');
    await phone.getByRole('tab', { name: 'Contracts & Policies' }).click();
    await clickButton(phone, /Food hygiene/);
    await clickButton(phone, 'Sign');
    await phone.getByLabel('Your full name').fill('Baker One');
    await clickButton(phone, 'Confirm and sign');
    await expect(phone.getByText(/^Signed on/)).toBeVisible();

    await openConsolePage(desktop, 'Policies');
    await clickButton(desktop, '1 of 50 signed');
    await desktop
      .getByRole('dialog')
      .getByText('Signed', { exact: true })
      .click();
    await expect(
      desktop.getByRole('row', { name: /^Baker 1 Signed/ }),
    ).toBeVisible();
    await desktop.keyboard.press('Escape');
  });

  await test.step('after deactivation, the next request signs the employee out', async () => {
    await openConsolePage(desktop, 'Staff');
    await clickButton(desktop, 'More actions for Baker 1');
    await desktop.getByRole('menuitem', { name: 'Deactivate' }).click();
    await clickButton(desktop, 'Deactivate');
    await expect(desktop.getByText('Baker 1 deactivated')).toBeVisible();

    await phone.reload();
    await expect(
      phone.getByLabel('Organisation code', { exact: true }),
    ).toBeVisible();
    await expect(phone.getByText('You no longer have access')).toBeVisible();
  });
});
