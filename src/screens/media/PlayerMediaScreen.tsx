import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MediaBrowser } from '../../components/media/MediaBrowser';
import { PlayerListScreen } from '../../components/players/PlayerListScreen';
import { useRecord } from '../../hooks/data/useRecords';
import type { ScreenProps } from '../../types/navigation';

export function PlayerMediaScreen({ navigation, route }: ScreenProps<'PlayerMedia'>): ReactElement {
  const { t } = useTranslation('media');
  const { playerId } = route.params;
  const player = useRecord('player', playerId);
  const addAction = { label: t('add'), onPress: () => navigation.navigate('MediaUpload', { playerId }) };
  return (
    <PlayerListScreen player={player} getTitle={(name) => t('playerTitle', { name })} addAction={addAction}>
      <MediaBrowser playerId={playerId} />
    </PlayerListScreen>
  );
}
