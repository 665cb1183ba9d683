import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { expectApiError, server } from '../../support/api-test';
import {
  addTestDocument,
  createPdf,
  createPng,
  issueTestDocument,
  signTestDocument,
} from '../../support/documents';

async function createFixture() {
  const org = await server.createOrg();
  return {
    org,
    admin: await org.createAdmin(),
    employee: await org.createEmployee({ name: 'Amy Lee' }),
  };
}

test('a repeated request issues one payslip with one notification, which omits the title', async () => {
  const { org, admin, employee } = await createFixture();
  const { id: uploadId } = await admin.api.uploadAdminFile(
    { uploadId: randomUUID() },
    { bytes: await createPdf() },
  );
  const input = {
    id: randomUUID(),
    userId: employee.id,
    kind: 'payslip',
    title: 'Net £1,820',
    issuedAt: '2026-12-28',
    uploadId,
  };

  const payslip = await admin.api.issueDocument(input);
  expect(payslip).toMatchObject({
    requiresSignature: false,
    source: 'employer',
  });
  expect(await admin.api.issueDocument(input)).toEqual(payslip);
  expect(await org.listNotifications(employee)).toMatchObject([
    {
      title: 'New payslip',
      body: 'Your payslip is ready to read.',
      link: { params: { documentId: payslip.id } },
    },
  ]);
});

test('payslips are listed by pay date for the employee, and with names for the admin', async () => {
  const { org, admin, employee } = await createFixture();
  for (const issuedAt of ['2026-11-28', '2026-12-28', '2026-03-28']) {
    await issueTestDocument(admin, employee, { kind: 'payslip', issuedAt });
  }
  await issueTestDocument(admin, await org.createEmployee(), {
    kind: 'payslip',
  });
  await issueTestDocument(admin, employee);

  const { items } = await employee.api.listDocuments({ category: 'payslips' });
  expect(items.map(({ issuedAt }) => issuedAt)).toEqual([
    '2026-12-28',
    '2026-11-28',
    '2026-03-28',
  ]);
  expect(
    (await admin.api.listIssuedDocuments({ kind: 'payslip' })).items,
  ).toHaveLength(4);
  expect(
    (
      await admin.api.listIssuedDocuments({
        kind: 'contract',
        userId: employee.id,
      })
    ).items,
  ).toMatchObject([
    { userName: 'Amy Lee', requiresSignature: true, signedAt: null },
  ]);
});

test('one file is one payslip until that payslip is withdrawn', async () => {
  const { org, admin, employee } = await createFixture();
  const colleague = await org.createEmployee();
  const fields = { kind: 'payslip', bytes: await createPdf() };
  const payslip = await issueTestDocument(admin, employee, fields);

  expect(await issueTestDocument(admin, employee, fields)).toEqual(payslip);
  await expectApiError(
    issueTestDocument(admin, colleague, fields),
    'duplicate_payslip',
    { userName: 'Amy Lee' },
  );
  await expectApiError(
    issueTestDocument(admin, employee, { ...fields, issuedAt: '2027-01-28' }),
    'duplicate_payslip',
  );
  await admin.api.withdrawDocument({ documentId: payslip.id });
  expect((await issueTestDocument(admin, colleague, fields)).userId).toBe(
    colleague.id,
  );
});

test('a withdrawn payslip is unreadable at once, and its file is deleted', async () => {
  const { admin, employee } = await createFixture();
  const { id: documentId } = await issueTestDocument(admin, employee, {
    kind: 'payslip',
  });
  const { fileUrl } = await employee.api.getDocumentFileUrl({ documentId });

  await admin.api.withdrawDocument({ documentId });
  await expectApiError(
    employee.api.getDocumentFileUrl({ documentId }),
    'not_found',
  );
  expect(
    (await employee.api.listDocuments({ category: 'payslips' })).items,
  ).toEqual([]);
  await server.runDueTasks();
  expect(server.fileStore.resolveReadUrl(fileUrl).bytes).toBeUndefined();
});

test("a signed contract and an employee's upload cannot be withdrawn", async () => {
  const { admin, employee } = await createFixture();
  const contract = await signTestDocument(
    employee,
    (await issueTestDocument(admin, employee)).id,
  );
  await expectApiError(
    admin.api.withdrawDocument({ documentId: contract.id }),
    'document_signed',
  );
  await expectApiError(
    admin.api.withdrawDocument({
      documentId: (await addTestDocument(employee)).id,
    }),
    'not_found',
  );
});

test("an image, and another organisation's user, are refused", async () => {
  const { admin, employee } = await createFixture();
  await expectApiError(
    issueTestDocument(admin, employee, { bytes: createPng() }),
    'pdf_required',
  );
  await expectApiError(
    issueTestDocument(admin, await (await server.createOrg()).createEmployee()),
    'not_found',
  );
});
