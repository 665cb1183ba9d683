import { setAppSwitcherPrivacy } from './app-switcher-privacy';
import { biometricAuthenticator } from './biometric-authenticator';
import { secureStorage } from './secure-storage';
import type { AuthAdapters } from './types';

export const nativeAuthAdapters: AuthAdapters = {
  biometricAuthenticator,
  secureStorage,
  setAppSwitcherPrivacy,
};
