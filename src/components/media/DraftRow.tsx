import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalFile } from '../../hooks/media/useUploads';
import { IconButton } from '../ui';
import { FileRow } from './FileRow';

interface DraftRowProps {
  mediaId: string;
  position: number;
  onRemove: () => void;
}

export function DraftRow({ mediaId, position, onRemove }: DraftRowProps): ReactElement | null {
  const { t } = useTranslation('media');
  const file = useLocalFile(mediaId);
  if (!file) return null;
  const name = file.name ?? t('refusal.unnamedFile', { position });
  const removeButton = (
    <IconButton icon="close" color="muted" label={t('upload.remove', { name })} onPress={onRemove} />
  );
  return <FileRow file={file} title={name} right={removeButton} />;
}
