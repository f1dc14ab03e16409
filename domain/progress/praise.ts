import { ACTION_DEFINITIONS } from '../games/actionTypes';
import type { Game } from '../records';
import { buildScorecard } from '../games/scorecard';
import { getSeasonYear } from '../seasons';
import { calculateAverage } from '../utils/numbers';
import { MIN_COMPARISON_GAME_COUNT } from './bests';
import { filterGames } from './filters';
import { ACTION_METRICS, ACTION_TYPES_BY_METRIC, countMetricActions, type ActionMetric } from './metrics';

const MAX_PRAISE_COUNT = 3;
/** A single action is praised without a comparison or an attempt count. */
const MIN_COMPARABLE_COUNT = 2;
/** Below this success ratio, the attempt count would point to the failures. */
const MIN_PRAISED_RATIO = 2 / 3;
const PRIORITY_METRICS: readonly ActionMetric[] = ['goals', 'assists', 'saves'];

/** In ascending order of priority. */
const COMPARISONS = [null, 'aboveAverage', 'seasonBest', 'personalBest'] as const;
type PraiseComparison = (typeof COMPARISONS)[number];

export interface Praise {
  readonly metric: ActionMetric | 'minutesPlayed';
  readonly count: number;
  /** The 15 of "12 of 15 passes completed", or null when only `count` is stated. */
  readonly attemptCount: number | null;
  /** How `count` compares with the player's other games. */
  readonly comparison: PraiseComparison;
}

interface ActionPraise extends Praise {
  readonly metric: ActionMetric;
}

function compareCount(count: number, allCounts: readonly number[], seasonCounts: readonly number[]): PraiseComparison {
  if (count < MIN_COMPARABLE_COUNT || allCounts.length < MIN_COMPARISON_GAME_COUNT) return null;
  const isExceeded = (otherCount: number): boolean => count > otherCount;
  if (allCounts.every(isExceeded)) return 'personalBest';
  if (seasonCounts.length >= MIN_COMPARISON_GAME_COUNT && seasonCounts.every(isExceeded)) return 'seasonBest';
  return count > (calculateAverage(allCounts) ?? count) ? 'aboveAverage' : null;
}

function getAttemptCount(game: Game, metric: ActionMetric): number | null {
  if (metric !== 'passesCompleted' && metric !== 'dribblesWon') return null;
  const { passing, dribbling } = buildScorecard([game]);
  const { successCount, attemptCount, ratio } = metric === 'passesCompleted' ? passing : dribbling;
  return successCount >= MIN_COMPARABLE_COUNT && (ratio ?? 0) >= MIN_PRAISED_RATIO ? attemptCount : null;
}

/** False when `metric` has no actions, or only ones that another metric names: one goal is not also praised as a shot. */
function hasOwnActions(game: Game, metric: ActionMetric): boolean {
  if (metric === 'shotsOnTarget') return (game.tally.shotOnTarget ?? 0) > 0;
  if (metric === 'passesCompleted') return (game.tally.passCompleted ?? 0) > 0;
  return countMetricActions(game, metric) > 0;
}

/** Values each action at the metric's lowest weight, so that a goal does not also raise the priority of shots. */
function calculateWeightedCount({ metric, count }: ActionPraise): number {
  return count * Math.min(...ACTION_TYPES_BY_METRIC[metric].map((type) => ACTION_DEFINITIONS[type].weight));
}

function comparePriority(left: ActionPraise, right: ActionPraise): number {
  return (
    COMPARISONS.indexOf(right.comparison) - COMPARISONS.indexOf(left.comparison) ||
    calculateWeightedCount(right) - calculateWeightedCount(left)
  );
}

/**
 * Selects up to `MAX_PRAISE_COUNT` positive facts about `game`. It is compared with every other game in `playerGames`,
 * later ones included, so that a comparison is true whenever it is read.
 */
export function selectPraise(game: Game, playerGames: readonly Game[], seasonStartMonth: number): Praise[] {
  const otherGames = playerGames.filter((playerGame) => playerGame.id !== game.id);
  const seasonYear = getSeasonYear(game.date, seasonStartMonth);
  const seasonGames = filterGames(otherGames, { seasonYear }, seasonStartMonth);

  const candidates = ACTION_METRICS.filter((metric) => hasOwnActions(game, metric)).map((metric): ActionPraise => {
    const getCount = (countedGame: Game): number => countMetricActions(countedGame, metric);
    const comparison = compareCount(getCount(game), otherGames.map(getCount), seasonGames.map(getCount));
    return { metric, count: getCount(game), attemptCount: getAttemptCount(game, metric), comparison };
  });

  if (candidates.length === 0 && game.minutesPlayed > 0) {
    return [{ metric: 'minutesPlayed', count: game.minutesPlayed, attemptCount: null, comparison: null }];
  }
  return [
    ...candidates.filter(({ metric }) => PRIORITY_METRICS.includes(metric)),
    ...candidates.filter(({ metric }) => !PRIORITY_METRICS.includes(metric)).sort(comparePriority),
  ].slice(0, MAX_PRAISE_COUNT);
}
