import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryList } from '../../components/journal/EntryList';
import { RecordNotFound } from '../../components/sync/RecordNotFound';
import { BackHeader, IconButton, Screen } from '../../components/ui';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../types/navigation';

export function PlayerJournalScreen({ navigation, route }: ScreenProps<'PlayerJournal'>): ReactElement {
  const { t } = useTranslation('journal');
  const { playerId } = route.params;
  const player = useRecord('player', playerId);
  if (!player) return <RecordNotFound entity="player" />;

  const addButton = (
    <IconButton
      icon="add"
      color="primary"
      label={t('newEntry')}
      onPress={() => navigation.navigate('EntryForm', { playerId })}
    />
  );
  return (
    <Screen
      scroll={false}
      header={<BackHeader title={t('playerJournal', { name: player.firstName })} right={addButton} />}
    >
      <EntryList playerId={playerId} />
    </Screen>
  );
}
