import {
  addDays,
  formatDate,
  getWeekRange,
  getWeekStart,
  listBankHolidays,
  toLocalDate,
} from '@shiftlark/domain/time';
import { createPdf } from '../support/documents';
import {
  createLeaveTeam,
  getCurrentBalance,
  recordLeave,
  requestLeave,
} from '../support/leave';
import { createPublishedShift } from '../support/rota';
import {
  expectNoAxeViolations,
  openMenuItem,
  signIn,
  signInToMenuItem,
} from './support/app';
import { attachFile } from './support/files';
import { createOrg, expect, test } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';
import { getStandInState, setOffline } from './support/stand-ins';

const today = toLocalDate(new Date().toISOString(), 'Europe/London');
const bankHolidays = listBankHolidays('england-and-wales', {
  startDate: addDays(today, 2),
  endDate: addDays(today, 400),
});

/** The Monday of a future week that has no bank holiday. */
const monday = [14, 21, 28, 35]
  .map((dayCount) => getWeekStart(addDays(today, dayCount)))
  .find((weekStart) =>
    bankHolidays.every(({ date }) => getWeekStart(date) !== weekStart),
  );

/** The leave year starts this month, so that `monday` is always in the current one. */
async function createTeam(employeeFields) {
  return createLeaveTeam(
    await createOrg({ leaveYearStart: `${today.slice(5, 8)}01` }),
    employeeFields,
  );
}

async function fillLeaveDates(page, startDate, dayCount) {
  await page.getByLabel('First day', { exact: true }).fill(startDate);
  await page
    .getByLabel('Last day', { exact: true })
    .fill(addDays(startDate, dayCount - 1));
}

async function listPushTitles(page) {
  const response = await page.request.get('/dev-api/push', {
    params: { deviceToken: await getStandInState(page, 'pushToken') },
  });
  return (await response.json()).map(({ title }) => title);
}

async function getShiftStatus(org, { id }) {
  return (await org.db.shifts.doc(id).get()).get('status');
}

test('acceptance 5: a request above the balance is blocked', async ({
  page,
}) => {
  const { employee } = await createTeam({ entitlementDays: 2 });
  await signInToMenuItem(page, employee, 'Time Off');
  await expect(getVisibleText(page, '2 days remaining')).toBeVisible();
  await getButton(page, 'Request time off').click();

  await fillLeaveDates(page, monday, 3);
  await expect(page.getByRole('alert')).toContainText(
    'Not enough holiday left. This needs 3 days',
  );
  await expect(getButton(page, /^Send request/)).toBeDisabled();
  await expectNoAxeViolations(page);

  await page.getByRole('switch', { name: 'First day: afternoon only' }).click();
  await page.getByRole('switch', { name: 'Last day: morning only' }).click();
  await getButton(page, 'Send request · 2 days').click();
  await expect(getVisibleText(page, '2 pending')).toBeVisible();

  await getButton(page, 'Cancel request').click();
  await getButton(page.getByRole('dialog'), 'Cancel request').click();
  await expect(getButton(page, /Cancelled/)).toBeVisible();
  await expect(getVisibleText(page, '2 pending')).toBeHidden();
});

test('acceptance 6: a bank holiday is not counted', async ({ page }) => {
  const { employee } = await createTeam();
  const { date, name } = bankHolidays.find((holiday) =>
    holiday.name.endsWith('bank holiday'),
  );
  await signInToMenuItem(page, employee, 'Time Off');
  await getButton(page, 'Request time off').click();

  await fillLeaveDates(page, date, 5);

  await expect(getVisibleText(page, '4 days counted')).toBeVisible();
  await expect(
    getVisibleText(page, `${name} (${formatDate(date)}) isn’t counted`),
  ).toBeVisible();
  await getButton(page, /^Send request/).click();
  await expect(getButton(page, /Holiday · 4 days Pending/)).toBeVisible();
});

test('acceptance 7: approval sends a push and books the days', async ({
  page,
  openDevice,
}) => {
  const { manager, employee } = await createTeam();
  await requestLeave(employee, monday, addDays(monday, 1));
  const managerPage = await openDevice();
  await Promise.all([
    signInToMenuItem(page, employee, 'Time Off'),
    signInToMenuItem(managerPage, manager, 'Approvals'),
  ]);
  await expect(page.getByTestId('tile-Booked')).toHaveText('0Booked');

  await managerPage.getByRole('tab', { name: /^Leave/ }).click();
  await expect(
    getVisibleText(managerPage, /28 days left in .*, 26 after this/),
  ).toBeVisible();
  await getButton(managerPage, 'Approve').click();

  await expect(getVisibleText(managerPage, 'Nothing to approve')).toBeVisible();
  await expect.poll(() => listPushTitles(page)).toEqual(['Leave approved']);
  await expect(getButton(page, /Holiday · 2 days Approved/)).toBeVisible();
  await expect(page.getByTestId('tile-Booked')).toHaveText('2Booked');
  await expectNoAxeViolations(page);
});

test('the balance is available after an offline launch', async ({ page }) => {
  const { employee } = await createTeam({ workingDays: [1, 2, 3] });
  await signIn(page, employee);
  await page.waitForFunction(() =>
    localStorage.getItem('query-cache')?.includes('remainingDays'),
  );

  await setOffline(page, true);
  await page.reload();
  await openMenuItem(page, 'Time Off');

  await expect(getVisibleText(page, '16.8 days remaining')).toBeVisible();
  await expect(
    getVisibleText(page, /You’re offline\. Last updated/),
  ).toBeVisible();
});

test('a variable pattern is prefilled from the rota and adjusted on approval', async ({
  page,
  openDevice,
}) => {
  const { org, manager, employee } = await createTeam({
    hasVariablePattern: true,
  });
  const sunday = getWeekRange(monday).endDate;
  const saturday = addDays(sunday, -1);
  const nightShifts = await Promise.all(
    [addDays(saturday, -1), saturday].map((date) =>
      createPublishedShift(org, {
        userId: employee.id,
        date,
        startTime: '22:00',
        endTime: '06:00',
      }),
    ),
  );
  const managerPage = await openDevice();
  await Promise.all([
    signInToMenuItem(page, employee, 'Time Off'),
    signIn(managerPage, manager),
  ]);

  await getButton(page, 'Request time off').click();
  await fillLeaveDates(page, saturday, 2);
  await expect(
    page.getByRole('checkbox', { checked: true }),
  ).toHaveAccessibleName(formatDate(saturday));
  await getButton(page, 'Send request · 1 day').click();
  await expect(getVisibleText(page, '1 pending')).toBeVisible();

  await openMenuItem(managerPage, 'Approvals');
  await managerPage.getByRole('tab', { name: /^Leave/ }).click();
  await getButton(managerPage, 'Approve').click();
  await managerPage.getByRole('checkbox', { name: formatDate(sunday) }).click();
  await getButton(managerPage, 'Approve 2 days').click();

  await expect(getVisibleText(managerPage, 'Nothing to approve')).toBeVisible();
  expect((await getCurrentBalance(employee)).bookedDays).toBe(2);
  expect(
    await Promise.all(nightShifts.map((shift) => getShiftStatus(org, shift))),
  ).toEqual(['published', 'open']);
});

test('sickness is reported, covered, certified and closed', async ({
  page,
  openDevice,
}) => {
  const { org, manager, employee } = await createTeam({
    hasVariablePattern: true,
  });
  const holidayDate = addDays(today, -2);
  await recordLeave(manager, employee, holidayDate, holidayDate, {
    workDates: [holidayDate],
  });
  const shift = await createPublishedShift(org, {
    userId: employee.id,
    date: addDays(today, 2),
  });
  const managerPage = await openDevice();
  await Promise.all([
    signInToMenuItem(page, employee, 'Time Off'),
    signIn(managerPage, manager),
  ]);

  await getButton(page, 'Report sickness').click();
  await page.getByLabel('First day off').fill(addDays(today, -8));
  await page.getByRole('radio', { name: 'Injury' }).click();
  await getButton(page, 'Tell my manager').click();
  await expect(getVisibleText(page, 'Fit note needed')).toBeVisible();
  await attachFile(page, 'Choose file', {
    name: 'fit-note.pdf',
    mimeType: 'application/pdf',
    buffer: await createPdf(),
  });
  await getButton(page, 'Attach fit note').click();
  await expect(getButton(page, 'Open Fit note')).toBeVisible();

  await openMenuItem(managerPage, 'Team Absence');
  await getButton(managerPage, /Amara Okafor Off sick/).click();
  await expect(getButton(managerPage, 'Open Fit note')).toBeVisible();
  await expectNoAxeViolations(managerPage);
  for (const [buttonName, confirmLabel, expectedText] of [
    ['Make open', 'Make open', '1 shift opened'],
    ['Give holiday back', 'Give back', '1 day of holiday given back'],
  ]) {
    await getButton(managerPage, buttonName).click();
    await getButton(managerPage.getByRole('dialog'), confirmLabel).click();
    await expect(getVisibleText(managerPage, expectedText)).toBeVisible();
  }
  expect(await getShiftStatus(org, shift)).toBe('open');

  await getButton(page, 'I’m back').click();
  await getButton(page, 'Confirm return').click();
  await expect(getVisibleText(page, /^Back on /)).toBeVisible();
});
