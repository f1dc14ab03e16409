import { decodeActionLog } from './actionLog';
import { EXTRA_TIME_MINUTES, MAX_ACTION_MINUTE } from '../limits';
import type { Game, GameAction } from '../records';

/** The latest minute that an action of `game` can show. */
export function getActionMinuteLimit(game: Pick<Game, 'status' | 'minutesPlayed'>): number {
  return game.status === 'finished' ? game.minutesPlayed + EXTRA_TIME_MINUTES : MAX_ACTION_MINUTE;
}

/** Returns the actions by minute, then as logged, with the minute limit applied. Those with no minute come last. */
export function getTimeline(game: Game): GameAction[] {
  const limit = getActionMinuteLimit(game);
  const getSortKey = (action: GameAction): number => action.minute ?? MAX_ACTION_MINUTE + 1;
  return decodeActionLog(game.actions)
    .sort((left, right) => getSortKey(left) - getSortKey(right))
    .map((action) => (action.minute !== null && action.minute > limit ? { ...action, minute: limit } : action));
}

/** Returns the actions that would exceed the minute limit if `game` finished with `minutesPlayed`. */
export function findActionsPastLimit(game: Game, minutesPlayed: number): GameAction[] {
  const limit = getActionMinuteLimit({ status: 'finished', minutesPlayed });
  return decodeActionLog(game.actions).filter((action) => (action.minute ?? 0) > limit);
}

/** The latest minute as logged, or 0 when no action has one. */
export function getLastActionMinute(game: Game): number {
  return Math.max(0, ...decodeActionLog(game.actions).map((action) => action.minute ?? 0));
}
