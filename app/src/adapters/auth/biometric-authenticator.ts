import {
  authenticateAsync,
  AuthenticationType,
  isEnrolledAsync,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { Platform } from 'react-native';
import type { AuthenticationResult, BiometricAuthenticator } from './types';

/** Any other error, such as `lockout` or `not_enrolled`, is `unavailable`. */
const RESULTS_BY_ERROR: Record<string, AuthenticationResult> = {
  authentication_failed: 'failure',
  timeout: 'failure',
  unable_to_process: 'failure',
  // Both platforms keep the prompt open after a mismatch, so it ends as one of these two.
  user_cancel: 'failure',
  user_fallback: 'failure',
  app_cancel: 'interrupted',
  system_cancel: 'interrupted',
};

export const biometricAuthenticator: BiometricAuthenticator = {
  async getEnrolledKind() {
    if (!(await isEnrolledAsync())) return null;
    const types = await supportedAuthenticationTypesAsync();
    const hasFingerprint = types.includes(AuthenticationType.FINGERPRINT);
    if (Platform.OS === 'ios') return hasFingerprint ? 'touch_id' : 'face_id';
    if (hasFingerprint) return 'fingerprint';
    return types.includes(AuthenticationType.IRIS) ? 'iris' : 'face';
  },

  authenticateUser({ promptMessage, allowsPasscode }) {
    return authenticateAsync({
      promptMessage,
      // Android requires `cancelLabel` when the passcode is disabled.
      cancelLabel: 'Cancel',
      disableDeviceFallback: !allowsPasscode,
      // An empty `fallbackLabel` hides the iOS fallback button.
      fallbackLabel: allowsPasscode ? undefined : '',
      requireConfirmation: false,
    }).then(
      (result) =>
        result.success
          ? 'success'
          : (RESULTS_BY_ERROR[result.error] ?? 'unavailable'),
      () => 'unavailable',
    );
  },
};
