import { MAX_MINUTES_PLAYED } from '../limits';
import { hasClockStarted } from '../live/clock';
import { compareText } from '../ordering';
import { calculatePoints } from './points';
import { isActiveRecord, type Game, type StoredRecord } from '../records';
import { DAY_MS, MINUTE_MS } from '../utils/time';
import { countActions } from './tally';
import { getLastActionMinute } from './timeline';

export const LIVE_GAME_TIMEOUT_MS = DAY_MS;

function deriveMinutesPlayed(game: Game): number {
  if (game.status === 'live') return 0;
  if (!game.autoFinished) return game.minutesPlayed;
  // A clock left running says only how far it had come when it was last started.
  const clockMinutes = Math.floor(game.clock.elapsedMs / MINUTE_MS);
  return Math.min(Math.max(getLastActionMinute(game), clockMinutes), MAX_MINUTES_PLAYED);
}

/** Recomputes `minutesPlayed` and `points`. Every change to a game ends here. */
export function deriveGameTotals(game: Game): Game {
  const minutesPlayed = deriveMinutesPlayed(game);
  return { ...game, minutesPlayed, points: calculatePoints(game.tally, minutesPlayed) };
}

export function isLiveGame(record: StoredRecord | undefined): record is Game & { status: 'live' } {
  return isActiveRecord(record, 'game') && record.status === 'live';
}

/** True until a person finishes the game: an auto-finished game still accepts taps. */
export function isAwaitingFinish(game: Game): boolean {
  return game.status === 'live' || game.autoFinished;
}

/**
 * True for the auto-finished game of a match player who never came on, and whose actions were all undone or moved.
 * A person's finish deletes such a game. An auto-finish cannot, because a delete is final and later taps still count.
 */
export function isUnplayedMatchGame(game: Game): boolean {
  return game.autoFinished && game.matchId !== null && !hasClockStarted(game.clock) && countActions(game.tally) === 0;
}

export function getAutoFinishTime(game: Game): number {
  return game.startedAt + LIVE_GAME_TIMEOUT_MS;
}

/**
 * Returns the auto-finished form of each live game that has timed out, or whose player has a later live game.
 * No stamp advances, so a person's finish replaces the result whenever it arrives.
 */
export function autoFinishGames(liveGames: readonly Game[], now: number): Game[] {
  const gamesByStart = [...liveGames].sort(
    (left, right) => left.startedAt - right.startedAt || compareText(left.id, right.id),
  );
  const latestGameByPlayerId = new Map(gamesByStart.map((game) => [game.playerId, game]));
  return liveGames
    .filter((game) => now >= getAutoFinishTime(game) || latestGameByPlayerId.get(game.playerId) !== game)
    .map((game) => deriveGameTotals({ ...game, status: 'finished', autoFinished: true, rating: null }));
}
