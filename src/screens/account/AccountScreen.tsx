import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, TabHeader } from '../../components/ui';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  return (
    <Screen header={<TabHeader title={t('common:tabs.account')} />}>
      <EmptyState icon="person-circle-outline" title={t('empty.title')} message={t('empty.message')} />
    </Screen>
  );
}
