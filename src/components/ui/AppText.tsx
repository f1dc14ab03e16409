import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorName, TextVariant } from '../../config/theme';
import { useTheme } from '../../context/ThemeContext';
import { createStyles } from '../../hooks/createStyles';

export const MAX_FONT_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function AppText({ variant = 'body', color = 'text', align, style, ...textProps }: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

const useStyles = createStyles((theme) => theme.typography);
