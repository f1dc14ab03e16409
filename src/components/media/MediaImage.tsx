import { Image, type ImageSource } from 'expo-image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../hooks/createStyles';
import { useMediaUri } from '../../hooks/media/useMediaUri';
import type { FileVariant } from '../../services/media/mediaStore';
import { Icon } from '../ui';

/** A store may sign each URL differently, but an item's file never changes, so the item is the cache key. */
export function getImageSource(mediaId: string | null, variant: FileVariant, uri: string): ImageSource {
  return { uri, cacheKey: `${mediaId}/${variant}` };
}

interface MediaImageProps {
  mediaId: string | null;
  variant?: FileVariant;
  /** Drawn in place of the grey placeholder while there is no picture. Null draws nothing. */
  fallback?: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the picture. */
  children?: ReactNode;
}

/** A decorative picture that covers the box that `style` gives it. */
export function MediaImage({
  mediaId,
  variant = 'thumbnail',
  fallback,
  style,
  children,
}: MediaImageProps): ReactElement {
  const styles = useStyles();
  const uri = useMediaUri(mediaId, variant);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const isMissing = uri === null || uri === failedUri;
  const hasPlaceholder = fallback === undefined;

  return (
    <View aria-hidden style={[styles.frame, hasPlaceholder && styles.placeholder, style]}>
      {hasPlaceholder && isMissing && <Icon name="image-outline" size="lg" color="muted" />}
      {uri && !isMissing ? (
        <Image
          source={getImageSource(mediaId, variant, uri)}
          recyclingKey={mediaId}
          accessibilityLabel=""
          contentFit="cover"
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        fallback
      )}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  placeholder: { backgroundColor: colors.fill },
}));
