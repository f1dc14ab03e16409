import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { findPersonalBests, type PersonalBest } from '../../../domain/progress/bests';
import type { Game } from '../../../domain/records';
import { createStyles } from '../../hooks/createStyles';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText, Button, Card, Row, SectionLabel } from '../ui';

const COLLAPSED_BEST_COUNT = 4;

interface BestCardProps {
  best: PersonalBest;
}

function BestCard({ best: { metric, value, game } }: BestCardProps): ReactElement {
  const { t } = useTranslation('progress');
  const { formatDecimal, formatInteger, formatMediumDate } = useFormatters();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const text = {
    label: t(`bests.${metric}`),
    value: metric === 'rating' ? formatDecimal(value) : formatInteger(value),
    opponent: game.opponent,
    date: formatMediumDate(game.date),
  };
  return (
    <Card
      aria-label={t('bestLabel', text)}
      onPress={() => navigation.navigate('GameSummary', { gameId: game.id })}
      style={styles.card}
    >
      <AppText variant="figureLg" color={metric === 'rating' ? 'rating' : 'primary'}>
        {text.value}
      </AppText>
      <AppText variant="captionStrong">{text.label}</AppText>
      <AppText variant="caption" color="muted" numberOfLines={1}>
        {text.opponent}
      </AppText>
      <AppText variant="small" color="muted">
        {text.date}
      </AppText>
    </Card>
  );
}

interface BestsSectionProps {
  games: readonly Game[];
  /** True when `games` is a subset of the player's games, whose maxima are not all-time bests. */
  isFiltered: boolean;
}

export function BestsSection({ games, isFiltered }: BestsSectionProps): ReactElement | null {
  const { t } = useTranslation('progress');
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const bests = findPersonalBests(games);
  // The bests of a single game would only repeat its scorecard.
  if (bests.length === 0 || games.length === 1) return null;

  return (
    <View style={styles.section}>
      <SectionLabel label={t(isFiltered ? 'filteredBestsTitle' : 'bestsTitle')} />
      <Row wrap align="stretch">
        {(isExpanded ? bests : bests.slice(0, COLLAPSED_BEST_COUNT)).map((best) => (
          <BestCard key={best.metric} best={best} />
        ))}
      </Row>
      {bests.length > COLLAPSED_BEST_COUNT && (
        <Button
          variant="text"
          label={t(isExpanded ? 'showFewerBests' : 'showAllBests')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  section: { gap: spacing.sm, marginTop: spacing.sm },
  // Two cards fit in a row, and three do not.
  card: { flexGrow: 1, flexBasis: '40%' },
}));
