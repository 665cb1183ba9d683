import { expect } from '@playwright/test';
import { openTab, signIn } from './app';
import { getButton } from './locators';

export async function signInToClock(page, user) {
  await signIn(page, user);
  await expect(page.getByTestId('today-card')).toBeVisible();
  await openTab(page, 'Clock');
}

/** The rows of the Clock screen's event list, newest first. */
export function getClockEvents(page) {
  return page.getByTestId('clock-event');
}

/** Presses a clock button and waits until its event is stored. */
export async function pressClockButton(page, name) {
  await getButton(page, name).click();
  await expect(getButton(page, name)).toBeDisabled();
}
