import type { Page } from '@playwright/test';
import { buildPlayer } from '../../../dev/client/changeBuilders';
import { decodeActionLog } from '../../../domain/games/actionLog';
import { getButton, openTab } from './controls';
import { readServerRecords } from '../emulator/serverData';
import { signIn } from './signIn';

export const maya = buildPlayer();
export const theo = buildPlayer({ firstName: 'Theo', position: 'GK' });

export async function openGames(page: Page, email: string) {
  await signIn(page, email);
  await openTab(page, 'Games');
}

export async function openSummary(page: Page, email: string) {
  await openGames(page, email);
  await getButton(page, /Oakfield .*Maya · /).click();
}

/** Returns the player's only game, with its actions as the server logged them. */
export async function readServerGame(uid: string, playerId = maya.payload.id) {
  const game = (await readServerRecords(uid, 'game')).find((record) => record.playerId === playerId);
  return game && { ...game, actions: decodeActionLog(game.actions) };
}
