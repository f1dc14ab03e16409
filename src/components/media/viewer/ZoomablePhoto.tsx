import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useMediaUri } from '../../../hooks/media/useMediaUri';
import type { ImageSize } from '../../../services/media/imageGeometry';
import { getImageSource } from '../MediaImage';
import { usePinchZoom } from './usePinchZoom';

interface ZoomablePhotoProps {
  mediaId: string;
  uri: string;
  name: string;
  frame: ImageSize;
  isActive: boolean;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  onError: () => void;
}

export function ZoomablePhoto({ mediaId, uri, name, onError, ...zoomProps }: ZoomablePhotoProps): ReactElement {
  const { frame, isZoomed } = zoomProps;
  const thumbnailUri = useMediaUri(mediaId, 'thumbnail');
  const [imageSize, setImageSize] = useState(frame);
  const fitScale = Math.min(frame.width / imageSize.width, frame.height / imageSize.height);
  const content = { width: imageSize.width * fitScale, height: imageSize.height * fitScale };
  const { gesture, style } = usePinchZoom({ ...zoomProps, content });

  return (
    // `touchAction` leaves horizontal swipes to the pager in a browser.
    <GestureDetector gesture={gesture} touchAction={isZoomed ? 'none' : 'pan-x'}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View accessible role="img" aria-label={name} style={[StyleSheet.absoluteFill, style]}>
          <Image
            source={getImageSource(mediaId, 'original', uri)}
            placeholder={thumbnailUri ? getImageSource(mediaId, 'thumbnail', thumbnailUri) : null}
            placeholderContentFit="contain"
            contentFit="contain"
            // Zooming needs the full resolution, which is decoded only for the visible page.
            allowDownscaling={!isZoomed}
            accessibilityLabel=""
            draggable={false}
            onLoad={({ source }) => setImageSize({ width: source.width, height: source.height })}
            onError={onError}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
