import type { Game } from '../records';
import { ACTION_METRICS, getMetricValue, type GameMetric } from './metrics';

type BestMetric = Exclude<GameMetric, 'minutesPlayed'>;

const BEST_METRICS: readonly BestMetric[] = ['points', 'rating', ...ACTION_METRICS];

/** A game is announced as a best only when it exceeds at least this many other games. */
export const MIN_COMPARISON_GAME_COUNT = 3;

export interface PersonalBest {
  readonly metric: BestMetric;
  readonly value: number;
  readonly game: Game;
}

function findPersonalBest(games: readonly Game[], metric: BestMetric): PersonalBest | null {
  let best: PersonalBest | null = null;
  for (const game of games) {
    const value = getMetricValue(game, metric) ?? 0;
    if (value > 0 && (best === null || value >= best.value)) best = { metric, value, game };
  }
  return best;
}

/** Returns each metric's maximum, if it is positive. `games` is newest first, and a tie goes to the earliest game. */
export function findPersonalBests(games: readonly Game[]): PersonalBest[] {
  return BEST_METRICS.map((metric) => findPersonalBest(games, metric)).filter((best) => best !== null);
}
