import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorName, TextVariant } from '../../config/theme';
import { createStyles } from '../../hooks/createStyles';

export const MAX_FONT_SCALE = 2;
/** For text in a narrow column, which at a larger scale would break inside a word or push its row's label out. */
export const MAX_COLUMN_FONT_SCALE = 1.3;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function AppText({ variant = 'body', color = 'text', align, style, ...textProps }: AppTextProps): ReactElement {
  const styles = useStyles();
  const colorStyles = useColorStyles();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles[variant], colorStyles[color], align && styles[align], style]}
      {...textProps}
    />
  );
}

const useStyles = createStyles(({ typography }) => ({
  ...typography,
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
}));

const useColorStyles = createStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
