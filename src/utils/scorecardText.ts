import type { TFunction } from 'i18next';
import type { ActionCategory } from '../../domain/games/actionTypes';
import type { Scorecard } from '../../domain/games/scorecard';
import { joinFacts, type Formatters } from './format';

export type SuccessRateName = 'shooting' | 'passing' | 'dribbling';
type CountName = 'goals' | 'assists' | 'keyPasses' | 'tackles' | 'interceptions' | 'clearances';

export const RATE_NAMES: Partial<Record<ActionCategory, SuccessRateName>> = {
  attacking: 'shooting',
  passing: 'passing',
  dribbling: 'dribbling',
};

/** Returns "7 goals · 4 assists · 63% on target", with fractions for a single game, or '' when there is no fact. */
export function describeCategory(
  t: TFunction<'progress'>,
  formatters: Formatters,
  scorecard: Scorecard,
  category: ActionCategory,
): string {
  const { tally, gameCount } = scorecard;

  function describeCount(name: CountName, count = 0): string | null {
    return count > 0 ? t(`count.${name}`, { count }) : null;
  }

  function describeRate(name: SuccessRateName): string | null {
    const { successCount, attemptCount, ratio } = scorecard[name];
    if (ratio === null) return null;
    return gameCount === 1
      ? t(`scorecard.fraction.${name}`, { successCount, count: attemptCount })
      : t(`scorecard.percentage.${name}`, { percent: formatters.formatPercent(ratio) });
  }

  switch (category) {
    case 'attacking':
      return joinFacts([
        describeCount('goals', tally.goal),
        describeCount('assists', tally.assist),
        describeRate('shooting'),
      ]);
    case 'passing':
      return joinFacts([describeRate('passing'), describeCount('keyPasses', tally.keyPass)]);
    case 'dribbling':
      return describeRate('dribbling') ?? '';
    case 'defending':
      return joinFacts([
        describeCount('tackles', tally.tackleWon),
        describeCount('interceptions', tally.interception),
        describeCount('clearances', tally.clearance),
      ]);
  }
}
