import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { createStyles } from '../../hooks/createStyles';

interface AppFrameProps {
  children: ReactNode;
}

/** Themes the system's surfaces, and centres the app in a column when the window is wider than a phone. */
export function AppFrame({ children }: AppFrameProps): ReactElement {
  const { colors, isDark, sizes } = useTheme();
  const styles = useStyles();
  const isWide = useWindowDimensions().width > sizes.column;

  useEffect(() => {
    void setBackgroundColorAsync(colors.page);
  }, [colors.page]);

  return (
    <View style={styles.window}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <View style={[styles.column, isWide && styles.columnEdges]}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ borders, colors, sizes }) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: sizes.column },
  columnEdges: { borderLeftWidth: borders.thin, borderRightWidth: borders.thin, borderColor: colors.line },
}));
