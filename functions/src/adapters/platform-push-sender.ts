import apn from '@parse/node-apn';
import { ANDROID_CHANNEL_ID } from '@shiftlark/domain/notifications';
import type { Messaging } from 'firebase-admin/messaging';
import type { PushMessage, PushResult, PushSender } from './push-sender';

export interface ApnsSettings {
  /** The production or sandbox origin of APNs, matching the app's signing. */
  url: string;
  /** The contents of the .p8 signing key. */
  key: string;
  keyId: string;
  teamId: string;
  bundleId: string;
  /** PEM certificates that replace Node's trusted roots. */
  ca?: string[];
}

type SendPush = PushSender['sendPush'];

/** A device that stays offline for longer reads the in-app notification instead. */
const TIME_TO_LIVE_MS = 24 * 3_600_000;
const APNS_UNREGISTERED_STATUS = 410;

function createApnsTransport({
  url,
  bundleId,
  ca,
  ...token
}: ApnsSettings): SendPush {
  const { hostname, port } = new URL(url);
  // Created on first use, so that a malformed key fails push delivery and not every request.
  let provider: apn.Provider | undefined;

  return async ({ deviceToken, title, body, data, sentAt }) => {
    provider ??= new apn.Provider({
      token,
      ca,
      address: hostname,
      port: Number(port) || 443,
    });
    const notification = new apn.Notification({
      topic: bundleId,
      pushType: 'alert',
      collapseId: data.notificationId,
      expiry: Math.floor((Date.parse(sentAt) + TIME_TO_LIVE_MS) / 1000),
      alert: { title, body },
      sound: 'default',
      // expo-notifications reads custom data from the payload's top-level `body`.
      payload: { body: data },
    });
    const [failure] = (await provider.send(notification, deviceToken)).failed;
    if (!failure) return 'sent';
    const reason = failure.response?.reason;
    if (
      Number(failure.status) === APNS_UNREGISTERED_STATUS ||
      reason === 'BadDeviceToken'
    )
      return 'invalid_token';
    throw new Error(
      `APNs request failed with status ${failure.status} and reason ${reason ?? failure.error?.message}`,
    );
  };
}

async function sendFcmMessage(
  messaging: Messaging,
  { deviceToken, title, body, data }: PushMessage,
): Promise<PushResult> {
  try {
    await messaging.send({
      token: deviceToken,
      android: { priority: 'high', ttl: TIME_TO_LIVE_MS },
      // expo-notifications builds the notification from these data keys.
      data: {
        title,
        message: body,
        channelId: ANDROID_CHANNEL_ID,
        body: JSON.stringify(data),
      },
    });
    return 'sent';
  } catch (error) {
    const { code, message = '' } = error as { code?: string; message?: string };
    const isMalformedToken =
      code === 'messaging/invalid-argument' &&
      message.includes('registration token');
    if (
      code === 'messaging/registration-token-not-registered' ||
      isMalformedToken
    )
      return 'invalid_token';
    throw error;
  }
}

/** Sends straight to APNs and FCM. A platform whose setting is `null` gets in-app notifications only. */
export function createPlatformPushSender({
  apns,
  fcm,
}: {
  apns: ApnsSettings | null;
  fcm: Messaging | null;
}): PushSender {
  const transports = {
    ios: apns && createApnsTransport(apns),
    android: fcm && ((message: PushMessage) => sendFcmMessage(fcm, message)),
  };
  return {
    sendPush: async (message) =>
      (await transports[message.platform]?.(message)) ?? 'not_configured',
  };
}
