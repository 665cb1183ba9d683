import { beforeEach, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as LiveActivity from 'expo-live-activity';
import { iosLiveActivity } from './ios-live-activity';

jest.mock('expo-live-activity');
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);

const library = jest.mocked(LiveActivity);
const activities = new Map<string, LiveActivity.LiveActivityState>();
const working = {
  title: 'Clocked in',
  subtitle: 'Finish 21:00',
  timerStartAt: '2027-01-11T09:00:00.000Z',
};
const onBreak = { ...working, title: 'On break', timerStartAt: null };

function assertActivityExists(id: string) {
  if (!activities.has(id)) throw new Error('ActivityNotFoundException');
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse(working.timerStartAt) });
  await AsyncStorage.clear();
  activities.clear();
  let startCount = 0;
  library.startActivity.mockImplementation((state) => {
    activities.set(`activity-${++startCount}`, state);
    return `activity-${startCount}`;
  });
  library.updateActivity.mockImplementation((id, state) => {
    assertActivityExists(id);
    activities.set(id, state);
  });
  library.stopActivity.mockImplementation((id) => {
    assertActivityExists(id);
    activities.delete(id);
  });
  await iosLiveActivity.showActivity(working);
});

it('counts up from timerStartAt, and shows no timer during a break', async () => {
  expect(activities.get('activity-1')?.progressBar).toEqual({
    elapsedTimer: { startDate: Date.parse(working.timerStartAt) },
  });
  await iosLiveActivity.showActivity(onBreak);
  expect([...activities.keys()]).toEqual(['activity-1']);
  expect(activities.get('activity-1')).not.toHaveProperty('progressBar');
});

it('replaces an old activity, which restarts the 8 h limit', async () => {
  jest.advanceTimersByTime(7 * 3_600_000);
  await iosLiveActivity.showActivity(working);
  expect([...activities.keys()]).toEqual(['activity-2']);
});

it('starts one activity for concurrent calls after a dismissal', async () => {
  activities.clear();
  await Promise.all([
    iosLiveActivity.showActivity(working),
    iosLiveActivity.showActivity(working),
  ]);
  expect([...activities.keys()]).toEqual(['activity-2']);
});

it('keeps and updates the old activity if a new one cannot start', async () => {
  jest.advanceTimersByTime(3_600_000);
  library.startActivity.mockImplementation(() => {
    throw new Error('LiveActivitiesNotEnabledException');
  });
  await expect(iosLiveActivity.showActivity(onBreak)).rejects.toThrow(
    'NotEnabled',
  );
  expect(activities.get('activity-1')?.title).toBe('On break');
});

it('stops an activity whose id cannot be stored', async () => {
  activities.clear();
  jest
    .mocked(AsyncStorage.setItem)
    .mockRejectedValueOnce(new Error('Disk full'));
  await expect(iosLiveActivity.showActivity(working)).rejects.toThrow(
    'Disk full',
  );
  expect(activities.size).toBe(0);
});

it.each([false, true])(
  'ends the activity by its stored id; isDismissed is %s',
  async (isDismissed) => {
    if (isDismissed) activities.clear();
    await iosLiveActivity.endActivity();
    expect(activities.size).toBe(0);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  },
);
