import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Player } from '../../../domain/records';
import { createStyles } from '../../hooks/createStyles';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useGames } from '../../hooks/games/useGames';
import { useRefresh } from '../../hooks/data/useSyncStatus';
import { ResumeCards } from '../live/ResumeCards';
import { AppText, DiaryList, EmptyState, Row } from '../ui';
import { GameRow } from './GameRow';

interface GameListProps {
  /** Undefined lists every player's games. */
  player: Player | undefined;
  filter?: ReactNode;
}

export function GameList({ player, filter }: GameListProps): ReactElement {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const refresh = useRefresh();
  const games = useGames(player?.id);

  const header = (
    <View style={styles.header}>
      <Row justify="space-between">
        {filter}
        {games.length > 0 && (
          <AppText variant="caption" color="muted">
            {t('list.count', { count: games.length })}
          </AppText>
        )}
      </Row>
      <ResumeCards playerId={player?.id} />
    </View>
  );

  return (
    <DiaryList
      items={games}
      renderItem={(game) => <GameRow game={game} />}
      header={games.length > 0 || player ? header : undefined}
      empty={
        <EmptyState
          icon="football-outline"
          title={player && filter ? t('noMatches.title', { name: player.firstName }) : t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.action'), onPress: () => navigation.navigate('NewGame', { playerId: player?.id }) }}
        />
      }
      onRefresh={refresh}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.smd },
}));
