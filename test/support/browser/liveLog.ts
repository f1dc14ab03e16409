import { expect, type Page } from '@playwright/test';
import { buildLiveGame, buildPlayer } from '../../../dev/client/changeBuilders';
import { sendChanges } from '../../../dev/client/nodeReplica';
import type { SignedInClient } from '../../../dev/client/signIn';
import { MINUTE_MS } from '../../../domain/utils/time';
import type { CreateFields } from '../../../domain/sync/changes';
import { getButton, getField, pressButtons } from './controls';
import { readServerRecords, setServerPlan } from '../emulator/serverData';
import { signIn } from './signIn';

export function getClock(page: Page) {
  return page.getByRole('button', { name: /^Clock: / });
}

export async function expectLivePoints(page: Page, label: string) {
  await expect(page.getByRole('status', { name: label, exact: true })).toBeVisible();
}

export async function seedPlayers(client: SignedInClient, firstNames: string[]) {
  await setServerPlan(client, 'gold');
  const players = firstNames.map((firstName, index) => buildPlayer({ firstName, shirtNumber: index + 1 }));
  await sendChanges(client, players);
  return players.map((player) => player.payload.id);
}

interface LiveGameOptions {
  player?: Partial<CreateFields<'player'>>;
  game?: Partial<CreateFields<'game'>>;
}

/** Seeds "Maya v Oakfield", signs in and opens it in Live log. */
export async function openLiveGame(page: Page, client: SignedInClient, options: LiveGameOptions = {}) {
  const player = buildPlayer(options.player);
  const game = buildLiveGame(player.payload.id, options.game);
  await sendChanges(client, [player, game]);
  await signIn(page, client.email);
  await page.goto(`/live/${game.payload.id}`);
  await expect(getButton(page, 'Goal')).toBeVisible();
  return game.payload.id;
}

/** Submits the New game form, which must be open. */
export async function submitNewGame(page: Page, opponent: string) {
  await getField(page, 'Opponent').fill(opponent);
  await pressButtons(page, 'Start game');
  await expect(getButton(page, 'Goal')).toBeVisible();
}

/** Moves the page's time forward and holds it there. No timer fires for the interval, as on a locked phone. */
export async function advanceMinutes(page: Page, minutes: number) {
  await page.clock.setFixedTime((await page.evaluate(() => Date.now())) + minutes * MINUTE_MS);
}

/** Returns the server's games, keyed by "<player> v <opponent>". */
async function readGamesByTitle(uid: string) {
  const [players, games] = await Promise.all([readServerRecords(uid, 'player'), readServerRecords(uid, 'game')]);
  const namesById = new Map(players.map((player) => [player.id, player.firstName]));
  return Object.fromEntries(games.map((game) => [`${namesById.get(game.playerId)} v ${game.opponent}`, game]));
}

/** Waits until the server holds exactly the games of `expectedGames`, each with at least the given fields. */
export async function expectServerGames(uid: string, expectedGames: Record<string, object>) {
  await expect.poll(() => readGamesByTitle(uid)).toMatchObject(expectedGames);
  expect(await readServerRecords(uid, 'game')).toHaveLength(Object.keys(expectedGames).length);
}
