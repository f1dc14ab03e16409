import type { ReactElement } from 'react';
import { Circle, G, Line, Path } from 'react-native-svg';
import type { ChartGeometry } from '../../../domain/progress/chartGeometry';
import { useTheme } from '../../context/ThemeContext';

export const AVERAGE_DASH_PATTERN = '4 4';
const MARKER_RADIUS = 3;
/** More markers than this would overlap on a phone. */
const MAX_MARKER_COUNT = 24;

interface ChartPlotProps {
  geometry: ChartGeometry;
  width: number;
  color: string;
}

/** The parts of the chart that do not change during a drag. */
export function ChartPlot({ geometry, width, color }: ChartPlotProps): ReactElement {
  const { borders, colors, opacity } = useTheme();
  const { points, ticks, linePath, areaPath, movingAveragePath, averageY, zeroY } = geometry;
  return (
    <G fill="none" strokeLinejoin="round">
      {ticks.map(({ value, y }) => (
        <Line key={value} x2={width} y1={y} y2={y} stroke={colors.line} />
      ))}
      <Path d={areaPath} fill={color} fillOpacity={opacity.tint} />
      {zeroY !== null && <Line x2={width} y1={zeroY} y2={zeroY} stroke={colors.muted} />}
      {movingAveragePath !== null && (
        <Path d={linePath} stroke={color} strokeOpacity={opacity.disabled} strokeWidth={borders.thin / 2} />
      )}
      <Path d={movingAveragePath ?? linePath} stroke={color} strokeWidth={borders.thick} />
      <Line x2={width} y1={averageY} y2={averageY} stroke={colors.muted} strokeDasharray={AVERAGE_DASH_PATTERN} />
      {points.length <= MAX_MARKER_COUNT &&
        points.map(({ x, y }) => <Circle key={x} cx={x} cy={y} r={MARKER_RADIUS} fill={color} />)}
    </G>
  );
}
