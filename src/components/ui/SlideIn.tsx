import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';

/** Slides its content up into position on mount. Reanimated skips the animation under reduced motion. */
export function SlideIn({ style, ...viewProps }: ViewProps): ReactElement {
  const { durations, spacing } = useTheme();
  const offset = useSharedValue(spacing.xxl);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: durations.transition, easing: Easing.out(Easing.cubic) }));
  }, [offset, durations.transition]);

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
