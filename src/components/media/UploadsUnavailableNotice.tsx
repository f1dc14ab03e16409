import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../ui';

export function UploadsUnavailableNotice(): ReactElement {
  const { t } = useTranslation('media');
  return <Notice icon="cloud-offline-outline" title={t('unavailable.title')} message={t('unavailable.message')} />;
}
