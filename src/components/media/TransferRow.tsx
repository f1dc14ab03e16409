import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MediaItem } from '../../../domain/records';
import { useMediaActions } from '../../hooks/media/useMediaActions';
import { useUploadState } from '../../hooks/media/useUploads';
import { Button, IconButton, Row } from '../ui';
import { FileRow } from './FileRow';
import { UploadStatusLine } from './UploadStatusLine';

interface TransferRowProps {
  item: MediaItem;
  name: string;
}

export function TransferRow({ item, name }: TransferRowProps): ReactElement {
  const { t } = useTranslation(['media', 'common']);
  const { retryUpload, cancelUpload } = useMediaActions();
  const state = useUploadState(item);
  const actions = state.status !== 'ready' && (
    <Row gap="xxs">
      {state.hasFailed && (
        <Button
          variant="text"
          label={t('common:actions.retry')}
          aria-label={t('upload.retry', { name })}
          onPress={() => retryUpload(item)}
        />
      )}
      <IconButton icon="close" color="muted" label={t('upload.cancel', { name })} onPress={() => cancelUpload(item)} />
    </Row>
  );
  return (
    <FileRow file={item} title={name} right={actions}>
      <UploadStatusLine name={name} state={state} />
    </FileRow>
  );
}
