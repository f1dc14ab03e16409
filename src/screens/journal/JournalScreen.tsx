import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryList } from '../../components/journal/EntryList';
import { RestoreGate } from '../../components/sync/RestoreGate';
import { Screen, TabHeader } from '../../components/ui';
import { useRecord } from '../../hooks/data/useRecords';
import type { ScreenProps } from '../../types/navigation';

export function JournalScreen({ navigation }: ScreenProps<'Journal'>): ReactElement {
  const { t } = useTranslation(['journal', 'common']);
  const [playerId, setPlayerId] = useState<string | null>(null);
  const player = useRecord('player', playerId);
  const addAction = { label: t('newEntry'), onPress: () => navigation.navigate('EntryForm', { playerId: player?.id }) };

  return (
    <Screen scroll={false} header={<TabHeader title={t('common:tabs.journal')} addAction={addAction} />}>
      <RestoreGate>
        <EntryList playerId={player?.id ?? null} onPlayerChange={setPlayerId} />
      </RestoreGate>
    </Screen>
  );
}
