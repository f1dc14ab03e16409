import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '../../config/theme';
import { useTheme } from '../../context/ThemeContext';
import { createStyles } from '../../hooks/createStyles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'outline' | 'danger' | 'text';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'text',
  outline: 'text',
  danger: 'onPrimary',
  text: 'primary',
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Overrides the variant's label colour. */
  color?: ColorName;
  /** Shows a spinner and ignores presses, but keeps the name and the keyboard focus. */
  loading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  color,
  loading = false,
  onPress,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const labelColor = color ?? LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      onPress={loading ? undefined : onPress}
      style={[styles.base, styles[variant], style]}
      {...touchableProps}
    >
      {loading && <ActivityIndicator color={colors[labelColor]} aria-hidden />}
      {!loading && icon && <Icon name={icon} color={labelColor} />}
      <AppText variant="bodyStrong" color={labelColor} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ borders, colors, radii, spacing }) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.fill },
  outline: { borderWidth: borders.thin, borderColor: colors.lineStrong },
  danger: { backgroundColor: colors.error },
  text: { paddingHorizontal: spacing.smd },
  label: { flexShrink: 1 },
}));
