import { createHash, randomUUID } from 'node:crypto';
import { ApiError } from '@shiftlark/api';
import { MAX_FILE_BYTE_COUNT } from '@shiftlark/domain/files';
import { expect, test, vi } from 'vitest';
import { expectApiError, server } from '../../support/api-test';
import {
  addTestDocument,
  createPdf,
  createPng,
  uploadTestFile,
} from '../../support/documents';

const DAY_MIN = 24 * 60;

async function createFixture() {
  const org = await server.createOrg();
  const hasFile = (fileId) =>
    server.fileStore.files.has(`orgs/${org.id}/files/${fileId}`);
  return { org, employee: await org.createEmployee(), hasFile };
}

test('the content determines the type', async () => {
  const { employee } = await createFixture();
  const pdf = await createPdf();
  for (const [bytes, contentType] of [
    [pdf, 'application/pdf'],
    [Buffer.concat([Buffer.from('\ufeff\r\n'), pdf]), 'application/pdf'],
    [Buffer.concat([pdf], MAX_FILE_BYTE_COUNT), 'application/pdf'],
    [createPng(), 'image/png'],
    [Buffer.from('ffd8ffe000104a46494600', 'hex'), 'image/jpeg'],
  ]) {
    const uploadId = randomUUID();
    expect(await employee.api.uploadFile({ uploadId }, { bytes })).toEqual({
      id: uploadId,
      contentType,
      byteCount: bytes.length,
      sha256: createHash('sha256').update(bytes).digest('hex'),
    });
  }
});

test('an empty, oversized or unsupported file is refused and stores nothing', async () => {
  const { org, employee } = await createFixture();
  const dataBefore = await org.readAllData();
  for (const [bytes, code] of [
    [Buffer.alloc(0), 'file_empty'],
    [
      Buffer.concat([await createPdf()], MAX_FILE_BYTE_COUNT + 1),
      'payload_too_large',
    ],
    [Buffer.from('<html>%PDF-1.7</html>'), 'file_type_unsupported'],
    [Buffer.from('GIF89a......'), 'file_type_unsupported'],
    [Buffer.from('PK\x03\x04 truncated archive'), 'file_type_unsupported'],
    [createPng().subarray(0, 10), 'file_type_unsupported'],
  ]) {
    await expectApiError(uploadTestFile(employee.api, bytes), code);
  }
  expect(await org.readAllData()).toEqual(dataBefore);
});

test('an upload can be repeated, but its bytes cannot be replaced', async () => {
  const { org, employee } = await createFixture();
  const colleague = await org.createEmployee();
  const bytes = createPng();
  const { id: documentId, file } = await addTestDocument(employee, { bytes });
  const input = { uploadId: file.id };

  expect(await employee.api.uploadFile(input, { bytes })).toEqual(file);
  await expectApiError(
    employee.api.uploadFile(input, { bytes: await createPdf() }),
    'invalid_input',
  );
  await expectApiError(colleague.api.uploadFile(input, { bytes }), 'not_found');
  server.advanceMinutes(2 * DAY_MIN);
  await server.runDueTasks();
  const { fileUrl } = await employee.api.getDocumentFileUrl({ documentId });
  expect(server.fileStore.resolveReadUrl(fileUrl).bytes).toEqual(bytes);
});

test('a failed upload cannot be attached until a retry succeeds', async () => {
  const { employee } = await createFixture();
  const uploadId = randomUUID();
  const sendUpload = () =>
    employee.api.uploadFile({ uploadId }, { bytes: createPng() });
  vi.spyOn(server.fileStore, 'writeFile').mockRejectedValueOnce(
    new ApiError('storage_unavailable', 'Injected failure'),
  );

  await expectApiError(sendUpload(), 'storage_unavailable');
  await expectApiError(
    addTestDocument(employee, { uploadId }),
    'upload_unavailable',
  );
  await sendUpload();
  expect((await addTestDocument(employee, { uploadId })).file.id).toBe(
    uploadId,
  );
});

test("an unknown, used, expired or colleague's upload cannot be attached", async () => {
  const { org, employee } = await createFixture();
  const expiredUploadId = await uploadTestFile(employee.api);
  server.advanceMinutes(DAY_MIN);
  for (const uploadId of [
    randomUUID(),
    expiredUploadId,
    (await addTestDocument(employee)).file.id,
    await uploadTestFile((await org.createEmployee()).api),
  ]) {
    await expectApiError(
      addTestDocument(employee, { uploadId }),
      'upload_unavailable',
    );
  }
});

test('the scheduled function deletes only the files that no record uses', async () => {
  const { org, employee, hasFile } = await createFixture();
  const unusedUploadId = await uploadTestFile(employee.api);
  const [kept, deleted] = [
    await addTestDocument(employee),
    await addTestDocument(employee),
  ];
  await employee.api.deleteDocument({ documentId: deleted.id });
  const fileIds = [unusedUploadId, kept.file.id, deleted.file.id];

  await server.runDueTasks();
  expect(fileIds.map(hasFile)).toEqual([true, true, false]);
  server.advanceMinutes(2 * DAY_MIN);
  await server.runDueTasks();
  expect(fileIds.map(hasFile)).toEqual([false, true, false]);
  expect((await org.db.uploads.get()).size).toBe(1);
});
