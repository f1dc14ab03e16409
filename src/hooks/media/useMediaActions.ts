import { useTranslation } from 'react-i18next';
import type { MediaItem } from '../../../domain/records';
import type { MediaFields } from '../../../domain/schemas';
import { createDeleteChange } from '../../../domain/sync/changes';
import { useMediaLibrary } from '../../context/MediaContext';
import { useCommit } from '../data/useCommit';
import { useConfirm } from '../useConfirm';
import { useToast } from '../useToast';

interface MediaActions {
  updateItem: (id: string, fields: Partial<MediaFields>) => boolean;
  /** Asks first. */
  deleteItem: (item: MediaItem) => Promise<void>;
  retryUpload: (item: Pick<MediaItem, 'id'>) => void;
  /** Asks first, then deletes the item, which stops its transfer and releases its bytes. */
  cancelUpload: (item: MediaItem) => Promise<void>;
}

export function useMediaActions(): MediaActions {
  const { t } = useTranslation(['media', 'common']);
  const { localFiles } = useMediaLibrary();
  const commit = useCommit();
  const confirm = useConfirm();
  const showToast = useToast();

  async function deleteItem({ id, kind }: MediaItem): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`delete.title.${kind}`),
      message: t('delete.message'),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (isConfirmed && commit([createDeleteChange('media', id)])) showToast(t(`delete.done.${kind}`));
  }

  async function cancelUpload({ id }: MediaItem): Promise<void> {
    const isConfirmed = await confirm({
      title: t('upload.cancelTitle'),
      message: t(localFiles.getFile(id)?.isFromCamera ? 'upload.cancelCameraMessage' : 'upload.cancelMessage'),
      confirmLabel: t('upload.cancelConfirm'),
      cancelLabel: t('upload.cancelKeep'),
      destructive: true,
    });
    if (isConfirmed) commit([createDeleteChange('media', id)]);
  }

  return {
    updateItem: (id, fields) => commit([{ entity: 'media', op: 'update', payload: { id, ...fields } }]),
    deleteItem,
    // The retry runs from memory even if it cannot be stored.
    retryUpload: ({ id }) => void localFiles.updateFile(id, { failure: null }).catch(() => undefined),
    cancelUpload,
  };
}
