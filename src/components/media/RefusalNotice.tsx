import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FileRefusal } from '../../../domain/media/fileRefusals';
import { useFormatters } from '../../hooks/useFormatters';
import { useMediaText } from '../../hooks/media/useMediaText';
import { Notice } from '../ui';

interface RefusalNoticeProps {
  fileName: string;
  refusal: FileRefusal;
  /** Shown when the plan's storage is full. */
  storageActions?: ReactNode;
}

export function RefusalNotice({ fileName, refusal, storageActions }: RefusalNoticeProps): ReactElement {
  const { t } = useTranslation('media');
  const { formatBytes } = useFormatters();
  const description = useMediaText().describeRefusal(refusal);
  if (refusal.reason !== 'storageFull') return <Notice tone="error" title={fileName} message={description} />;

  const sizes = { size: formatBytes(refusal.sizeBytes), free: formatBytes(refusal.freeBytes) };
  return (
    <Notice tone="error" title={description} message={t('refusal.storageDetail', { name: fileName, ...sizes })}>
      {storageActions}
    </Notice>
  );
}
