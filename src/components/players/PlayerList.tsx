import type { ReactElement } from 'react';
import { View } from 'react-native';
import { filterGames } from '../../../domain/progress/filters';
import type { Player } from '../../../domain/records';
import { formatSeasonYear } from '../../../domain/seasons';
import { groupItems } from '../../../domain/utils/groupItems';
import { createStyles } from '../../hooks/createStyles';
import { useCurrentSeasonYear } from '../../hooks/players/useCurrentSeasonYear';
import { useFinishedGames, useSettings } from '../../hooks/data/useRecords';
import { useRefresh } from '../../hooks/data/useSyncStatus';
import { ResumeCards } from '../live/ResumeCards';
import { useRefreshControl } from '../ui';
import { ScreenList } from '../ui/ScreenList';
import { AddPlayerRow } from './AddPlayerRow';
import { PlayerCard } from './PlayerCard';

/** About one card. The default would nearly double the cards rendered when the list opens. */
const DRAW_DISTANCE = 160;

interface PlayerListProps {
  players: readonly Player[];
  onAddPlayer: () => void;
}

export function PlayerList({ players, onAddPlayer }: PlayerListProps): ReactElement {
  const styles = useStyles();
  const refreshControl = useRefreshControl(useRefresh());
  const { seasonStartMonth } = useSettings();
  const seasonYear = useCurrentSeasonYear();
  const games = useFinishedGames();
  const seasonGames = filterGames(games, { seasonYear }, seasonStartMonth);
  const seasonGamesByPlayerId = groupItems(seasonGames, (game) => game.playerId);
  const seasonLabel = formatSeasonYear(seasonYear, seasonStartMonth);

  return (
    <ScreenList
      data={players}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={(player) => player.id}
      renderItem={({ item: player }) => (
        <View style={styles.item}>
          <PlayerCard
            player={player}
            seasonGames={seasonGamesByPlayerId.get(player.id) ?? []}
            seasonLabel={seasonLabel}
          />
        </View>
      )}
      ListHeaderComponent={<ResumeCards style={styles.item} />}
      ListFooterComponent={<AddPlayerRow onPress={onAddPlayer} />}
      refreshControl={refreshControl}
      // A Resume card must appear at the top rather than be inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { padding: spacing.md },
  item: { paddingBottom: spacing.smd },
}));
