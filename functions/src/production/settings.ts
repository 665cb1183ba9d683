import { defineSecret, defineString } from 'firebase-functions/params';
import type { ApnsSettings } from '../adapters/platform-push-sender';

interface Setting {
  name: string;
  value(): string;
}

const CONSOLE_URL = defineString('CONSOLE_URL');
const WEB_API_KEY = defineString('WEB_API_KEY');
const FILES_BUCKET = defineString('FILES_BUCKET');
const MAIL_FROM_ADDRESS = defineString('MAIL_FROM_ADDRESS');
const APNS_KEY_ID = defineString('APNS_KEY_ID', { default: '' });
const APNS_TEAM_ID = defineString('APNS_TEAM_ID', { default: '' });
const APNS_BUNDLE_ID = defineString('APNS_BUNDLE_ID', { default: '' });
const APNS_URL = defineString('APNS_URL', { default: '' });

const SMTP_URL = defineSecret('SMTP_URL');
const MANAGER_CODE_SECRET = defineSecret('MANAGER_CODE_SECRET');
const APNS_KEY = defineSecret('APNS_KEY');

export const secrets = [SMTP_URL, MANAGER_CODE_SECRET, APNS_KEY];

/** The error never contains the value, which can be a secret. */
function readSetting(
  setting: Setting,
  isValid: (value: string) => boolean = () => true,
  format = '',
): string {
  const value = setting.value().trim();
  if (!value)
    throw new Error(
      `The setting ${setting.name} is missing. See docs/deployment.md.`,
    );
  if (!isValid(value))
    throw new Error(`The setting ${setting.name} must be ${format}`);
  return value;
}

function readUrl(setting: Setting, pattern: RegExp, format: string): string {
  return readSetting(
    setting,
    (value) => URL.canParse(value) && pattern.test(value),
    format,
  );
}

function readApnsSettings(): Omit<ApnsSettings, 'key'> | null {
  if (!APNS_KEY_ID.value()) return null;
  return {
    keyId: readSetting(APNS_KEY_ID),
    teamId: readSetting(APNS_TEAM_ID),
    bundleId: readSetting(APNS_BUNDLE_ID),
    url: readUrl(APNS_URL, /^https:/, 'an https:// URL'),
  };
}

/** Reads every setting that is not a secret. */
export function readPublicSettings() {
  return {
    consoleUrl: readUrl(
      CONSOLE_URL,
      /\/console\/?$/,
      'a URL that ends in /console/',
    ).replace(/\/?$/, '/'),
    webApiKey: readSetting(WEB_API_KEY),
    filesBucket: readSetting(FILES_BUCKET).replace('gs://', ''),
    mailFromAddress: readSetting(MAIL_FROM_ADDRESS),
    apns: readApnsSettings(),
  };
}

export function readSmtpUrl(): string {
  return readUrl(
    SMTP_URL,
    /^smtps?:\/\//,
    'an smtp:// or smtps:// URL with a percent-encoded password',
  );
}

export function readManagerCodeSecret(): string {
  return readSetting(
    MANAGER_CODE_SECRET,
    (value) => value.length >= 32,
    'at least 32 characters long',
  );
}

export function readApnsKey(): string {
  return readSetting(APNS_KEY);
}
