import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, TabHeader } from '../../components/ui';

export function MediaScreen(): ReactElement {
  const { t } = useTranslation(['media', 'common']);
  return (
    <Screen header={<TabHeader title={t('common:tabs.media')} />}>
      <EmptyState icon="images-outline" title={t('empty.title')} message={t('empty.message')} />
    </Screen>
  );
}
