import { getStaleAreas } from '@shiftlark/domain/notifications';
import { Timestamp } from 'firebase-admin/firestore';
import { expect, test } from 'vitest';
import { expectApiError, server } from '../../support/api-test';
import { publishTestChange } from '../../support/notifications';

const MS_PER_HOUR = 3_600_000;

async function createPollingUser() {
  const org = await server.createOrg();
  const user = await org.createEmployee();
  return { org, user, cursor: (await user.api.listChanges()).cursor };
}

function storeBackdatedChange(org, ageMs) {
  return org.db.changes.add({
    audienceKeys: ['org'],
    areas: ['rota'],
    committedAt: Timestamp.fromMillis(Date.now() - ageMs),
  });
}

test('a poll returns each change of the caller’s audiences once', async () => {
  const { org, user, cursor } = await createPollingUser();
  await publishTestChange(org, ['leave'], { userIds: [user.id] });
  await publishTestChange(org, ['rota', 'leave'], { siteIds: [org.site.id] });
  await publishTestChange(org, ['auth'], { isOrgWide: true });
  await publishTestChange(org, ['approvals'], {
    managerSiteIds: [org.site.id],
    siteIds: ['other-site'],
    userIds: ['other-user'],
  });

  const batch = await user.api.listChanges({ cursor });
  expect(batch.areas.sort()).toEqual(['auth', 'leave', 'rota']);
  expect(await user.api.listChanges({ cursor: batch.cursor })).toMatchObject({
    areas: [],
    omittedChangeAgeMs: null,
  });
});

test('an idle poll is 3 reads, with or without a cursor', async () => {
  const { org, user } = await createPollingUser();
  await Promise.all(
    [1, 2, 3].map((hourCount) =>
      storeBackdatedChange(org, hourCount * MS_PER_HOUR),
    ),
  );
  const first = await server.countOperations(() => user.api.listChanges());
  const second = await server.countOperations(() =>
    user.api.listChanges({ cursor: first.result.cursor }),
  );
  expect([first.readCount, second.readCount]).toEqual([3, 3]);
});

test('the first poll invalidates the cache only if something changed after launch', async () => {
  const { org, user } = await createPollingUser();
  await storeBackdatedChange(org, MS_PER_HOUR);
  const launchedAtMs = Date.now();
  expect(
    getStaleAreas(await user.api.listChanges(), Date.now() - launchedAtMs),
  ).toEqual([]);
  await publishTestChange(org, ['leave'], { userIds: [user.id] });
  expect(
    getStaleAreas(await user.api.listChanges(), Date.now() - launchedAtMs),
  ).toBe('all');
});

test('a change that becomes visible after a poll is returned, although its timestamp precedes the cursor', async () => {
  const { org, user, cursor } = await createPollingUser();
  await storeBackdatedChange(org, 5000);
  expect((await user.api.listChanges({ cursor })).areas).toEqual(['rota']);
});

test('everything is stale after longer than the feed’s retention, with or without a cursor', async () => {
  const { user } = await createPollingUser();
  const ageMs = 25 * MS_PER_HOUR;
  expect(
    getStaleAreas(
      await user.api.listChanges({
        cursor: String((Date.now() - ageMs) * 1000),
      }),
      ageMs,
    ),
  ).toBe('all');
  expect(getStaleAreas(await user.api.listChanges(), ageMs)).toBe('all');
});

test('a backlog has bounded reads and makes everything stale', async () => {
  const { org, user, cursor } = await createPollingUser();
  await publishTestChange(org, ['rota'], { isOrgWide: true }, 80);
  const { result, readCount } = await server.countOperations(() =>
    user.api.listChanges({ cursor }),
  );
  expect([getStaleAreas(result, 0), readCount]).toEqual(['all', 52]);
});

test('a malformed cursor is refused', async () => {
  const { user } = await createPollingUser();
  await expectApiError(
    user.api.listChanges({ cursor: '1e99' }),
    'invalid_input',
    { field: 'cursor' },
  );
});
