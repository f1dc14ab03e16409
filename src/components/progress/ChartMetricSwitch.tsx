import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CHART_METRICS, type ChartMetric } from '../../../domain/progress/chartSeries';
import { createStyles } from '../../hooks/createStyles';
import { AppText, Row, Touchable } from '../ui';

interface ChartMetricSwitchProps {
  value: ChartMetric;
  onChange: (metric: ChartMetric) => void;
}

/** Has less visual weight than `SegmentedControl`, so that the chart stays the most prominent element. */
export function ChartMetricSwitch({ value, onChange }: ChartMetricSwitchProps): ReactElement {
  const { t } = useTranslation('progress');
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={t('chart.metricLabel')} wrap gap="xs" justify="center">
      {CHART_METRICS.map((metric) => (
        <Touchable
          key={metric}
          role="radio"
          aria-checked={metric === value}
          onPress={() => onChange(metric)}
          style={styles.target}
        >
          <View style={[styles.pill, metric === value && styles.selectedPill]}>
            <AppText variant="captionStrong" color={metric === value ? 'text' : 'muted'}>
              {t(`metric.${metric}`)}
            </AppText>
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ borders, colors, radii, spacing }) => ({
  target: { justifyContent: 'center', borderRadius: radii.full },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    borderWidth: borders.thin,
    borderColor: colors.page,
  },
  selectedPill: { backgroundColor: colors.fill, borderColor: colors.lineStrong },
}));
