import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, TabHeader } from '../../components/ui';

export function PlayersScreen(): ReactElement {
  const { t } = useTranslation(['players', 'common']);
  return (
    <Screen header={<TabHeader title={t('common:tabs.players')} />}>
      <EmptyState icon="people-outline" title={t('empty.title')} message={t('empty.message')} />
    </Screen>
  );
}
