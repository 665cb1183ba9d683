import type {
  AuthAdapters,
  AuthenticationResult,
  BiometricKind,
} from '@/adapters/auth/types';
import { createStandInStore } from '../stand-in-store';

export const biometricKindStore = createStandInStore<BiometricKind | null>(
  'biometricKind',
  null,
);
export const biometricResultStore = createStandInStore<AuthenticationResult>(
  'biometricResult',
  'success',
);
export const appSwitcherPrivacyStore = createStandInStore(
  'appSwitcherPrivacy',
  false,
);

export const authStandIns: AuthAdapters = {
  secureStorage: {
    getItem: (key) => Promise.resolve(localStorage.getItem(`secure:${key}`)),
    setItem: (key, value) =>
      Promise.resolve(localStorage.setItem(`secure:${key}`, value)),
    removeItem: (key) =>
      Promise.resolve(localStorage.removeItem(`secure:${key}`)),
  },
  biometricAuthenticator: {
    getEnrolledKind: () => Promise.resolve(biometricKindStore.getState()),
    authenticateUser({ allowsPasscode }) {
      if (allowsPasscode) return Promise.resolve('success');
      return Promise.resolve(
        biometricKindStore.getState()
          ? biometricResultStore.getState()
          : 'unavailable',
      );
    },
  },
  setAppSwitcherPrivacy: (isEnabled) =>
    Promise.resolve(appSwitcherPrivacyStore.setState(isEnabled)),
};
