import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GameList } from '../../components/games/GameList';
import { RecordNotFound } from '../../components/sync/RecordNotFound';
import { BackHeader, IconButton, Screen } from '../../components/ui';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../types/navigation';

export function PlayerGamesScreen({ navigation, route }: ScreenProps<'PlayerGames'>): ReactElement {
  const { t } = useTranslation('games');
  const { playerId } = route.params;
  const player = useRecord('player', playerId);
  if (!player) return <RecordNotFound entity="player" />;

  const addButton = (
    <IconButton
      icon="add"
      color="primary"
      label={t('newGame')}
      onPress={() => navigation.navigate('NewGame', { playerId })}
    />
  );
  return (
    <Screen
      scroll={false}
      header={<BackHeader title={t('list.playerGames', { name: player.firstName })} right={addButton} />}
    >
      <GameList player={player} />
    </Screen>
  );
}
