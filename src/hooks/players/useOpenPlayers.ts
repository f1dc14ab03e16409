import { useAppNavigation } from '../useAppNavigation';

/** Returns a function that closes every screen above the tabs and shows the root of the Players tab. */
export function useOpenPlayers(): () => void {
  const navigation = useAppNavigation();
  return () => navigation.popTo('Tabs', { screen: 'PlayersTab', params: { screen: 'Players', pop: true } });
}
