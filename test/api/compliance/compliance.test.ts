import { randomUUID } from 'node:crypto';
import { describeFinding } from '@shiftlark/domain/compliance';
import { MAX_PERSONAL_DOCUMENT_COUNT } from '@shiftlark/domain/documents';
import { writeComplianceHours } from '@shiftlark/functions/compliance/compliance-status';
import { expect, test } from 'vitest';
import { expectApiError, server } from '../../support/api-test';
import {
  addTestDocument,
  issueTestDocument,
  issueTestPolicy,
  uploadTestFile,
} from '../../support/documents';

async function createFixture() {
  const org = await server.createOrg();
  const [manager, employee] = [
    await org.createManager({ name: 'Mo Khan' }),
    await org.createEmployee({ name: 'Amy Lee' }),
  ];
  async function listFindings() {
    const rows = await manager.api.listCompliance();
    return rows
      .find(({ user }) => user.id === employee.id)
      .findings.map(describeFinding);
  }
  return { org, manager, employee, listFindings };
}

function recordCheck(manager, user, fields = {}) {
  return manager.api.recordCheck({
    id: randomUUID(),
    userId: user.id,
    kind: 'right_to_work',
    expiresAt: null,
    uploadId: null,
    ...fields,
  });
}

test('findings follow an upload, its check, its expiry and its replacement', async () => {
  const { manager, employee, listFindings } = await createFixture();
  expect(await listFindings()).toEqual(['Right to work is missing']);
  const { id: documentId } = await addTestDocument(employee);
  expect(await listFindings()).toEqual(['Passport needs checking']);

  await manager.api.markDocumentChecked({
    documentId,
    expiresAt: '2027-06-30',
  });
  expect(await listFindings()).toEqual([]);
  await expectApiError(
    employee.api.deleteDocument({ documentId }),
    'document_locked',
  );
  server.setCurrentTime('2027-06-30T22:59:00Z');
  expect(await listFindings()).toEqual(['Passport expires on 30 Jun 2027']);
  server.setCurrentTime('2027-06-30T23:00:00Z');
  expect(await listFindings()).toEqual(['Passport expired on 30 Jun 2027']);
  await recordCheck(manager, employee);
  expect(await listFindings()).toEqual([]);
});

test('findings follow the required kinds, unsigned policies, hours and the opt-out', async () => {
  const { org, employee, listFindings } = await createFixture();
  await org.db.org.update({ requiredDocumentKinds: ['dbs'] });
  await issueTestPolicy(await org.createAdmin());
  await org.db.runTransaction(async (transaction) => {
    for (const weekStart of ['2026-12-28', '2027-01-04']) {
      writeComplianceHours(org.createContext(), transaction, {
        userId: employee.id,
        weekStart,
        workedMin: 3030,
      });
    }
  });

  expect(await listFindings()).toEqual([
    'DBS is missing',
    'Averages 50h 30m a week over 2 weeks, with no opt-out',
    'Fire safety policy isn’t signed',
  ]);
  const admin = await org.createAdmin();
  await admin.api.updateUser({
    userId: employee.id,
    hasWeeklyHoursOptOut: true,
  });
  expect(await listFindings()).toHaveLength(2);
});

test('the list has the current team, at 2 reads per row', async () => {
  const { org, manager, employee } = await createFixture();
  await org.createEmployee({
    employmentEndDate: '2027-01-10',
    siteIds: [org.site.id],
  });
  await org.createEmployee({ siteIds: [(await org.createSite()).id] });
  for (const kind of ['dbs', 'other', 'right_to_work'])
    await addTestDocument(employee, { kind });

  const { result, readCount } = await server.countOperations(() =>
    manager.api.listCompliance(),
  );
  expect(result.map(({ user }) => user)).toEqual([
    { id: employee.id, name: 'Amy Lee' },
    { id: manager.id, name: 'Mo Khan' },
  ]);
  expect(readCount).toBeLessThanOrEqual(2 * result.length + 3);
});

test("a user's page omits payslips", async () => {
  const { org, manager, employee } = await createFixture();
  await issueTestDocument(await org.createAdmin(), employee, {
    kind: 'payslip',
  });
  const upload = await addTestDocument(employee);
  expect(
    (await manager.api.getUserCompliance({ userId: employee.id })).documents,
  ).toEqual([upload]);
});

test("another site's manager gets not_found and changes nothing", async () => {
  const { org, employee } = await createFixture();
  const outsider = await org.createManager({
    siteIds: [(await org.createSite()).id],
  });
  const { id: documentId } = await addTestDocument(employee);
  const dataBefore = await org.readAllData();

  await expectApiError(
    outsider.api.listCompliance({ siteId: org.site.id }),
    'not_found',
  );
  await expectApiError(
    outsider.api.getUserCompliance({ userId: employee.id }),
    'not_found',
  );
  await expectApiError(
    outsider.api.sendComplianceReminder({ userId: employee.id }),
    'not_found',
  );
  await expectApiError(
    outsider.api.markDocumentChecked({ documentId, expiresAt: null }),
    'not_found',
  );
  await expectApiError(recordCheck(outsider, employee), 'not_found');
  expect(await org.readAllData()).toEqual(dataBefore);
});

test('a recorded check belongs to the employer; only its author can delete it, on the same date', async () => {
  const { manager, employee } = await createFixture();
  const fields = {
    id: randomUUID(),
    uploadId: await uploadTestFile(manager.api),
  };
  const check = await recordCheck(manager, employee, fields);
  expect(check).toMatchObject({
    source: 'employer',
    checkedBy: { name: 'Mo Khan' },
    file: { id: fields.uploadId },
  });
  expect(await recordCheck(manager, employee, fields)).toEqual(check);

  await manager.api.deleteDocument({
    documentId: (await recordCheck(manager, employee, { kind: 'dbs' })).id,
  });
  await expectApiError(
    employee.api.deleteDocument({ documentId: check.id }),
    'document_locked',
  );
  server.advanceMinutes(24 * 60);
  await expectApiError(
    manager.api.deleteDocument({ documentId: check.id }),
    'document_locked',
  );
  expect(
    (await employee.api.listDocuments({ category: 'mine' })).items,
  ).toEqual([check]);
  await expectApiError(
    manager.api.deleteDocument({
      documentId: (await addTestDocument(employee)).id,
    }),
    'document_locked',
  );
});

test("a manager's own document is checked by another manager, once", async () => {
  const { org, manager } = await createFixture();
  const [second, third] = [
    await org.createManager({ name: 'Sam Roe' }),
    await org.createManager(),
  ];
  const input = {
    documentId: (await addTestDocument(manager)).id,
    expiresAt: null,
  };

  await expectApiError(
    manager.api.markDocumentChecked(input),
    'self_decision_denied',
  );
  await expectApiError(recordCheck(manager, manager), 'self_decision_denied');
  const document = await second.api.markDocumentChecked(input);
  expect(await second.api.markDocumentChecked(input)).toEqual(document);
  await expectApiError(
    third.api.markDocumentChecked(input),
    'already_decided',
    { deciderName: 'Sam Roe' },
  );
});

test('a reminder names what is outstanding and is sent at most once a day', async () => {
  const { org, manager, employee } = await createFixture();
  const admin = await org.createAdmin();
  const { id: policyId } = await issueTestPolicy(admin);
  const sendReminder = () =>
    manager.api.sendComplianceReminder({ userId: employee.id });

  await sendReminder();
  await expectApiError(sendReminder(), 'reminder_already_sent');
  expect(
    (await org.listNotifications(employee)).filter(
      ({ title }) => title === 'Reminder from Mo Khan',
    ),
  ).toMatchObject([
    {
      body: 'Please add current proof of your right to work and sign 1 document.',
    },
  ]);
  server.advanceMinutes(24 * 60);
  await sendReminder();
  await recordCheck(manager, employee);
  await admin.api.withdrawPolicy({ policyId });
  await expectApiError(sendReminder(), 'reminder_not_needed');
});

test("the number of a user's personal documents is limited", async () => {
  const { org, employee } = await createFixture();
  const documentsById = {
    ...Array(MAX_PERSONAL_DOCUMENT_COUNT).fill({ kind: 'other' }),
  };
  await org.db.complianceStatuses
    .doc(employee.id)
    .set({ id: employee.id, documentsById });
  await expectApiError(addTestDocument(employee), 'document_limit_reached', {
    maxCount: 100,
  });
});
