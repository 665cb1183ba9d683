import { Mutex } from 'async-mutex';
import {
  AndroidImportance,
  dismissNotificationAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { CLOCK_NOTIFICATION_DATA } from './notification-data';
import type { LiveActivityContent, LiveActivityController } from './types';

/** Identifies the notification and its channel. */
const IDENTIFIER = 'clock-on-shift';

const mutex = new Mutex();

async function presentNotification({
  title,
  subtitle,
}: LiveActivityContent): Promise<void> {
  await setNotificationChannelAsync(IDENTIFIER, {
    name: 'On shift',
    importance: AndroidImportance.LOW,
    showBadge: false,
  });
  await scheduleNotificationAsync({
    identifier: IDENTIFIER,
    content: {
      title,
      body: subtitle,
      data: CLOCK_NOTIFICATION_DATA,
      sticky: true,
      autoDismiss: false,
      sound: false,
    },
    trigger: { channelId: IDENTIFIER },
  });
}

export const androidOngoingNotification: LiveActivityController = {
  showActivity: (content) =>
    mutex.runExclusive(() => presentNotification(content)),
  endActivity: () =>
    mutex.runExclusive(() => dismissNotificationAsync(IDENTIFIER)),
};
