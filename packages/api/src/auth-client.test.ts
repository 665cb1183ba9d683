import { signInWithEmailAndPassword, signOut } from 'firebase/auth';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createAuthClient } from './auth-client';
import { REQUEST_TIMEOUT_MS } from './http-client';

vi.mock('firebase/auth', () => ({
  signInWithEmailAndPassword: vi.fn(),
  signOut: vi.fn(),
}));

const credentials = {
  orgCode: ' Acme ',
  email: 'amy@acme.example',
  password: 'password',
};
const user = { getIdTokenResult: async () => ({ claims: { orgId: 'acme' } }) };
let authClient;

beforeEach(async () => {
  vi.useFakeTimers();
  vi.resetAllMocks();
  authClient = createAuthClient({ auth: {}, functionsUrl: '' });
  signInWithEmailAndPassword
    .mockReturnValueOnce(
      new Promise((resolve) =>
        setTimeout(resolve, 2 * REQUEST_TIMEOUT_MS, { user }),
      ),
    )
    .mockResolvedValue({ user });
  const result = authClient.signIn(credentials).catch((error) => error.code);
  await vi.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  expect(await result).toBe('timeout');
});

afterEach(() => vi.useRealTimers());

test('a response after the timeout leaves no user signed in', async () => {
  await vi.runAllTimersAsync();
  expect(signOut).toHaveBeenCalledOnce();
});

test('a response after the timeout does not end the session of a retry', async () => {
  await expect(authClient.signIn(credentials)).resolves.toMatchObject({
    orgId: 'acme',
  });
  await vi.runAllTimersAsync();
  expect(signOut).not.toHaveBeenCalled();
});
