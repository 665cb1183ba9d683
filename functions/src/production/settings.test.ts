import { afterEach, expect, test, vi } from 'vitest';
import {
  readManagerCodeSecret,
  readPublicSettings,
  readSmtpUrl,
} from './settings';

const SETTINGS = {
  CONSOLE_URL: 'https://functions.example/console',
  WEB_API_KEY: 'key',
  FILES_BUCKET: 'gs://files',
  MAIL_FROM_ADDRESS: 'no-reply@shiftlark.example',
  APNS_KEY_ID: 'KEY',
  APNS_TEAM_ID: 'TEAM',
  APNS_BUNDLE_ID: 'example.app',
  APNS_URL: 'https://apns.example',
  SMTP_URL: 'smtps://user:password@smtp.example',
  MANAGER_CODE_SECRET: 'x'.repeat(32),
};

function readAllSettings(overrides) {
  for (const [name, value] of Object.entries({ ...SETTINGS, ...overrides }))
    vi.stubEnv(name, value);
  readSmtpUrl();
  readManagerCodeSecret();
  return readPublicSettings();
}

afterEach(() => vi.unstubAllEnvs());

test('normalises values, and disables APNs without APNS_KEY_ID', () => {
  expect(readAllSettings({ APNS_KEY_ID: '', APNS_TEAM_ID: '' })).toMatchObject({
    consoleUrl: 'https://functions.example/console/',
    filesBucket: 'files',
    apns: null,
  });
});

test.each(Object.keys(SETTINGS).filter((name) => name !== 'APNS_KEY_ID'))(
  'names the missing setting %s',
  (name) => {
    expect(() => readAllSettings({ [name]: '' })).toThrow(`${name} is missing`);
  },
);

test.each(['CONSOLE_URL', 'APNS_URL', 'SMTP_URL', 'MANAGER_CODE_SECRET'])(
  'names the malformed setting %s without its value',
  (name) => {
    expect(() => readAllSettings({ [name]: 'hunter2' })).toThrow(
      new RegExp(`^The setting ${name} must be (?!.*hunter2)`),
    );
  },
);
