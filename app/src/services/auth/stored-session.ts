import {
  ApiError,
  createApiClient,
  createTokenGetter,
  REQUEST_TIMEOUT_MS,
  type ApiClient,
} from '@shiftlark/api';
import type { Session } from '@shiftlark/domain/auth';
import type { Auth } from 'firebase/auth';
import type { AppDependencies } from '@/adapters/types';
import { applyTimeout } from '../common/timeout';
import { createVersionedStorage } from '../common/versioned-storage';

export interface SentCode {
  maskedEmail: string;
  sentAtMs: number;
}

/** The record that opens the app offline. The tokens are in secure storage. */
export interface StoredSession {
  orgId: string;
  userId: string;
  /** `null` until the first `getSession` succeeds. */
  session: Session | null;
  /** Set while the server requires a manager code. */
  twoStep: { sentCode: SentCode | null } | null;
}

export interface ActiveSession {
  session: Session;
  api: ApiClient;
}

export const sessionStorage = createVersionedStorage<StoredSession>({
  key: 'session',
  version: 1,
});

/** Returns the ID token of `userId`, and never that of a user who signed in later. */
export async function getUserToken(
  auth: Auth,
  userId: string,
  forceRefresh: boolean,
): Promise<string> {
  // Firebase resolves this only after a network request of its own.
  await applyTimeout(auth.authStateReady(), REQUEST_TIMEOUT_MS);
  if (auth.currentUser?.uid !== userId)
    throw new ApiError(
      'unauthenticated',
      'auth.currentUser differs from userId',
    );
  return createTokenGetter(auth.currentUser)(forceRefresh);
}

/** For code that runs without React. Failed requests of the returned client never sign the user out. */
export async function loadHeadlessSession({
  auth,
  functionsUrl,
}: AppDependencies): Promise<ActiveSession | null> {
  const stored = await sessionStorage.readValue();
  if (!stored?.session) return null;
  const getIdToken = (forceRefresh: boolean) =>
    getUserToken(auth, stored.userId, forceRefresh);
  return {
    session: stored.session,
    api: createApiClient({ orgId: stored.orgId, functionsUrl, getIdToken }),
  };
}
