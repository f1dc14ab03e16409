import type { ReactElement } from 'react';
import { Text, type TextStyle } from 'react-native';
import { darkTheme, type ColorName } from '../../config/theme';

interface PosterTextProps {
  style: TextStyle;
  color?: ColorName;
  children: string;
}

/** Part of an image, so it follows neither the theme nor the system's text size. */
export function PosterText({ style, color = 'onMedia', children }: PosterTextProps): ReactElement {
  return (
    <Text allowFontScaling={false} style={[style, { color: darkTheme.colors[color] }]}>
      {children}
    </Text>
  );
}
