import type { PlayersParamList } from '../../types/navigation/players';
import type { RouteTable } from './types';

export const playersRoutes: RouteTable<PlayersParamList> = {
  PlayerDetail: {
    path: 'player/:playerId',
    placement: 'insideTabs',
    getComponent: () => require('../../screens/players/PlayerDetailScreen').PlayerDetailScreen,
  },
  PlayerForm: {
    path: 'player-form',
    placement: 'aboveTabs',
    getComponent: () => require('../../screens/players/PlayerFormScreen').PlayerFormScreen,
  },
};
