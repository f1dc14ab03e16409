import { DarkTheme, DefaultTheme, NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { LaunchScreen } from '../components/app/LaunchScreen';
import type { Theme } from '../config/theme';
import { useSession } from '../context/SessionContext';
import { useTheme } from '../context/ThemeContext';
import { useMediaRemovals } from '../hooks/media/useMediaRemovals';
import type { RootStackParamList } from '../types/navigation';
import { linking } from './linking';
import { MainStack } from './MainStack';

const Stack = createNativeStackNavigator<RootStackParamList>();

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
  const { status, uid } = useSession();
  useMediaRemovals();
  if (status === 'loading') return <LaunchScreen />;

  return (
    <NavigationContainer
      theme={createNavigationTheme(theme)}
      linking={linking}
      fallback={<LaunchScreen />}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'fade' }}>
        {status === 'signedIn' ? (
          <Stack.Screen name="Main" navigationKey={uid} component={MainStack} />
        ) : (
          <Stack.Screen name="Auth" getComponent={() => require('./AuthStack').AuthStack} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
