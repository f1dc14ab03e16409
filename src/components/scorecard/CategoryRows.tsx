import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getActionTypes, type ActionCategory } from '../../../domain/games/actionTypes';
import { calculateActionPoints } from '../../../domain/games/points';
import type { Scorecard } from '../../../domain/games/scorecard';
import { createStyles } from '../../hooks/createStyles';
import { useFormatters } from '../../hooks/useFormatters';
import { describeCategory, RATE_NAMES } from '../../utils/scorecardText';
import { Divider } from '../ui';
import { ScorecardRow } from './ScorecardRow';

interface CategoryRowsProps {
  category: ActionCategory;
  scorecard: Scorecard;
  /** Scales counts and Points: 1 for totals. */
  multiplier: number;
}

/** A category's total, which expands to its action types and success rate. */
export function CategoryRows({ category, scorecard, multiplier }: CategoryRowsProps): ReactElement {
  const { t } = useTranslation('progress');
  const { t: tGames } = useTranslation('games');
  const formatters = useFormatters();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const total = scorecard.categories[category];
  const rateName = RATE_NAMES[category];

  return (
    <>
      <ScorecardRow
        label={tGames(`category.${category}`)}
        summary={describeCategory(t, formatters, scorecard, category)}
        value={formatters.formatNumber(total.actionCount * multiplier)}
        points={total.points * multiplier}
        accent={category}
        isExpanded={isExpanded}
        onToggle={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.details}>
          {getActionTypes(category).map((type) => (
            <ScorecardRow
              key={type}
              label={tGames(`action.${type}`)}
              value={formatters.formatNumber((scorecard.tally[type] ?? 0) * multiplier)}
              points={calculateActionPoints(scorecard.tally, [type]) * multiplier}
            />
          ))}
          {rateName && (
            <ScorecardRow
              label={t(`scorecard.rate.${rateName}`)}
              summary={t(`scorecard.rateHint.${rateName}`, { ...scorecard[rateName] })}
              value={formatters.formatPercent(scorecard[rateName].ratio)}
            />
          )}
        </View>
      )}
      <Divider />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  details: { paddingBottom: spacing.sm },
}));
