import type { Page } from '@playwright/test';
import type { SignedInClient } from '../../dev/client/signIn';
import { MINUTE_MS } from '../../domain/utils/time';
import { getButton, pressButtons } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import {
  advanceMinutes,
  expectLivePoints,
  expectServerGames,
  getClock,
  openLiveGame,
} from '../support/browser/liveLog';
import { signIn } from '../support/browser/signIn';

/** Logs a goal at minute 30 on `loggerPage`, and opens the same game on `followerPage`. */
async function openOnTwoPhones(loggerPage: Page, followerPage: Page, client: SignedInClient) {
  await openLiveGame(loggerPage, client, { game: { clock: { elapsedMs: 30 * MINUTE_MS, runningSince: null } } });
  await pressButtons(loggerPage, 'Goal');
  await signIn(followerPage, client.email);
  await pressButtons(followerPage, /Maya v Oakfield .* Resume$/);
  await expect(getButton(followerPage, 'Take over logging')).toBeVisible();
}

test('a second phone follows a live game, takes over and finishes it', async ({ page, secondPage, client }) => {
  await openOnTwoPhones(page, secondPage, client);
  await expect(getClock(secondPage)).toContainText('30:00');

  await test.step('an action reaches the follower', async () => {
    await pressButtons(page, 'Key pass');
    await expectLivePoints(secondPage, '13 Points');
    await expect(secondPage.getByRole('listitem')).toHaveText([/Key pass/, /Goal/]);
  });

  await test.step('after a takeover, Undo removes only the action of its own phone', async () => {
    await pressButtons(secondPage, 'Take over logging', 'Assist');
    await expectServerGames(client.uid, { 'Maya v Oakfield': { points: 19 } });
    await pressButtons(page, 'Undo');
    await expectLivePoints(page, '16 Points');
    await expectLivePoints(secondPage, '16 Points');
  });

  await test.step('a finish reaches the first phone', async () => {
    await pressButtons(secondPage, 'Stop', 'Finish game');
    await expect(getButton(page, 'See the summary')).toBeVisible();
    await expectServerGames(client.uid, { 'Maya v Oakfield': { minutesPlayed: 30, points: 18 } });
  });
});

test('a follower that loses its signal says how old its figures are', async ({ page, secondPage, client }) => {
  await openOnTwoPhones(page, secondPage, client);
  await expect(secondPage.getByText('Up to date')).toBeVisible();

  const failedPoll = secondPage.waitForEvent('requestfailed');
  await secondPage.context().setOffline(true);
  await failedPoll;
  await advanceMinutes(secondPage, 3);

  await expect(secondPage.getByText('Updated 3 minutes ago')).toBeVisible();
});
