import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '../../config/theme';
import { useTheme } from '../../context/ThemeContext';
import { LOGO_PATH, LOGO_VIEW_BOX } from './logoPath';

interface LogoProps {
  size?: number;
  color?: ColorName;
}

export function Logo({ size = 72, color = 'primary' }: LogoProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox={LOGO_VIEW_BOX} aria-hidden>
      <Path d={LOGO_PATH} fill={colors[color]} fillRule="evenodd" />
    </Svg>
  );
}
