import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { darkTheme, lightTheme, type Theme } from '../config/theme';
import { usePreferencesStore } from '../stores/preferencesStore';

const ThemeContext = createContext<Theme>(darkTheme);

interface ThemeProviderProps {
  /** Overrides the user's preference for a subtree, such as the media viewer. */
  scheme?: 'dark' | 'light';
  children: ReactNode;
}

export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactElement {
  const appearance = usePreferencesStore((state) => state.appearance);
  const systemScheme = useColorScheme();
  const resolvedScheme = scheme ?? (appearance === 'system' ? systemScheme : appearance);
  return <ThemeContext value={resolvedScheme === 'light' ? lightTheme : darkTheme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
