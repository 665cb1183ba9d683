import { expect, test } from 'vitest';
import { server } from '../../support/api-test';
import { addTestDocument } from '../../support/documents';

async function createFixture(expiresAt = '2027-03-01') {
  const org = await server.createOrg();
  const employee = await org.createEmployee();
  const { id: documentId } = await addTestDocument(employee, {
    kind: 'dbs',
    expiresAt,
  });
  async function listRemindersAt(instant) {
    server.setCurrentTime(instant);
    await server.runDueTasks();
    return (await org.listNotifications(employee)).map(({ body }) => body);
  }
  return { org, employee, documentId, listRemindersAt };
}

test('one reminder is created 30 days before expiry', async () => {
  const { listRemindersAt } = await createFixture();
  const expected = ['Your DBS check expires on 1 Mar 2027.'];
  expect(await listRemindersAt('2027-01-30T08:59:00Z')).toEqual([]);
  expect(await listRemindersAt('2027-01-30T09:00:00Z')).toEqual(expected);
  expect(await listRemindersAt('2027-03-05T09:00:00Z')).toEqual(expected);
});

test('a late run reports that the document has expired', async () => {
  const { listRemindersAt } = await createFixture();
  expect(await listRemindersAt('2027-03-02T09:00:00Z')).toEqual([
    'Your DBS check expired on 1 Mar 2027.',
  ]);
});

test.each([
  [
    'replaced',
    ({ employee }) =>
      addTestDocument(employee, { kind: 'dbs', expiresAt: '2030-03-01' }),
  ],
  [
    'deleted',
    ({ employee, documentId }) => employee.api.deleteDocument({ documentId }),
  ],
  [
    'owned by a leaver',
    ({ org, employee }) =>
      org.db.users.doc(employee.id).update({ employmentEndDate: '2027-01-20' }),
  ],
])('a document that is %s has no reminder', async (_name, applyChange) => {
  const fixture = await createFixture();
  await applyChange(fixture);
  expect(await fixture.listRemindersAt('2027-02-01T09:00:00Z')).toEqual([]);
});

test('the reminder follows the expiry that the manager confirms', async () => {
  const { org, documentId, listRemindersAt } = await createFixture();
  await (
    await org.createManager()
  ).api.markDocumentChecked({ documentId, expiresAt: '2027-06-01' });
  expect(await listRemindersAt('2027-02-01T09:00:00Z')).toEqual([]);
  expect(await listRemindersAt('2027-05-02T08:00:00Z')).toEqual([
    'Your DBS check expires on 1 Jun 2027.',
  ]);
});
