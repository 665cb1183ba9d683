import type { AppDependencies } from '@/adapters/types';
import { loadHeadlessSession } from '../auth/stored-session';
import { getClockQueue } from './get-clock-queue';

/** Sends the signed-in user's queue without the React tree. It rejects if any event remains. */
export async function deliverQueueInBackground(
  dependencies: AppDependencies,
): Promise<void> {
  const activeSession = await loadHeadlessSession(dependencies);
  if (activeSession) {
    const userId = activeSession.session.user.id;
    await getClockQueue(userId).flushEvents({ userId, api: activeSession.api });
  }
  await dependencies.adapters.backgroundDelivery.cancelDelivery();
}
