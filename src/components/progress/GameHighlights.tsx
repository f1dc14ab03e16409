import type { ReactElement } from 'react';
import { View } from 'react-native';
import { findMilestones } from '../../../domain/progress/milestones';
import { selectPraise } from '../../../domain/progress/praise';
import type { Game } from '../../../domain/records';
import { createStyles } from '../../hooks/createStyles';
import { useFinishedGames, useSettings } from '../../hooks/data/useRecords';
import { MilestoneCard } from './MilestoneCard';
import { PraiseCard } from './PraiseCard';

interface GameHighlightsProps {
  game: Game;
}

/** The milestones and praise of a finished game. Renders nothing when there are none. */
export function GameHighlights({ game }: GameHighlightsProps): ReactElement | null {
  const styles = useStyles();
  const playerGames = useFinishedGames(game.playerId);
  const { seasonStartMonth } = useSettings();
  if (game.status !== 'finished') return null;

  const playerMilestones = findMilestones(playerGames);
  const gameMilestones = playerMilestones.filter((milestone) => milestone.game.id === game.id);
  const praiseItems = selectPraise(game, playerGames, seasonStartMonth);
  if (gameMilestones.length === 0 && praiseItems.length === 0) return null;

  return (
    <View style={styles.stack}>
      {gameMilestones.map((milestone) => (
        <MilestoneCard key={milestone.kind} milestone={milestone} />
      ))}
      {praiseItems.length > 0 && <PraiseCard praiseItems={praiseItems} />}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  stack: { gap: spacing.sm },
}));
