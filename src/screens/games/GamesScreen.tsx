import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GameList } from '../../components/games/GameList';
import { PlayerFilter } from '../../components/players/PlayerFilter';
import { RestoreGate } from '../../components/sync/RestoreGate';
import { Screen, TabHeader } from '../../components/ui';
import { useRecord } from '../../hooks/data/useRecords';
import type { ScreenProps } from '../../types/navigation';

export function GamesScreen({ navigation }: ScreenProps<'Games'>): ReactElement {
  const { t } = useTranslation(['games', 'common']);
  const [playerId, setPlayerId] = useState<string | null>(null);
  const player = useRecord('player', playerId);
  const addAction = { label: t('newGame'), onPress: () => navigation.navigate('NewGame', { playerId: player?.id }) };

  return (
    <Screen scroll={false} header={<TabHeader title={t('common:tabs.games')} addAction={addAction} />}>
      <RestoreGate>
        <GameList player={player} filter={<PlayerFilter value={player?.id ?? null} onChange={setPlayerId} />} />
      </RestoreGate>
    </Screen>
  );
}
