import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { TabParamList, TabStackParamList } from '../types/navigation';
import { renderScreenLayout } from './renderScreenLayout';
import { TAB_STACK_ROUTES } from './routes';
import { TABS } from './routes/tabs';
import { STACK_SCREEN_OPTIONS } from './stackOptions';

const Stack = createNativeStackNavigator<TabStackParamList>();

export function TabStack({ route }: BottomTabScreenProps<TabParamList>): ReactElement {
  const tab = TABS[route.name];
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
      <Stack.Screen name={tab.rootName} getComponent={tab.getComponent} />
      {TAB_STACK_ROUTES.map(([name, { getComponent, options }]) => (
        <Stack.Screen key={name} name={name} getComponent={getComponent} options={options} />
      ))}
    </Stack.Navigator>
  );
}
