import { buffer } from 'node:stream/consumers';
import { addDays, getWeekStart } from '@shiftlark/domain/time';
import { parseCsv } from '../support/analytics';
import { submitTestIncident } from '../support/reports';
import { createPublishedShift } from '../support/rota';
import { createWorkedEntry } from '../support/timesheet';
import { expectNoAxeViolations, openMenuItem, signIn } from './support/app';
import {
  DESKTOP_VIEWPORT,
  openConsolePage,
  signInToConsole,
} from './support/console';
import { createOrg, expect, test } from './support/fixtures';
import { getButton, getHeading } from './support/locators';

// axe measures contrast incorrectly during a transition.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Last week, Amy has an approved and a queried entry, Łucja a shift with no entry, and Omar an entry at another site. */
async function createWorkedWeek() {
  const org = await createOrg({ features: { refusedSales: false } });
  const otherSite = await org.createSite({ name: 'Mill Lane' });
  const [manager, amy, lucja, omar] = await Promise.all([
    org.createManager({ isAdmin: true }),
    org.createEmployee({ name: 'Amy Lee', payrollNumber: '1042' }),
    org.createEmployee({ name: 'Łucja Żółć' }),
    org.createEmployee({ name: 'Omar Said', siteIds: [otherSite.id] }),
  ]);
  const date = addDays(getWeekStart(org.createContext().today), -7);
  await Promise.all([
    createWorkedEntry(org, {
      userId: amy.id,
      date,
      endTime: '17:10',
      status: 'approved',
    }),
    createWorkedEntry(org, {
      userId: omar.id,
      date,
      siteId: otherSite.id,
      status: 'approved',
    }),
    ...[amy, lucja].map(({ id }) =>
      createPublishedShift(org, { userId: id, date }),
    ),
  ]);
  await createWorkedEntry(org, {
    userId: amy.id,
    date: addDays(date, 1),
    status: 'queried',
  });
  return { manager, amy, date };
}

async function downloadCsvRows(page, button) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button.click(),
  ]);
  expect(download.suggestedFilename()).toMatch(
    / Harbour \w+ [\d-]{10} to [\d-]{10}\.csv$/,
  );
  const text = (await buffer(await download.createReadStream())).toString();
  expect(text[0]).toBe('\uFEFF');
  return parseCsv(text);
}

async function openReport(page, manager, rangeLabel) {
  await signIn(page, manager);
  await openMenuItem(page, 'Reports Run');
  await getButton(page, 'This week').click();
  await page.getByRole('dialog').getByText(rangeLabel).click();
}

test('a manager exports a custom range and drills down to an entry', async ({
  page,
}) => {
  const { manager, amy, date } = await createWorkedWeek();
  await submitTestIncident(amy, { location: '=1+1' });
  await openReport(page, manager, 'Custom dates');
  await page.getByLabel('First day').fill(date);
  await page.getByLabel('Last day').fill(addDays(date, 366));
  await getButton(page, 'Show report').click();
  await expect(page.getByText('Choose 366 days or fewer')).toBeVisible();
  await page.getByLabel('Last day').fill(addDays(date, 20));
  await getButton(page, 'Show report').click();
  await expect(page.getByTestId('hours-summary')).toContainText('15h 10m');
  await expect(page.getByText('against 15h scheduled')).toBeVisible();
  await expect(page.getByTestId('total-Approved')).toContainText('7h 40m');
  await expectNoAxeViolations(page);

  await getButton(page, 'Export').click();
  const getExportButton = (name) =>
    page.getByRole('dialog').getByRole('button', { name });
  expect(
    await downloadCsvRows(page, getExportButton('Timesheet entries')),
  ).toMatchObject([
    { Name: 'Amy Lee', 'Clock in': `${date} 09:00`, 'Worked minutes': '460' },
    { Name: 'Amy Lee', Status: 'Queried' },
  ]);
  expect(
    await downloadCsvRows(page, getExportButton('Incident log')),
  ).toMatchObject([{ Place: "'=1+1" }]);
  await expect(getExportButton('Refusal log')).toHaveCount(0);
  await getButton(page, 'Close').click();

  await page.getByRole('button', { name: 'Amy Lee' }).click();
  await expect(getHeading(page, 'Amy Lee')).toBeVisible();
  await expect(page.getByTestId('timesheet-entry')).toHaveCount(2);
  await page.getByTestId('timesheet-entry').first().click();
  await expect(getHeading(page, 'History')).toBeVisible();
});

test('a manager adds missing hours from the payroll check, then exports them', async ({
  page,
}) => {
  const { manager } = await createWorkedWeek();
  await openReport(page, manager, 'Last week');
  await getButton(page, 'Export').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Payroll' })
    .click();
  const issueCards = page.getByTestId('payroll-issue');
  await expect(issueCards).toHaveText([
    /Amy Lee.*Queried/,
    /Łucja Żółć.*No hours recorded/,
  ]);
  await expectNoAxeViolations(page);

  await issueCards.last().click();
  await page.getByRole('textbox').last().fill('Her phone was flat');
  await getButton(page, 'Save hours').click();
  await expect(issueCards).toHaveCount(1);

  await getButton(page, 'Export payroll').click();
  await expect(page.getByRole('dialog')).toContainText('1 queried entry');
  expect(
    await downloadCsvRows(page, getButton(page, 'Export anyway')),
  ).toMatchObject([
    {
      'Payroll number': '1042',
      'Approved hours': '7.67',
      'Unapproved hours': '7.5',
      Notes: '1 queried entry',
    },
    { Name: 'Łucja Żółć', 'Approved minutes': '480', Notes: '' },
  ]);
});

test('an admin exports the payroll of every site from the console', async ({
  page,
}) => {
  const { manager } = await createWorkedWeek();
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await signInToConsole(page, manager);
  await openConsolePage(page, 'Payroll export');
  await page.getByLabel('Pay period').first().click();
  await page.getByRole('option', { name: 'Last week' }).click();
  await expect(
    page.getByText('1 queried entry, 1 shift with no hours'),
  ).toBeVisible();
  await expectNoAxeViolations(page);
  expect(
    await downloadCsvRows(page, getButton(page, 'Download CSV anyway')),
  ).toMatchObject([
    { Name: 'Amy Lee', 'Approved minutes': '460' },
    { Name: 'Łucja Żółć', Notes: '1 shift with no hours' },
    { Name: 'Omar Said', 'Approved minutes': '450' },
  ]);
});
