import { calculateAverage, calculateSum } from '../utils/numbers';
import { getActionTypes, type ActionCategory, type ActionType } from './actionTypes';
import { calculateActionPoints, calculateMinutePoints } from './points';
import type { Game } from '../records';
import { countActions, sumTallies, type Tally } from './tally';

interface CategoryTotal {
  readonly actionCount: number;
  readonly points: number;
}

interface SuccessRate {
  readonly successCount: number;
  readonly attemptCount: number;
  /** 0 to 1, or null when `attemptCount` is 0. */
  readonly ratio: number | null;
}

export interface Scorecard {
  readonly gameCount: number;
  readonly points: number;
  readonly averagePoints: number | null;
  /** Ignores games with no rating. */
  readonly averageRating: number | null;
  readonly minutesPlayed: number;
  readonly minutePoints: number;
  readonly tally: Tally;
  readonly categories: Readonly<Record<ActionCategory, CategoryTotal>>;
  readonly shooting: SuccessRate;
  readonly passing: SuccessRate;
  readonly dribbling: SuccessRate;
}

function calculateCategoryTotal(tally: Tally, category: ActionCategory): CategoryTotal {
  const types = getActionTypes(category);
  return { actionCount: countActions(tally, types), points: calculateActionPoints(tally, types) };
}

function calculateSuccessRate(tally: Tally, successTypes: readonly ActionType[], failureType: ActionType): SuccessRate {
  const successCount = countActions(tally, successTypes);
  const attemptCount = successCount + (tally[failureType] ?? 0);
  return { successCount, attemptCount, ratio: attemptCount === 0 ? null : successCount / attemptCount };
}

/** Aggregates exactly the given games. Consolidated analysis passes finished games only. */
export function buildScorecard(games: readonly Game[]): Scorecard {
  const tally = sumTallies(games.map((game) => game.tally));
  const pointsByGame = games.map((game) => game.points);
  return {
    gameCount: games.length,
    points: calculateSum(pointsByGame),
    averagePoints: calculateAverage(pointsByGame),
    averageRating: calculateAverage(games.map((game) => game.rating).filter((rating) => rating !== null)),
    minutesPlayed: calculateSum(games.map((game) => game.minutesPlayed)),
    minutePoints: calculateSum(games.map((game) => calculateMinutePoints(game.minutesPlayed))),
    tally,
    categories: {
      attacking: calculateCategoryTotal(tally, 'attacking'),
      passing: calculateCategoryTotal(tally, 'passing'),
      dribbling: calculateCategoryTotal(tally, 'dribbling'),
      defending: calculateCategoryTotal(tally, 'defending'),
    },
    shooting: calculateSuccessRate(tally, ['goal', 'shotOnTarget'], 'shotOffTarget'),
    passing: calculateSuccessRate(tally, ['assist', 'keyPass', 'passCompleted'], 'passLost'),
    dribbling: calculateSuccessRate(tally, ['dribbleWon'], 'dribbleLost'),
  };
}
