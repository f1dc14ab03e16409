import { getPathFromState, type LinkingOptions } from '@react-navigation/native';
import type { MainStackParamList } from '../types/navigation';
import { FEATURE_ROUTES, TAB_STACK_ROUTES } from './routes';
import { TABS } from './routes/tabs';
import type { RouteDefinition } from './routes/types';

function createPathConfigs(routes: typeof FEATURE_ROUTES): Record<string, Pick<RouteDefinition, 'path' | 'parse'>> {
  return Object.fromEntries(routes.map(([name, { path, parse }]) => [name, { path, parse }]));
}

// `initialRouteName` puts a screen under the linked one, so that Back has a destination after a reload.
const tabPathConfigs = Object.fromEntries(
  Object.entries(TABS).map(([name, { path, rootName }]) => [
    name,
    { path, initialRouteName: rootName, screens: { [rootName]: '', ...createPathConfigs(TAB_STACK_ROUTES) } },
  ]),
);

/** `/games/game/ID` opens a game inside the Games tab, and `/game/ID` opens it above the tabs. */
export const linking: LinkingOptions<MainStackParamList> = {
  prefixes: ['bootnotes://'],
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: tabPathConfigs }, ...createPathConfigs(FEATURE_ROUTES) },
  },
  // The sign-in screens' params hold the e-mail address, which must stay out of the browser's history.
  getPathFromState: (state, config) => (state.routes[0]?.name === 'Welcome' ? '/' : getPathFromState(state, config)),
};
