import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MediaItem } from '../../../domain/records';
import { createStyles } from '../../hooks/createStyles';
import { useFormatters } from '../../hooks/useFormatters';
import { Row } from '../ui';
import { MediaImage } from './MediaImage';
import { TileBadge } from './TileBadge';

interface MediaThumbnailProps {
  item: MediaItem;
  /** Drawn in the top right corner. */
  corner?: ReactNode;
}

function TimeBadges({ item }: Pick<MediaThumbnailProps, 'item'>): ReactElement {
  const { t } = useTranslation('media');
  const { formatClock } = useFormatters();
  const styles = useStyles();
  return (
    <Row justify="space-between" gap="xxs" style={styles.timeBadges}>
      <View>{item.minute !== null && <TileBadge label={t('item.minute', { minute: item.minute })} />}</View>
      {item.kind === 'video' && (
        <TileBadge icon="play" label={item.durationSec === null ? undefined : formatClock(item.durationSec)} />
      )}
    </Row>
  );
}

/** A square picture with the item's minute and duration. Its parent gives it a width and a name. */
export function MediaThumbnail({ item, corner }: MediaThumbnailProps): ReactElement {
  const styles = useStyles();
  return (
    <MediaImage mediaId={item.id} style={styles.square}>
      {corner ? <View style={styles.corner}>{corner}</View> : null}
      {(item.minute !== null || item.kind === 'video') && <TimeBadges item={item} />}
    </MediaImage>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  square: { aspectRatio: 1, borderRadius: radii.picture },
  corner: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  timeBadges: { position: 'absolute', left: spacing.xs, right: spacing.xs, bottom: spacing.xs },
}));
