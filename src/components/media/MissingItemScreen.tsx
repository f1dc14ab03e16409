import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RestoreGate } from '../sync/RestoreGate';
import { EmptyState, FormHeader, Screen } from '../ui';

export function MissingItemScreen(): ReactElement {
  const { t } = useTranslation(['media', 'common']);
  return (
    <Screen textOnly header={<FormHeader title={t('common:tabs.media')} />}>
      <RestoreGate>
        <EmptyState icon="image-outline" title={t('notFound.title')} message={t('notFound.message')} />
      </RestoreGate>
    </Screen>
  );
}
