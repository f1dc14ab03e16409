import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { AccountGate } from '../components/account/AccountGate';
import { MediaProvider } from '../components/media/MediaProvider';
import { ReplicaProvider } from '../components/sync/ReplicaProvider';
import { useSession } from '../context/SessionContext';
import { useTheme } from '../context/ThemeContext';
import type { MainStackParamList } from '../types/navigation';
import { MainTabs } from './MainTabs';
import { renderScreenLayout } from './renderScreenLayout';
import { FEATURE_ROUTES } from './routes';
import { STACK_SCREEN_OPTIONS } from './stackOptions';

const Stack = createNativeStackNavigator<MainStackParamList>();

/**
 * The tabs and whatever covers them. `insideTabs` routes are registered here as well, so that a form can
 * open one, such as Upgrade, and Back returns to the form with its input intact.
 */
export function MainStack(): ReactElement | null {
  const { uid } = useSession();
  const { durations } = useTheme();
  const coverOptions = {
    animation: useReducedMotion() ? 'fade' : 'slide_from_bottom',
    animationDuration: durations.transition,
  } as const;

  if (uid === null) return null;

  return (
    <ReplicaProvider key={uid} uid={uid}>
      <AccountGate>
        <MediaProvider>
          <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
            <Stack.Screen name="Tabs" component={MainTabs} />
            {FEATURE_ROUTES.map(([name, { placement, getComponent, options }]) => (
              <Stack.Screen
                key={name}
                name={name}
                getComponent={getComponent}
                options={placement === 'aboveTabs' ? { ...coverOptions, ...options } : options}
              />
            ))}
          </Stack.Navigator>
        </MediaProvider>
      </AccountGate>
    </ReplicaProvider>
  );
}
