import type { ReactElement } from 'react';
import { useTheme } from '../../context/ThemeContext';
import type { SliderTrackProps } from './types';

/** The community slider's web build ignores the keyboard, so browsers use their own range input. */
export function SliderTrack({ label, valueText, color, onChange, ...rangeProps }: SliderTrackProps): ReactElement {
  const { colors, isDark, sizes } = useTheme();
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      {...rangeProps}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      // A press on the thumb of an empty slider fires no change event, yet chooses that value.
      onPointerUp={(event) => onChange(event.currentTarget.valueAsNumber)}
      style={{
        flex: 1,
        minWidth: 0,
        height: sizes.touchTarget,
        margin: 0,
        accentColor: color,
        outlineColor: colors.primary,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}
