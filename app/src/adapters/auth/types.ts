export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type BiometricKind =
  'face_id' | 'touch_id' | 'fingerprint' | 'face' | 'iris';

/** `interrupted` is a prompt that the system closed. `unavailable` covers lockout, removed enrolment and a denied permission. */
export type AuthenticationResult =
  'success' | 'failure' | 'interrupted' | 'unavailable';

export interface BiometricAuthenticator {
  /** Returns `null` if the device has no enrolled biometrics. */
  getEnrolledKind(): Promise<BiometricKind | null>;
  authenticateUser(options: {
    promptMessage: string;
    allowsPasscode: boolean;
  }): Promise<AuthenticationResult>;
}

export interface AuthAdapters {
  secureStorage: SecureStorage;
  biometricAuthenticator: BiometricAuthenticator;
  /** Hides the app's content in the app switcher while `isEnabled`. */
  setAppSwitcherPrivacy: (isEnabled: boolean) => Promise<void>;
}
