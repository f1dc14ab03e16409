import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { createStyles } from '../../hooks/createStyles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface SettingsRowProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  hint?: string;
  value?: string;
  /** Uses the error colour and omits the chevron. */
  destructive?: boolean;
  loading?: boolean;
  disabled?: boolean;
}

export function SettingsRow({
  label,
  onPress,
  icon,
  hint,
  value,
  destructive = false,
  loading = false,
  disabled,
}: SettingsRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const color = destructive ? 'error' : 'text';
  return (
    <Touchable
      aria-label={value ? t('fields.labelWithValue', { label, value }) : label}
      aria-busy={loading}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={loading ? undefined : onPress}
      style={styles.row}
      pressedStyle={styles.pressed}
    >
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.text}>
        <AppText color={color}>{label}</AppText>
        {hint ? (
          <AppText variant="caption" color="muted">
            {hint}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText variant="caption" color="muted" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {loading && <ActivityIndicator color={colors.muted} aria-hidden />}
      {!loading && !destructive && <Icon name="chevron-forward" size="sm" color="muted" />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.smd,
    minHeight: sizes.field,
    paddingHorizontal: spacing.smd,
    paddingVertical: spacing.sm,
  },
  pressed: { backgroundColor: colors.fill },
  text: { flex: 1 },
  value: { maxWidth: '55%' },
}));
