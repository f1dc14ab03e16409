import { useState, type ReactElement } from 'react';
import { View, type AccessibilityProps, type LayoutChangeEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line } from 'react-native-svg';
import { buildChartGeometry, findNearestIndex } from '../../../domain/progress/chartGeometry';
import type { ColorName } from '../../config/theme';
import { useTheme } from '../../context/ThemeContext';
import { createStyles } from '../../hooks/createStyles';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../ui';
import { getChartControlProps } from './chartControls';
import { ChartPlot } from './ChartPlot';

export const CHART_HEIGHT = 120;
const INSET = 8;
export const SCALE_WIDTH = 26;
const SELECTION_RADIUS = 6;
/** A touch that moves less is a tap. One that first moves this far vertically scrolls the page. */
const DRAG_THRESHOLD = 8;

interface LineChartProps extends AccessibilityProps {
  values: readonly number[];
  includesZero: boolean;
  color: ColorName;
  selectedIndex: number;
  onSelect: (index: number) => void;
  onOpen: (index: number) => void;
}

/** A drag selects the nearest value and a tap opens it. To assistive technology and keyboards it is a slider. */
export function LineChart({
  values,
  includesZero,
  color,
  selectedIndex,
  onSelect,
  onOpen,
  ...accessibilityProps
}: LineChartProps): ReactElement {
  const { borders, colors } = useTheme();
  const { formatInteger } = useFormatters();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const frame = { width, height: CHART_HEIGHT, inset: INSET, includesZero };
  const geometry = width > 0 ? buildChartGeometry(values, frame) : null;
  const selectedPoint = geometry?.points[selectedIndex];

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => onSelect(findNearestIndex(x, values.length, frame)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => onOpen(findNearestIndex(x, values.length, frame)));
  const controlProps = getChartControlProps({
    moveSelection: (offset) => onSelect(Math.min(Math.max(selectedIndex + offset, 0), values.length - 1)),
    openSelection: () => onOpen(selectedIndex),
  });

  function measureWidth({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen measures 0, and must keep its chart for when it is shown again.
    if (layout.width > 0) setWidth(layout.width);
  }

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.scale}>
        {geometry?.ticks.map(({ value, y }) => (
          <AppText key={value} variant="small" color="muted" allowFontScaling={false} style={[styles.tick, { top: y }]}>
            {formatInteger(value)}
          </AppText>
        ))}
      </View>
      <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
        <View
          accessible
          tabIndex={0}
          aria-valuemin={1}
          aria-valuemax={values.length}
          aria-valuenow={selectedIndex + 1}
          onLayout={measureWidth}
          style={styles.plot}
          {...controlProps}
          {...accessibilityProps}
        >
          {geometry && selectedPoint && (
            <Svg aria-hidden width={width} height={CHART_HEIGHT}>
              <ChartPlot geometry={geometry} width={width} color={colors[color]} />
              <Line
                x1={selectedPoint.x}
                x2={selectedPoint.x}
                y1={INSET}
                y2={CHART_HEIGHT - INSET}
                stroke={colors.lineStrong}
              />
              <Circle
                cx={selectedPoint.x}
                cy={selectedPoint.y}
                r={SELECTION_RADIUS}
                fill={colors.text}
                stroke={colors[color]}
                strokeWidth={borders.thick}
              />
            </Svg>
          )}
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, typography }) => ({
  chart: { flexDirection: 'row', height: CHART_HEIGHT },
  scale: { width: SCALE_WIDTH },
  tick: { position: 'absolute', right: spacing.xs, marginTop: -typography.small.lineHeight / 2 },
  plot: { flex: 1, outlineColor: colors.primary },
}));
