import { ApiError, REQUEST_TIMEOUT_MS } from '@shiftlark/api';
import type { User } from '@shiftlark/domain/org';
import {
  DEFAULT_PREFERENCES,
  type Preferences,
} from '@shiftlark/domain/settings';
import {
  doc,
  getDoc,
  setDoc,
  type Firestore,
  type FirestoreError,
} from 'firebase/firestore/lite';
import { applyTimeout } from '../common/timeout';

function getPreferencesReference(firestore: Firestore, user: User) {
  return doc(firestore, 'orgs', user.orgId, 'preferences', user.id);
}

function runFirestoreOperation<Result>(
  operation: Promise<Result>,
): Promise<Result> {
  const mappedOperation = operation.catch(({ code }: FirestoreError) => {
    // Firestore Lite reports a failed `fetch` as `unknown`.
    const isNetworkError = [
      'unknown',
      'unavailable',
      'auth/network-request-failed',
    ].includes(code);
    throw new ApiError(
      isNetworkError ? 'network_unreachable' : 'internal',
      `Firestore failed with code "${code}"`,
    );
  });
  return applyTimeout(mappedOperation, REQUEST_TIMEOUT_MS);
}

export async function fetchPreferences(
  firestore: Firestore,
  user: User,
): Promise<Preferences> {
  const snapshot = await runFirestoreOperation(
    getDoc(getPreferencesReference(firestore, user)),
  );
  return { ...DEFAULT_PREFERENCES, ...snapshot.data() };
}

export function savePreferences(
  firestore: Firestore,
  user: User,
  changes: Partial<Preferences>,
): Promise<void> {
  return runFirestoreOperation(
    setDoc(getPreferencesReference(firestore, user), changes, { merge: true }),
  );
}
