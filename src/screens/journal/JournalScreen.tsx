import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, TabHeader } from '../../components/ui';

export function JournalScreen(): ReactElement {
  const { t } = useTranslation(['journal', 'common']);
  return (
    <Screen header={<TabHeader title={t('common:tabs.journal')} />}>
      <EmptyState icon="book-outline" title={t('empty.title')} message={t('empty.message')} />
    </Screen>
  );
}
