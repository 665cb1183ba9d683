import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import {
  createLockService,
  MAX_UNLOCK_FAILURE_COUNT,
  removeLockSetting,
} from './lock-service';

let adapters, authenticator;

beforeEach(() => {
  vi.useFakeTimers();
  const items = new Map();
  authenticator = {
    getEnrolledKind: vi.fn(async () => 'face_id'),
    authenticateUser: vi.fn(async () => 'success'),
  };
  adapters = {
    biometricAuthenticator: authenticator,
    secureStorage: {
      getItem: vi.fn(async (key) => items.get(key) ?? null),
      setItem: vi.fn(async (key, value) => items.set(key, value)),
      removeItem: async (key) => items.delete(key),
    },
  };
});

afterEach(() => void vi.useRealTimers());

async function startService({ userId = 'amy', isSessionRestored = true } = {}) {
  const service = createLockService(adapters, userId);
  await service.restoreState(isSessionRestored);
  return service;
}

async function startEnabledService() {
  const service = await startService();
  await service.setLockEnabled(true);
  return service;
}

test.each([
  ['face_id', false, 'enrolment'],
  ['face_id', true, 'unlocked'],
  [null, false, 'unlocked'],
])(
  'biometrics %s with isSessionRestored %s starts as %s',
  async (kind, isSessionRestored, expectedStatus) => {
    authenticator.getEnrolledKind.mockResolvedValue(kind);
    expect((await startService({ isSessionRestored })).getState().status).toBe(
      expectedStatus,
    );
  },
);

test('locks at launch only for the user who enabled it, until the setting is removed', async () => {
  await startEnabledService();
  expect((await startService()).getState().status).toBe('locked');
  expect((await startService({ userId: 'ben' })).getState().status).toBe(
    'unlocked',
  );
  await removeLockSetting(adapters);
  expect((await startService()).getState().status).toBe('unlocked');
});

test('stays locked after biometrics are removed from the device', async () => {
  await startEnabledService();
  authenticator.getEnrolledKind.mockResolvedValue(null);
  expect((await startService()).getState().status).toBe('locked');
});

test('locks if the setting cannot be read', async () => {
  adapters.secureStorage.getItem.mockRejectedValue(new Error('Keychain error'));
  expect((await startService()).getState().status).toBe('locked');
});

test.each([
  [299_999, 'unlocked'],
  [300_000, 'locked'],
  [-1, 'locked'],
])(
  'after %i ms in the background the status is %s',
  async (elapsedMs, expectedStatus) => {
    const service = await startEnabledService();
    service.handleForegroundChange(false);
    vi.setSystemTime(Date.now() + elapsedMs);
    service.handleForegroundChange(true);
    expect(service.getState().status).toBe(expectedStatus);
  },
);

test.each([
  ['failure', 1],
  ['interrupted', 0],
  ['unavailable', MAX_UNLOCK_FAILURE_COUNT],
])(
  'the result %s keeps the lock and sets failureCount to %i',
  async (result, failureCount) => {
    await startEnabledService();
    const service = await startService();
    authenticator.authenticateUser.mockResolvedValue(result);
    await service.unlockApp({ allowsPasscode: false });
    expect(service.getState()).toMatchObject({
      status: 'locked',
      failureCount,
    });
  },
);

test('disabling the lock requires authentication', async () => {
  const service = await startEnabledService();
  authenticator.authenticateUser.mockResolvedValueOnce('failure');
  await service.setLockEnabled(false);
  expect(service.getState().isEnabled).toBe(true);
  await service.setLockEnabled(false);
  expect(service.getState().isEnabled).toBe(false);
});

test('a failed write leaves the lock disabled', async () => {
  const service = await startService();
  adapters.secureStorage.setItem.mockRejectedValue(new Error('Keychain error'));
  await expect(service.setLockEnabled(true)).rejects.toThrow('Keychain error');
  expect(service.getState().isEnabled).toBe(false);
});
