import { useTranslation } from 'react-i18next';
import { MAX_VIDEO_SECONDS } from '../../../domain/limits';
import { MAX_FILE_BYTES, type FileRefusal } from '../../../domain/media/fileRefusals';
import type { MediaItem } from '../../../domain/records';
import { useFormatters } from '../useFormatters';

const MAX_VIDEO_MINUTES = MAX_VIDEO_SECONDS / 60;

interface MediaText {
  getItemName: (item: MediaItem) => string;
  describeRefusal: (refusal: FileRefusal) => string;
  describeLimits: () => string;
}

export function useMediaText(): MediaText {
  const { t } = useTranslation('media');
  const { formatBytes, formatMediumDate } = useFormatters();

  function getItemName({ kind, date, caption }: MediaItem): string {
    const values = { kind: t(`kinds.${kind}`), date: formatMediumDate(date), caption };
    return t(caption ? 'item.nameWithCaption' : 'item.name', values);
  }

  function describeRefusal(refusal: FileRefusal): string {
    switch (refusal.reason) {
      case 'tooLarge':
        return t(`refusal.tooLarge.${refusal.kind}`, { limit: formatBytes(MAX_FILE_BYTES[refusal.kind]) });
      case 'tooLong':
        return t('refusal.tooLong', { minutes: MAX_VIDEO_MINUTES });
      case 'undecodable':
        return refusal.format === 'HEIC'
          ? t('refusal.undecodableHeic')
          : t('refusal.undecodable', { format: refusal.format });
      case 'storageFull':
        return t('status.storageFull');
      default:
        return t(`refusal.${refusal.reason}`);
    }
  }

  function describeLimits(): string {
    return t('source.limits', {
      photoLimit: formatBytes(MAX_FILE_BYTES.photo),
      videoLimit: formatBytes(MAX_FILE_BYTES.video),
      minutes: MAX_VIDEO_MINUTES,
    });
  }

  return { getItemName, describeRefusal, describeLimits };
}
