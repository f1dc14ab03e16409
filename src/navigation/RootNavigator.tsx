import { DarkTheme, DefaultTheme, NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { LaunchScreen } from '../components/app/LaunchScreen';
import type { Theme } from '../config/theme';
import { useSession } from '../context/SessionContext';
import { useTheme } from '../context/ThemeContext';
import { useMediaRemovals } from '../hooks/media/useMediaRemovals';
import { AuthStack } from './AuthStack';
import { linking } from './linking';
import { MainStack } from './MainStack';

function createNavigationTheme({ colors, isDark }: Theme): NavigationTheme {
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.primary,
      background: colors.page,
      card: colors.page,
      text: colors.text,
      border: colors.line,
      notification: colors.error,
    },
  };
}

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const { status } = useSession();
  useMediaRemovals();
  if (status === 'loading') return <LaunchScreen />;

  return (
    <NavigationContainer
      theme={createNavigationTheme(theme)}
      linking={linking}
      fallback={<LaunchScreen />}
      documentTitle={{ enabled: false }}
    >
      {/* Not screens of an outer navigator, which would add 40 ancestors that every update traverses. */}
      {status === 'signedIn' ? <MainStack /> : <AuthStack />}
    </NavigationContainer>
  );
}
