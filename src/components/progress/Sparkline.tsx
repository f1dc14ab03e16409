import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { buildChartGeometry } from '../../../domain/progress/chartGeometry';
import { useTheme } from '../../context/ThemeContext';

const MARKER_RADIUS = 3;

interface SparklineProps {
  /** Oldest first. */
  values: readonly number[];
  width: number;
  height: number;
}

/** Decorative. Renders nothing for fewer than two values. */
export function Sparkline({ values, width, height }: SparklineProps): ReactElement | null {
  const { borders, colors, opacity } = useTheme();
  const geometry = buildChartGeometry(values, { width, height, inset: MARKER_RADIUS, includesZero: false });
  const lastPoint = geometry?.points.at(-1);
  if (!geometry || !lastPoint || values.length < 2) return null;

  return (
    <Svg aria-hidden width={width} height={height}>
      <Path d={geometry.areaPath} fill={colors.primary} fillOpacity={opacity.tint} />
      <Path
        d={geometry.linePath}
        fill="none"
        stroke={colors.primary}
        strokeWidth={borders.thick}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      <Circle cx={lastPoint.x} cy={lastPoint.y} r={MARKER_RADIUS} fill={colors.primary} />
    </Svg>
  );
}
