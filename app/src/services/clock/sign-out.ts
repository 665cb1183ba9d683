import { formatCount } from '@shiftlark/domain/common';
import type { SignOutContext } from '../auth/sign-out-steps';
import { getClockQueue } from './get-clock-queue';

/** Tries to send the queue, and returns a warning for the user if events remain. */
export async function flushQueueBeforeSignOut({
  session,
  api,
}: SignOutContext): Promise<string | null> {
  const queue = getClockQueue(session.user.id);
  await Promise.allSettled([
    queue.flushEvents({ userId: session.user.id, api }),
  ]);
  const queuedCount = queue.getState()?.queuedEvents.length ?? 0;
  if (queuedCount === 0) return null;
  const pronoun = queuedCount === 1 ? 'it' : 'them';
  return `${formatCount(queuedCount, 'clock time')} couldn’t be sent. This phone will keep ${pronoun} and try again when you next sign in.`;
}

/** Queued events stay on the device until their user signs in again. */
export function clearClockSession({ session, adapters }: SignOutContext) {
  return Promise.allSettled([
    getClockQueue(session.user.id).clearCache(),
    adapters.liveActivityController.endActivity(),
    adapters.backgroundDelivery.cancelDelivery(),
  ]);
}
