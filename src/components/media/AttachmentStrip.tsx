import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MediaQuery } from '../../../domain/media/mediaQuery';
import { splitIntoChunks } from '../../../domain/utils/splitIntoChunks';
import { createStyles } from '../../hooks/createStyles';
import { useExistingMediaIds } from '../../hooks/media/useExistingMediaIds';
import { useMediaText } from '../../hooks/media/useMediaText';
import { useRecord } from '../../hooks/data/useRecords';
import { MediaThumbnail } from './MediaThumbnail';
import { MediaTile } from './MediaTile';
import { TileBadge } from './TileBadge';
import { TILES_PER_ROW, TileRow } from './TileRow';

interface PreviewTileProps {
  mediaId: string;
  hiddenCount: number;
}

function PreviewTile({ mediaId, hiddenCount }: PreviewTileProps): ReactElement | null {
  const { t } = useTranslation('media');
  const { getItemName } = useMediaText();
  const item = useRecord('media', mediaId);
  if (!item) return null;
  const badge = hiddenCount > 0 && <TileBadge label={t('item.moreCount', { count: hiddenCount })} />;
  return (
    <View accessible role="img" aria-label={getItemName(item)}>
      <MediaThumbnail item={item} corner={badge} />
    </View>
  );
}

interface AttachmentTileProps {
  mediaId: string;
  query: MediaQuery;
}

function AttachmentTile({ mediaId, query }: AttachmentTileProps): ReactElement | null {
  const item = useRecord('media', mediaId);
  return item ? <MediaTile item={item} query={query} /> : null;
}

interface AttachmentStripProps {
  mediaIds: readonly string[];
  columnCount?: number;
  /** One row of plain images, for use inside another control. */
  preview?: boolean;
  /** The list through which the viewer pages, if it is longer than `mediaIds`. */
  query?: MediaQuery;
}

/** Attachments as rows of squares. A tap opens the viewer on them. */
export function AttachmentStrip({
  mediaIds,
  columnCount = TILES_PER_ROW,
  preview = false,
  query,
}: AttachmentStripProps): ReactElement | null {
  const styles = useStyles();
  const ids = useExistingMediaIds(mediaIds);
  if (ids.length === 0) return null;

  const viewerQuery = query ?? { mediaIds: ids.join(',') };
  const rows = splitIntoChunks(preview ? ids.slice(0, columnCount) : ids, columnCount);

  function renderTile(id: string, index: number): ReactElement {
    if (!preview) return <AttachmentTile mediaId={id} query={viewerQuery} />;
    return <PreviewTile mediaId={id} hiddenCount={index === columnCount - 1 ? ids.length - columnCount : 0} />;
  }

  return (
    <View style={styles.rows}>
      {rows.map((rowIds, rowIndex) => (
        <TileRow key={rowIndex} values={rowIds} columnCount={columnCount} renderTile={renderTile} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({ rows: { gap: spacing.xs } }));
