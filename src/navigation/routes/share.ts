import type { ShareParamList } from '../../types/navigation/share';
import type { RouteTable } from './types';

export const shareRoutes: RouteTable<ShareParamList> = {
  ShareGame: {
    path: 'share-game/:gameId',
    placement: 'aboveTabs',
    getComponent: () => require('../../screens/share/ShareGameScreen').ShareGameScreen,
  },
  SharePlayer: {
    path: 'share-player/:playerId',
    placement: 'aboveTabs',
    getComponent: () => require('../../screens/share/SharePlayerScreen').SharePlayerScreen,
  },
  SeasonBook: {
    path: 'season-book/:playerId/:seasonYear',
    parse: { seasonYear: Number },
    placement: 'aboveTabs',
    getComponent: () => require('../../screens/share/SeasonBookScreen').SeasonBookScreen,
  },
};
