import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MediaBrowser } from '../../components/media/MediaBrowser';
import { RecordNotFound } from '../../components/sync/RecordNotFound';
import { RestoreGate } from '../../components/sync/RestoreGate';
import { BackHeader, IconButton, Screen } from '../../components/ui';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../types/navigation';

export function PlayerMediaScreen({ navigation, route }: ScreenProps<'PlayerMedia'>): ReactElement {
  const { t } = useTranslation('media');
  const { playerId } = route.params;
  const player = useRecord('player', playerId);
  if (!player) return <RecordNotFound entity="player" />;

  const openUploadForm = (): void => navigation.navigate('MediaUpload', { playerId });
  const addButton = <IconButton icon="add" color="primary" label={t('add')} onPress={openUploadForm} />;
  return (
    <Screen
      scroll={false}
      header={<BackHeader title={t('playerTitle', { name: player.firstName })} right={addButton} />}
    >
      <RestoreGate>
        <MediaBrowser playerId={playerId} />
      </RestoreGate>
    </Screen>
  );
}
