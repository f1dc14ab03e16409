import { useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { AppText, MAX_COLUMN_FONT_SCALE } from './AppText';
import { Icon, type IconName } from './Icon';
import { MenuRow } from './MenuRow';
import { RowLabel } from './RowLabel';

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
  const hintId = useId();
  const color = destructive ? 'error' : 'text';
  const name = value ? t('fields.labelWithValue', { label, value }) : label;
  return (
    <MenuRow
      {...(hint ? { summaryLabel: name, 'aria-describedby': hintId } : { 'aria-label': name })}
      aria-busy={loading}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={loading ? undefined : onPress}
    >
      {icon && <Icon name={icon} color={color} />}
      <RowLabel label={label} hint={hint} hintId={hintId} color={color} />
      {value ? (
        <AppText
          variant="caption"
          color="muted"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
          style={styles.value}
        >
          {value}
        </AppText>
      ) : null}
      {loading && <ActivityIndicator color={colors.muted} aria-hidden />}
      {!loading && !destructive && <Icon name="chevron-forward" size="sm" color="muted" />}
    </MenuRow>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '55%' },
});
