import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './test/support/chromium';
import { testProfile } from './test/support/profile';

export default defineConfig({
  testDir: 'test/e2e',
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.screenshots.ts' },
  ],
  forbidOnly: true,
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 25_000 },
  use: {
    baseURL: testProfile.gatewayUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Differs from the organisations' time zone, so that a use of the device's zone fails a test.
    timezoneId: 'America/New_York',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
});
