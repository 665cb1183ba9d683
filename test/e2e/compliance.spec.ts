import { addTestDocument, createPng } from '../support/documents';
import { expectNoAxeViolations, openMenuItem, signIn } from './support/app';
import { createOrg, expect, test } from './support/fixtures';

test('a manager clears the findings of an employee with a reminder and two checks', async ({
  page,
}) => {
  const org = await createOrg({
    requiredDocumentKinds: ['right_to_work', 'dbs'],
  });
  const employee = await org.createEmployee({ name: 'Łucja Nowak' });
  await addTestDocument(employee, {
    bytes: createPng(),
    expiresAt: '2020-05-01',
  });
  const pressButton = (name) => page.getByRole('button', { name }).click();
  await signIn(page, await org.createManager());

  await openMenuItem(page, 'Compliance');
  await expect(page.getByText('0 of 2 people up to date')).toBeVisible();
  await expectNoAxeViolations(page);
  await page.getByLabel('Search by name').fill('lucja');
  await expect(page.getByRole('tab', { name: /All\s*1/ })).toBeVisible();
  await pressButton(
    /Łucja Nowak.*Passport expired on 1 May 2020.*DBS is missing/,
  );

  await pressButton('Send reminder');
  await expect(page.getByRole('button', { name: 'Reminded' })).toBeDisabled();
  await pressButton(/^Passport/);
  await expect(page.getByRole('img', { name: 'Passport' })).toBeVisible();
  await pressButton('Mark as checked');
  await page.getByLabel('Expiry date').fill('2040-05-01');
  await pressButton('Confirm check');
  await expect(page.getByText(/^Checked by/)).toBeVisible();
  await pressButton('Back');
  await expect(
    page.getByText(/^Passport expired/).filter({ visible: true }),
  ).toHaveCount(0);

  await pressButton('Record check');
  await expect(page.getByRole('radio', { name: 'DBS' })).toBeChecked();
  await pressButton('Save check');
  await expect(page.getByText('Nothing is missing')).toBeVisible();
  await pressButton('Back');
  await expect(page.getByText('1 of 2 people up to date')).toBeVisible();
});

test('a manager of two sites filters Compliance by site', async ({ page }) => {
  const org = await createOrg();
  const employee = await org.createEmployee({ name: 'Łucja Nowak' });
  const otherSite = await org.createSite({ name: 'Quay Lodge' });
  const siteIds = [...employee.siteIds, otherSite.id];
  await signIn(page, await org.createManager({ siteIds }));

  await openMenuItem(page, 'Compliance');
  await expect(page.getByText(employee.name)).toBeVisible();
  await page.getByRole('button', { name: 'Site: All my sites' }).click();
  await page.getByRole('button', { name: otherSite.name }).click();
  await expect(page.getByText('0 of 1 person up to date')).toBeVisible();
  await expect(page.getByText(employee.name)).toBeHidden();
});
