import type { ActionType } from '../games/actionTypes';
import type { Game } from '../records';
import { countActions } from '../games/tally';

/** The successful actions that each metric counts. As in the percentages, a goal is also a shot on target. */
export const ACTION_TYPES_BY_METRIC = {
  goals: ['goal'],
  assists: ['assist'],
  saves: ['save'],
  shotsOnTarget: ['goal', 'shotOnTarget'],
  keyPasses: ['keyPass'],
  passesCompleted: ['assist', 'keyPass', 'passCompleted'],
  dribblesWon: ['dribbleWon'],
  tacklesWon: ['tackleWon'],
  interceptions: ['interception'],
  clearances: ['clearance'],
} as const satisfies Record<string, readonly ActionType[]>;

export type ActionMetric = keyof typeof ACTION_TYPES_BY_METRIC;
export const ACTION_METRICS = Object.keys(ACTION_TYPES_BY_METRIC) as readonly ActionMetric[];

export type GameMetric = ActionMetric | 'points' | 'rating' | 'minutesPlayed';

export function countMetricActions(game: Game, metric: ActionMetric): number {
  return countActions(game.tally, ACTION_TYPES_BY_METRIC[metric]);
}

/** Returns null only for the rating of an unrated game. */
export function getMetricValue(game: Game, metric: GameMetric): number | null {
  if (metric === 'points' || metric === 'rating' || metric === 'minutesPlayed') return game[metric];
  return countMetricActions(game, metric);
}
