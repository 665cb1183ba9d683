import { expect } from '@playwright/test';
import { CONSOLE_PATH } from '../../../dev/gateway-contract';
import {
  submitCredentials,
  submitManagerCode,
  waitForMailText,
  waitForManagerCode,
} from './app';

export const DESKTOP_VIEWPORT = { width: 1360, height: 860 };

export async function signInToConsole(page, admin) {
  await page.goto(CONSOLE_PATH);
  await submitCredentials(page, admin);
  await submitManagerCode(page, await waitForManagerCode(admin));
  await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible();
}

export async function openConsolePage(page, label) {
  await page.getByRole('navigation').getByRole('link', { name: label }).click();
}

export function clickButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

/** `contentByName` maps each file name to its text or bytes. */
export function chooseFiles(page, contentByName) {
  return page.locator('input[type=file]').setInputFiles(
    Object.entries(contentByName).map(([name, content]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
}

/** Follows the newest invitation or password reset link that was sent to `email`. */
export async function setPasswordFromMail(page, { email, password }) {
  await page.goto(await waitForMailText(email, /http\S+set-password\S+/));
  await page.getByLabel('New password').fill(password);
  await clickButton(page, 'Set password');
  await expect(
    page.getByRole('heading', { name: 'Your password is set' }),
  ).toBeVisible();
}
