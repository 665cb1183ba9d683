import { randomUUID } from 'node:crypto';
import { deliverPush } from '@shiftlark/functions/notifications/deliver-push';
import { expect, test } from 'vitest';
import { expectApiError, server } from '../../support/api-test';
import { createTestNotification } from '../../support/notifications';

const { listMessages, invalidTokens, failingTokens } = server.pushSender;

async function registerDevice(
  user,
  deviceToken = randomUUID(),
  platform = 'ios',
) {
  server.advanceMinutes(1);
  await user.api.registerPushDevice({ platform, deviceToken });
  return deviceToken;
}

async function createRegisteredUser() {
  const org = await server.createOrg();
  const user = await org.createEmployee();
  return { org, user, deviceToken: await registerDevice(user) };
}

async function notifyAndDeliver(org, user, content = {}) {
  const ids = {
    orgId: org.id,
    notificationId: await createTestNotification(org, user, content),
  };
  await deliverPush(server.dependencies, ids);
  return ids;
}

test('each device receives one push, however often the trigger fires', async () => {
  const { org, user, deviceToken } = await createRegisteredUser();
  const androidToken = await registerDevice(user, 'fcm:token_A-1', 'android');
  const ids = {
    orgId: org.id,
    notificationId: await createTestNotification(org, user),
  };
  await Promise.all([
    deliverPush(server.dependencies, ids),
    deliverPush(server.dependencies, ids),
  ]);
  await deliverPush(server.dependencies, ids);

  expect(listMessages(deviceToken)).toEqual([
    {
      platform: 'ios',
      deviceToken,
      title: 'Rota published',
      body: 'You have 3 shifts next week',
      sentAt: server.getCurrentTime(),
      data: {
        notificationId: ids.notificationId,
        userId: user.id,
        link: { screen: 'Rota' },
        areas: ['rota'],
      },
    },
  ]);
  expect(listMessages(androidToken)).toMatchObject([{ platform: 'android' }]);
});

test('a muted category is listed in the app and not pushed', async () => {
  const { org, user, deviceToken } = await createRegisteredUser();
  await org.db.preferences.doc(user.id).set({ mutedCategories: ['rota'] });
  await notifyAndDeliver(org, user);
  await notifyAndDeliver(org, user, {
    category: 'leave',
    title: 'Leave approved',
  });
  expect(listMessages(deviceToken)).toMatchObject([
    { title: 'Leave approved' },
  ]);
  expect(await org.listNotifications(user)).toHaveLength(2);
});

test.each(['the same', 'another'])(
  'a device that signs in to %s organisation receives only its new user’s pushes',
  async (target) => {
    const { org, user, deviceToken } = await createRegisteredUser();
    const nextOrg = target === 'another' ? await server.createOrg() : org;
    const nextUser = await nextOrg.createEmployee();
    await registerDevice(nextUser, deviceToken);

    await notifyAndDeliver(org, user);
    await user.api.unregisterPushDevice({ deviceToken });
    await notifyAndDeliver(nextOrg, nextUser);
    expect(listMessages(deviceToken)).toMatchObject([
      { data: { userId: nextUser.id } },
    ]);
  },
);

test('nothing is pushed after sign-out or deactivation', async () => {
  const { org, user, deviceToken } = await createRegisteredUser();
  await user.api.unregisterPushDevice({ deviceToken });
  await notifyAndDeliver(org, user);
  await registerDevice(user, deviceToken);
  await org.db.users.doc(user.id).update({ status: 'deactivated' });
  await notifyAndDeliver(org, user);
  expect(listMessages(deviceToken)).toEqual([]);
});

test('an invalid token is deleted; a failing one is kept and blocks no other device', async () => {
  const { org, user, deviceToken } = await createRegisteredUser();
  const failingToken = await registerDevice(user);
  failingTokens.add(failingToken);
  invalidTokens.add(await registerDevice(user));
  await notifyAndDeliver(org, user);

  expect(listMessages(deviceToken)).toHaveLength(1);
  const { docs } = await org.db.pushDevices.orderBy('registeredAt').get();
  expect(docs.map((device) => device.get('deviceToken'))).toEqual([
    deviceToken,
    failingToken,
  ]);
});

test('a token with URL syntax is refused', async () => {
  const { user } = await createRegisteredUser();
  await expectApiError(registerDevice(user, 'abc/def?x'), 'invalid_input', {
    field: 'deviceToken',
  });
});
