import { buffer } from 'node:stream/consumers';
import { formatDateWithYear, toLocalDate } from '@shiftlark/domain/time';
import {
  createPdf,
  createScannedPdf,
  issueTestDocument,
} from '../support/documents';
import { encryptPdf } from '../support/encrypted-pdf';
import { expectNoAxeViolations, openMenuItem, signIn } from './support/app';
import { readPagePixel } from './support/files';
import { createOrg, expect, test } from './support/fixtures';
import { getButton } from './support/locators';

/** Issues one document per element of `documentFields`, signs in and opens `tabName`. */
async function openDocuments(page, tabName, documentFields) {
  const org = await createOrg();
  const [admin, employee] = [
    await org.createAdmin(),
    await org.createEmployee(),
  ];
  const documents = await Promise.all(
    documentFields.map((fields) => issueTestDocument(admin, employee, fields)),
  );
  await signIn(page, employee);
  await openMenuItem(page, 'Documents');
  await page.getByRole('tab', { name: tabName }).click();
  return { org, documents };
}

test('acceptance 8: a contract is signed only after scrolling to its end, and is then read-only', async ({
  page,
}) => {
  const { org, documents } = await openDocuments(page, 'Contracts & Policies', [
    { bytes: createPdf({ pageCount: 12 }) },
  ]);
  await getButton(page, /Employment contract/).click();
  await expect(page.getByText('Page 1 of 12')).toBeVisible();
  await expect(page.getByText('Terms page 1', { exact: true })).toBeAttached();
  await expect(page.getByText('Terms page 12')).not.toBeAttached();
  await expect(getButton(page, 'Sign')).toBeDisabled();
  await expectNoAxeViolations(page);

  await page.getByRole('document', { name: 'Pages' }).press('End');
  await expect(page.getByText('Page 12 of 12')).toBeVisible();
  await getButton(page, 'Sign').click();
  await getButton(page, 'Confirm and sign').click();
  await expect(page.getByText('Type your full name')).toBeVisible();
  await page.getByLabel('Your full name').fill('Łucja Glyndŵr');
  const pad = page.getByTestId('signature-pad');
  await pad.dragTo(pad, {
    sourcePosition: { x: 35, y: 70 },
    targetPosition: { x: 175, y: 105 },
  });
  await getButton(page, 'Confirm and sign').click();

  await expect(page.getByText(/Read-only.*Łucja Glyndŵr/)).toBeVisible();
  const signature = (await org.db.signatures.doc(documents[0].id).get()).data();
  expect(signature.strokePath).toMatch(/^M6\d 12\d.*L30\d 18\d$/);
  await expect(
    page.getByText(
      `Signed on ${formatDateWithYear(toLocalDate(signature.signedAt, org.timezone))}`,
    ),
  ).toBeVisible();
  await expect(getButton(page, 'Sign')).toBeHidden();
  await getButton(page, 'Certificate').click();
  await expect(page.getByRole('dialog').getByRole('document')).toContainText(
    documents[0].file.sha256,
  );
  await expect(page.getByRole('dialog').getByRole('document')).toContainText(
    'Łucja Glyndŵr',
  );
});

test('a scan that fits on the screen counts as read, and a damaged file never does', async ({
  page,
}) => {
  await openDocuments(page, 'Contracts & Policies', [
    { title: 'Scanned', bytes: createScannedPdf() },
    { title: 'Damaged', bytes: Buffer.from('%PDF-1.7 truncated') },
  ]);
  await getButton(page, /Scanned/).click();
  await expect(getButton(page, 'Sign')).toBeEnabled();
  expect(await readPagePixel(page)).toEqual([0, 0, 0, 255]);

  await getButton(page, 'Back').click();
  await getButton(page, /Damaged/).click();
  await expect(page.getByText('Couldn’t show this file')).toBeVisible();
  await expect(getButton(page, 'Sign')).toBeDisabled();
});

test('a password-protected payslip opens, zooms and is saved unchanged', async ({
  page,
}) => {
  const bytes = await encryptPdf(
    await createPdf({ text: 'Net pay' }),
    '14031990',
  );
  await openDocuments(page, 'Payslips', [{ kind: 'payslip', bytes }]);
  await expect(page.getByText('Tax year 2026/27')).toBeVisible();
  await getButton(page, /December 2026/).click();

  await page.getByLabel('File password').fill('incorrect');
  await getButton(page, 'Open').click();
  await expect(
    page.getByText('That password didn’t open the file'),
  ).toBeVisible();
  await page.getByLabel('File password').fill('14031990');
  await getButton(page, 'Open').click();
  await expect(page.getByText('Net pay page 1')).toBeAttached();

  await getButton(page, 'Zoom in').click();
  await expect
    .poll(async () => (await page.locator('.page').boundingBox()).width)
    .toBeCloseTo(1.5 * 390, -1);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Share or save').click(),
  ]);
  expect(download.suggestedFilename()).toBe('December 2026.pdf');
  expect(await buffer(await download.createReadStream())).toEqual(bytes);
});
