import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask, type TaskManagerTaskBody } from 'expo-task-manager';
import { androidOngoingNotification } from './android-ongoing-notification';
import { backgroundDelivery } from './background-delivery';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const notifications = jest.mocked(Notifications);

function getLastRequest() {
  return notifications.scheduleNotificationAsync.mock.lastCall?.[0];
}

beforeEach(() => void jest.resetAllMocks());

it('posts an ongoing Android notification and dismisses the same one', async () => {
  const subtitle = 'Started 09:00 · Finish 17:00';
  await androidOngoingNotification.showActivity({
    title: 'Clocked in',
    subtitle,
    timerStartAt: null,
  });
  await androidOngoingNotification.endActivity();
  expect(getLastRequest()?.content).toMatchObject({
    body: subtitle,
    sticky: true,
    sound: false,
  });
  expect(notifications.dismissNotificationAsync).toHaveBeenCalledWith(
    String(getLastRequest()?.identifier),
  );
});

describe('background delivery', () => {
  it('schedules the notification and the task, and cancels both', async () => {
    await backgroundDelivery.scheduleDelivery(2);
    await backgroundDelivery.cancelDelivery();
    expect(getLastRequest()?.content.title).toBe('2 clock times not sent yet');
    expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(
      String(getLastRequest()?.identifier),
    );
    expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(
      'clock-delivery',
    );
  });

  it('registers the task although the notification fails', async () => {
    notifications.scheduleNotificationAsync.mockRejectedValue(
      new Error('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE'),
    );
    await expect(backgroundDelivery.scheduleDelivery(1)).rejects.toThrow(
      'FAILED_TO_SCHEDULE',
    );
    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(
      'clock-delivery',
      { minimumInterval: 15 },
    );
  });

  it.each([
    ['Success', () => Promise.resolve()],
    ['Failed', () => Promise.reject(new Error('offline'))],
  ] as const)('reports %s to the system', async (resultName, deliverQueue) => {
    backgroundDelivery.defineDeliveryTask(deliverQueue);
    const [taskName, executeTask] = jest.mocked(defineTask).mock.lastCall ?? [];
    expect(taskName).toBe('clock-delivery');
    expect(await executeTask?.({} as TaskManagerTaskBody)).toBe(
      BackgroundTask.BackgroundTaskResult[resultName],
    );
  });
});
