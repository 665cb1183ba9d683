import { setTimeout } from 'node:timers/promises';
import { createAuthClient } from '@shiftlark/api';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { expect, test, vi } from 'vitest';
import { DEV_FIREBASE_OPTIONS } from '../../../dev/gateway-contract';
import { expectApiError, server } from '../../support/api-test';

// Revocation has a resolution of 1 s, so the update must be in a later second than the reauthentication.
vi.mock('firebase/auth', async (importOriginal) => {
  const original = await importOriginal();
  return {
    ...original,
    updatePassword: (user, password) =>
      setTimeout(1100).then(() => original.updatePassword(user, password)),
  };
});

test('a password change keeps this session and revokes the others', async () => {
  const org = await server.createOrg();
  const { email, password, api: otherDeviceApi } = await org.createEmployee();
  const auth = initializeAuth(initializeApp(DEV_FIREBASE_OPTIONS));
  connectAuthEmulator(
    auth,
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`,
    { disableWarnings: true },
  );
  const authClient = createAuthClient({
    auth,
    functionsUrl: server.functionsUrl,
  });
  const { authUser } = await authClient.signIn({
    orgCode: org.id,
    email,
    password,
  });

  await authClient.changePassword(password, `${password} changed`);

  const session = await org
    .createClient(await authUser.getIdToken())
    .getSession();
  expect(session.user.email).toBe(email);
  await expectApiError(otherDeviceApi.getSession(), 'unauthenticated');
});
