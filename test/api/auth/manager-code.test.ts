import { createHttpClient } from '@shiftlark/api';
import { beforeEach, expect, test } from 'vitest';
import { expectApiError, server } from '../../support/api-test';
import { callAuthEmulator } from '../../support/test-org';

let org, manager, sendRequest;

beforeEach(async () => {
  server.mailer.isAvailable = true;
  org = await server.createOrg();
  manager = await org.createManager();
  const { idToken } = await callAuthEmulator('signInWithPassword', {
    email: manager.email,
    password: manager.password,
  });
  sendRequest = createHttpClient({
    functionsUrl: server.functionsUrl,
    getIdToken: async () => idToken,
  });
});

async function sendCode() {
  await sendRequest({ method: 'POST', url: '/sendManagerCode' });
  return /\d{6}/.exec(server.mailer.sentMessages.at(-1).text)[0];
}
const verifyCode = (code) =>
  sendRequest({
    method: 'POST',
    url: '/verifyManagerCode',
    data: { code },
    timeout: 50_000,
  });
const getIncorrectCode = (code) => (code === '000000' ? '000001' : '000000');

test('a correct code yields a token that passes two-step, once', async () => {
  const code = await sendCode();
  const { customToken } = await verifyCode(
    `${code.slice(0, 3)} ${code.slice(3)}`,
  );
  const { idToken } = await callAuthEmulator('signInWithCustomToken', {
    token: customToken,
  });
  expect((await org.createClient(idToken).getSession()).user.id).toBe(
    manager.id,
  );
  await expectApiError(verifyCode(code), 'code_expired');
});

test('the code is stored only as an HMAC', async () => {
  const code = await sendCode();
  const record = (await org.db.managerCodes.doc(manager.id).get()).data();
  expect(record.codeHmac).toMatch(/^[\da-f]{64}$/);
  expect(Object.values(record)).not.toContain(code);
});

test('five incorrect attempts block the code until a new one is sent', async () => {
  const code = await sendCode();
  for (const remainingAttemptCount of [4, 3, 2, 1]) {
    await expectApiError(verifyCode(getIncorrectCode(code)), 'code_incorrect', {
      remainingAttemptCount,
    });
  }
  await expectApiError(verifyCode(getIncorrectCode(code)), 'code_blocked');
  await expectApiError(verifyCode(code), 'code_blocked');
  server.advanceMinutes(1);
  await expect(verifyCode(await sendCode())).resolves.toHaveProperty(
    'customToken',
  );
});

test('concurrent attempts are all counted', async () => {
  const incorrectCode = getIncorrectCode(await sendCode());
  await Promise.allSettled([
    verifyCode(incorrectCode),
    verifyCode(incorrectCode),
  ]);
  await expectApiError(verifyCode(incorrectCode), 'code_incorrect', {
    remainingAttemptCount: 2,
  });
});

test('a code expires after 10 minutes, and a new code invalidates the previous one', async () => {
  const firstCode = await sendCode();
  server.advanceMinutes(1);
  const secondCode = await sendCode();
  await expectApiError(
    verifyCode(
      firstCode === secondCode ? getIncorrectCode(secondCode) : firstCode,
    ),
    'code_incorrect',
  );
  server.advanceMinutes(10);
  await expectApiError(verifyCode(secondCode), 'code_expired');
});

test('codes are limited to one per 30 seconds and five per hour', async () => {
  await sendCode();
  await expectApiError(sendCode(), 'rate_limited', { retryAfterSeconds: 30 });
  for (let index = 0; index < 4; index += 1) {
    server.advanceMinutes(1);
    await sendCode();
  }
  server.advanceMinutes(1);
  await expectApiError(sendCode(), 'rate_limited', {
    retryAfterSeconds: 55 * 60,
  });
});

test('a code that SMTP refused does not count towards the send limit', async () => {
  server.mailer.isAvailable = false;
  await expectApiError(sendCode(), 'mail_unavailable');
  server.mailer.isAvailable = true;
  await expect(verifyCode(await sendCode())).resolves.toHaveProperty(
    'customToken',
  );
});

test("the code goes to the employer's record of the address, not the account's", async () => {
  const email = `changed-${manager.email}`;
  await server.dependencies.auth.updateUser(manager.id, { email });
  const { idToken } = await callAuthEmulator('signInWithPassword', {
    email,
    password: manager.password,
  });
  sendRequest = createHttpClient({
    functionsUrl: server.functionsUrl,
    getIdToken: async () => idToken,
  });
  await sendCode();
  expect(server.mailer.sentMessages.at(-1).to).toBe(manager.email);
});
