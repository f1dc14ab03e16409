import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { createStyles } from '../../hooks/createStyles';
import { addAlpha } from '../../utils/color';

// Coordinates are metres on a pitch 68 wide, from its top left corner.
const VIEW_BOX = { x: -4, y: -13, width: 76, height: 92 };
const STRIPE_HEIGHT = 5.5;
const STRIPE_OFFSETS = Array.from({ length: 9 }, (_, index) => (index - 1) * 2 * STRIPE_HEIGHT);
const MARKINGS_PATH = [
  'M0 80V0H68V80', // touchlines and goal line
  'M30.3 0V-2.2H37.7V0', // goal
  'M24.8 0V5.5H43.2V0', // goal area
  'M13.8 0V16.5H54.2V0', // penalty area
  'M26.7 16.5A9.15 9.15 0 0 0 41.3 16.5', // penalty arc
  'M0 2A2 2 0 0 0 2 0M66 0A2 2 0 0 0 68 2', // corner arcs
  'M0 52.5H68', // halfway line
].join('');
const MOVE_PATH = 'M7 30L21 22C31 21 39 30 49 24S53 15 45 12.5L35.6 -0.9';
const MOVE_ACTIONS = [
  { category: 'defending', x: 7, y: 30 },
  { category: 'passing', x: 21, y: 22 },
  { category: 'dribbling', x: 49, y: 24 },
  { category: 'attacking', x: 45, y: 12.5 },
] as const;

interface PitchBackdropProps {
  /** The distance below the status bar at which the pitch has faded out. */
  height: number;
}

/** Pitch markings with one move noted on them, in the four category colours, fading into the page. */
export function PitchBackdrop({ height }: PitchBackdropProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View aria-hidden style={[styles.backdrop, { height: top + height }]}>
      <Svg width="100%" height="100%" viewBox={Object.values(VIEW_BOX).join(' ')} preserveAspectRatio="xMidYMin slice">
        <G fill={colors.primary}>
          <Rect {...VIEW_BOX} opacity={0.13} />
          {STRIPE_OFFSETS.map((y) => (
            <Rect key={y} {...VIEW_BOX} y={y} height={STRIPE_HEIGHT} opacity={0.04} />
          ))}
        </G>
        <G fill="none" stroke={colors.primary} strokeWidth={0.3} opacity={0.5}>
          <Path d={MARKINGS_PATH} />
          <Circle cx={34} cy={11} r={0.2} />
          <Circle cx={34} cy={52.5} r={9.15} />
        </G>
        <Path
          d={MOVE_PATH}
          fill="none"
          stroke={colors.text}
          strokeWidth={0.35}
          strokeDasharray="0.8 1.1"
          strokeLinecap="round"
        />
        <Circle cx={35.6} cy={-0.9} r={0.8} fill={colors.text} />
        {MOVE_ACTIONS.map(({ category, x, y }) => (
          <Circle key={category} cx={x} cy={y} r={1.4} fill={colors[category]} />
        ))}
      </Svg>
      <LinearGradient
        colors={[addAlpha(colors.page, 0), colors.page]}
        locations={[0.5, 1]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = createStyles(() => ({
  backdrop: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'none' },
}));
