import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../config/theme';
import { useTheme } from '../../context/ThemeContext';
import { createStyles } from '../../hooks/createStyles';
import { Touchable, type TouchableProps } from './Touchable';

interface CardProps extends AccessibilityProps, Pick<TouchableProps, 'summaryLabel'> {
  /** Makes the whole card one button. */
  onPress?: () => void;
  /** Colours the left edge. */
  accent?: ColorName;
  padded?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ onPress, summaryLabel, accent, padded = true, style, ...viewProps }: CardProps): ReactElement {
  const { borders, colors } = useTheme();
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    padded && styles.padded,
    accent && { borderLeftWidth: borders.accent, borderLeftColor: colors[accent] },
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} summaryLabel={summaryLabel} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

const useStyles = createStyles(({ borders, colors, radii, spacing }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: borders.thin,
    borderColor: colors.line,
    overflow: 'hidden',
  },
  padded: { padding: spacing.smd },
}));
