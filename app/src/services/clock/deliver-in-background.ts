import { createApiClient, createTokenGetter } from '@shiftlark/api';
import type { Auth } from 'firebase/auth';
import type { ClockAdapters } from '@/adapters/clock/types';
import { getClockQueue } from './get-clock-queue';

/** Sends the signed-in user's queue without the React tree. It rejects if any event remains. */
export async function deliverClockQueueInBackground({
  auth,
  functionsUrl,
  adapters,
}: {
  auth: Auth;
  functionsUrl: string;
  adapters: Pick<ClockAdapters, 'backgroundDelivery'>;
}): Promise<void> {
  await auth.authStateReady();
  const authUser = auth.currentUser;
  if (!authUser) return;
  const { claims } = await authUser.getIdTokenResult();
  const api = createApiClient({
    orgId: String(claims.orgId),
    functionsUrl,
    getIdToken: createTokenGetter(authUser),
  });
  await getClockQueue(authUser.uid).flushEvents({ userId: authUser.uid, api });
  await adapters.backgroundDelivery.cancelDelivery();
}
