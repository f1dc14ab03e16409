import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { buildChartGeometry } from '../../../domain/progress/chartGeometry';
import { darkTheme } from '../../config/theme';

const FRAME = { width: 104, height: 58, inset: 2 };
const LINE_WIDTH = 1.5;

interface PosterChartProps {
  /** Oldest first. */
  values: readonly number[];
  scale: number;
}

/** Renders nothing for fewer than two values. */
export function PosterChart({ values, scale }: PosterChartProps): ReactElement | null {
  const { colors, opacity } = darkTheme;
  const geometry = buildChartGeometry(values, FRAME);
  if (geometry === null || values.length < 2) return null;

  return (
    <Svg width={FRAME.width * scale} height={FRAME.height * scale} viewBox={`0 0 ${FRAME.width} ${FRAME.height}`}>
      <Path d={geometry.areaPath} fill={colors.primary} fillOpacity={opacity.tint} />
      <Path
        d={geometry.movingAveragePath ?? geometry.linePath}
        fill="none"
        stroke={colors.primary}
        strokeWidth={LINE_WIDTH}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    </Svg>
  );
}
