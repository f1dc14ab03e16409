import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MediaItem } from '../../../domain/records';
import { createStyles } from '../../hooks/createStyles';
import { useFormatters } from '../../hooks/useFormatters';
import { joinFacts } from '../../utils/format';
import { AppText, Row } from '../ui';
import { MediaImage } from './MediaImage';

const THUMBNAIL_SIZE = 56;

interface FileRowProps {
  file: Pick<MediaItem, 'id' | 'kind' | 'sizeBytes' | 'durationSec'>;
  title: string;
  right?: ReactNode;
  /** Further lines, below the size. */
  children?: ReactNode;
}

export function FileRow({ file, title, right, children }: FileRowProps): ReactElement {
  const { t } = useTranslation('media');
  const { formatBytes, formatClock } = useFormatters();
  const styles = useStyles();
  const duration = file.durationSec === null ? null : formatClock(file.durationSec);
  return (
    <Row gap="smd" style={styles.row}>
      <MediaImage mediaId={file.id} style={styles.thumbnail} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="caption" color="muted">
          {joinFacts([formatBytes(file.sizeBytes), t(`kinds.${file.kind}`), duration])}
        </AppText>
        {children}
      </View>
      {right}
    </Row>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  row: { paddingVertical: spacing.sm },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.picture },
  text: { flex: 1, gap: spacing.xxs },
}));
