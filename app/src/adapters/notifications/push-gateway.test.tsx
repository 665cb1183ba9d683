import { beforeEach, expect, jest, test } from '@jest/globals';
import * as Notifications from 'expo-notifications';
import { createPushGateway } from './push-gateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({
    remove: jest.fn(),
  })),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ type: 'ios', data: 'a1b2' })),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const createNotification = (data) => ({ request: { content: { data } } });

beforeEach(() => jest.clearAllMocks());

test('register prompts once, and returns the raw token after permission is granted in Settings', async () => {
  const gateway = createPushGateway();
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await gateway.register()).toBeNull();

  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await gateway.register()).toEqual({
    platform: 'ios',
    deviceToken: 'a1b2',
  });
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('onOpen reports the launching notification and later ones, and clears each', () => {
  const handler = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: createNotification({ notificationId: 'launch' }),
  });
  createPushGateway().onOpen(handler);
  const [listener] =
    Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  listener({ notification: createNotification({ link: { screen: 'Clock' } }) });

  expect(handler.mock.calls).toEqual([
    [{ notificationId: 'launch' }],
    [{ link: { screen: 'Clock' } }],
  ]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
});

test.each([
  { data: { notificationId: 'n1' }, shouldAlert: true, expected: true },
  { data: { notificationId: 'n1' }, shouldAlert: false, expected: false },
  { data: { link: { screen: 'Clock' } }, shouldAlert: true, expected: false },
])(
  'foreground data $data with shouldAlert $shouldAlert is listed, with banner $expected',
  async ({ data, shouldAlert, expected }) => {
    createPushGateway().onReceive(() => ({ shouldAlert }));
    const [{ handleNotification }] =
      Notifications.setNotificationHandler.mock.lastCall;
    expect(await handleNotification(createNotification(data))).toMatchObject({
      shouldShowList: true,
      shouldShowBanner: expected,
    });
  },
);
