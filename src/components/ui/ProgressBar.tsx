import type { ReactElement } from 'react';
import { View } from 'react-native';
import { clampNumber } from '../../../domain/utils/numbers';
import type { ColorName } from '../../config/theme';
import { useTheme } from '../../context/ThemeContext';
import { createStyles } from '../../hooks/createStyles';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. Other values are clamped. */
  progress: number;
  /** Announced in place of the percentage. */
  valueText?: string;
  color?: ColorName;
}

export function ProgressBar({ label, progress, valueText, color = 'primary' }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const percentage = Math.round(clampNumber(progress, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      aria-valuetext={valueText}
      style={styles.track}
    >
      {progress > 0 && <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors[color] }]} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  track: { height: sizes.progressBar, borderRadius: radii.full, backgroundColor: colors.fill, overflow: 'hidden' },
  bar: { height: '100%', minWidth: sizes.progressBar, borderRadius: radii.full },
}));
