import { randomUUID } from 'node:crypto';
import { DEFAULT_ORG_SETTINGS } from '@shiftlark/domain/org';
import { createOrgWithAdmin } from '@shiftlark/functions/org/create-org';
import { expect, test } from 'vitest';
import { expectApiError, server } from '../../support/api-test';
import { listMailTo } from '../../support/org';

function createOrgNamed(orgId, name, email) {
  return createOrgWithAdmin(
    server.dependencies,
    orgId,
    { ...DEFAULT_ORG_SETTINGS, name },
    { name: 'Pat Owen', email },
  );
}

test('repeating an interrupted creation invites the same admin', async () => {
  const orgId = randomUUID();
  const email = `${orgId}@bakery.example`;
  server.mailer.isAvailable = false;
  await expectApiError(
    createOrgNamed(orgId, 'Owen’s Bakery', email),
    'mail_unavailable',
  );
  server.mailer.isAvailable = true;

  const admin = await createOrgNamed(orgId, 'Owen’s Bakery', email);

  expect(admin).toMatchObject({ orgId, isAdmin: true, siteIds: [] });
  expect(listMailTo(server, email)).toHaveLength(1);
});

test('an existing organisation never gains an admin', async () => {
  const org = await server.createOrg();
  await org.createAdmin();
  const dataBefore = await org.readAllData();

  await expect(
    createOrgNamed(org.id, org.name, `${randomUUID()}@other.example`),
  ).rejects.toThrow('already exists');

  expect(await org.readAllData()).toEqual(dataBefore);
});
