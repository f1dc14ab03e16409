import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming, type AnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { ImageSize } from '../../../services/media/imageGeometry';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 20;
const IDENTITY_TRANSFORM = { x: 0, y: 0, scale: 1 };

interface PinchZoomOptions {
  readonly frame: ImageSize;
  /** The picture's size at scale 1. */
  readonly content: ImageSize;
  /** A picture returns to scale 1 when it stops being the visible one. */
  readonly isActive: boolean;
  readonly isZoomed: boolean;
  readonly onZoomChange: (isZoomed: boolean) => void;
}

interface Transform {
  readonly x: number;
  readonly y: number;
  readonly scale: number;
}

/** Pinch or double-tap to zoom, and drag while zoomed. The picture's edges never come away from the frame's. */
export function usePinchZoom({ frame, content, isActive, isZoomed, onZoomChange }: PinchZoomOptions): {
  gesture: ComposedGesture;
  style: AnimatedStyle<ViewStyle>;
} {
  const transform = useSharedValue(IDENTITY_TRANSFORM);

  useEffect(() => {
    if (!isActive) transform.set(IDENTITY_TRANSFORM);
  }, [isActive, transform]);

  const constrainTransform = ({ x, y, scale }: Transform): Transform => {
    'worklet';
    const maxX = Math.max(0, (content.width * scale - frame.width) / 2);
    const maxY = Math.max(0, (content.height * scale - frame.height) / 2);
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY), scale };
  };

  /** Keeps the part of the picture at the focal point under the finger. */
  const scaleAroundPoint = (scale: number, focalX: number, focalY: number): Transform => {
    'worklet';
    const current = transform.get();
    const ratio = scale / current.scale;
    const originX = focalX - frame.width / 2;
    const originY = focalY - frame.height / 2;
    return constrainTransform({
      x: originX + (current.x - originX) * ratio,
      y: originY + (current.y - originY) * ratio,
      scale,
    });
  };

  const pinch = Gesture.Pinch()
    .onStart(() => {
      'worklet';
      scheduleOnRN(onZoomChange, true);
    })
    .onChange(({ scaleChange, focalX, focalY }) => {
      'worklet';
      transform.set(scaleAroundPoint(clamp(transform.get().scale * scaleChange, 1, MAX_SCALE), focalX, focalY));
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(onZoomChange, transform.get().scale > 1);
    });

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      const { x, y, scale } = transform.get();
      transform.set(constrainTransform({ x: x + changeX, y: y + changeY, scale }));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd(({ x, y }) => {
      'worklet';
      const scale = transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      transform.set(withTiming({ ...scaleAroundPoint(scale, x, y) }));
      scheduleOnRN(onZoomChange, scale > 1);
    });

  const style = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), style };
}
