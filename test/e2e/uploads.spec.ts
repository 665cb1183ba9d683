import {
  MAX_FILE_BYTE_COUNT,
  MAX_PHOTO_BYTE_COUNT,
} from '@shiftlark/domain/files';
import { getChromiumLaunchOptions } from '../support/chromium';
import { createPdf } from '../support/documents';
import { expectNoAxeViolations, openMenuItem, signIn } from './support/app';
import { attachFile, createRotatedPhoto } from './support/files';
import { createOrg, expect, test } from './support/fixtures';
import { setOffline } from './support/stand-ins';

const launchOptions = getChromiumLaunchOptions();
test.use({
  permissions: ['camera'],
  launchOptions: {
    ...launchOptions,
    args: [
      ...launchOptions.args,
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
    ],
  },
});

async function openUploadForm(page) {
  const employee = await (await createOrg()).createEmployee();
  await signIn(page, employee);
  await openMenuItem(page, 'Documents');
  await expect(page.getByText('No payslips yet')).toBeVisible();
  await page.getByRole('tab', { name: 'My Documents' }).click();
  await page.getByRole('button', { name: 'Add document' }).click();
  await page.getByRole('radio', { name: 'DBS' }).click();
  return employee;
}

test('the form keeps its input through refused files, and a 12-megapixel photo arrives upright and under 2 MB', async ({
  page,
}) => {
  const { api } = await openUploadForm(page);
  await page.getByLabel('Expiry date').fill('2040-03-01');
  for (const [buffer, expectedText] of [
    [Buffer.alloc(0), 'That file is empty'],
    [Buffer.from('plain text'), 'That file isn’t a PDF, JPEG or PNG'],
    [
      Buffer.concat([await createPdf()], MAX_FILE_BYTE_COUNT + 1),
      'The limit is 10 MB',
    ],
  ]) {
    await attachFile(page, 'Choose file', {
      name: 'dbs.pdf',
      mimeType: 'application/pdf',
      buffer,
    });
    await expect(page.getByText(expectedText)).toBeVisible();
  }

  const photo = await createRotatedPhoto(page);
  expect(photo.length).toBeGreaterThan(2 * MAX_PHOTO_BYTE_COUNT);
  await attachFile(page, 'Choose photo', {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: photo,
  });
  await page.getByRole('button', { name: 'Save document' }).click();
  await page
    .getByRole('button', {
      name: /DBS certificate.*Expires 1 Mar 2040.*Awaiting check/,
    })
    .click();

  const image = page.getByRole('img', { name: 'DBS certificate' });
  await expect
    .poll(() =>
      image.evaluate(
        ({ naturalWidth, naturalHeight }) => naturalWidth / naturalHeight,
      ),
    )
    .toBeCloseTo(3 / 4);
  const [{ id: documentId, file }] = (
    await api.listDocuments({ category: 'mine' })
  ).items;
  expect(file.byteCount).toBeLessThanOrEqual(MAX_PHOTO_BYTE_COUNT);
  const { fileUrl } = await api.getDocumentFileUrl({ documentId });
  expect((await (await fetch(fileUrl)).text()).slice(0, 1000)).not.toContain(
    'Exif',
  );
});

test('a camera photo that fails to upload is retried, saved and deleted', async ({
  page,
}) => {
  await openUploadForm(page);
  await page.getByRole('button', { name: 'Save document' }).click();
  await expect(page.getByText('Add a photo or a file')).toBeVisible();

  await setOffline(page, true);
  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.waitForFunction(
    () => document.querySelector('video')?.readyState === 4,
  );
  await page.getByRole('button', { name: 'Capture' }).click();
  await expect(page.getByText('Not uploaded')).toBeVisible();
  await expectNoAxeViolations(page);
  await setOffline(page, false);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Uploaded', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Save document' }).click();

  await page.getByRole('button', { name: /DBS certificate/ }).click();
  await page.getByRole('button', { name: 'Delete document' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(page.getByText('No documents yet')).toBeVisible();
});
