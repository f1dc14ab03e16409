import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { buildChartSeries, type ChartMetric, type ChartSample } from '../../../domain/progress/chartSeries';
import type { Game } from '../../../domain/records';
import type { ColorName } from '../../config/theme';
import { createStyles } from '../../hooks/createStyles';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { joinFacts } from '../../utils/format';
import { AppText, Icon, Row, SectionLabel, Touchable } from '../ui';
import { ChartLegend } from './ChartLegend';
import { ChartMetricSwitch } from './ChartMetricSwitch';
import { CHART_HEIGHT, LineChart, SCALE_WIDTH } from './LineChart';

const METRIC_COLORS: Record<ChartMetric, ColorName> = { points: 'primary', rating: 'rating', minutesPlayed: 'passing' };

interface DateAxisProps {
  series: readonly ChartSample[];
}

function DateAxis({ series }: DateAxisProps): ReactElement {
  const { formatMediumDate } = useFormatters();
  const styles = useStyles();
  const endSamples = series.filter((_sample, index) => index === 0 || index === series.length - 1);
  return (
    <Row aria-hidden justify={series.length > 1 ? 'space-between' : 'center'} style={styles.dateAxis}>
      {endSamples.map(({ game }) => (
        <AppText key={game.id} variant="small" color="muted">
          {formatMediumDate(game.date)}
        </AppText>
      ))}
    </Row>
  );
}

interface MetricChartProps {
  games: readonly Game[];
  metric: ChartMetric;
}

function MetricChart({ games, metric }: MetricChartProps): ReactElement {
  const { t } = useTranslation('progress');
  const { formatDecimal, formatInteger, formatMediumDate } = useFormatters();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [selectedGameId, setSelectedGameId] = useState<string>();

  const title = t(`chart.title.${metric}`);
  const color = METRIC_COLORS[metric];
  const series = buildChartSeries(games, metric);
  const values = series.map(({ value }) => value);
  const selectedSample = series.find(({ game }) => game.id === selectedGameId) ?? series.at(-1);

  function openGame(index: number): void {
    const gameId = series[index]?.game.id;
    setSelectedGameId(gameId);
    if (gameId) navigation.navigate('GameSummary', { gameId });
  }

  if (!selectedSample) {
    return (
      <>
        <SectionLabel label={title} style={styles.header} />
        <View style={styles.empty}>
          <AppText color="muted" align="center">
            {t('chart.noRatings')}
          </AppText>
        </View>
      </>
    );
  }

  const selectedIndex = series.indexOf(selectedSample);
  const sampleText = {
    opponent: selectedSample.game.opponent,
    date: formatMediumDate(selectedSample.game.date),
    value: metric === 'rating' ? formatDecimal(selectedSample.value) : formatInteger(selectedSample.value),
  };
  const readout = (
    <Touchable
      aria-label={joinFacts([t('chart.openGame', sampleText), sampleText.value])}
      onPress={() => openGame(selectedIndex)}
      style={styles.readout}
    >
      <View style={styles.readoutGame}>
        <AppText variant="captionStrong" align="right" numberOfLines={1}>
          {sampleText.opponent}
        </AppText>
        <AppText variant="small" color="muted" align="right" numberOfLines={1}>
          {sampleText.date}
        </AppText>
      </View>
      <AppText variant="figureMd" color={color}>
        {sampleText.value}
      </AppText>
      <Icon name="chevron-forward" size="xs" color="muted" />
    </Touchable>
  );

  return (
    <>
      <SectionLabel label={title} right={readout} style={styles.header} />
      <LineChart
        aria-label={title}
        aria-valuetext={t('chart.sample', sampleText)}
        accessibilityHint={t('chart.hint')}
        values={values}
        includesZero={metric !== 'rating'}
        color={color}
        selectedIndex={selectedIndex}
        onSelect={(index) => setSelectedGameId(series[index]?.game.id)}
        onOpen={openGame}
      />
      <DateAxis series={series} />
      <ChartLegend values={values} color={color} />
    </>
  );
}

interface ChartSectionProps {
  games: readonly Game[];
}

export function ChartSection({ games }: ChartSectionProps): ReactElement {
  const styles = useStyles();
  const [metric, setMetric] = useState<ChartMetric>('points');
  return (
    <View style={styles.section}>
      <MetricChart games={games} metric={metric} />
      <ChartMetricSwitch value={metric} onChange={setMetric} />
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing, typography }) => ({
  // Offsets the empty parts of the touch targets at the top and bottom.
  section: { marginVertical: -spacing.sm },
  header: { minHeight: sizes.touchTarget },
  readout: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '58%' },
  readoutGame: { flexShrink: 1 },
  dateAxis: { marginLeft: SCALE_WIDTH },
  // Matches the chart with its date axis and legend, so that the switch does not move.
  empty: { justifyContent: 'center', height: CHART_HEIGHT + 2 * typography.small.lineHeight },
}));
