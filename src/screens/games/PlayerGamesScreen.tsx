import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GameList } from '../../components/games/GameList';
import { PlayerListScreen } from '../../components/players/PlayerListScreen';
import { useRecord } from '../../hooks/data/useRecords';
import type { ScreenProps } from '../../types/navigation';

export function PlayerGamesScreen({ navigation, route: { params } }: ScreenProps<'PlayerGames'>): ReactElement {
  const { t } = useTranslation('games');
  const player = useRecord('player', params.playerId);
  const addAction = { label: t('newGame'), onPress: () => navigation.navigate('NewGame', params) };
  return (
    <PlayerListScreen player={player} getTitle={(name) => t('list.playerGames', { name })} addAction={addAction}>
      <GameList player={player} />
    </PlayerListScreen>
  );
}
