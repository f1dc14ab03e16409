import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTheme } from '../../context/ThemeContext';
import type { SliderTrackProps } from './types';

export function SliderTrack({
  label,
  value,
  valueText,
  min,
  max,
  step,
  color,
  onChange,
}: SliderTrackProps): ReactElement {
  const { colors, sizes } = useTheme();
  return (
    <Slider
      accessibilityRole="adjustable"
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      tapToSeek
      onValueChange={onChange}
      onSlidingComplete={onChange}
      minimumTrackTintColor={color}
      maximumTrackTintColor={colors.lineStrong}
      thumbTintColor={color}
      style={{ flex: 1, height: sizes.touchTarget }}
    />
  );
}
