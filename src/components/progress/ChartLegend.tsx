import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Line } from 'react-native-svg';
import { MAX_SPARSE_VALUE_COUNT, MOVING_AVERAGE_WINDOW } from '../../../domain/progress/chartGeometry';
import { calculateAverage } from '../../../domain/utils/numbers';
import type { ColorName } from '../../config/theme';
import { useTheme } from '../../context/ThemeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText, Row } from '../ui';
import { AVERAGE_DASH_PATTERN } from './ChartPlot';

interface LegendItemProps {
  label: string;
  lineColor?: ColorName;
  dashPattern?: string;
}

function LegendItem({ label, lineColor, dashPattern }: LegendItemProps): ReactElement {
  const { borders, colors, iconSizes } = useTheme();
  const y = borders.thick / 2;
  return (
    <Row gap="xs">
      {lineColor && (
        <Svg aria-hidden width={iconSizes.xs} height={borders.thick}>
          <Line
            x2={iconSizes.xs}
            y1={y}
            y2={y}
            stroke={colors[lineColor]}
            strokeWidth={borders.thick}
            strokeDasharray={dashPattern}
          />
        </Svg>
      )}
      <AppText variant="small" color="muted">
        {label}
      </AppText>
    </Row>
  );
}

interface ChartLegendProps {
  values: readonly number[];
  color: ColorName;
}

/** Names the chart's lines, and states its figures as text. */
export function ChartLegend({ values, color }: ChartLegendProps): ReactElement {
  const { t } = useTranslation('progress');
  const { formatNumber } = useFormatters();
  const range = { min: formatNumber(Math.min(...values)), max: formatNumber(Math.max(...values)) };
  return (
    <Row wrap gap="smd" justify="center">
      <LegendItem
        label={t('chart.average', { value: formatNumber(calculateAverage(values)) })}
        lineColor="muted"
        dashPattern={AVERAGE_DASH_PATTERN}
      />
      {values.length > MAX_SPARSE_VALUE_COUNT && (
        <LegendItem label={t('chart.movingAverage', { gameCount: MOVING_AVERAGE_WINDOW })} lineColor={color} />
      )}
      {values.length > 1 && <LegendItem label={t('chart.range', range)} />}
    </Row>
  );
}
