import { formatCount } from '@shiftlark/domain/common';
import { Mutex } from 'async-mutex';
import {
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import {
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
} from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { CLOCK_NOTIFICATION_DATA } from './notification-data';
import type { BackgroundDelivery } from './types';

const TASK_NAME = 'clock-delivery';
const TASK_INTERVAL_MINUTES = 15;
const NOTIFICATION_ID = 'clock-unsent';
/** Longer than the request timeout, so that a request in flight can cancel the notification. */
const NOTIFICATION_DELAY_SECONDS = 60;

const mutex = new Mutex();

export const backgroundDelivery: BackgroundDelivery = {
  defineDeliveryTask(deliverQueue) {
    defineTask(TASK_NAME, () =>
      deliverQueue().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
  },
  scheduleDelivery: (queuedCount) =>
    mutex.runExclusive(async () => {
      await Promise.all([
        registerTaskAsync(TASK_NAME, {
          minimumInterval: TASK_INTERVAL_MINUTES,
        }),
        scheduleNotificationAsync({
          identifier: NOTIFICATION_ID,
          content: {
            title: `${formatCount(queuedCount, 'clock time')} not sent yet`,
            body: 'Saved on this phone. Open Shiftlark when you have signal.',
            data: CLOCK_NOTIFICATION_DATA,
          },
          trigger: {
            type: SchedulableTriggerInputTypes.TIME_INTERVAL,
            seconds: NOTIFICATION_DELAY_SECONDS,
          },
        }),
      ]);
    }),
  cancelDelivery: () =>
    mutex.runExclusive(async () => {
      await cancelScheduledNotificationAsync(NOTIFICATION_ID);
      await dismissNotificationAsync(NOTIFICATION_ID);
      // Last, because unregistering from inside the task can end it.
      await unregisterTaskAsync(TASK_NAME);
    }),
};
