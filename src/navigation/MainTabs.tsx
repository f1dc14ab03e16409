import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { SyncBanner } from '../components/sync/SyncBanner';
import type { TabParamList } from '../types/navigation';
import { TAB_NAMES } from './routes/tabs';
import { TabBar } from './TabBar';
import { TabStack } from './TabStack';

// Already the default on phones. In a browser it takes inactive tabs out of the keyboard's focus order.
if (Platform.OS === 'web') enableScreens();

const Tabs = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return (
    <>
      <SyncBanner />
      <TabBar {...props} />
    </>
  );
}

export function MainTabs(): ReactElement {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {TAB_NAMES.map((name) => (
        <Tabs.Screen key={name} name={name} component={TabStack} />
      ))}
    </Tabs.Navigator>
  );
}
