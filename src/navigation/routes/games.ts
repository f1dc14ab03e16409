import type { GamesParamList } from '../../types/navigation/games';
import type { RouteTable } from './types';

export const gamesRoutes: RouteTable<GamesParamList> = {
  PastGame: {
    path: 'past-game',
    parse: { scoreFor: Number, scoreAgainst: Number },
    placement: 'aboveTabs',
    getComponent: () => require('../../screens/games/PastGameScreen').PastGameScreen,
  },
  GameSummary: {
    path: 'game/:gameId',
    placement: 'insideTabs',
    getComponent: () => require('../../screens/games/GameSummaryScreen').GameSummaryScreen,
  },
  EditGame: {
    path: 'game/:gameId/edit',
    placement: 'aboveTabs',
    getComponent: () => require('../../screens/games/EditGameScreen').EditGameScreen,
  },
  PlayerGames: {
    path: 'player/:playerId/games',
    placement: 'insideTabs',
    getComponent: () => require('../../screens/games/PlayerGamesScreen').PlayerGamesScreen,
  },
};
