import { beforeEach, expect, test, vi } from 'vitest';
import { registerPush, unregisterPush } from './push-registration';

vi.mock(
  '@react-native-async-storage/async-storage',
  () => import('../../../../test/support/async-storage-fake'),
);

const api = { registerPushDevice: vi.fn(), unregisterPushDevice: vi.fn() };
const unregister = vi.fn();

function createContext(userId, deviceToken) {
  const register = async () => deviceToken && { platform: 'ios', deviceToken };
  return {
    api,
    session: { user: { id: userId } },
    adapters: { pushGateway: { register, unregister } },
  };
}

beforeEach(async () => {
  await unregisterPush(createContext('amy', null));
  vi.resetAllMocks();
});

test('the token is sent only when it or the user changes', async () => {
  const callCounts = [];
  for (const [userId, deviceToken] of [
    ['amy', null],
    ['amy', 'a'],
    ['amy', 'a'],
    ['amy', 'b'],
    ['ben', 'b'],
  ]) {
    expect(await registerPush(createContext(userId, deviceToken))).toBe(
      deviceToken !== null,
    );
    callCounts.push(api.registerPushDevice.mock.calls.length);
  }
  expect(callCounts).toEqual([0, 1, 1, 2, 3]);
});

test('a failed registration is sent again', async () => {
  api.registerPushDevice.mockRejectedValueOnce(
    new Error('The network is unreachable'),
  );
  await expect(registerPush(createContext('amy', 'a'))).rejects.toThrow();
  await registerPush(createContext('amy', 'a'));
  expect(api.registerPushDevice).toHaveBeenCalledTimes(2);
});

test('an offline sign-out still invalidates the token, and the next sign-in registers again', async () => {
  const context = createContext('amy', 'a');
  await registerPush(context);
  api.unregisterPushDevice.mockRejectedValue(
    new Error('The network is unreachable'),
  );
  await unregisterPush(context);
  await registerPush(context);
  expect(api.unregisterPushDevice).toHaveBeenCalledWith({ deviceToken: 'a' });
  expect(unregister).toHaveBeenCalledOnce();
  expect(api.registerPushDevice).toHaveBeenCalledTimes(2);
});
