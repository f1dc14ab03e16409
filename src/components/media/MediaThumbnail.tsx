import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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

/** A square picture with the item's minute and duration. Its parent gives it a width and a name. */
export function MediaThumbnail({ item, corner }: MediaThumbnailProps): ReactElement {
  const { t } = useTranslation('media');
  const { formatClock } = useFormatters();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.square}>
      <MediaImage mediaId={item.id} style={StyleSheet.absoluteFill} />
      <Row justify="flex-end">{corner}</Row>
      <Row justify="space-between" gap="xxs">
        <View>{item.minute !== null && <TileBadge label={t('item.minute', { minute: item.minute })} />}</View>
        {item.kind === 'video' && (
          <TileBadge icon="play" label={item.durationSec === null ? undefined : formatClock(item.durationSec)} />
        )}
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  square: {
    aspectRatio: 1,
    justifyContent: 'space-between',
    padding: spacing.xs,
    borderRadius: radii.picture,
    overflow: 'hidden',
  },
}));
