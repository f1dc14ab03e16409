import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MediaBrowser } from '../../components/media/MediaBrowser';
import { RestoreGate } from '../../components/sync/RestoreGate';
import { Screen, TabHeader } from '../../components/ui';
import type { ScreenProps } from '../../types/navigation';

export function MediaScreen({ navigation }: ScreenProps<'Media'>): ReactElement {
  const { t } = useTranslation(['media', 'common']);
  const addAction = { label: t('add'), onPress: () => navigation.navigate('MediaUpload') };
  return (
    <Screen scroll={false} header={<TabHeader title={t('common:tabs.media')} addAction={addAction} />}>
      <RestoreGate>
        <MediaBrowser />
      </RestoreGate>
    </Screen>
  );
}
