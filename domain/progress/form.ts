import type { Game } from '../records';
import { calculateAverage } from '../utils/numbers';
import { filterGames } from './filters';
import { buildRateBasis } from './rates';

export const FORM_GAME_COUNT = 5;
/** A metric is compared only when this many games on each side have a value for it. */
const MIN_SAMPLE_GAME_COUNT = 3;

const FORM_METRICS = ['averagePoints', 'pointsRate', 'averageRating', 'averageMinutes'] as const;
type FormMetric = (typeof FORM_METRICS)[number];

/** All three values have one decimal, so that `change` is the difference between the displayed figures. */
export interface MetricChange {
  readonly metric: FormMetric;
  readonly current: number;
  readonly previous: number;
  readonly change: number;
}

function roundToTenth(value: number): number {
  // Halves round away from zero, as they do in the number formatters.
  return (Math.sign(value) * Math.round(Math.abs(value) * 10)) / 10;
}

function calculateSampleAverage(values: readonly (number | null)[]): number | null {
  const sample = values.filter((value) => value !== null);
  return sample.length >= MIN_SAMPLE_GAME_COUNT ? calculateAverage(sample) : null;
}

function calculateFormMetric(games: readonly Game[], metric: FormMetric): number | null {
  switch (metric) {
    case 'averagePoints':
      return calculateSampleAverage(games.map((game) => game.points));
    case 'averageRating':
      return calculateSampleAverage(games.map((game) => game.rating));
    case 'averageMinutes':
      return calculateSampleAverage(games.map((game) => game.minutesPlayed));
    case 'pointsRate': {
      const basis = buildRateBasis(games);
      if (!basis || basis.scorecard.gameCount < MIN_SAMPLE_GAME_COUNT) return null;
      return basis.scorecard.points * basis.multiplier;
    }
  }
}

/** Returns null when either period has fewer than `FORM_GAME_COUNT` games. */
function comparePeriods(currentGames: readonly Game[], previousGames: readonly Game[]): MetricChange[] | null {
  if (currentGames.length < FORM_GAME_COUNT || previousGames.length < FORM_GAME_COUNT) return null;
  return FORM_METRICS.flatMap((metric) => {
    const currentValue = calculateFormMetric(currentGames, metric);
    const previousValue = calculateFormMetric(previousGames, metric);
    if (currentValue === null || previousValue === null) return [];
    const current = roundToTenth(currentValue);
    const previous = roundToTenth(previousValue);
    return [{ metric, current, previous, change: roundToTenth(current - previous) }];
  });
}

/** Compares the last `FORM_GAME_COUNT` of `games`, which is newest first, with as many before them. */
export function compareRecentGames(games: readonly Game[]): MetricChange[] | null {
  return comparePeriods(games.slice(0, FORM_GAME_COUNT), games.slice(FORM_GAME_COUNT, 2 * FORM_GAME_COUNT));
}

/** Compares the season that starts in `seasonYear` with the season before it. */
export function compareSeasons(games: readonly Game[], seasonYear: number, startMonth: number): MetricChange[] | null {
  return comparePeriods(
    filterGames(games, { seasonYear }, startMonth),
    filterGames(games, { seasonYear: seasonYear - 1 }, startMonth),
  );
}
