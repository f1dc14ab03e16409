import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toCalendarDate } from '../../../domain/utils/calendarDate';
import type { Game } from '../../../domain/records';
import { createStyles } from '../../hooks/createStyles';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { GameMediaSection } from '../media/GameMediaSection';
import { GameHighlights } from '../progress/GameHighlights';
import { ScorecardSection } from '../scorecard/ScorecardSection';
import { Button, SectionLabel } from '../ui';
import { GameHero } from './GameHero';
import { GameStatusNotice } from './GameStatusNotice';
import { TeammateLinks } from './TeammateLinks';

interface GameOverviewProps {
  game: Game;
  isGoalkeeper: boolean;
  onAddAction: () => void;
}

/** Everything on Game summary that precedes the timeline's rows. */
export function GameOverview({ game, isGoalkeeper, onAddAction }: GameOverviewProps): ReactElement {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <View style={styles.overview}>
      <View style={styles.headline}>
        <GameHero game={game} />
        <GameStatusNotice game={game} />
        {game.competition === 'tournament' && game.status === 'finished' && (
          <Button
            variant={game.date === toCalendarDate(new Date()) ? 'primary' : 'secondary'}
            icon="play-forward"
            label={t('summary.nextGame')}
            onPress={() => navigation.navigate('NewGame', { afterGameId: game.id })}
          />
        )}
        <GameHighlights game={game} />
      </View>
      <TeammateLinks game={game} />
      <ScorecardSection games={[game]} isGoalkeeper={isGoalkeeper} />
      <GameMediaSection game={game} />
      <SectionLabel
        label={t('timeline.title')}
        action={{ label: t('actionForm.add'), onPress: onAddAction }}
        style={styles.timelineLabel}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  overview: { gap: spacing.md },
  headline: { gap: spacing.sm },
  // Cancels the label's negative margin, which would put the first row over its action.
  timelineLabel: { marginBottom: 0 },
}));
