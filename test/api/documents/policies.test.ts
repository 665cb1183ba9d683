import { syncUserDocuments } from '@shiftlark/functions/documents/sync-user';
import { expect, test } from 'vitest';
import { expectApiError, server } from '../../support/api-test';
import { issueTestPolicy, signTestDocument } from '../../support/documents';

async function createFixture() {
  const org = await server.createOrg();
  const otherSite = await org.createSite();
  return {
    org,
    admin: await org.createAdmin(),
    amy: await org.createEmployee({ name: 'Amy Lee' }),
    ben: await org.createEmployee({
      name: 'Ben Cole',
      siteIds: [otherSite.id],
    }),
  };
}

async function listCopies({ api }) {
  return (await api.listDocuments({ category: 'contracts' })).items;
}

async function listTitles(user) {
  return (await listCopies(user)).map(({ title }) => title).sort();
}

test('a policy reaches the current staff of its site, or of every site', async () => {
  const { org, admin, amy, ben } = await createFixture();
  const leaver = await org.createEmployee({ employmentEndDate: '2027-01-10' });

  expect(
    (await issueTestPolicy(admin, { title: 'General' })).recipientCount,
  ).toBe(2);
  await issueTestPolicy(admin, { title: 'Local', siteId: org.site.id });
  expect(await Promise.all([amy, ben, leaver, admin].map(listTitles))).toEqual([
    ['General', 'Local'],
    ['General'],
    [],
    [],
  ]);
  await expectApiError(
    issueTestPolicy(admin, { siteId: 'unknown' }),
    'not_found',
  );
});

test('a repeated request completes an interrupted issue and notifies nobody twice', async () => {
  const { org, admin, amy } = await createFixture();
  const { id, file } = await issueTestPolicy(admin);
  const omittedUser = await org.createEmployee();

  await expectApiError(issueTestPolicy(admin, { id }), 'already_sent');
  expect(
    (await issueTestPolicy(admin, { id, uploadId: file.id })).recipientCount,
  ).toBe(3);
  for (const user of [amy, omittedUser]) {
    expect(await org.listNotifications(user)).toMatchObject([
      { title: 'New policy to sign', body: 'Fire safety policy' },
    ]);
  }
});

test('a later starter receives the policies, and a change of site updates them', async () => {
  const { org, admin, ben } = await createFixture();
  await issueTestPolicy(admin, { title: 'General' });
  await issueTestPolicy(admin, { title: 'First site', siteId: org.site.id });
  await issueTestPolicy(admin, {
    title: 'Second site',
    siteId: ben.siteIds[0],
  });
  const starter = await org.createEmployee();

  await syncUserDocuments(org.createContext(), starter);
  expect(await listTitles(starter)).toEqual(['First site', 'General']);
  await syncUserDocuments(org.createContext(), {
    ...starter,
    siteIds: ben.siteIds,
  });
  expect(await listTitles(starter)).toEqual(['General', 'Second site']);
});

test('deactivation keeps an unsigned copy', async () => {
  const { org, admin, amy } = await createFixture();
  await issueTestPolicy(admin);
  await syncUserDocuments(org.createContext(), {
    ...amy,
    status: 'deactivated',
  });
  expect(await listTitles(amy)).toEqual(['Fire safety policy']);
});

test('the admin sees who has signed', async () => {
  const { admin, amy } = await createFixture();
  const { id: policyId } = await issueTestPolicy(admin);
  await signTestDocument(amy, (await listCopies(amy))[0].id);
  async function listNames(status) {
    return (await admin.api.listPolicySignatures({ policyId, status })).items
      .map(({ userName }) => userName)
      .sort();
  }

  expect((await admin.api.listPolicies()).items).toMatchObject([
    { recipientCount: 2, signedCount: 1 },
  ]);
  expect(await listNames(undefined)).toEqual(['Amy Lee', 'Ben Cole']);
  expect(await listNames('signed')).toEqual(['Amy Lee']);
  expect(await listNames('unsigned')).toEqual(['Ben Cole']);
});

test('withdrawal deletes unsigned copies and keeps signed ones with their file', async () => {
  const { org, admin, amy, ben } = await createFixture();
  const { id: policyId } = await issueTestPolicy(admin);
  await signTestDocument(amy, (await listCopies(amy))[0].id);

  await admin.api.withdrawPolicy({ policyId });
  await syncUserDocuments(org.createContext(), ben);
  await server.runDueTasks();
  expect(await Promise.all([amy, ben].map(listTitles))).toEqual([
    ['Fire safety policy'],
    [],
  ]);
  const { fileUrl } = await admin.api.getPolicyFileUrl({ policyId });
  expect(server.fileStore.resolveReadUrl(fileUrl).contentType).toBe(
    'application/pdf',
  );
});
