import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import type { SignedInClient } from '../../../dev/client/signIn';
import { createSignedInClient, createUniqueEmail } from '../emulator/accounts';

interface ConsoleGuard {
  /** Declares console errors that this test causes on purpose. Matched against "<text> (<url>)". */
  allow(pattern: RegExp): void;
  watch(context: BrowserContext): void;
}

interface Fixtures {
  /** An address that no other test uses. */
  email: string;
  /** A Node client signed in as `email`, for set-up through the callables. */
  client: SignedInClient;
  /** Fails the test on an uncaught exception or a console error that it did not allow. */
  consoleGuard: ConsoleGuard;
  /** A page with its own storage and network state, as on a second phone. */
  secondPage: Page;
}

// Chromium logs this for every request made under `context.setOffline(true)`.
const OFFLINE_REQUEST_ERROR = /net::ERR_INTERNET_DISCONNECTED/;

/** Chromium logs this when a callable refuses a request. */
export const REFUSED_CALL_ERROR = /the server responded with a status of 4\d\d .*\/demo-bootnotes\//;

export const test = base.extend<Fixtures>({
  email: async ({}, provide) => provide(createUniqueEmail()),

  client: async ({ email }, provide) => provide(await createSignedInClient(email)),

  consoleGuard: [
    async ({ context }, provide) => {
      const errors: string[] = [];
      const allowedPatterns = [OFFLINE_REQUEST_ERROR];
      const guard: ConsoleGuard = {
        allow: (pattern) => allowedPatterns.push(pattern),
        watch(watchedContext) {
          watchedContext.on('weberror', (event) => errors.push(`Uncaught ${event.error().stack || event.error()}`));
          watchedContext.on('console', (message) => {
            if (message.type() === 'error') errors.push(`${message.text()} (${message.location().url})`);
          });
        },
      };
      guard.watch(context);
      await provide(guard);
      const unexpectedErrors = errors.filter((error) => !allowedPatterns.some((pattern) => pattern.test(error)));
      expect(unexpectedErrors, 'unexpected errors in the browser console').toEqual([]);
    },
    { auto: true },
  ],

  secondPage: async ({ browser, consoleGuard }, provide) => {
    const context = await browser.newContext();
    consoleGuard.watch(context);
    await provide(await context.newPage());
    await context.close();
  },
});

export { expect };
