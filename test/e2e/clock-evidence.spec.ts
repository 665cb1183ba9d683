import { expectNoAxeViolations, openTab } from './support/app';
import {
  getClockEvents,
  pressClockButton,
  signInToClock,
} from './support/clock';
import { createOrg, expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { setOffline, setStandInState } from './support/stand-ins';

const PLATE_ID = '04A224B1C35E80';

async function openClockWithFeatures(page, features) {
  const org = await createOrg({ features });
  const site = await org.createSite({
    name: 'Elm House',
    plateIds: [PLATE_ID],
  });
  const employee = await org.createEmployee({ siteIds: [site.id] });
  await signInToClock(page, employee);
  return employee;
}

test('acceptance 2: a clock-in 1 km from the site is refused with the distance', async ({
  page,
}) => {
  await openClockWithFeatures(page, { locationCheckIn: true });
  const sheet = page.getByRole('dialog');
  await setStandInState(page, 'position', { siteIndex: 0, distanceM: 1000 });
  await getButton(page, 'Clock in').click();
  await expect(sheet).toContainText('You’re 1 km from Elm House');
  await expect(getClockEvents(page)).toHaveCount(0);

  await setStandInState(page, 'position', {
    errorCode: 'location_permission_denied',
  });
  await getButton(sheet, 'Try again').click();
  await expect(sheet).toContainText('Location needed to clock in here');
  await getButton(sheet, 'Open Settings').click();
  await expectNoAxeViolations(page);
  await getButton(sheet, 'Try again').click();
  await expect(getClockEvents(page)).toHaveText([/Clocked in.*Sent/]);

  await setStandInState(page, 'position', { errorCode: 'location_timeout' });
  await getButton(page, 'Clock out').click();
  await getButton(sheet, 'Clock out anyway').click();
  await expect(getClockEvents(page).first()).toHaveText(/Clocked out.*Sent/);
});

test('acceptance 3: an unregistered tag shows "Unknown plate" and creates no event', async ({
  page,
}) => {
  const employee = await openClockWithFeatures(page, { plateClock: true });
  await getButton(page, 'Tap plate').click();
  await setStandInState(page, 'plate', { plateId: '04FFFFFFFFFFFF' });
  await expect(page.getByRole('dialog')).toContainText('Unknown plate');
  await expect(getClockEvents(page)).toHaveCount(0);
  expect((await employee.api.getClockStatus()).recentEvents).toEqual([]);
});

test('a plate clocks in, ends a break and clocks out after an offline launch', async ({
  page,
}) => {
  await page.clock.install({ time: Date.now() - 120_000 });
  await openClockWithFeatures(page, { plateClock: true });
  await setOffline(page, true);
  await page.reload();
  await openTab(page, 'Clock');

  async function tapPlate(expectedText) {
    await page.clock.fastForward(4000);
    await getButton(page, 'Tap plate').click();
    await setStandInState(page, 'plate', { plateId: PLATE_ID });
    await expect(getClockEvents(page).first()).toContainText(expectedText);
  }
  await getButton(page, 'Clock in').click();
  await getButton(page, 'Cancel').click();
  await tapPlate('Clocked in');
  await pressClockButton(page, 'Start break');
  await expect(getButton(page, 'Clock out')).toBeDisabled();
  await tapPlate('Break ended');
  await tapPlate('Clocked out');

  await setOffline(page, false);
  await expect(getClockEvents(page)).toHaveText(Array(4).fill(/Sent/));
});

test('a phone without NFC can propose the start time instead', async ({
  page,
}) => {
  await openClockWithFeatures(page, { plateClock: true });
  await setStandInState(page, 'nfcError', 'nfc_unsupported');
  await getButton(page, 'Clock in').click();
  await getButton(page, 'Send my start time to a manager').click();
  await page.getByLabel('Note').fill('My phone has no NFC');
  await getButton(page, 'Send to manager').click();
  await expect(getButton(page, 'Clock out')).toBeEnabled();
});
