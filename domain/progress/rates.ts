import type { Game } from '../records';
import { buildScorecard, type Scorecard } from '../games/scorecard';

const RATE_MINUTES = 60;

interface RateBasis {
  /** Aggregates only the games with minutes played. */
  readonly scorecard: Scorecard;
  /** Converts a total of `scorecard` to a rate per `RATE_MINUTES`. */
  readonly multiplier: number;
  readonly excludedGameCount: number;
}

/** Returns null when no game has minutes played. */
export function buildRateBasis(games: readonly Game[]): RateBasis | null {
  const scorecard = buildScorecard(games.filter((game) => game.minutesPlayed > 0));
  if (scorecard.gameCount === 0) return null;
  return {
    scorecard,
    multiplier: RATE_MINUTES / scorecard.minutesPlayed,
    excludedGameCount: games.length - scorecard.gameCount,
  };
}
