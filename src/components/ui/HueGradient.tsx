import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { getHueGradient } from '../../utils/color';

interface HueGradientProps {
  /** A record id. The same seed always gives the same colours. */
  seed: string;
  shade?: 'deep' | 'pale';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function HueGradient({ seed, shade, style, children }: HueGradientProps): ReactElement {
  return (
    <LinearGradient colors={getHueGradient(seed, shade)} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={style}>
      {children}
    </LinearGradient>
  );
}
