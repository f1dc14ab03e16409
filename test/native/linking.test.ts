import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import { linking } from '../../src/navigation/linking';
import { FEATURE_ROUTES, TAB_STACK_ROUTES } from '../../src/navigation/routes';
import { TABS } from '../../src/navigation/routes/tabs';

const links = [
  ...FEATURE_ROUTES.map(([name, route]) => ({ name, path: `/${route.path}` })),
  ...Object.values(TABS).flatMap((tab) => [
    { name: tab.rootName, path: `/${tab.path}` },
    ...TAB_STACK_ROUTES.map(([name, route]) => ({ name, path: `/${tab.path}/${route.path}` })),
  ]),
];

function getLinkedState(path: string) {
  return getStateFromPath(path.replace(/:\w+\??/g, 'id1'), linking.config)!;
}

test('every link opens its own screen', () => {
  const openedLinks = links.map(({ path }) => ({ path, name: findFocusedRoute(getLinkedState(path))?.name }));
  expect(openedLinks).toEqual(links);
});

test('every link keeps the tabs at the bottom of the main stack', () => {
  for (const { path } of links) {
    expect(getLinkedState(path).routes[0]?.name).toBe('Tabs');
  }
});

test('the e-mail address stays out of the sign-in link', () => {
  const authState = { routes: [{ name: 'Welcome' }, { name: 'Code', params: { email: 'parent@example.com' } }] };
  expect(linking.getPathFromState?.(authState, linking.config)).toBe('/');
});
