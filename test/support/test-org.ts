import { randomUUID } from 'node:crypto';
import { createApiClient } from '@shiftlark/api';
import {
  createFeatures,
  DEFAULT_ORG_SETTINGS,
  DEFAULT_SITE_RADIUS_M,
  DEFAULT_USER_PROFILE,
  requiresTwoStep,
} from '@shiftlark/domain/org';
import { addMinutes } from '@shiftlark/domain/time';
import { createOrgContext } from '@shiftlark/functions/context';
import { collections } from '@shiftlark/functions/db/collections/index';
import { listRecords } from '@shiftlark/functions/db/read';
import { createUser } from '@shiftlark/functions/org/accounts';
import { createOrg } from '@shiftlark/functions/org/create-org';
import { getServiceUrl } from '../../dev/runner/profile';
import { testProfile } from './profile';

const ORG_AGE_MIN = 365 * 24 * 60;

/** Calls a client method of the Auth emulator's REST API, such as `signInWithPassword`. */
export async function callAuthEmulator(method, body) {
  const response = await fetch(
    `${getServiceUrl(testProfile, 'auth')}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=emulator`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ ...body, returnSecureToken: true }),
    },
  );
  return response.json();
}

/** Creates an organisation with one site. Every feature is on except the two clock checks. */
export async function createTestOrg(
  { dependencies, functionsUrl },
  { features, ...settings } = {},
) {
  const id = `org-${randomUUID().slice(0, 8)}`;
  const createdAt = addMinutes(dependencies.getCurrentTime(), -ORG_AGE_MIN);
  const creationContext = await createOrg(
    { ...dependencies, getCurrentTime: () => createdAt },
    id,
    {
      ...DEFAULT_ORG_SETTINGS,
      name: 'Harbour Care',
      features: {
        ...createFeatures(true),
        locationCheckIn: false,
        plateClock: false,
        ...features,
      },
      ...settings,
    },
  );
  const { db, org } = creationContext;
  let userCount = 0;

  async function createSite(fields = {}) {
    const site = {
      id: randomUUID(),
      name: 'Harbour House',
      lat: 53.8,
      lng: -1.55,
      radiusM: DEFAULT_SITE_RADIUS_M,
      plateIds: [],
      updatedAt: createdAt,
      ...fields,
    };
    await db.sites.doc(site.id).set(site);
    return site;
  }
  const site = await createSite();

  function createClient(idToken) {
    return createApiClient({
      functionsUrl,
      orgId: id,
      getIdToken: async () => idToken,
    });
  }

  async function createTestUser(fields = {}) {
    const userNumber = ++userCount;
    const password = randomUUID();
    const profile = {
      ...DEFAULT_USER_PROFILE,
      name: `Worker ${userNumber}`,
      email: `user${userNumber}@${id}.example`,
      siteIds: [site.id],
      ...fields,
    };
    const user = await createUser(creationContext, profile, { password });
    const { idToken } = requiresTwoStep(user)
      ? await callAuthEmulator('signInWithCustomToken', {
          token: await dependencies.auth.createCustomToken(user.id, {
            twoStepVerified: true,
          }),
        })
      : await callAuthEmulator('signInWithPassword', {
          email: user.email,
          password,
        });
    return { ...user, password, idToken, api: createClient(idToken) };
  }

  return {
    ...org,
    db,
    site,
    createSite,
    createClient,
    createEmployee: createTestUser,
    createManager: (fields = {}) =>
      createTestUser({ role: 'manager', ...fields }),
    createAdmin: (fields = {}) =>
      createTestUser({ isAdmin: true, siteIds: [], ...fields }),
    createContext: (user = null) => ({
      ...createOrgContext(dependencies, org),
      user,
    }),
    listNotifications: (user) =>
      listRecords(db.notifications.where('userId', '==', user.id)),
    /** Returns every stored document by path, except rate limit counters. */
    async readAllData() {
      const names = Object.keys(collections).filter(
        (name) => name !== 'rateLimits',
      );
      const snapshots = await Promise.all(names.map((name) => db[name].get()));
      const documents = [
        await db.org.get(),
        ...snapshots.flatMap(({ docs }) => docs),
      ];
      return Object.fromEntries(
        documents.map((document) => [document.ref.path, document.data()]),
      );
    },
  };
}
