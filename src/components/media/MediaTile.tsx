import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MediaQuery } from '../../../domain/media/mediaQuery';
import type { MediaItem } from '../../../domain/records';
import { ThemeProvider } from '../../context/ThemeContext';
import { createStyles } from '../../hooks/createStyles';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useMediaActions } from '../../hooks/media/useMediaActions';
import { useMediaText } from '../../hooks/media/useMediaText';
import { useUploadState } from '../../hooks/media/useUploads';
import { addAlpha } from '../../utils/color';
import { joinFacts } from '../../utils/format';
import { Button, ProgressBar, Touchable } from '../ui';
import { MediaThumbnail } from './MediaThumbnail';
import { UPLOAD_STATUS_APPEARANCES } from './statusAppearance';
import { BADGE_ALPHA, TileBadge } from './TileBadge';

interface MediaTileProps {
  item: MediaItem;
  /** The list through which the viewer pages. */
  query: MediaQuery;
}

function RetryButton({ item }: Pick<MediaTileProps, 'item'>): ReactElement {
  const { t } = useTranslation(['media', 'common']);
  const { retryUpload } = useMediaActions();
  const { getItemName } = useMediaText();
  const styles = useStyles();
  return (
    <Button
      variant="secondary"
      label={t('common:actions.retry')}
      aria-label={t('upload.retry', { name: getItemName(item) })}
      onPress={() => retryUpload(item)}
      style={styles.retry}
    />
  );
}

export function MediaTile({ item, query }: MediaTileProps): ReactElement {
  const { t } = useTranslation('media');
  const navigation = useAppNavigation();
  const { formatClock, formatPercent } = useFormatters();
  const styles = useStyles();
  const name = useMediaText().getItemName(item);
  const { status, progress, hasFailed } = useUploadState(item);
  const progressLabel = status === 'uploading' ? formatPercent(progress) : undefined;
  const label = joinFacts([
    status === 'ready' ? name : t('item.nameWithStatus', { name, status: t(`status.${status}`) }),
    progressLabel,
    item.minute !== null && t('item.minute', { minute: item.minute }),
    item.durationSec !== null && formatClock(item.durationSec),
  ]);

  return (
    <View>
      <Touchable
        aria-label={label}
        onPress={() => navigation.navigate('MediaViewer', { ...query, mediaId: item.id })}
        style={styles.target}
      >
        <MediaThumbnail
          item={item}
          corner={
            status !== 'ready' && <TileBadge icon={UPLOAD_STATUS_APPEARANCES[status].icon} label={progressLabel} />
          }
        />
      </Touchable>
      {hasFailed && (
        <View style={styles.overlay}>
          <RetryButton item={item} />
        </View>
      )}
      {status === 'uploading' && (
        <View style={[styles.overlay, styles.progress]}>
          <ThemeProvider scheme="dark">
            <ProgressBar label={t('upload.progress', { name })} progress={progress} />
          </ThemeProvider>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  // The picture would cover an inset focus ring.
  target: { outlineOffset: 0 },
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    padding: spacing.smd,
    pointerEvents: 'box-none',
  },
  progress: {
    borderRadius: radii.picture,
    backgroundColor: addAlpha(colors.media, BADGE_ALPHA / 2),
    pointerEvents: 'none',
  },
  retry: { paddingHorizontal: spacing.xs },
}));
