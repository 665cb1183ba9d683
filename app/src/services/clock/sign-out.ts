import type { ClockAdapters } from '@/adapters/clock/types';
import type { ClockSender } from './clock-queue';
import { getClockQueue } from './get-clock-queue';

/** Tries to send the queue and returns the number of events that remain. It never rejects. */
export async function flushClockQueueBeforeSignOut(
  sender: ClockSender,
): Promise<number> {
  const queue = getClockQueue(sender.userId);
  await Promise.allSettled([queue.flushEvents(sender)]);
  return queue.getSnapshot()?.queuedEvents.length ?? 0;
}

/** Queued events stay on the device until `userId` signs in again. It never rejects. */
export async function clearClockData(
  userId: string,
  adapters: Pick<
    ClockAdapters,
    'liveActivityController' | 'backgroundDelivery'
  >,
): Promise<void> {
  await Promise.allSettled([
    getClockQueue(userId).clearCache(),
    adapters.liveActivityController.endActivity(),
    adapters.backgroundDelivery.cancelDelivery(),
  ]);
}
