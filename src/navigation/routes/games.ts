import type { GamesParamList } from '../../types/navigation/games';
import type { RouteTable } from './types';

export const gamesRoutes: RouteTable<GamesParamList> = {
  NewGame: {
    path: 'new-game',
    placement: 'aboveTabs',
    getComponent: () => require('../../screens/live/NewGameScreen').NewGameScreen,
  },
};
