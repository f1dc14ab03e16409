import { NavigationContainerRefContext, StackActions, useNavigation } from '@react-navigation/native';
import { use } from 'react';
import type { AppNavigation, FeatureParamList } from '../types/navigation';

type OpenInTabs = <Name extends keyof FeatureParamList>(name: Name, params: FeatureParamList[Name]) => void;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Returns a function that closes every screen above the tabs, and opens an `insideTabs` route in the selected tab. */
export function useOpenInTabs(): OpenInTabs {
  const navigation = useAppNavigation();
  const container = use(NavigationContainerRefContext);
  return (name, params) => {
    const tabsState = container?.getRootState()?.routes[0]?.state;
    const tabName = tabsState?.routes[tabsState.index ?? 0]?.name ?? 'PlayersTab';
    navigation.dispatch(
      StackActions.popTo('Tabs', { screen: tabName, params: { screen: name, params, initial: false } }),
    );
  };
}
