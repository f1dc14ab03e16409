import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getFileExtension } from '../../../domain/media/fileTypes';
import type { MediaItem } from '../../../domain/records';
import { fileSharing } from '../../services/share/fileSharing';
import { useMediaReader } from './useMediaReader';
import { useToast } from '../useToast';

export function useMediaSharing(): { shareItem: (item: MediaItem) => void; isSharing: boolean } {
  const { t } = useTranslation('media');
  const { openMediaFile } = useMediaReader();
  const showToast = useToast();

  async function shareFile(item: MediaItem): Promise<void> {
    const file = await openMediaFile(item);
    if (!file) throw new Error(`This device has no file for mediaId=${item.id}`);
    // The name leaves the phone with the file, so it says nothing about the child.
    const baseName = t('item.fileName', { date: item.date });
    await fileSharing.shareFile(file.uri, { baseName, extension: getFileExtension(item) }).finally(file.close);
  }

  const { mutate, isPending } = useMutation({
    mutationFn: shareFile,
    networkMode: 'always',
    onError: () => showToast(t('viewer.shareFailed'), { tone: 'error' }),
  });
  return { shareItem: mutate, isSharing: isPending };
}
