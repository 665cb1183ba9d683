import { setTimeout } from 'node:timers/promises';
import { createAuthClient } from '@shiftlark/api';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { expect, test, vi } from 'vitest';
import { DEV_FIREBASE_OPTIONS } from '../../../dev/gateway-contract';
import { expectApiError, server } from '../../support/api-test';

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
  // Revocation has a resolution of 1 s, so the update must be in a later second than the reauthentication.
  const getIdToken = authUser.getIdToken.bind(authUser);
  const tokenSpy = vi
    .spyOn(authUser, 'getIdToken')
    .mockImplementation(() => setTimeout(1050).then(getIdToken));

  await authClient.changePassword(password, `${password} changed`);
  tokenSpy.mockRestore();

  const session = await org
    .createClient(await authUser.getIdToken())
    .getSession();
  expect(session.user.email).toBe(email);
  await expectApiError(otherDeviceApi.getSession(), 'unauthenticated');
});
