import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { seedOrgWithHistory } from '../../../dev/seed';
import { CARE_ORG } from '../../../dev/seed/organisations';
import { dependencies } from './fixtures';
import { getHeading, getVisibleText } from './locators';
import { setStandInState } from './stand-ins';

/** Creates a private copy of the seed's care provider. `getLogin(name)` returns a user for `signIn`. */
export async function createSeededOrg(settings = {}) {
  const password = randomUUID();
  const seededOrg = await seedOrgWithHistory(
    dependencies,
    { ...CARE_ORG, settings: { ...CARE_ORG.settings, ...settings } },
    { password, codeSuffix: `-${password.slice(0, 6)}` },
  );
  const getLogin = (name) => ({
    ...seededOrg.staff.find(({ user }) => user.name === name).user,
    password,
  });
  return { ...seededOrg, getLogin };
}

/** Waits until `expectedText` is visible and no skeleton is in the viewport. */
export async function waitForContent(page, expectedText) {
  await expect(getVisibleText(page, expectedText).first()).toBeVisible();
  await expect(
    page.locator('[aria-label=Loading]').filter({ visible: true }).first(),
  ).not.toBeInViewport();
}

/** Opens `screen` as a tapped push does, from the More tab so that no earlier screen stays on the stack. */
export async function openScreen(page, screen, params) {
  await setStandInState(page, 'openedPush', { link: { screen: 'More' } });
  await expect(getHeading(page, 'More')).toBeVisible();
  await setStandInState(page, 'openedPush', { link: { screen, params } });
  await expect(getHeading(page, 'More')).toBeVisible({
    visible: screen === 'More',
  });
}

/** Sets the system colour scheme and waits until the page's heading has the opposite lightness. */
export async function setColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.waitForFunction((isDark) => {
    const heading = [...document.querySelectorAll('h1')].find((element) =>
      element.checkVisibility(),
    );
    const [, green] = getComputedStyle(heading).color.match(/\d+/g);
    return Number(green) > 127 === isDark;
  }, colorScheme === 'dark');
}
