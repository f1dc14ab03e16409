import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryList } from '../../components/journal/EntryList';
import { PlayerListScreen } from '../../components/players/PlayerListScreen';
import { useRecord } from '../../hooks/data/useRecords';
import type { ScreenProps } from '../../types/navigation';

export function PlayerJournalScreen({ navigation, route: { params } }: ScreenProps<'PlayerJournal'>): ReactElement {
  const { t } = useTranslation('journal');
  const player = useRecord('player', params.playerId);
  const addAction = { label: t('newEntry'), onPress: () => navigation.navigate('EntryForm', params) };
  return (
    <PlayerListScreen player={player} getTitle={(name) => t('playerJournal', { name })} addAction={addAction}>
      <EntryList playerId={params.playerId} />
    </PlayerListScreen>
  );
}
