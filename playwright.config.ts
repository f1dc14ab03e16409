import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/runner/chromium';
import { getLocalUrl } from './dev/runner/settings';
import { ports } from './test/support/environment';

const baseURL = getLocalUrl(ports.app);
// The "system" appearance lets a test switch themes with `page.emulateMedia`.
const preferences = JSON.stringify({ state: { appearance: 'system' }, version: 1 });

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    colorScheme: 'dark',
    storageState: {
      cookies: [],
      origins: [{ origin: baseURL, localStorage: [{ name: 'preferences', value: preferences }] }],
    },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
});
