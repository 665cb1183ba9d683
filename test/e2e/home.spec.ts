import { addDays, formatDate } from '@shiftlark/domain/time';
import { createPublishedShift } from '../support/rota';
import { expectNoAxeViolations, signIn } from './support/app';
import { createOrg, expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { setStandInState } from './support/stand-ins';

test('Home opens from the cache with the server unreachable, and a launch makes three requests', async ({
  page,
}) => {
  const org = await createOrg();
  const employee = await org.createEmployee();
  const date = addDays(org.createContext().today, 3);
  await createPublishedShift(org, { userId: employee.id, date });
  await signIn(page, employee);
  const todayCard = page.getByTestId('today-card');
  await expect(todayCard).toContainText(`09:00–17:00${formatDate(date)}`);
  await expectNoAxeViolations(page);
  await page.waitForFunction(
    (text) => localStorage.getItem('query-cache')?.includes(text),
    `${date}T`,
  );

  await setStandInState(page, 'network', 'unreachable');
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.reload();
  await expect(todayCard).toContainText('09:00–17:00');
  await expect(page.getByText('Last updated')).toBeVisible();
  await expectNoAxeViolations(page);

  await setStandInState(page, 'network', 'online');
  await page.goto('about:blank');
  const requestUrls = [];
  // The requests are never answered, so Home cannot have waited for them.
  await page.route(
    '**/functions/**',
    (route) => void requestUrls.push(route.request().url()),
  );
  await page.goto('/');
  await expect(todayCard).toContainText('09:00–17:00');
  await expect.poll(() => requestUrls).toHaveLength(3);
});

test('an admin with no site is pointed to the console', async ({ page }) => {
  const org = await createOrg();
  await signIn(page, await org.createAdmin());
  const [request] = await Promise.all([
    page
      .context()
      .waitForEvent('request', (candidate) => candidate.isNavigationRequest()),
    getButton(page, 'Open the console').click(),
  ]);
  expect(request.url()).toContain('/console/');
});
