import { MAX_MINUTES_PLAYED } from '../limits';
import type { Game } from '../records';
import { findActionsPastLimit, getLastActionMinute } from './timeline';

/** The minutes that a form is about to save for `game`, which is undefined for a player who has none yet. */
export interface MinutesEntry {
  readonly game: Game | undefined;
  readonly minutesPlayed: number;
}

export function countLateActions({ game, minutesPlayed }: MinutesEntry): number {
  return game ? findActionsPastLimit(game, minutesPlayed).length : 0;
}

/** Returns the last action's minute if any action lies past the limit, and `minutesPlayed` otherwise. */
export function getRaisedMinutes(entry: MinutesEntry): number {
  if (!entry.game || countLateActions(entry) === 0) return entry.minutesPlayed;
  return Math.min(getLastActionMinute(entry.game), MAX_MINUTES_PLAYED);
}
