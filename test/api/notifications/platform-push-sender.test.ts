import { generateKeyPairSync, verify } from 'node:crypto';
import { Agent } from 'node:https';
import { connect } from 'node:tls';
import { createPlatformPushSender } from '@shiftlark/functions/adapters/platform-push-sender';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getMessaging } from 'firebase-admin/messaging';
import { afterAll, describe, expect, test } from 'vitest';
import { startHttpsStub, STUB_HOST } from '../../support/https-stub';

const stub = await startHttpsStub();
const { privateKey, publicKey } = generateKeyPairSync('ec', {
  namedCurve: 'P-256',
});
const apns = {
  url: `https://${STUB_HOST}:${stub.port}`,
  ca: [stub.certificate],
  key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  keyId: 'KEY1234567',
  teamId: 'TEAM123456',
  bundleId: 'example.shiftlark',
};

// The SDK's FCM host is fixed, so this agent opens every connection to the stub instead.
const httpAgent = new Agent();
httpAgent.createConnection = () =>
  connect({ host: STUB_HOST, port: stub.port, ca: stub.certificate });
const app = initializeApp(
  {
    projectId: 'demo-push',
    httpAgent,
    credential: {
      getAccessToken: async () => ({
        access_token: 'stub-token',
        expires_in: 3600,
      }),
    },
  },
  'push',
);
const sender = createPlatformPushSender({ apns, fcm: getMessaging(app) });

const data = {
  notificationId: 'n1',
  userId: 'u1',
  link: { screen: 'Thread', params: { threadId: 't1' } },
  areas: ['messages'],
};
const createMessage = (platform) => ({
  platform,
  deviceToken: 'a1b2c3',
  sentAt: '2027-01-11T09:00:00.000Z',
  title: 'Siân Pritchard',
  body: 'Sent you a message',
  data,
});

afterAll(async () => {
  stub.stopServer();
  await deleteApp(app);
});

describe('APNs', () => {
  const sendPush = () => sender.sendPush(createMessage('ios'));

  test('sends a signed alert with the custom data under `body`', async () => {
    stub.setResponse(200);
    expect(await sendPush()).toBe('sent');

    const { path, headers, body } = stub.requests.at(-1);
    expect(path).toBe('/3/device/a1b2c3');
    expect(headers).toMatchObject({
      'apns-topic': 'example.shiftlark',
      'apns-push-type': 'alert',
      'apns-collapse-id': 'n1',
      'apns-expiration': String(Date.parse('2027-01-12T09:00:00Z') / 1000),
    });
    expect(body).toEqual({
      aps: {
        alert: { title: 'Siân Pritchard', body: 'Sent you a message' },
        sound: 'default',
      },
      body: data,
    });

    const [header, claims, signature] = headers.authorization
      .replace('bearer ', '')
      .split('.');
    const decodeSegment = (segment) =>
      JSON.parse(Buffer.from(segment, 'base64url').toString());
    expect({
      ...decodeSegment(header),
      ...decodeSegment(claims),
    }).toMatchObject({ alg: 'ES256', kid: apns.keyId, iss: apns.teamId });
    expect(
      verify(
        'sha256',
        Buffer.from(`${header}.${claims}`),
        { key: publicKey, dsaEncoding: 'ieee-p1363' },
        Buffer.from(signature, 'base64url'),
      ),
    ).toBe(true);
  });

  test.each([
    [410, 'Unregistered'],
    [410, 'ExpiredToken'],
    [400, 'BadDeviceToken'],
  ])('%i %s is an invalid token', async (status, reason) => {
    stub.setResponse(status, { reason });
    expect(await sendPush()).toBe('invalid_token');
  });

  test.each([
    [403, 'InvalidProviderToken'],
    [400, 'DeviceTokenNotForTopic'],
    [503, 'ServiceUnavailable'],
  ])('%i %s rejects', async (status, reason) => {
    stub.setResponse(status, { reason });
    await expect(sendPush()).rejects.toThrow(reason);
  });

  test('a malformed key rejects on send, not on construction', async () => {
    const misconfiguredSender = createPlatformPushSender({
      apns: { ...apns, key: '-----BEGIN PRIVATE KEY-----' },
      fcm: null,
    });
    await expect(
      misconfiguredSender.sendPush(createMessage('ios')),
    ).rejects.toThrow('token');
  });
});

describe('FCM', () => {
  const sendPush = () => sender.sendPush(createMessage('android'));
  const setErrorResponse = (code, errorCode, message) =>
    stub.setResponse(code, {
      error: {
        code,
        message,
        details: [
          {
            '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError',
            errorCode,
          },
        ],
      },
    });

  test('sends a high-priority data message with the keys that expo-notifications reads', async () => {
    stub.setResponse(200, { name: 'projects/demo-push/messages/1' });
    expect(await sendPush()).toBe('sent');

    const { path, headers, body } = stub.requests.at(-1);
    expect([path, headers.authorization]).toEqual([
      '/v1/projects/demo-push/messages:send',
      'Bearer stub-token',
    ]);
    expect(body.message).toEqual({
      token: 'a1b2c3',
      android: { priority: 'high', ttl: '86400s' },
      data: {
        title: 'Siân Pritchard',
        message: 'Sent you a message',
        channelId: 'default',
        body: JSON.stringify(data),
      },
    });
  });

  test.each([
    [404, 'UNREGISTERED', 'Requested entity was not found.'],
    [
      400,
      'INVALID_ARGUMENT',
      'The registration token is not a valid FCM registration token',
    ],
  ])('%i %s is an invalid token', async (code, errorCode, message) => {
    setErrorResponse(code, errorCode, message);
    expect(await sendPush()).toBe('invalid_token');
  });

  test.each([
    [400, 'INVALID_ARGUMENT', 'Message is too big'],
    [429, 'QUOTA_EXCEEDED', 'Quota exceeded'],
  ])('%i %s (%s) rejects', async (code, errorCode, message) => {
    setErrorResponse(code, errorCode, message);
    await expect(sendPush()).rejects.toThrow(message);
  });
});

test.each(['ios', 'android'])(
  'platform %s without credentials is not_configured',
  async (platform) => {
    expect(
      await createPlatformPushSender({ apns: null, fcm: null }).sendPush(
        createMessage(platform),
      ),
    ).toBe('not_configured');
  },
);
