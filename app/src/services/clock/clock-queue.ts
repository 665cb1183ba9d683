import { ApiError, type ApiClient } from '@shiftlark/api';
import {
  MAX_CLOCK_EVENTS_PER_REQUEST,
  type ClockEventPayload,
  type ClockStatus,
} from '@shiftlark/domain/clock';
import { fromEpochMs } from '@shiftlark/domain/time';
import { Mutex } from 'async-mutex';
import {
  applyServerResponse,
  EMPTY_CLOCK_DATA,
  type ClockData,
} from './clock-data';
import { createClockStore, type KeyValueStorage } from './clock-store';

/** An API client, and the user whose token it sends. */
export interface ClockSender {
  userId: string;
  api: Pick<ApiClient, 'sendClockEvents'>;
}

function createClockQueue(storage: KeyValueStorage, userId: string) {
  const { updateData, ...store } = createClockStore(storage, userId);
  const requestMutex = new Mutex();
  let waitingFlush: Promise<void> | null = null;

  async function sendQueuedEvents({ api }: ClockSender): Promise<void> {
    let { queuedEvents } = await store.loadData();
    while (queuedEvents.length > 0) {
      const events = queuedEvents.slice(0, MAX_CLOCK_EVENTS_PER_REQUEST);
      const { results, status } = await api.sendClockEvents({
        events,
        deviceTime: fromEpochMs(Date.now()),
      });
      ({ queuedEvents } = await updateData((data) =>
        applyServerResponse(data, status, results),
      ));
      if (events.every((event) => queuedEvents.includes(event))) {
        throw new ApiError(
          'internal',
          `The response answered none of ${events.length} clock events`,
        );
      }
    }
  }

  return {
    ...store,

    /** `createEvent` sees every earlier event. The promise resolves when the new one is on disk. */
    enqueueEvent: (createEvent: (data: ClockData) => ClockEventPayload) =>
      updateData((data) => ({
        ...data,
        queuedEvents: [...data.queuedEvents, createEvent(data)],
      })),

    applyStatus: (status: ClockStatus) =>
      updateData((data) => applyServerResponse(data, status)),

    /** Sends every queued event in order, one request at a time. It rejects if any remains. */
    async flushEvents(sender: ClockSender): Promise<void> {
      if (sender.userId !== userId)
        throw new Error(
          `sender.userId ${sender.userId} differs from the queue's ${userId}`,
        );
      // Calls made while a request is in flight share one further attempt.
      waitingFlush ??= requestMutex.runExclusive(() => {
        waitingFlush = null;
        return sendQueuedEvents(sender);
      });
      await waitingFlush;
    },

    /** Removes everything except the queued events. */
    clearCache: () =>
      updateData(({ queuedEvents }) => ({ ...EMPTY_CLOCK_DATA, queuedEvents })),
  };
}

export type ClockQueue = ReturnType<typeof createClockQueue>;

/** Returns a getter of the only queue per user; two instances would overwrite each other's events. */
export function createClockQueueRegistry(
  storage: KeyValueStorage,
): (userId: string) => ClockQueue {
  const queuesByUserId = new Map<string, ClockQueue>();
  return (userId) => {
    const queue =
      queuesByUserId.get(userId) ?? createClockQueue(storage, userId);
    queuesByUserId.set(userId, queue);
    return queue;
  };
}
