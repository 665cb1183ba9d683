import { MS_PER_MINUTE } from '@shiftlark/domain/time';
import type {
  AuthAdapters,
  AuthenticationResult,
  BiometricKind,
} from '@/adapters/auth/types';
import { createStore } from '../common/store';

export const LOCK_TIMEOUT_MIN = 5;
export const MAX_UNLOCK_FAILURE_COUNT = 3;

/** The value is the id of the user who enabled the lock. */
const LOCK_SETTING_KEY = 'lock.v1';

export interface LockState {
  status: 'restoring' | 'enrolment' | 'locked' | 'unlocked';
  isEnabled: boolean;
  /** `null` if the device has no enrolled biometrics. */
  biometricKind: BiometricKind | null;
  failureCount: number;
}

export function removeLockSetting({
  secureStorage,
}: AuthAdapters): Promise<void> {
  return secureStorage.removeItem(LOCK_SETTING_KEY);
}

export function createLockService(adapters: AuthAdapters, userId: string) {
  const { secureStorage, biometricAuthenticator } = adapters;
  const store = createStore<LockState>({
    status: 'restoring',
    isEnabled: false,
    biometricKind: null,
    failureCount: 0,
  });
  const updateState = (changes: Partial<LockState>) =>
    store.setState({ ...store.getState(), ...changes });
  const readBiometricKind = () =>
    biometricAuthenticator.getEnrolledKind().catch(() => null);
  let backgroundedAtMs: number | null = null;
  let isPromptOpen = false;

  async function promptUser(
    promptMessage: string,
    allowsPasscode: boolean,
  ): Promise<AuthenticationResult> {
    if (isPromptOpen) return 'interrupted';
    isPromptOpen = true;
    return biometricAuthenticator
      .authenticateUser({ promptMessage, allowsPasscode })
      .finally(() => (isPromptOpen = false));
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,

    /** `isSessionRestored` is false directly after a password sign-in, which offers enrolment instead of locking. */
    async restoreState(isSessionRestored: boolean): Promise<void> {
      // An unreadable setting counts as enabled.
      const [storedUserId, biometricKind] = await Promise.all([
        secureStorage.getItem(LOCK_SETTING_KEY).catch(() => userId),
        readBiometricKind(),
      ]);
      const isEnabled = storedUserId === userId;
      const isLocked = isEnabled && isSessionRestored;
      const offersEnrolment =
        !isEnabled && !isSessionRestored && biometricKind !== null;
      updateState({
        isEnabled,
        biometricKind,
        status: isLocked
          ? 'locked'
          : offersEnrolment
            ? 'enrolment'
            : 'unlocked',
      });
    },

    /** Authenticates first, and changes the setting only on `success`. Rejects if the setting cannot be stored. */
    async setLockEnabled(isEnabled: boolean): Promise<AuthenticationResult> {
      const result = await promptUser('Confirm it’s you', !isEnabled);
      // A device that has lost both its biometrics and its passcode can only disable the lock.
      if (
        result !== 'success' &&
        (isEnabled ||
          store.getState().biometricKind ||
          result !== 'unavailable')
      )
        return result;
      await (isEnabled
        ? secureStorage.setItem(LOCK_SETTING_KEY, userId)
        : removeLockSetting(adapters));
      updateState({ isEnabled, status: 'unlocked' });
      return 'success';
    },

    skipEnrolment: () => updateState({ status: 'unlocked' }),

    async unlockApp({
      allowsPasscode,
    }: {
      allowsPasscode: boolean;
    }): Promise<void> {
      const result = await promptUser('Unlock Shiftlark', allowsPasscode);
      if (result === 'success')
        updateState({ status: 'unlocked', failureCount: 0 });
      if (result === 'failure')
        updateState({ failureCount: store.getState().failureCount + 1 });
      if (result === 'unavailable')
        updateState({ failureCount: MAX_UNLOCK_FAILURE_COUNT });
    },

    handleForegroundChange(isForeground: boolean): void {
      if (!isForeground) return void (backgroundedAtMs ??= Date.now());
      const elapsedMs =
        backgroundedAtMs === null ? 0 : Date.now() - backgroundedAtMs;
      backgroundedAtMs = null;
      // A negative `elapsedMs` means that the device clock was set back.
      const hasTimedOut =
        elapsedMs < 0 || elapsedMs >= LOCK_TIMEOUT_MIN * MS_PER_MINUTE;
      if (hasTimedOut && store.getState().isEnabled)
        updateState({ status: 'locked' });
      void readBiometricKind().then((biometricKind) =>
        updateState({ biometricKind }),
      );
    },
  };
}

export type LockService = ReturnType<typeof createLockService>;
