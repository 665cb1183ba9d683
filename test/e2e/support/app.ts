import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { requiresTwoStep } from '@shiftlark/domain/org';
import { testProfile } from '../../support/profile';
import { getButton, getVisibleText } from './locators';

/** Waits for an email to `address` whose text matches `pattern`, and returns the newest match. */
export async function waitForMailText(address, pattern) {
  let matchedText;
  await expect(async () => {
    const sentMail = await (
      await fetch(`${testProfile.gatewayUrl}/dev-api/mail`)
    ).json();
    matchedText = sentMail
      .find(({ to, text }) => to === address && pattern.test(text))
      ?.text.match(pattern)[0];
    expect(matchedText).toBeDefined();
  }).toPass({ timeout: 30_000, intervals: [200] });
  return matchedText;
}

export function waitForManagerCode(user) {
  return waitForMailText(user.email, /(?<=Your code is )\d{6}/);
}

export async function submitCredentials(page, { orgId, email, password }) {
  await page.getByLabel('Organisation code', { exact: true }).fill(orgId);
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, 'Sign in').click();
}

export async function submitManagerCode(page, code) {
  await page.getByLabel('6-digit code', { exact: true }).fill(code);
  await getButton(page, 'Verify').click();
}

/** Opens the app and signs `user` in through the screens, with two-step where it applies. */
export async function signIn(page, user) {
  await page.goto('/');
  await submitCredentials(page, user);
  if (requiresTwoStep(user))
    await submitManagerCode(page, await waitForManagerCode(user));
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).last().click();
}

export async function openMenuItem(page, name) {
  await openTab(page, 'More');
  await getVisibleText(page, name, { exact: true }).last().click();
}

export async function signInToMenuItem(page, user, name) {
  await signIn(page, user);
  await openMenuItem(page, name);
}

export async function expectNoAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  expect(
    violations.flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`,
      ),
    ),
    `axe violations at ${page.url()}`,
  ).toEqual([]);
}
