import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MediaItem } from '../../../domain/records';
import { createStyles } from '../../hooks/createStyles';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { MediaImage } from '../media/MediaImage';
import { Icon, Touchable } from '../ui';

const THUMBNAIL_SIZE = { width: 56, height: 36 };

interface TimelineClipProps {
  clip: MediaItem;
  minute: number;
}

export function TimelineClip({ clip, minute }: TimelineClipProps): ReactElement {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label={t(`timeline.open.${clip.kind}`, { minute })}
      onPress={() => navigation.navigate('MediaViewer', { mediaId: clip.id, gameId: clip.gameId ?? undefined })}
      style={styles.target}
    >
      <View style={styles.thumbnail}>
        <MediaImage mediaId={clip.id} fallback={null} style={StyleSheet.absoluteFill} />
        <View style={styles.glyph}>
          <Icon name={clip.kind === 'video' ? 'play' : 'camera'} size="xs" color="onMedia" />
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  target: { justifyContent: 'center' },
  thumbnail: {
    ...THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.picture,
    backgroundColor: colors.fill,
  },
  glyph: { padding: spacing.xs, borderRadius: radii.full, backgroundColor: colors.scrim },
}));
