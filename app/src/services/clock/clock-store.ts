import { ApiError } from '@shiftlark/api';
import { Mutex } from 'async-mutex';
import { createStore } from '../common/store';
import { EMPTY_CLOCK_DATA, type ClockData } from './clock-data';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

function parseClockData(text: string): ClockData | null {
  try {
    const data = JSON.parse(text) as ClockData;
    return data.formatVersion === EMPTY_CLOCK_DATA.formatVersion ? data : null;
  } catch {
    return null;
  }
}

function throwStorageError(error: unknown): never {
  throw new ApiError(
    'clock_storage_failed',
    `Clock storage failed: ${String(error)}`,
  );
}

/** Holds one user's `ClockData`. Subscribers see a change only after it is on disk. */
export function createClockStore(storage: KeyValueStorage, userId: string) {
  const key = `clock.queue.${userId}`;
  const mutex = new Mutex();
  const { getState, setState, subscribe } = createStore<ClockData | null>(null);

  function publishData(data: ClockData): ClockData {
    setState(data);
    return data;
  }

  async function readData(): Promise<ClockData> {
    const text = await storage.getItem(key);
    if (text === null) return EMPTY_CLOCK_DATA;
    const data = parseClockData(text);
    if (data) return data;
    // A corrupt value, or one in a later format, may contain events: it is copied before it is replaced.
    await storage.setItem(`${key}.unreadable.${Date.now()}`, text);
    return EMPTY_CLOCK_DATA;
  }

  /** Applies `transform` to the latest data. Calls are serialised; a failed one changes nothing. */
  function updateData(
    transform: (data: ClockData) => ClockData,
  ): Promise<ClockData> {
    return mutex.runExclusive(async () => {
      const data =
        getState() ?? publishData(await readData().catch(throwStorageError));
      const nextData = transform(data);
      if (nextData === data) return data;
      await storage
        .setItem(key, JSON.stringify(nextData))
        .catch(throwStorageError);
      return publishData(nextData);
    });
  }

  return {
    updateData,
    loadData: () => updateData((data) => data),
    /** Returns `null` until the data has been loaded. */
    getState,
    subscribe,
  };
}
