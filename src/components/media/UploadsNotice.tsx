import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useWaitingFiles } from '../../hooks/media/useUploads';
import { Notice } from '../ui';

/** Leads to the files that are still to upload, whose tiles can be far down the grid. */
export function UploadsNotice(): ReactElement | null {
  const { t } = useTranslation('media');
  const navigation = useAppNavigation();
  const files = useWaitingFiles();
  if (files.length === 0) return null;

  const failedCount = files.filter((file) => file.failure).length;
  const action = { label: t('upload.view'), onPress: () => navigation.navigate('MediaTransfers') };
  return failedCount > 0 ? (
    <Notice tone="error" message={t('upload.failedCount', { count: failedCount })} action={action} />
  ) : (
    <Notice icon="cloud-upload-outline" message={t('upload.waitingCount', { count: files.length })} action={action} />
  );
}
