import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppFrame } from './src/components/app/AppFrame';
import { ConfirmProvider } from './src/components/ui/ConfirmProvider';
import { ErrorBoundary } from './src/components/ui/ErrorBoundary';
import { ToastProvider } from './src/components/ui/ToastProvider';
import { ServicesProvider } from './src/context/ServicesContext';
import { SessionProvider } from './src/context/SessionContext';
import { ThemeProvider } from './src/context/ThemeContext';
import { useStartup } from './src/hooks/useStartup';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { AppServices } from './src/services/appServices';

void SplashScreen.preventAutoHideAsync();

interface AppShellProps {
  children: ReactNode;
}

/** The providers that need no services. It renders nothing until the theme and fonts are known, so nothing flashes. */
export function AppShell({ children }: AppShellProps): ReactElement | null {
  const isReady = useStartup();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <AppFrame>
            <ErrorBoundary>
              <ConfirmProvider>
                <ToastProvider>{children}</ToastProvider>
              </ConfirmProvider>
            </ErrorBoundary>
          </AppFrame>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

interface AppProps {
  services: AppServices;
  /** Rendered over every screen. */
  overlay?: ReactNode;
}

export function App({ services, overlay }: AppProps): ReactElement {
  return (
    <AppShell>
      <ServicesProvider services={services}>
        <SessionProvider>
          <RootNavigator />
          {overlay}
        </SessionProvider>
      </ServicesProvider>
    </AppShell>
  );
}
