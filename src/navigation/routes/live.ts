import type { LiveParamList } from '../../types/navigation/live';
import type { RouteTable } from './types';

export const liveRoutes: RouteTable<LiveParamList> = {
  NewGame: {
    path: 'new-game',
    placement: 'aboveTabs',
    getComponent: () => require('../../screens/live/NewGameScreen').NewGameScreen,
  },
  LiveLog: {
    path: 'live/:gameId',
    placement: 'aboveTabs',
    getComponent: () => require('../../screens/live/LiveLogScreen').LiveLogScreen,
  },
  LiveMatch: {
    path: 'live-match/:matchId',
    placement: 'aboveTabs',
    getComponent: () => require('../../screens/live/LiveLogScreen').LiveLogScreen,
  },
  FinishGame: {
    path: 'finish/:fixtureId',
    placement: 'aboveTabs',
    getComponent: () => require('../../screens/live/FinishGameScreen').FinishGameScreen,
  },
};
