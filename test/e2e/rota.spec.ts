import { addDays, formatDate, getWeekStart } from '@shiftlark/domain/time';
import { createTestShifts } from '../support/rota';
import {
  expectNoAxeViolations,
  openMenuItem,
  openTab,
  signIn,
} from './support/app';
import { createOrg, expect, test } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';
import { setOffline } from './support/stand-ins';

async function createTeam(settings = {}) {
  const org = await createOrg(settings);
  const [manager, amy, ben] = await Promise.all([
    org.createManager({ name: 'Helen Marsden' }),
    org.createEmployee({ name: 'Amy Lee' }),
    org.createEmployee({ name: 'Ben Cole' }),
  ]);
  const nextWeekStart = addDays(getWeekStart(org.createContext().today), 7);
  return {
    org,
    manager,
    amy,
    ben,
    /** `dayOffset` 0 is next Monday. */
    getDate: (dayOffset) => addDays(nextWeekStart, dayOffset),
    readShift: async ({ id }) => (await org.db.shifts.doc(id).get()).data(),
  };
}

test('acceptance 12: an accepted and approved swap exchanges the userIds', async ({
  page,
  openDevice,
}) => {
  const { org, manager, amy, ben, getDate, readShift } = await createTeam();
  const [amyShift, benShift] = await createTestShifts(org, [
    { userId: amy.id, date: getDate(1) },
    { userId: ben.id, date: getDate(3) },
  ]);

  await signIn(page, amy);
  await openTab(page, 'Rota');
  await getButton(page, 'Next week').click();
  await page
    .getByTestId(`rota-day-${getDate(1)}`)
    .getByRole('button')
    .click();
  await getButton(page, 'Offer swap').click();
  await getButton(page, /Ben Cole/).click();
  await page.getByTestId('swap-option').click();
  await getButton(page, 'Send offer').click();
  await expect(page.getByTestId('swap-card')).toContainText(
    'Waiting for a reply',
  );
  await expectNoAxeViolations(page);

  const benPage = await openDevice();
  await signIn(benPage, ben);
  await getButton(benPage, /1 swap offer/).click();
  await getButton(benPage, 'Accept').click();
  await expect(benPage.getByTestId('swap-card')).toContainText(
    'Waiting for approval',
  );

  const managerPage = await openDevice();
  await signIn(managerPage, manager);
  await openMenuItem(managerPage, 'Approvals');
  await openTab(managerPage, /Swaps/);
  await getButton(managerPage, 'Approve').click();
  await expect(getVisibleText(managerPage, 'Nothing to approve')).toBeVisible();
  expect([
    (await readShift(amyShift)).userId,
    (await readShift(benShift)).userId,
  ]).toEqual([ben.id, amy.id]);
});

test('a manager builds, publishes and repeats a week, with one notification per person', async ({
  page,
}) => {
  const { org, manager, amy, ben, getDate } = await createTeam();
  const warningText = 'Only 9h rest after Monday’s shift';
  const dialog = page.getByRole('dialog');
  await createTestShifts(org, [
    {
      userId: ben.id,
      date: getDate(-14),
      startTime: '14:00',
      endTime: '22:00',
    },
  ]);
  await signIn(page, manager);
  await openMenuItem(page, 'Rota Editor');
  await getButton(page, 'Next week').click();

  await test.step('add a recent pattern in 3 taps', async () => {
    await getButton(
      page,
      `Add shift: Amy Lee, ${formatDate(getDate(0))}`,
    ).click();
    await page.getByRole('radio', { name: '14:00–22:00' }).click();
    await getButton(page, 'Add shift').click();
  });

  await getButton(
    page,
    `Add shift: Amy Lee, ${formatDate(getDate(1))}`,
  ).click();
  await page.getByRole('checkbox', { name: formatDate(getDate(2)) }).click();
  await page.getByLabel('Start', { exact: true }).fill('07:00');
  await expect(getVisibleText(page, warningText)).toBeVisible();
  await expectNoAxeViolations(page);
  await getButton(page, 'Add 2 shifts anyway').click();
  await getButton(page, 'New shift').click();
  await getButton(page, 'Who: Choose').click();
  await getButton(dialog, /Ben Cole/).click();
  await getButton(page, 'Add shift').click();
  await expect(
    page.getByTestId('rota-row').filter({ hasText: 'Amy Lee' }),
  ).toContainText('26h 30m');
  await expectNoAxeViolations(page);

  await getButton(page, 'Publish (4)').click();
  await expect(dialog).toContainText(warningText);
  await getButton(dialog, 'Publish anyway').click();
  await expect(page.getByText('4 shifts published')).toBeVisible();
  for (const user of [amy, ben])
    expect(await org.listNotifications(user)).toHaveLength(1);

  await test.step('copy and publish the next week in 4 taps', async () => {
    await getButton(page, 'Next week').click();
    await getButton(page, 'Copy a week').click();
    await getButton(dialog, /The week before/).click();
    await expect(dialog).toContainText('4 shifts copied');
    await getButton(dialog, 'Publish anyway').click();
  });
  await expect(dialog).toBeHidden();
  expect(
    await amy.api.listMyShifts({ startDate: getDate(7), endDate: getDate(13) }),
  ).toHaveLength(3);

  await getButton(page, 'Copy a week').click();
  await getButton(dialog, /The week before/).click();
  await expect(dialog).toContainText('4 shifts already on the rota');
});

test('a conflicting edit is refused, and cover is assigned from the latest version', async ({
  page,
}) => {
  const { org, manager, amy, ben, getDate, readShift } = await createTeam();
  const [shift] = await createTestShifts(org, [
    { userId: amy.id, date: getDate(1) },
  ]);
  await signIn(page, manager);
  await openMenuItem(page, 'Rota Editor');
  await getButton(page, 'Next week').click();
  await getButton(page, /^Amy Lee, .*published/).click();
  await manager.api.assignShift({
    shiftId: shift.id,
    version: shift.version,
    userId: null,
  });
  await getButton(page, 'Save').click();
  await expect(
    getVisibleText(page, 'Someone else has just changed this shift'),
  ).toBeVisible();

  await getButton(page, 'See the latest details').click();
  await getButton(page, 'Find cover').click();
  await expect(
    page.getByTestId('cover-candidate').filter({ hasText: 'Ben Cole' }),
  ).toContainText('Free, no shifts that week');
  await getButton(page, 'Assign Ben Cole').click();
  await getButton(page.getByRole('dialog'), 'Assign').click();
  await expect(page.getByText('Shift assigned')).toBeVisible();
  expect(await readShift(shift)).toMatchObject({
    userId: ben.id,
    status: 'published',
  });
});

test('an employee picks up an open shift and sees why another is unavailable', async ({
  page,
}) => {
  const { org, amy, getDate, readShift } = await createTeam();
  const [shift] = await createTestShifts(org, [
    { userId: null, date: getDate(3) },
    { userId: null, date: getDate(1) },
    { userId: amy.id, date: getDate(1) },
  ]);
  await signIn(page, amy);
  await openTab(page, 'Rota');
  await openTab(page, 'Open shifts');
  await expect(
    page.getByText(
      `You’re already working ${formatDate(getDate(1))}, 09:00–17:00.`,
    ),
  ).toBeVisible();
  await getButton(page, 'Pick up').click();
  await getButton(page.getByRole('dialog'), 'Pick up').click();
  await expect(page.getByText('Added to your rota')).toBeVisible();
  expect((await readShift(shift)).userId).toBe(amy.id);
});

test('the Rota works offline after a launch in which only Home was opened', async ({
  page,
}) => {
  const { org, amy, getDate } = await createTeam({
    region: 'scotland',
    features: { swaps: false, openShifts: false },
  });
  const [shift] = await createTestShifts(org, [
    {
      userId: amy.id,
      date: getDate(1),
      startTime: '00:30',
      endTime: '06:00',
      note: 'Bring your keys',
    },
  ]);
  await signIn(page, amy);
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('query-cache') ?? ''))
    .toContain(shift.id);
  await setOffline(page, true);
  await page.reload();

  await openTab(page, 'Rota');
  await expect(getVisibleText(page, 'No shifts this week')).toBeVisible();
  await expect(
    page.getByRole('tab', { name: /Open shifts|Swaps/ }),
  ).toHaveCount(0);
  await getButton(page, 'Next week').click();
  await expectNoAxeViolations(page);
  await getButton(
    page.getByTestId(`rota-day-${getDate(1)}`),
    /00:30–06:00/,
  ).click();
  await expect(getVisibleText(page, 'Bring your keys')).toBeVisible();

  await page.goto('/rota?date=2027-11-01');
  await openTab(page, 'Month');
  await expect(
    page.getByRole('button', { name: /Tue 30 Nov.*St Andrew’s Day/ }),
  ).toBeVisible();
});
