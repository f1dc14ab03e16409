import type { ReactElement } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';

const PULSE_KEYFRAMES = { from: { opacity: 1 }, to: { opacity: 0.3 } };

export function PulsingDot(): ReactElement {
  const { colors, durations, radii, sizes } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      aria-hidden
      style={{
        width: sizes.dot,
        height: sizes.dot,
        borderRadius: radii.full,
        backgroundColor: colors.primary,
        animationName: isMotionReduced ? 'none' : PULSE_KEYFRAMES,
        animationDuration: durations.pulse,
        animationDirection: 'alternate',
        animationIterationCount: 'infinite',
      }}
    />
  );
}
