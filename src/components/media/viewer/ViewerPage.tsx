import { Image } from 'expo-image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MediaItem } from '../../../../domain/records';
import { useMediaText } from '../../../hooks/media/useMediaText';
import { useMediaUri } from '../../../hooks/media/useMediaUri';
import type { ImageSize } from '../../../services/media/imageGeometry';
import { EmptyState, LoadingState } from '../../ui';
import { getImageSource } from '../MediaImage';
import { VideoPlayback } from './VideoPlayback';
import { ZoomablePhoto } from './ZoomablePhoto';

interface VideoPosterProps {
  mediaId: string;
}

/** Replaces a neighbouring page's video, so that only one player exists at a time. */
function VideoPoster({ mediaId }: VideoPosterProps): ReactElement | null {
  const uri = useMediaUri(mediaId, 'thumbnail');
  if (!uri) return null;
  const source = getImageSource(mediaId, 'thumbnail', uri);
  return <Image source={source} accessibilityLabel="" contentFit="contain" style={StyleSheet.absoluteFill} />;
}

interface ViewerPageProps {
  item: MediaItem;
  frame: ImageSize;
  isActive: boolean;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

export function ViewerPage({ item, ...zoomProps }: ViewerPageProps): ReactElement {
  const { t } = useTranslation('media');
  const name = useMediaText().getItemName(item);
  const uri = useMediaUri(item.id, 'original');
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const { frame, isActive } = zoomProps;

  function renderContent(): ReactNode {
    if (uri === undefined) return <LoadingState />;
    if (uri === null || uri === failedUri) {
      return <EmptyState icon="cloud-offline-outline" title={t('item.missing')} message={t('item.missingMessage')} />;
    }
    const fileProps = { uri, name, onError: () => setFailedUri(uri) };
    if (item.kind === 'photo') return <ZoomablePhoto mediaId={item.id} {...fileProps} {...zoomProps} />;
    return isActive ? <VideoPlayback {...fileProps} /> : <VideoPoster mediaId={item.id} />;
  }

  return (
    <View aria-hidden={!isActive} style={[styles.page, frame]}>
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({ page: { overflow: 'hidden' } });
