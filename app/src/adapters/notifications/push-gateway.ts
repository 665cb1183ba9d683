import { ANDROID_CHANNEL_ID } from '@shiftlark/domain/notifications';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  unregisterForNotificationsAsync,
  type Notification,
  type NotificationResponse,
} from 'expo-notifications';
import { Linking } from 'react-native';
import type { NotificationData, PushGateway } from './types';

function getNotificationData({ request }: Notification): NotificationData {
  return request.content.data ?? {};
}

export function createPushGateway(): PushGateway {
  let hasRequestedPermission = false;

  /** Android would prompt again on the foreground event that closing its prompt causes. */
  async function requestPermissionOnce(): Promise<boolean> {
    if (hasRequestedPermission) return (await getPermissionsAsync()).granted;
    hasRequestedPermission = true;
    // Android 13 shows its prompt only after a channel exists.
    await setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Updates and reminders',
      importance: AndroidImportance.HIGH,
    });
    return (await requestPermissionsAsync()).granted;
  }

  return {
    async register() {
      if (!(await requestPermissionOnce())) return null;
      const token = await getDevicePushTokenAsync();
      return {
        platform: token.type === 'ios' ? 'ios' : 'android',
        deviceToken: String(token.data),
      };
    },

    async unregister() {
      await Promise.all([
        dismissAllNotificationsAsync(),
        unregisterForNotificationsAsync(),
      ]);
    },

    openSettings: () => Linking.openSettings(),

    onReceive(handler) {
      setNotificationHandler({
        handleNotification(notification) {
          const data = getNotificationData(notification);
          const shouldAlert =
            data.notificationId !== undefined && handler(data).shouldAlert;
          // Android discards a notification without `shouldShowList`, the ongoing shift notification included.
          return Promise.resolve({
            shouldShowList: true,
            shouldShowBanner: shouldAlert,
            shouldPlaySound: shouldAlert,
            shouldSetBadge: false,
          });
        },
      });
      return () => setNotificationHandler(null);
    },

    onOpen(handler) {
      function handleResponse(response: NotificationResponse | null) {
        if (!response) return;
        clearLastNotificationResponse();
        handler(getNotificationData(response.notification));
      }
      const subscription =
        addNotificationResponseReceivedListener(handleResponse);
      handleResponse(getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
