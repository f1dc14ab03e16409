import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayerList } from '../../components/players/PlayerList';
import { RestoreGate } from '../../components/sync/RestoreGate';
import { EmptyState, Screen, TabHeader } from '../../components/ui';
import { useRestoreProgress } from '../../hooks/data/useConfirmed';
import { useAddPlayer } from '../../hooks/players/usePlayerLimit';
import { usePlayers } from '../../hooks/data/useRecords';
import { useRefresh } from '../../hooks/data/useSyncStatus';

export function PlayersScreen(): ReactElement {
  const { t } = useTranslation(['players', 'common']);
  const players = usePlayers();
  const addPlayer = useAddPlayer();
  const refresh = useRefresh();
  // The plan and the player count are unknown until the first pull is complete.
  const isRestored = useRestoreProgress() === null;
  const addAction = { label: t('addPlayer'), onPress: addPlayer };
  const isEmpty = players.length === 0;

  return (
    <Screen
      header={<TabHeader title={t('common:tabs.players')} addAction={isRestored ? addAction : undefined} />}
      scroll={isEmpty}
      onRefresh={refresh}
    >
      <RestoreGate>
        {isEmpty ? (
          <EmptyState icon="people-outline" title={t('empty.title')} message={t('empty.message')} action={addAction} />
        ) : (
          <PlayerList players={players} onAddPlayer={addPlayer} />
        )}
      </RestoreGate>
    </Screen>
  );
}
