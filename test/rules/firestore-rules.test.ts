import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import { NOTIFICATION_CATEGORIES } from '@shiftlark/domain/notifications';
import {
  DEFAULT_PREFERENCES,
  SHIFT_REMINDER_LEAD_OPTIONS_MIN,
} from '@shiftlark/domain/settings';
import { collections } from '@shiftlark/functions/db/collections/index';
import { setLogLevel } from 'firebase/firestore';
import { afterAll, beforeAll, describe, test } from 'vitest';
import '../support/profile';

const employee = { role: 'employee', isAdmin: false, status: 'active' };
const USER_RECORDS = {
  owner: employee,
  colleague: employee,
  deactivated: { ...employee, status: 'deactivated' },
  manager: { ...employee, role: 'manager' },
  admin: { ...employee, isAdmin: true },
};
const SERVER_COLLECTION_NAMES = Object.keys(collections).filter(
  (name) => name !== 'preferences',
);

let environment, clients;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    const batch = firestore
      .batch()
      .set(firestore.doc('orgs/acme'), { features: { assistant: false } });
    for (const name of SERVER_COLLECTION_NAMES)
      batch.set(firestore.doc(`orgs/acme/${name}/owner`), { userId: 'owner' });
    for (const [id, record] of Object.entries(USER_RECORDS))
      batch.set(firestore.doc(`orgs/acme/users/${id}`), record);
    await batch
      .set(firestore.doc('orgs/other/users/outsider'), employee)
      .commit();
  });
  const createClient = (uid, claims) =>
    environment.authenticatedContext(uid, claims).firestore();
  clients = {
    owner: createClient('owner', { orgId: 'acme' }),
    colleague: createClient('colleague', { orgId: 'acme' }),
    manager: createClient('manager', {
      orgId: 'acme',
      role: 'manager',
      twoStepVerified: true,
    }),
    admin: createClient('admin', { orgId: 'acme', twoStepVerified: true }),
    otherOrg: createClient('outsider', { orgId: 'other' }),
    anonymous: environment.unauthenticatedContext().firestore(),
  };
});

afterAll(() => environment.cleanup());

async function assertNoAccess(reference) {
  await Promise.all(
    [
      reference.get(),
      reference.parent.get(),
      reference.set({ appearance: 'dark' }),
      reference.delete(),
    ].map(assertFails),
  );
}

describe('preferences', () => {
  const getPreferencesReference = (client, userId = 'owner') =>
    client.doc(`orgs/acme/preferences/${userId}`);

  test('the owner reads the document and writes every value that the domain allows', async () => {
    const reference = getPreferencesReference(clients.owner);
    await assertSucceeds(reference.get());
    await assertSucceeds(
      reference.set({ appearance: 'dark' }, { merge: true }),
    );
    await assertSucceeds(
      reference.set({
        ...DEFAULT_PREFERENCES,
        mutedCategories: [...NOTIFICATION_CATEGORIES],
      }),
    );
    for (const shiftReminderLeadMin of SHIFT_REMINDER_LEAD_OPTIONS_MIN) {
      await assertSucceeds(reference.update({ shiftReminderLeadMin }));
    }
  });

  test.each([
    { role: 'manager' },
    { features: { assistant: true } },
    { appearance: 'sepia' },
    { faceIdEnabled: 'yes' },
    { mutedCategories: ['unknown'] },
    { mutedCategories: 'rota' },
    { shiftReminderLeadMin: -1 },
  ])('the owner cannot write %j', async (fields) => {
    await assertFails(
      getPreferencesReference(clients.owner).set(fields, { merge: true }),
    );
  });

  test.each(['colleague', 'manager', 'admin', 'otherOrg', 'anonymous'])(
    '%s has no access',
    async (name) => {
      await assertNoAccess(getPreferencesReference(clients[name]));
    },
  );

  test.each(['manager', 'admin'])(
    '%s reaches their own document only after two-step',
    async (userId) => {
      await assertSucceeds(
        getPreferencesReference(clients[userId], userId).set(
          DEFAULT_PREFERENCES,
        ),
      );
      await assertNoAccess(
        getPreferencesReference(
          environment
            .authenticatedContext(userId, { orgId: 'acme' })
            .firestore(),
          userId,
        ),
      );
    },
  );

  test.each([
    ['deactivated', { orgId: 'acme' }],
    ['outsider', { orgId: 'other' }],
    ['owner', {}],
  ])(
    'user %s with claims %j has no access under their own uid',
    async (userId, claims) => {
      await assertNoAccess(
        getPreferencesReference(
          environment.authenticatedContext(userId, claims).firestore(),
          userId,
        ),
      );
    },
  );
});

describe.each([
  'owner',
  'colleague',
  'manager',
  'admin',
  'otherOrg',
  'anonymous',
])('%s', (name) => {
  test('cannot write a role or a feature flag', async () => {
    await assertFails(
      clients[name]
        .doc(`orgs/acme/users/${name}`)
        .set({ role: 'manager', isAdmin: true }, { merge: true }),
    );
    await assertFails(
      clients[name].doc('orgs/acme').update({ 'features.assistant': true }),
    );
    await assertNoAccess(clients[name].doc('orgs/acme'));
  });

  test('has no access to any collection that the server writes', async () => {
    await assertNoAccess(clients[name].doc('emailReservations/owner'));
    for (const collectionName of SERVER_COLLECTION_NAMES) {
      await assertNoAccess(
        clients[name].doc(`orgs/acme/${collectionName}/owner`),
      );
      await assertFails(
        clients[name]
          .collection(`orgs/acme/${collectionName}`)
          .add({ userId: name }),
      );
    }
  });
});
