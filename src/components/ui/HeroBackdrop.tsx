import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { addAlpha } from '../../utils/color';
import { HueGradient } from './HueGradient';

/** Keeps the header legible over any picture. */
const PICTURE_OVERLAY_ALPHA = 0.6;

interface HeroBackdropProps {
  seed: string;
  /** A picture that covers the gradient. */
  children?: ReactNode;
}

/** A gradient or picture that fades into the page, for `Screen`'s `backdrop`. Text over it uses the page's colours. */
export function HeroBackdrop({ seed, children }: HeroBackdropProps): ReactElement {
  const { colors, isDark, sizes } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View aria-hidden style={[styles.backdrop, { height: top + sizes.hero }]}>
      <HueGradient seed={seed} shade={isDark ? 'deep' : 'pale'} style={StyleSheet.absoluteFill}>
        {children}
      </HueGradient>
      <LinearGradient
        colors={[addAlpha(colors.page, children ? PICTURE_OVERLAY_ALPHA : 0), colors.page]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
