import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FileRefusal } from '../../../domain/media/fileRefusals';
import { useFormat } from '../../hooks/useFormat';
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
  const format = useFormat();
  const description = useMediaText().describeRefusal(refusal);
  if (refusal.reason !== 'storageFull') return <Notice tone="error" title={fileName} message={description} />;

  const sizes = { size: format.bytes(refusal.sizeBytes), free: format.bytes(refusal.freeBytes) };
  return (
    <Notice tone="error" title={description} message={t('refusal.storageDetail', { name: fileName, ...sizes })}>
      {storageActions}
    </Notice>
  );
}
