import { StyleSheet } from 'react-native';
import type { Theme } from '../config/theme';
import { useTheme } from '../context/ThemeContext';

/** Creates a `useStyles` hook. Call it at module level: `buildStyles` runs once per theme, for all instances. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();

  function getStyles(theme: Theme): Styles {
    let styles = stylesByTheme.get(theme);
    if (!styles) {
      styles = StyleSheet.create<Styles>(buildStyles(theme));
      stylesByTheme.set(theme, styles);
    }
    return styles;
  }

  return function useStyles(): Styles {
    return getStyles(useTheme());
  };
}
