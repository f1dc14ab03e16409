import type { Page } from '@playwright/test';
import { DAY_MS, MINUTE_MS } from '../../domain/utils/time';
import { getTimeline } from '../../domain/games/timeline';
import { getButton, getField, pressButtons } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import {
  advanceMinutes,
  expectLivePoints,
  expectServerGames,
  getClock,
  openLiveGame,
  seedPlayers,
  submitNewGame,
} from '../support/browser/liveLog';
import { chooseFiles, createPhotoFile } from '../support/browser/mediaFiles';
import { readServerRecords } from '../support/emulator/serverData';
import { signIn } from '../support/browser/signIn';

async function readServerTimeline(uid: string) {
  const [game] = await readServerRecords(uid, 'game');
  return game ? getTimeline(game).map(({ type, minute }) => `${minute} ${type}`) : [];
}

function measureButtons(page: Page) {
  return page
    .getByRole('button')
    .evaluateAll((buttons) => buttons.map((button) => button.getBoundingClientRect().toJSON()));
}

test('acceptance 2: a goal and a lost pass show both tallies and 9 Points', async ({ page, client }) => {
  await openLiveGame(page, client);

  await pressButtons(page, 'Goal', 'Pass lost');

  await expectLivePoints(page, '9 Points');
  await expect(page.getByRole('heading', { name: 'Attacking 1' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Passing 1' })).toBeVisible();
});

test('acceptance 3: finishing with 60 minutes and a rating of 7.5 gives 13 Points', async ({ page, client }) => {
  await openLiveGame(page, client);
  await pressButtons(page, 'Goal', 'Pass lost', 'Stop');

  await getField(page, 'Minutes played').fill('60');
  await page.getByRole('slider', { name: 'Rating' }).fill('7.5');
  await pressButtons(page, 'Finish game');

  await expect(page.getByRole('group', { name: 'Points: 13' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Rating: 7.5' })).toBeVisible();
  await expectServerGames(client.uid, { 'Maya v Oakfield': { status: 'finished', points: 13, rating: 7.5 } });
});

test('acceptance 4: Undo removes and names the last of three actions', async ({ page, client }) => {
  await openLiveGame(page, client);
  await pressButtons(page, 'Goal', 'Key pass', 'Dribble won');
  await expectLivePoints(page, '15 Points');

  await pressButtons(page, 'Undo');

  await expect(page.getByText('Removed Dribble won')).toBeVisible();
  await expectLivePoints(page, '13 Points');
  await expect.poll(() => readServerTimeline(client.uid)).toEqual(['0 goal', '0 keyPass']);
});

test('acceptance 6: a game logged offline shows 5 changes waiting, then syncs in order', async ({
  page,
  context,
  client,
}) => {
  await seedPlayers(client, ['Maya']);
  await signIn(page, client.email);
  await page.goto('/new-game');
  await expect(getButton(page, 'Start game')).toBeVisible();
  await context.setOffline(true);

  await submitNewGame(page, 'Oakfield');
  await pressButtons(page, 'Tackle won', 'Goal', 'Pass lost', 'Assist', 'Stop', 'Finish game');

  await expect(page.getByRole('group', { name: 'Points: 18' })).toBeVisible();
  await expect(page.getByText('Offline – 5 changes waiting', { exact: true })).toBeVisible();
  expect(await readServerTimeline(client.uid)).toEqual([]);

  await context.setOffline(false);
  await expectServerGames(client.uid, { 'Maya v Oakfield': { status: 'finished', matchId: null } });
  expect(await readServerTimeline(client.uid)).toEqual(['0 tackleWon', '0 goal', '0 passLost', '0 assist']);
});

test('the clock loses no time while the phone is locked or after a restart', async ({ page, client }) => {
  await page.clock.setFixedTime(Date.now());
  await openLiveGame(page, client);
  await pressButtons(page, 'Start');

  await advanceMinutes(page, 20);
  await expect(getClock(page)).toContainText('20:00');

  await advanceMinutes(page, 5);
  await page.reload();
  await expect(getClock(page)).toContainText('25:00');
});

test('actions take their minute from the paused or corrected clock', async ({ page, client }) => {
  await page.clock.setFixedTime(Date.now());
  await openLiveGame(page, client);
  await pressButtons(page, 'Clearance', 'Start');
  await advanceMinutes(page, 25);
  await pressButtons(page, 'Pause');
  await advanceMinutes(page, 10);
  await pressButtons(page, 'Assist');

  await getClock(page).click();
  await getField(page, 'Minutes').fill('31');
  await pressButtons(page, 'Set clock', 'Goal', 'Stop');

  await expect(getField(page, 'Minutes played')).toHaveValue('31');
  await expect.poll(() => readServerTimeline(client.uid)).toEqual(['0 clearance', '25 assist', '31 goal']);
});

test('Back leaves the game live, and the Resume card reopens it', async ({ page, client }) => {
  await openLiveGame(page, client);
  await pressButtons(page, 'Start', 'Goal', 'Back');

  await expect(getButton(page, /Maya v Oakfield .* Resume$/)).toContainText('Live · 10 Points');
  await pressButtons(page, /Maya v Oakfield .* Resume$/);

  await expectLivePoints(page, '10 Points');
  await expect(getButton(page, 'Pause')).toBeVisible();
});

test('a reload just after five quick taps keeps them', async ({ page, client, consoleGuard }) => {
  consoleGuard.allow(/ERR_FAILED/);
  await openLiveGame(page, client);
  await page.route('**/sync', (route) => route.abort());
  // Chromium allows the haptic only after a real touch.
  await pressButtons(page, 'Start');

  const reloaded = page.waitForEvent('load');
  await getButton(page, 'Pass completed').evaluate((button: HTMLElement) => {
    for (let tapCount = 0; tapCount < 5; tapCount += 1) button.click();
    location.reload();
  });
  await reloaded;

  await expectLivePoints(page, '5 Points');
});

test('an auto-finished game still takes taps, and a finish replaces the auto-finish', async ({ page, client }) => {
  await openLiveGame(page, client, { game: { startedAt: Date.now() - 2 * DAY_MS } });
  await expectServerGames(client.uid, { 'Maya v Oakfield': { autoFinished: true } });

  await pressButtons(page, 'Goal', 'Stop');
  await getField(page, 'Minutes played').fill('45');
  await pressButtons(page, 'Finish game');

  await expectServerGames(client.uid, { 'Maya v Oakfield': { autoFinished: false, minutesPlayed: 45, points: 13 } });
});

test('Finish offers to raise the minutes when actions lie past the limit', async ({ page, client }) => {
  await openLiveGame(page, client, { game: { clock: { elapsedMs: 47 * MINUTE_MS, runningSince: null } } });
  await pressButtons(page, 'Goal', 'Assist', 'Stop');
  await getField(page, 'Minutes played').fill('30');
  await pressButtons(page, 'Finish game');

  await expect(page.getByText('Maya has 2 actions after minute 40.')).toBeVisible();
  await expect(getButton(page, 'Show at minute 40')).toBeVisible();
  await pressButtons(page, 'Raise to 47 minutes');

  await expectServerGames(client.uid, { 'Maya v Oakfield': { status: 'finished', minutesPlayed: 47 } });
});

test('at 360 × 640 all buttons of a goalkeeper fit, and none moves offline', async ({ page, context, client }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openLiveGame(page, client, { player: { position: 'GK' } });
  const onlineBoxes = await measureButtons(page);
  expect(Math.max(...onlineBoxes.map((box) => box.bottom))).toBeLessThanOrEqual(640);
  expect((await getButton(page, 'Save').boundingBox())!.height).toBeGreaterThanOrEqual(64);

  await context.setOffline(true);
  await pressButtons(page, 'Save');

  await expect(page.getByText('Offline – 1 change waiting').filter({ visible: true })).toBeVisible();
  expect(await measureButtons(page)).toEqual(onlineBoxes);
});

test('a photo is pinned to the minute when Camera was pressed, and the clock runs on', async ({ page, client }) => {
  await page.clock.setFixedTime(Date.now());
  const gameId = await openLiveGame(page, client);
  await pressButtons(page, 'Start');
  await advanceMinutes(page, 9);
  await pressButtons(page, 'Goal', 'Camera');

  await advanceMinutes(page, 2);
  await chooseFiles(page, 'Take photo', await createPhotoFile(page, 'goal.jpg'));

  await expect(getClock(page)).toContainText('11:00');
  await expect
    .poll(() => readServerRecords(client.uid, 'media'))
    .toMatchObject([{ gameId, minute: 9, status: 'ready' }]);
  await pressButtons(page, 'Stop', 'Finish game');
  await expect(getButton(page, 'Show the photo from minute 9')).toBeVisible();
});
