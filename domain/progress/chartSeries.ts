import type { Game } from '../records';
import { getMetricValue } from './metrics';

export const CHART_METRICS = ['points', 'rating', 'minutesPlayed'] as const;
export type ChartMetric = (typeof CHART_METRICS)[number];

export interface ChartSample {
  readonly game: Game;
  readonly value: number;
}

/** `games` is newest first, and the result is oldest first. A game with no value for `metric` is omitted. */
export function buildChartSeries(games: readonly Game[], metric: ChartMetric): ChartSample[] {
  return games
    .flatMap((game) => {
      const value = getMetricValue(game, metric);
      return value === null ? [] : [{ game, value }];
    })
    .reverse();
}
