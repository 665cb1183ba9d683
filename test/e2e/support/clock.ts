import { expect } from '@playwright/test';
import { openTab, signIn } from './app';

export async function signInToClock(page, user) {
  await signIn(page, user);
  await expect(page.getByTestId('today-card')).toBeVisible();
  await openTab(page, 'Clock');
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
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
