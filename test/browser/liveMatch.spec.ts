import type { Page } from '@playwright/test';
import { getButton, getField, pressButtons } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import {
  advanceMinutes,
  expectLivePoints,
  expectServerGames,
  seedPlayers,
  submitNewGame,
} from '../support/browser/liveLog';
import { readServerRecords } from '../support/emulator/serverData';
import { signIn } from '../support/browser/signIn';

async function openNewGame(page: Page, email: string) {
  await page.clock.setFixedTime(Date.now());
  await signIn(page, email);
  await page.goto('/new-game');
  await expect(getButton(page, 'Start game')).toBeVisible();
}

async function startMatch(page: Page, benchNames: string[]) {
  await pressButtons(page, 'Everyone');
  const bench = page.getByRole('group', { name: 'Starting on the bench' });
  for (const name of benchNames) await bench.getByRole('checkbox', { name, exact: true }).click();
  await submitNewGame(page, 'Oakfield');
  await pressButtons(page, 'Start');
}

function getPlayerTab(page: Page, name: string) {
  return page.getByRole('radio', { name: new RegExp(`^${name},`) });
}

async function logActions(page: Page, name: string, ...actions: string[]) {
  await getPlayerTab(page, name).click();
  await pressButtons(page, ...actions);
}

test('twins share a match with a substitution and a moved action', async ({ page, client }) => {
  await test.step('only the player on the pitch gets a game', async () => {
    await seedPlayers(client, ['Maya', 'Theo']);
    await openNewGame(page, client.email);
    await startMatch(page, ['Theo']);
    await logActions(page, 'Maya', 'Goal');
    await expectServerGames(client.uid, { 'Maya v Oakfield': { points: 10 } });
  });

  await test.step('a substitution changes whose clock runs', async () => {
    await advanceMinutes(page, 35);
    await pressButtons(page, 'Substitutions', 'Take off Maya', 'Bring on Theo', 'Done');
    await expect(getPlayerTab(page, 'Theo')).toBeChecked();
    await advanceMinutes(page, 20);
    await expect(getPlayerTab(page, 'Maya')).toHaveAccessibleName('Maya, 35 minutes, on the bench');
    await expect(getPlayerTab(page, 'Theo')).toHaveAccessibleName('Theo, 20 minutes, on the pitch');
  });

  await test.step('move an action to the other player', async () => {
    await logActions(page, 'Maya', 'Assist', 'Latest actions', 'Move Maya: Assist');
    await page.getByRole('dialog', { name: 'Give it to' }).getByRole('radio', { name: 'Theo' }).click();
    await pressButtons(page, 'Close');
    await logActions(page, 'Theo', 'Tackle won');
    await expectLivePoints(page, '9 Points');
  });

  await test.step('finish the match', async () => {
    await pressButtons(page, 'Stop');
    await getField(page, 'Our score').fill('3');
    await getField(page, 'Their score').fill('0');
    await page.getByRole('group', { name: 'Theo' }).getByRole('slider', { name: 'Rating' }).fill('8');
    await pressButtons(page, 'Finish game');
  });

  const [match] = await readServerRecords(client.uid, 'match');
  const sharedFields = { status: 'finished', matchId: match!.id, scoreFor: 3, scoreAgainst: 0 };
  await expectServerGames(client.uid, {
    'Maya v Oakfield': { ...sharedFields, minutesPlayed: 35, points: 12, rating: null },
    'Theo v Oakfield': { ...sharedFields, minutesPlayed: 20, points: 10, rating: 8 },
  });
});

test('a 16-player match on a small phone gives a game only to those who came on', async ({ page, client }) => {
  const fullMatchNames = ['Ada', 'Bea', 'Cai', 'Dev', 'Eli', 'Fay', 'Gus', 'Hal', 'Ida'];
  const benchNames = ['Lea', 'Max', 'Nia', 'Oli', 'Pia'];
  await seedPlayers(client, [...fullMatchNames, 'Jon', 'Kit', ...benchNames]);
  await page.setViewportSize({ width: 360, height: 640 });
  await openNewGame(page, client.email);
  await startMatch(page, benchNames);
  await expect(getButton(page, 'Undo')).toBeInViewport({ ratio: 1 });
  expect((await getButton(page, 'Goal').boundingBox())!.height).toBeGreaterThanOrEqual(64);

  await logActions(page, 'Kit', 'Goal');
  await advanceMinutes(page, 30);
  await pressButtons(page, 'Pause', 'Substitutions', 'Take off Jon', 'Bring on Lea', 'Done');
  await advanceMinutes(page, 10);
  await pressButtons(page, 'Start');
  await advanceMinutes(page, 20);
  await pressButtons(page, 'Substitutions', 'Take off Kit', 'Bring on Max', 'Done');
  await logActions(page, 'Max', 'Assist', 'Pass lost');
  await advanceMinutes(page, 10);
  await pressButtons(page, 'Stop', 'Finish game');

  await expectServerGames(client.uid, {
    ...Object.fromEntries(fullMatchNames.map((name) => [`${name} v Oakfield`, { minutesPlayed: 60, points: 4 }])),
    'Jon v Oakfield': { minutesPlayed: 30, points: 2 },
    'Kit v Oakfield': { minutesPlayed: 50, points: 13 },
    'Lea v Oakfield': { minutesPlayed: 30, points: 2 },
    'Max v Oakfield': { minutesPlayed: 10, points: 5 },
  });
});

test('"Last line-up" selects the players of the previous match, late arrival included', async ({ page, client }) => {
  const [mayaId] = await seedPlayers(client, ['Maya', 'Theo', 'Una', 'Zoe']);
  await openNewGame(page, client.email);
  const lineup = page.getByRole('group', { name: 'Who is playing?' });
  await lineup.getByRole('checkbox', { name: 'Theo' }).click();
  await submitNewGame(page, 'Oakfield');
  await pressButtons(page, 'Goal', 'Substitutions', 'Zoe', 'Done', 'Stop', 'Finish game');
  await expectServerGames(client.uid, { 'Maya v Oakfield': { status: 'finished' } });

  await page.goto(`/new-game?playerId=${mayaId}`);
  await pressButtons(page, 'Last line-up');

  await expect(lineup.getByRole('checkbox', { checked: true })).toContainText(['Maya', 'Theo', 'Zoe']);
  await expect(lineup.getByRole('checkbox', { name: 'Una' })).not.toBeChecked();
});

test('five tournament games are logged in one day wholly offline', async ({ page, context, client }) => {
  const opponents = ['Oakfield', 'Mill Lane', 'Northgate', 'Brookside', 'Parkview'];
  await seedPlayers(client, ['Maya']);
  await openNewGame(page, client.email);
  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Tournament' }).click();

  for (const [index, opponent] of opponents.entries()) {
    if (index > 0) await pressButtons(page, 'Next game');
    await submitNewGame(page, opponent);
    await pressButtons(page, 'Start', ...new Array(index).fill('Goal'));
    await advanceMinutes(page, 15 + index);
    await pressButtons(page, 'Stop', 'Finish game');
  }
  await context.setOffline(false);

  const expectedGames = opponents.map((opponent, index) => [
    `Maya v ${opponent}`,
    { competition: 'tournament', autoFinished: false, minutesPlayed: 15 + index, points: 10 * index + 1 },
  ]);
  await expectServerGames(client.uid, Object.fromEntries(expectedGames));
});
