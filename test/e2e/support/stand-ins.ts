import type { Page } from '@playwright/test';

/** Sets the state of the preview's `createStandInStore(name)`. The page must already be at the app's origin. */
export async function setStandInState(
  page: Page,
  name: string,
  state: unknown,
) {
  await page.evaluate(
    ({ key, json }) => {
      localStorage.setItem(key, json);
      dispatchEvent(new Event(key));
    },
    { key: `stand-in:${name}`, json: JSON.stringify(state) },
  );
}

export async function getStandInState(page: Page, name: string) {
  return JSON.parse(
    (await page.evaluate(
      (key) => localStorage.getItem(key),
      `stand-in:${name}`,
    )) ?? 'null',
  );
}

/** Fails the app's requests, while the page itself can still be reloaded. */
export function setOffline(page: Page, isOffline: boolean) {
  return setStandInState(page, 'network', isOffline ? 'offline' : 'online');
}

/** React Native for Web derives `AppState` from the document's visibility. */
export function setForeground(page: Page, isForeground: boolean) {
  return page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isForeground ? 'visible' : 'hidden',
  );
}
