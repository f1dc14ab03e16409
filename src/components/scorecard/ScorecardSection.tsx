import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ACTION_CATEGORIES } from '../../../domain/games/actionTypes';
import { MINUTES_PER_POINT } from '../../../domain/games/points';
import { buildRateBasis } from '../../../domain/progress/rates';
import type { Game } from '../../../domain/records';
import { buildScorecard } from '../../../domain/games/scorecard';
import { createStyles } from '../../hooks/createStyles';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText, Divider, SectionLabel } from '../ui';
import { CategoryRows } from './CategoryRows';
import { ScorecardRow } from './ScorecardRow';

interface ScorecardSectionProps {
  games: readonly Game[];
  isGoalkeeper: boolean;
}

export function ScorecardSection({ games, isGoalkeeper }: ScorecardSectionProps): ReactElement {
  const { t } = useTranslation('progress');
  const { formatInteger, formatNumber } = useFormatters();
  const styles = useStyles();
  const [isRateSelected, setIsRateSelected] = useState(false);

  const rateBasis = isRateSelected ? buildRateBasis(games) : null;
  const scorecard = rateBasis?.scorecard ?? buildScorecard(games);
  const multiplier = rateBasis?.multiplier ?? 1;
  const saveCount = scorecard.tally.save ?? 0;
  const toggleAction = {
    label: t(rateBasis ? 'scorecard.showTotals' : 'scorecard.showRates'),
    onPress: () => setIsRateSelected(!isRateSelected),
  };

  function describeMinutes(): string {
    if (rateBasis) return t('scorecard.minutesTotal');
    if (scorecard.gameCount <= 1) return t('scorecard.minutesHint', { minutes: MINUTES_PER_POINT });
    return t('scorecard.perGame', { value: formatInteger(scorecard.minutesPlayed / scorecard.gameCount) });
  }

  return (
    <View>
      <SectionLabel
        label={t(rateBasis ? 'scorecard.ratesTitle' : 'scorecard.title')}
        action={scorecard.minutesPlayed > 0 ? toggleAction : undefined}
        style={styles.label}
      />
      {ACTION_CATEGORIES.map((category) => (
        <CategoryRows key={category} category={category} scorecard={scorecard} multiplier={multiplier} />
      ))}
      {(isGoalkeeper || saveCount > 0) && (
        <>
          <ScorecardRow
            label={t('scorecard.saves')}
            summary={t('scorecard.savesHint')}
            value={formatNumber(saveCount * multiplier)}
            accent="text"
          />
          <Divider />
        </>
      )}
      <ScorecardRow
        label={t('scorecard.minutesPlayed')}
        summary={describeMinutes()}
        value={formatInteger(scorecard.minutesPlayed)}
        points={scorecard.minutePoints}
        accent="muted"
      />
      <Divider />
      {rateBasis && rateBasis.excludedGameCount > 0 && (
        <AppText variant="caption" color="muted" style={styles.footnote}>
          {t('scorecard.excludedGames', { count: rateBasis.excludedGameCount })}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // Cancels the label's negative margin, which would put the first row over its action.
  label: { marginBottom: 0 },
  footnote: { marginTop: spacing.sm },
}));
