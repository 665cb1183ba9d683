import { addMinutes, toInstant, toLocalDate } from '@shiftlark/domain/time';
import { createPublishedShift } from '../support/rota';
import { recordClockEvents } from '../support/timesheet';
import {
  expectNoAxeViolations,
  openMenuItem,
  openTab,
  signIn,
} from './support/app';
import {
  getClockEvents,
  pressClockButton,
  signInToClock,
} from './support/clock';
import { createOrg, expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import {
  getStandInState,
  setForeground,
  setOffline,
} from './support/stand-ins';

const WORKING_DAY = [
  ['09:00', 'Clock in'],
  ['12:00', 'Start break'],
  ['12:30', 'End break'],
  ['17:00', 'Clock out'],
];

/** The server uses the real time, so this picks the time zone in which it is 20:xx and a day shift has ended. */
async function createEveningOrg() {
  const now = new Date();
  const offsetHours = ((32 - now.getUTCHours()) % 24) - 12;
  const timezone = `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
  const org = await createOrg({ timezone });
  const employee = await org.createEmployee();
  const date = toLocalDate(now.toISOString(), timezone);
  return {
    org,
    employee,
    date,
    getInstant: (time) => toInstant({ date, time, timezone }),
  };
}

async function clockInOffline(page, user) {
  await signInToClock(page, user);
  await setOffline(page, true);
  await pressClockButton(page, 'Clock in');
}

async function clockWorkingDay(page, getInstant) {
  for (const [time, buttonName] of WORKING_DAY) {
    await page.clock.setSystemTime(getInstant(time));
    await pressClockButton(page, buttonName);
  }
  await page.clock.setSystemTime(new Date());
}

async function signOut(page) {
  await openMenuItem(page, 'Settings');
  await getButton(page, 'Sign out').click();
  const dialogText = await page.getByRole('dialog').textContent();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  return dialogText;
}

test('acceptance 1: an offline clock-in is queued, then sent and listed in Who’s In', async ({
  page,
  openDevice,
}) => {
  const { org, employee, date } = await createEveningOrg();
  await createPublishedShift(org, {
    userId: employee.id,
    date,
    startTime: '20:00',
    endTime: '23:30',
  });
  await clockInOffline(page, employee);
  await expect(getClockEvents(page)).toHaveText([/Clocked in.*Queued/]);
  expect((await getStandInState(page, 'liveActivity')).subtitle).toContain(
    'Finish 23:30',
  );
  await expectNoAxeViolations(page);

  await setOffline(page, false);
  await expect(getClockEvents(page)).toHaveText([/Clocked in.*Sent/]);
  const managerPage = await openDevice();
  await signIn(managerPage, await org.createManager());
  await openMenuItem(managerPage, 'Who’s In');
  await expect(managerPage.getByTestId('attendance-row')).toContainText([
    `${employee.name}In`,
  ]);
});

test('acceptance 4: a clocked break is deducted on the timesheet', async ({
  page,
}) => {
  const { employee, getInstant } = await createEveningOrg();
  await page.clock.install({ time: getInstant('08:55') });
  await signInToClock(page, employee);

  await clockWorkingDay(page, getInstant);
  await expect(getClockEvents(page)).toHaveText(Array(4).fill(/Sent/));
  await openMenuItem(page, 'Timesheet');
  await expect(page.getByTestId('timesheet-entry')).toHaveText([
    /PendingIn09:00Out17:00Break30mWorked7h 30m/,
  ]);
});

test('an employee clocks a day offline, reloads and reconnects, and a manager approves the hours', async ({
  page,
  openDevice,
}) => {
  const { org, employee, date, getInstant } = await createEveningOrg();
  await createPublishedShift(org, { userId: employee.id, date });
  await page.clock.install({ time: getInstant('08:55') });
  await signIn(page, employee);
  await expect(page.getByTestId('today-card')).toContainText('09:00–17:00');

  await setOffline(page, true);
  await getButton(page, 'Open Clock').click();
  await clockWorkingDay(page, getInstant);
  await page.reload();
  await openTab(page, 'Clock');
  await expect(getClockEvents(page)).toHaveText(Array(4).fill(/Queued/));
  expect(await getStandInState(page, 'liveActivity')).toBeNull();
  await setOffline(page, false);
  await expect(getClockEvents(page)).toHaveText(Array(4).fill(/arrived.*Sent/));

  const managerPage = await openDevice();
  await signIn(managerPage, await org.createManager());
  await openMenuItem(managerPage, 'Approvals');
  await getButton(managerPage, 'Approve').click();
  await expect(managerPage.getByText('Nothing to approve')).toBeVisible();

  await openMenuItem(page, 'Timesheet');
  await expect(page.getByTestId('timesheet-entry')).toHaveText([
    /Approved.*Worked7h 30m$/,
  ]);
});

test('a rejected event shows its reason and opens a prefilled correction', async ({
  page,
}) => {
  const { org, employee, getInstant } = await createEveningOrg();
  await page.emulateMedia({ colorScheme: 'dark' });
  await clockInOffline(page, employee);
  await recordClockEvents(org, employee.id, [['in', getInstant('19:00')]]);

  await setOffline(page, false);
  await expect(getClockEvents(page)).toHaveText([
    /RejectedYou were already clocked in/,
    /19:00Sent/,
  ]);
  await expectNoAxeViolations(page);
  await getButton(page, 'Correct it').click();
  await expect(page.getByLabel('Start', { exact: true })).toHaveValue('19:00');

  await page.getByLabel('Finish').fill('19:45');
  await page.getByLabel('Note').fill('I used two phones');
  await getButton(page, 'Send to manager').click();
  await expect(getButton(page, 'Clock in')).toBeEnabled();
});

test('a forgotten clock-out expires offline, and the user can clock in again', async ({
  page,
}) => {
  const { employee, getInstant } = await createEveningOrg();
  await page.clock.install({ time: addMinutes(getInstant('20:00'), -24 * 60) });
  await clockInOffline(page, employee);

  await page.clock.fastForward('23:58:00');
  await openTab(page, 'Home');
  await getButton(page, /Missing clock-out/).click();
  await expect(page.getByText('You didn’t clock out')).toBeVisible();
  await pressClockButton(page, 'Clock in');
  await setOffline(page, false);
  await expect(getClockEvents(page)).toHaveText(
    Array(2).fill(/Clocked in.*Sent/),
  );
  await expect(getButton(page, 'Clock out')).toBeEnabled();
});

test('queued events schedule a notification, survive sign-out and are sent only by their own user', async ({
  page,
}) => {
  const { org, employee } = await createEveningOrg();
  await clockInOffline(page, employee);
  await setForeground(page, false);
  await setForeground(page, true);
  expect(await getStandInState(page, 'unsentCount')).toBe(1);

  expect(await signOut(page)).toContain('1 clock time couldn’t be sent');
  expect(await getStandInState(page, 'liveActivity')).toBeNull();
  await setOffline(page, false);
  await signInToClock(page, await org.createEmployee());
  await pressClockButton(page, 'Clock in');
  await expect(getClockEvents(page)).toHaveText([/Sent/]);
  expect((await employee.api.getClockStatus()).workPeriod).toBeNull();

  await signOut(page);
  await signInToClock(page, employee);
  await expect(getClockEvents(page)).toHaveText([/Clocked in.*Sent/]);
});

test('a failed write is reported, and a failing live activity does not affect clocking', async ({
  page,
}) => {
  const { employee } = await createEveningOrg();
  await signInToClock(page, employee);
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    let queueWriteCount = 0;
    Storage.prototype.setItem = function (key, value) {
      const isFirstQueueWrite =
        key.startsWith('clock.queue.') && ++queueWriteCount === 1;
      if (isFirstQueueWrite || key === 'stand-in:liveActivity')
        throw new Error('QuotaExceededError');
      setItem.call(this, key, value);
    };
  });

  await getButton(page, 'Clock in').click();
  await expect(page.getByRole('dialog')).toContainText('That wasn’t saved');
  await expect(getClockEvents(page)).toHaveCount(0);
  await getButton(page, 'Try again').click();
  await expect(getClockEvents(page)).toHaveText([/Clocked in.*Sent/]);
});

test('a deactivated user’s queued events are sent before the app signs out', async ({
  page,
}) => {
  const { org, employee } = await createEveningOrg();
  await clockInOffline(page, employee);
  await org.db.users
    .doc(employee.id)
    .update({ status: 'deactivated', deactivatedAt: new Date().toISOString() });

  await setOffline(page, false);
  await expect(getButton(page, 'Sign in')).toBeVisible();
  const storedEvents = (await org.db.clockEvents.get()).docs.map((snapshot) =>
    snapshot.data(),
  );
  expect(storedEvents).toMatchObject([{ type: 'in', syncState: 'sent' }]);
});
