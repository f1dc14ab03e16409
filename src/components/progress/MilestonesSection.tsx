import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { findMilestones } from '../../../domain/progress/milestones';
import type { Game } from '../../../domain/records';
import { createStyles } from '../../hooks/createStyles';
import { Button, SectionLabel } from '../ui';
import { MilestoneCard } from './MilestoneCard';

const INITIAL_MILESTONE_COUNT = 3;
const PAGE_SIZE = 10;

interface MilestonesSectionProps {
  /** All of the player's finished games, from which milestones are derived. */
  playerGames: readonly Game[];
  /** The games whose milestones are listed. */
  games: readonly Game[];
}

export function MilestonesSection({ playerGames, games }: MilestonesSectionProps): ReactElement | null {
  const { t } = useTranslation('progress');
  const styles = useStyles();
  const [visibleCount, setVisibleCount] = useState(INITIAL_MILESTONE_COUNT);
  const playerMilestones = findMilestones(playerGames);
  const listedGames = new Set(games);
  const milestones = playerMilestones.filter(({ game }) => listedGames.has(game));
  if (milestones.length === 0) return null;

  return (
    <View style={styles.section}>
      <SectionLabel label={t('milestones.title')} />
      {milestones.slice(0, visibleCount).map((milestone) => (
        <MilestoneCard key={`${milestone.kind}:${milestone.game.id}`} milestone={milestone} showsGame />
      ))}
      {milestones.length > visibleCount && (
        <Button
          variant="text"
          label={t('milestones.showEarlier')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  section: { gap: spacing.sm },
}));
