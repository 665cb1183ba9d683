import AsyncStorage from '@react-native-async-storage/async-storage';
import { MS_PER_MINUTE } from '@shiftlark/domain/time';
import { Mutex } from 'async-mutex';
import {
  startActivity,
  stopActivity,
  updateActivity,
  type LiveActivityState,
} from 'expo-live-activity';
import type { LiveActivityContent, LiveActivityController } from './types';

/** The library cannot list activities, so the id is persisted across app restarts. */
const STORAGE_KEY = 'clock.liveActivity.v1';

/**
 * iOS ends an activity 8 h after its start and then ignores updates without an
 * error. Replacing one of this age restarts that limit whenever the app is used.
 */
const REPLACEMENT_AGE_MS = 10 * MS_PER_MINUTE;

interface StoredActivity {
  id: string;
  startedAtMs: number;
}

const mutex = new Mutex();

async function readStoredActivity(): Promise<StoredActivity | null> {
  return JSON.parse(
    (await AsyncStorage.getItem(STORAGE_KEY)) ?? 'null',
  ) as StoredActivity | null;
}

function toActivityState({
  title,
  subtitle,
  timerStartAt,
}: LiveActivityContent): LiveActivityState {
  return {
    title,
    subtitle,
    dynamicIslandImageName: 'mark',
    ...(timerStartAt && {
      progressBar: { elapsedTimer: { startDate: Date.parse(timerStartAt) } },
    }),
  };
}

/** Returns false if `operation` throws, which it does for an activity that the user or iOS dismissed. */
function tryActivityOperation(operation: () => void): boolean {
  try {
    operation();
    return true;
  } catch {
    return false;
  }
}

function dismissActivity(id: string): void {
  tryActivityOperation(() => stopActivity(id, { title: 'Shiftlark' }));
}

async function showActivity(state: LiveActivityState): Promise<void> {
  const previous = await readStoredActivity();
  const isUpdated =
    previous !== null &&
    tryActivityOperation(() => updateActivity(previous.id, state));
  if (isUpdated && Date.now() - previous.startedAtMs < REPLACEMENT_AGE_MS)
    return;

  // startActivity throws in the background, so the previous activity is dismissed only afterwards.
  const id = startActivity(state, { deepLinkUrl: 'clock' });
  if (!id) return;
  try {
    await AsyncStorage.setItem(
      STORAGE_KEY,
      JSON.stringify({ id, startedAtMs: Date.now() } satisfies StoredActivity),
    );
  } catch (error) {
    dismissActivity(id);
    throw error;
  }
  if (previous) dismissActivity(previous.id);
}

async function endActivity(): Promise<void> {
  const activity = await readStoredActivity();
  if (!activity) return;
  dismissActivity(activity.id);
  await AsyncStorage.removeItem(STORAGE_KEY);
}

export const iosLiveActivity: LiveActivityController = {
  showActivity: (content) =>
    mutex.runExclusive(() => showActivity(toActivityState(content))),
  endActivity: () => mutex.runExclusive(endActivity),
};
