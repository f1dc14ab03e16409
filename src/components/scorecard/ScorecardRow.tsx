import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ColorName } from '../../config/theme';
import { useTheme } from '../../context/ThemeContext';
import { createStyles } from '../../hooks/createStyles';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText, Icon, Touchable, MAX_COLUMN_FONT_SCALE } from '../ui';

const POINTS_COLUMN_WIDTH = 66;

interface ScorecardRowProps {
  label: string;
  summary?: string;
  /** The formatted figure. */
  value: string;
  points?: number;
  /** Marks a top-level row. A row without it is a detail of the row above. */
  accent?: ColorName;
  isExpanded?: boolean;
  onToggle?: () => void;
}

export function ScorecardRow({
  label,
  summary,
  value,
  points,
  accent,
  isExpanded,
  onToggle,
}: ScorecardRowProps): ReactElement {
  const { t } = useTranslation(['progress', 'common']);
  const { colors } = useTheme();
  const { formatSigned, formatSignedPoints } = useFormatters();
  const styles = useStyles();

  const hasPoints = points !== undefined;
  const accessibleName = hasPoints
    ? t('scorecard.rowLabel', { label, value, points: formatSignedPoints(points) })
    : t('common:fields.labelWithValue', { label, value });
  const containerProps = {
    accessibilityHint: summary,
    style: [styles.row, accent ? styles.topLevelRow : styles.detailRow],
  };

  const content = (
    <>
      <View style={[styles.accent, accent && { backgroundColor: colors[accent] }]} />
      <View style={styles.text}>
        <AppText variant={accent ? 'bodyStrong' : 'body'}>{label}</AppText>
        {summary ? (
          <AppText variant="caption" color="muted">
            {summary}
          </AppText>
        ) : null}
      </View>
      <AppText variant={accent ? 'figureMd' : 'figureSm'} maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}>
        {value}
      </AppText>
      <AppText
        variant="caption"
        color="muted"
        align="right"
        maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
        style={styles.points}
      >
        {hasPoints && t('scorecard.shortPoints', { count: Math.abs(points), points: formatSigned(points) })}
      </AppText>
      <View style={styles.chevron}>
        {onToggle && <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size="xs" color="muted" />}
      </View>
    </>
  );

  return onToggle ? (
    <Touchable summaryLabel={accessibleName} aria-expanded={isExpanded} onPress={onToggle} {...containerProps}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={accessibleName} {...containerProps}>
      {content}
    </View>
  );
}

const useStyles = createStyles(({ borders, iconSizes, radii, sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  topLevelRow: { minHeight: sizes.header, paddingVertical: spacing.sm },
  detailRow: { paddingVertical: spacing.xs },
  accent: { alignSelf: 'stretch', width: borders.accent, marginRight: spacing.xs, borderRadius: radii.full },
  text: { flex: 1 },
  points: { minWidth: POINTS_COLUMN_WIDTH, paddingLeft: spacing.xs },
  chevron: { width: iconSizes.xs },
}));
