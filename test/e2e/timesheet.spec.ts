import { addDays, addMinutes, getWeekStart } from '@shiftlark/domain/time';
import { createPublishedShift } from '../support/rota';
import { createWorkedEntry, recordClockEvents } from '../support/timesheet';
import { expectNoAxeViolations, openMenuItem, signIn } from './support/app';
import { createOrg, expect, test } from './support/fixtures';
import { getButton, getHeading, getVisibleByTestId } from './support/locators';

async function createTeam() {
  const org = await createOrg();
  const { now, today } = org.createContext();
  return {
    org,
    now,
    lastMonday: addDays(getWeekStart(today), -7),
    manager: await org.createManager({ name: 'Helen Marsden' }),
    employee: await org.createEmployee({ name: 'Amy Lee' }),
  };
}

async function fillFields(scope, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel))
    await scope.getByLabel(label, { exact: true }).fill(value);
}

async function submitDialog(page, note, buttonName) {
  await page.getByRole('dialog').getByRole('textbox').fill(note);
  await getButton(page.getByRole('dialog'), buttonName).click();
}

test('an employee corrects a queried entry and the manager approves the correction', async ({
  page,
  openDevice,
}) => {
  const { org, manager, employee, lastMonday } = await createTeam();
  for (const [dayIndex, endTime] of ['18:00', '17:00', '17:05'].entries()) {
    const shift = { userId: employee.id, date: addDays(lastMonday, dayIndex) };
    await createPublishedShift(org, shift);
    await createWorkedEntry(org, { ...shift, endTime });
  }

  const managerPage = await openDevice();
  await signIn(managerPage, manager);
  await openMenuItem(managerPage, 'Approvals');
  const approvals = getVisibleByTestId(managerPage, 'timesheet-approval');
  await expect(approvals.first()).toContainText(
    /Scheduled09:00–17:00.*Clocked09:00–18:00.*1h over schedule/s,
  );
  await expectNoAxeViolations(managerPage);
  await getButton(managerPage, 'Approve all without flags').click();
  await expect(managerPage.getByRole('dialog')).toContainText(
    '15h 5m for 1 person',
  );
  await getButton(managerPage, 'Approve all').click();
  await expect(approvals).toHaveCount(1);
  await getButton(approvals, 'Reject').click();
  await submitDialog(managerPage, 'Did you stay until six?', 'Reject');
  await expect(managerPage.getByText('Nothing to approve')).toBeVisible();
  await getButton(managerPage, 'Follow up').click();
  await expect(approvals).toContainText('Did you stay until six?');

  await signIn(page, employee);
  await openMenuItem(page, 'Timesheet');
  await getButton(page, 'Previous week').click();
  await expect(page.getByTestId('tile-Approved')).toContainText('15h 5m');
  await expectNoAxeViolations(page);
  await getVisibleByTestId(page, 'timesheet-entry')
    .filter({ hasText: 'Queried' })
    .click();
  await expect(page.getByText('Helen Marsden has a question')).toBeVisible();
  await getButton(page, 'Reply').click();
  await submitDialog(page, 'No, I forgot to clock out.', 'Send reply');
  await expect(getVisibleByTestId(page, 'timesheet-entry')).toContainText(
    'Pending',
  );

  await getButton(page, 'Correct these hours').click();
  await fillFields(page, { Finish: '10:15' });
  await expect(
    page.getByText('Each break needs a start and an end within these hours'),
  ).toBeVisible();
  await fillFields(page, { Finish: '17:10' });
  await getButton(page, 'Send to manager').click();
  await expect(page.getByText('Add a note to say why')).toBeVisible();
  await page.emulateMedia({ colorScheme: 'dark' });
  await fillFields(page, { Note: 'I left at ten past five.' });
  await expectNoAxeViolations(page);
  await getButton(page, 'Send to manager').click();
  await expect(getVisibleByTestId(page, 'timesheet-entry')).toContainText(
    /8h 30m.*Correction sent/,
  );

  await managerPage.goto('/approvals');
  await expect(approvals).toContainText(
    /Correction09:00–17:10.*I left at ten past five/s,
  );
  await approvals.getByText('Amy Lee').click();
  await expect(
    managerPage.getByText('Amy Lee sent a correction'),
  ).toBeVisible();
  await getButton(managerPage, 'Approve').click();
  await expect(
    getVisibleByTestId(managerPage, 'timesheet-entry'),
  ).toContainText(/Approved.*7h 40m/);
  await expect(
    managerPage.getByText('Was: 09:00–18:00, 30m break'),
  ).toBeVisible();
});

test('a manager follows Who’s In, edits an entry and adds a missing night shift', async ({
  page,
}) => {
  const { org, manager, employee, now, lastMonday } = await createTeam();
  const lateEmployee = await org.createEmployee({ name: 'Siân Pritchard' });
  await createPublishedShift(org, {
    userId: lateEmployee.id,
    start: addMinutes(now, -20),
    end: addMinutes(now, 240),
  });
  const entry = await createWorkedEntry(org, {
    userId: employee.id,
    date: lastMonday,
  });
  await recordClockEvents(org, employee.id, [['in', addMinutes(now, -60)]]);

  await signIn(page, manager);
  await openMenuItem(page, 'Who’s In');
  const rows = getVisibleByTestId(page, 'attendance-row');
  await expect(rows).toHaveText([/Amy LeeIn/, /Siân PritchardNot in.*late/]);
  await page.getByRole('tab', { name: 'Late 1' }).click();
  await expect(rows).toHaveCount(1);
  await getButton(rows, 'Message').click();
  await expect(getHeading(page, lateEmployee.name)).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'All 2' }).click();
  await recordClockEvents(org, lateEmployee.id, [
    ['in', org.createContext().now],
  ]);
  await recordClockEvents(org, employee.id, [
    ['break_start', org.createContext().now],
  ]);
  await expectNoAxeViolations(page);
  await page.getByLabel('Search by name').fill('sian');
  await expect(rows).toHaveText([/Siân Pritchard/]);
  await page.getByLabel('Search by name').fill('amy');
  await expect(rows).toHaveText([/Amy LeeOn break/], { timeout: 30_000 });
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByTestId('tile-In now')).toContainText('2');
  await expect(page.getByTestId('tile-Late')).toContainText('0');

  await page.goto(`/timesheet/${entry.id}`);
  await getButton(page, 'Edit').click();
  await fillFields(page, {
    Start: '08:00',
    Note: 'Covered the breakfast round.',
  });
  await recordClockEvents(org, employee.id, [
    ['break_start', addMinutes(entry.end, -60)],
    ['break_end', addMinutes(entry.end, -50)],
  ]);
  await getButton(page, 'Save hours').click();
  await expect(page.getByText('These hours have just changed')).toBeVisible();
  await getButton(page, 'Load it').click();
  await fillFields(page, { Start: '08:00' });
  await getButton(page, 'Save hours').click();
  await expect(getVisibleByTestId(page, 'timesheet-entry')).toContainText(
    /Approved.*08:00.*40m.*8h 20m/,
  );
  await expect(page.getByText('Helen Marsden changed the times')).toBeVisible();

  await getButton(page, 'See the whole week').click();
  await getButton(page, 'Add hours').click();
  await fillFields(page, {
    Start: '16:00',
    Finish: '06:00',
    Note: 'Phone was flat.',
  });
  await getButton(page, 'Save hours').click();
  await expect(
    page.getByText('This overlaps hours already recorded'),
  ).toBeVisible();
  await fillFields(page, { Start: '22:00' });
  await getButton(page, 'Add a break').click();
  await getButton(page, 'Save hours').click();
  await expect(page.getByTestId('tile-Worked')).toContainText('15h 50m');
});
