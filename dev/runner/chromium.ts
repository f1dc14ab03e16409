import type { LaunchOptions } from '@playwright/test';
import { getChromiumPath } from './prerequisites';

/** Launches the installed Chromium so that it can reach this computer only. */
export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: getChromiumPath(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  };
}
