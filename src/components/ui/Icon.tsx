import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import type { ColorName, IconSize } from '../../config/theme';
import { useTheme } from '../../context/ThemeContext';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: IconSize;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** Always decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 'md', color = 'text', style }: IconProps): ReactElement {
  const { colors, iconSizes } = useTheme();
  return <Ionicons name={name} size={iconSizes[size]} color={colors[color]} style={style} aria-hidden />;
}
