import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { nativeAuthAdapters } from './native';

const mockKeychain = new Map();

jest.mock('expo-local-authentication');
jest.mock('expo-screen-capture');
// Only the native module is replaced, so that the library's own key validation runs.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getValueWithKeyAsync: async (key) => mockKeychain.get(key)?.value ?? null,
  setValueWithKeyAsync: async (value, key, options) =>
    mockKeychain.set(key, { value, options }),
  deleteValueWithKeyAsync: async (key) => mockKeychain.delete(key),
}));

const { biometricAuthenticator, secureStorage, setAppSwitcherPrivacy } =
  nativeAuthAdapters;
const { FINGERPRINT, FACIAL_RECOGNITION, IRIS } =
  LocalAuthentication.AuthenticationType;

beforeEach(() => jest.clearAllMocks());

describe('secureStorage', () => {
  test('stores a Firebase key so that it is readable while the phone is locked', async () => {
    const key = 'firebase:authUser:AIza_key-1:[DEFAULT]';
    await secureStorage.setItem(key, 'token');
    expect([...mockKeychain.values()]).toEqual([
      { value: 'token', options: { keychainAccessible: 1 } },
    ]);
    expect(await secureStorage.getItem(key)).toBe('token');
    expect(await secureStorage.getItem(key.replace(':', '_'))).toBeNull();
    await secureStorage.removeItem(key);
    expect(await secureStorage.getItem(key)).toBeNull();
  });
});

describe('biometricAuthenticator', () => {
  const authenticateUser = (allowsPasscode = false) =>
    biometricAuthenticator.authenticateUser({
      promptMessage: 'Unlock',
      allowsPasscode,
    });

  test.each([
    ['ios', true, [FACIAL_RECOGNITION], 'face_id'],
    ['ios', true, [FINGERPRINT], 'touch_id'],
    ['ios', false, [FACIAL_RECOGNITION], null],
    ['android', true, [FINGERPRINT, FACIAL_RECOGNITION], 'fingerprint'],
    ['android', true, [FACIAL_RECOGNITION], 'face'],
    ['android', true, [IRIS], 'iris'],
  ])(
    'on %s with isEnrolled %s and types %j the kind is %s',
    async (os, isEnrolled, types, expectedKind) => {
      jest.replaceProperty(Platform, 'OS', os);
      LocalAuthentication.isEnrolledAsync.mockResolvedValue(isEnrolled);
      LocalAuthentication.supportedAuthenticationTypesAsync.mockResolvedValue(
        types,
      );
      expect(await biometricAuthenticator.getEnrolledKind()).toBe(expectedKind);
    },
  );

  test.each([
    [
      'failure',
      [
        'authentication_failed',
        'user_cancel',
        'user_fallback',
        'timeout',
        'unable_to_process',
      ],
    ],
    ['interrupted', ['system_cancel', 'app_cancel']],
    [
      'unavailable',
      [
        'lockout',
        'not_enrolled',
        'not_available',
        'passcode_not_set',
        'no_space',
        'invalid_context',
        'missing_usage_description',
        'unknown: -1004, User interaction required',
      ],
    ],
  ])('returns %s for %j', async (expectedResult, errors) => {
    for (const error of errors) {
      LocalAuthentication.authenticateAsync.mockResolvedValue({
        success: false,
        error,
      });
      expect(await authenticateUser()).toBe(expectedResult);
    }
  });

  test('returns unavailable if the native call rejects', async () => {
    LocalAuthentication.authenticateAsync.mockRejectedValue(
      new Error('MissingActivity'),
    );
    expect(await authenticateUser()).toBe('unavailable');
  });

  test.each([true, false])(
    'passes allowsPasscode %s to the prompt',
    async (allowsPasscode) => {
      LocalAuthentication.authenticateAsync.mockResolvedValue({
        success: true,
      });
      expect(await authenticateUser(allowsPasscode)).toBe('success');
      expect(LocalAuthentication.authenticateAsync).toHaveBeenCalledWith(
        expect.objectContaining({
          disableDeviceFallback: !allowsPasscode,
          cancelLabel: 'Cancel',
        }),
      );
    },
  );
});

test.each([
  ['ios', true, 'enableAppSwitcherProtectionAsync'],
  ['ios', false, 'disableAppSwitcherProtectionAsync'],
  ['android', true, 'preventScreenCaptureAsync'],
  ['android', false, 'allowScreenCaptureAsync'],
])(
  'on %s, setAppSwitcherPrivacy(%s) calls %s',
  async (os, isEnabled, functionName) => {
    jest.replaceProperty(Platform, 'OS', os);
    await setAppSwitcherPrivacy(isEnabled);
    expect(jest.mocked(ScreenCapture)[functionName]).toHaveBeenCalledTimes(1);
  },
);
