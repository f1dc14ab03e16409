import type { Page } from '@playwright/test';
import { buildLiveGame, buildPlayer } from '../../dev/client/changeBuilders';
import { sendChanges } from '../../dev/client/nodeReplica';
import type { SignedInClient } from '../../dev/client/signIn';
import { HOUR_MS } from '../../domain/utils/time';
import { ports } from '../support/environment';
import { expect, REFUSED_CALL_ERROR, test } from '../support/browser/fixtures';
import { readServerRecords } from '../support/emulator/serverData';
import { signIn } from '../support/browser/signIn';

// A phone has the app installed, so these tests block only the backend and still serve the page.
const BACKEND_URL = new RegExp(`:(${ports.functions}|${ports.auth})/`);

async function openLiveLog(page: Page) {
  await page.getByRole('button', { name: /Resume/ }).click();
}

async function logGoal(page: Page) {
  await page.getByRole('button', { name: /^Goal/ }).click();
}

async function expectServerPoints(client: SignedInClient, points: number) {
  await expect.poll(() => readServerRecords(client.uid, 'game')).toMatchObject([{ points }]);
}

/** Replaces the first `searchText` in each cached value. */
function damageCache(page: Page, searchText: string, replacementText: string) {
  return page.evaluate(
    (texts) =>
      new Promise((resolve) => {
        const request = indexedDB.open('keyval-store');
        request.onsuccess = () => {
          const transaction = request.result.transaction('keyval', 'readwrite');
          const cursorRequest = transaction.objectStore('keyval').openCursor();
          cursorRequest.onsuccess = () => {
            cursorRequest.result?.update(cursorRequest.result.value.replace(...texts));
            cursorRequest.result?.continue();
          };
          transaction.oncomplete = resolve;
        };
      }).then(() => undefined),
    [searchText, replacementText],
  );
}

test.beforeEach(async ({ page, client, email, consoleGuard }) => {
  consoleGuard.allow(/ERR_FAILED/);
  const player = buildPlayer();
  await sendChanges(client, [player, buildLiveGame(player.payload.id)]);
  await signIn(page, email);
  await openLiveLog(page);
  await logGoal(page);
  await expectServerPoints(client, 10);
});

test('a cold start with no signal and an expired token opens from the cache and logs', async ({ page, client }) => {
  await page.route(BACKEND_URL, (route) => route.abort());
  await page.clock.install({ time: Date.now() + 2 * HOUR_MS });
  await page.goto('/');
  await openLiveLog(page);
  await logGoal(page);
  await expect(page.getByLabel('20 Points', { exact: true })).toBeVisible();

  await page.unroute(BACKEND_URL);
  await expectServerPoints(client, 20);
});

test('a cold start on a stalled connection opens from the cache and logs', async ({ page }) => {
  await page.route(BACKEND_URL, () => undefined);
  await page.goto('/');
  await openLiveLog(page);
  await logGoal(page);
  await expect(page.getByLabel('20 Points', { exact: true })).toBeVisible();
});

test('an unreadable cache is rebuilt from the server, and the queue is kept', async ({ page, client }) => {
  await page.route(BACKEND_URL, (route) => route.abort());
  await logGoal(page);
  await damageCache(page, '"', '');
  await page.goto('/');
  await expect(page.getByText('Your records aren’t on this phone yet')).toBeVisible();

  await page.unroute(BACKEND_URL);
  await openLiveLog(page);
  await expectServerPoints(client, 20);
});

test('a record that breaks rendering shows the error screen, and Retry shows it repaired', async ({
  page,
  consoleGuard,
}) => {
  consoleGuard.allow(/TypeError/);
  await page.route(BACKEND_URL, (route) => route.abort());
  await page.goto('/');
  await expect(page.getByRole('button', { name: /^Offline/ })).toBeVisible();
  await damageCache(page, '"clock":', '"clock":null,"displaced":');
  await page.reload();
  await expect(page.getByText('Something went wrong')).toBeVisible();

  await page.unroute(BACKEND_URL);
  await expect(page.getByRole('button', { name: /^Offline/ })).toBeHidden();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('button', { name: /Resume/ })).toBeVisible();
});

test('an app too old for the server asks to be updated and keeps its queue', async ({ page, client, consoleGuard }) => {
  consoleGuard.allow(REFUSED_CALL_ERROR);
  await page.route('**/sync', (route) =>
    route.continue({
      postData: route
        .request()
        .postData()
        ?.replace(/"protocol":\d+/, '"protocol":0'),
    }),
  );
  await logGoal(page);
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Update Bootnotes to sync' })).toBeVisible();

  await page.unroute('**/sync');
  await page.reload();
  await expectServerPoints(client, 20);
});

test('a second browser tab takes over with the first tab’s unsent taps', async ({ page, context }) => {
  await context.route(BACKEND_URL, (route) => route.abort());
  await logGoal(page);
  const secondTab = await context.newPage();
  await secondTab.goto(page.url());
  await expect(secondTab.getByLabel('20 Points', { exact: true })).toBeVisible();
  await expect(page.getByText('Bootnotes is open in another tab')).toBeVisible();
});
