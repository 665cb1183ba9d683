import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { addMinutes } from '@shiftlark/domain/time';
import express from 'express';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  createDiskFileStore,
  createFileRouter,
} from '../../../dev/disk-file-store';
import { expectApiError, server } from '../../support/api-test';
import {
  addTestDocument,
  createPng,
  issueTestDocument,
  signTestDocument,
} from '../../support/documents';

/** Redirects the server's file store to a disk store that a loopback server serves. */
async function startDiskFileStore() {
  const directory = await mkdtemp(path.join(tmpdir(), 'shiftlark-files-'));
  const fileServer = express()
    .use('/dev-api/files', createFileRouter({ directory }))
    .listen(0, '127.0.0.1');
  await once(fileServer, 'listening');
  const diskStore = createDiskFileStore({
    directory,
    gatewayUrl: `http://127.0.0.1:${fileServer.address().port}`,
  });
  for (const [name, method] of Object.entries(diskStore))
    vi.spyOn(server.fileStore, name).mockImplementation(method);
  onTestFinished(async () => {
    vi.restoreAllMocks();
    fileServer.close().closeAllConnections();
    await rm(directory, { recursive: true });
  });
}

async function canRead({ api }, { id: documentId }) {
  const results = await Promise.allSettled([
    api.getDocument({ documentId }),
    api.getDocumentFileUrl({ documentId }),
  ]);
  const codes = results.map(({ reason }) => reason?.code);
  expect([
    [undefined, undefined],
    ['not_found', 'not_found'],
  ]).toContainEqual(codes);
  return codes[0] === undefined;
}

test('each role reads only the kinds in its scope', async () => {
  const [org, otherOrg] = [await server.createOrg(), await server.createOrg()];
  const [admin, owner] = [await org.createAdmin(), await org.createEmployee()];
  const documents = [
    await issueTestDocument(admin, owner, { kind: 'payslip' }),
    await issueTestDocument(admin, owner),
    await addTestDocument(owner),
  ];
  const listAccess = (reader) =>
    Promise.all(documents.map((document) => canRead(reader, document)));

  expect(await listAccess(owner)).toEqual([true, true, true]);
  expect(await listAccess(await org.createManager())).toEqual([
    false,
    false,
    true,
  ]);
  expect(await listAccess(admin)).toEqual([false, true, false]);
  expect(await listAccess(await org.createManager({ isAdmin: true }))).toEqual([
    false,
    true,
    true,
  ]);
  for (const outsider of [
    await org.createEmployee(),
    await org.createManager({ siteIds: [(await org.createSite()).id] }),
    await org.createManager({ isAdmin: true, employmentEndDate: '2027-01-10' }),
    await otherOrg.createManager({ isAdmin: true }),
  ]) {
    expect(await listAccess(outsider)).toEqual([false, false, false]);
  }
});

test("a colleague cannot sign, delete or reuse the id of another user's document", async () => {
  const org = await server.createOrg();
  const [admin, owner, colleague] = [
    await org.createAdmin(),
    await org.createEmployee(),
    await org.createEmployee(),
  ];
  const [contract, upload] = [
    await issueTestDocument(admin, owner),
    await addTestDocument(owner),
  ];
  await expectApiError(
    addTestDocument(colleague, { id: upload.id }),
    'not_found',
  );
  const dataBefore = await org.readAllData();

  await expectApiError(signTestDocument(colleague, contract.id), 'not_found');
  await expectApiError(signTestDocument(admin, contract.id), 'not_found');
  await expectApiError(
    colleague.api.deleteDocument({ documentId: upload.id }),
    'not_found',
  );
  await expectApiError(
    colleague.api.getSigningCertificateUrl({ documentId: contract.id }),
    'not_found',
  );
  await expectApiError(
    owner.api.deleteDocument({ documentId: contract.id }),
    'document_locked',
  );
  expect(
    (await colleague.api.listDocuments({ category: 'contracts' })).items,
  ).toEqual([]);
  expect(await org.readAllData()).toEqual(dataBefore);
});

test('a leaver can read their documents but not change them', async () => {
  const org = await server.createOrg();
  const [admin, leaver] = [
    await org.createAdmin(),
    await org.createEmployee({ employmentEndDate: '2026-12-31' }),
  ];
  const payslip = await issueTestDocument(admin, leaver, { kind: 'payslip' });

  expect(
    (await leaver.api.listDocuments({ category: 'payslips' })).items,
  ).toEqual([payslip]);
  expect(await canRead(leaver, payslip)).toBe(true);
  await expectApiError(addTestDocument(leaver), 'employment_ended');
});

test('a read URL is refused after 5 minutes, and if its expiry is altered', async () => {
  await startDiskFileStore();
  const employee = await (await server.createOrg()).createEmployee();
  const bytes = createPng();
  const { id: documentId } = await addTestDocument(employee, { bytes });
  async function issueUrl(ageMin) {
    server.setCurrentTime(addMinutes(new Date().toISOString(), -ageMin));
    return new URL(
      (await employee.api.getDocumentFileUrl({ documentId })).fileUrl,
    );
  }

  expect(
    Buffer.from(await (await fetch(await issueUrl(4))).arrayBuffer()),
  ).toEqual(bytes);
  const expiredUrl = await issueUrl(5);
  expect((await fetch(expiredUrl)).status).toBe(403);
  expiredUrl.searchParams.set('expiresAt', '2099-01-01T00:00:00.000Z');
  expect((await fetch(expiredUrl)).status).toBe(403);
});
