import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { MAX_ACTIONS_PER_GAME } from '../../../domain/limits';
import type { Game } from '../../../domain/records';
import { countActions } from '../../../domain/games/tally';
import { buildTimelineItems } from '../../../domain/games/timelineItems';
import { createStyles } from '../../hooks/createStyles';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useGameMedia } from '../../hooks/media/useGameMedia';
import { useGameTitle } from '../../hooks/games/useGames';
import { useRecord } from '../../hooks/data/useRecords';
import { useRefresh } from '../../hooks/data/useSyncStatus';
import { useToast } from '../../hooks/useToast';
import { PlayerBackdrop } from '../players/PlayerBackdrop';
import { AppText, BackHeader, IconButton, Screen, ScreenList, useRefreshControl } from '../ui';
import { ActionSheet, type ActionSelection } from './ActionSheet';
import { GameOverview } from './GameOverview';
import { TimelineRow } from './TimelineRow';

interface GameSummaryProps {
  game: Game;
}

export function GameSummary({ game }: GameSummaryProps): ReactElement {
  const { t } = useTranslation(['games', 'common']);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const refreshControl = useRefreshControl(useRefresh());
  const player = useRecord('player', game.playerId);
  const title = useGameTitle(game);
  const timelineItems = buildTimelineItems(game, useGameMedia(game.id));
  const [selection, setSelection] = useState<ActionSelection | null>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const scrollOffset = useSharedValue(0);
  const backdropStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -scrollOffset.get() }] }));

  function trackScroll(offset: number): void {
    scrollOffset.set(Math.max(0, offset));
    setIsScrolled(offset > 0);
  }

  function openNewAction(): void {
    if (countActions(game.tally) < MAX_ACTIONS_PER_GAME) setSelection({});
    else showToast(t('totals.tooMany', { limit: MAX_ACTIONS_PER_GAME }), { tone: 'error' });
  }

  const gameParams = { gameId: game.id };
  const headerActions = (
    <>
      {game.status === 'finished' && (
        <IconButton
          icon="share-outline"
          label={t('common:actions.share')}
          onPress={() => navigation.navigate('ShareGame', gameParams)}
        />
      )}
      <IconButton
        icon="create-outline"
        label={t('editGame')}
        onPress={() => navigation.navigate('EditGame', gameParams)}
      />
    </>
  );

  return (
    <Screen
      scroll={false}
      header={<BackHeader borderless={!isScrolled} title={title} right={headerActions} />}
      backdrop={<Animated.View style={backdropStyle}>{player && <PlayerBackdrop player={player} />}</Animated.View>}
    >
      <ScreenList
        data={timelineItems}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        renderItem={({ item }) => <TimelineRow item={item} onEdit={setSelection} />}
        ListHeaderComponent={
          <GameOverview game={game} isGoalkeeper={player?.position === 'GK'} onAddAction={openNewAction} />
        }
        ListEmptyComponent={<AppText color="muted">{t('timeline.empty')}</AppText>}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        onScroll={(event) => trackScroll(event.nativeEvent.contentOffset.y)}
        contentContainerStyle={styles.content}
      />
      {selection && <ActionSheet game={game} selection={selection} onClose={() => setSelection(null)} />}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
}));
