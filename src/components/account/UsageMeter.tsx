import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ColorName } from '../../config/theme';
import { createStyles } from '../../hooks/createStyles';
import { AppText, Icon, ProgressBar, Row, Touchable } from '../ui';

interface UsageMeterProps {
  label: string;
  used: number;
  /** With `Infinity` there is no bar. */
  limit: number;
  formatValue: (value: number) => string;
  /** The share of `limit` from which the bar takes the warning colour. */
  warningRatio?: number;
  onPress?: () => void;
}

function getBarColor(ratio: number, warningRatio: number): ColorName {
  if (ratio > 1) return 'error';
  return ratio >= warningRatio ? 'warning' : 'primary';
}

export function UsageMeter({
  label,
  used,
  limit,
  formatValue,
  warningRatio = Infinity,
  onPress,
}: UsageMeterProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const styles = useStyles();
  const hasLimit = Number.isFinite(limit);
  const ratio = used / limit;
  const value = hasLimit
    ? t('usage.limited', { used: formatValue(used), limit: formatValue(limit) })
    : t('usage.unlimited', { used: formatValue(used) });

  const content = (
    <>
      <Row gap="xs">
        <AppText style={styles.label}>{label}</AppText>
        <AppText variant="caption" color={ratio > 1 ? 'error' : 'muted'} align="right" style={styles.value}>
          {value}
        </AppText>
        {onPress && <Icon name="chevron-forward" size="sm" color="muted" />}
      </Row>
      {hasLimit && (
        <ProgressBar label={label} progress={ratio} valueText={value} color={getBarColor(ratio, warningRatio)} />
      )}
    </>
  );
  if (!onPress) return <View style={styles.meter}>{content}</View>;

  return (
    <Touchable aria-label={t('common:fields.labelWithValue', { label, value })} onPress={onPress} style={styles.meter}>
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  meter: { justifyContent: 'center', gap: spacing.xs, minHeight: sizes.touchTarget },
  label: { flexGrow: 1 },
  value: { flexShrink: 1 },
}));
