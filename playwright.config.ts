import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/runner/chromium';
import { getLocalUrl } from './dev/runner/settings';
import { ports } from './test/support/environment';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: getLocalUrl(ports.app),
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
});
