import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, TabHeader } from '../../components/ui';

export function GamesScreen(): ReactElement {
  const { t } = useTranslation(['games', 'common']);
  return (
    <Screen header={<TabHeader title={t('common:tabs.games')} />}>
      <EmptyState icon="football-outline" title={t('empty.title')} message={t('empty.message')} />
    </Screen>
  );
}
