import type { AboutParamList } from '../../types/navigation/about';
import type { RouteTable } from './types';

export const aboutRoutes: RouteTable<AboutParamList> = {
  AboutPoints: {
    path: 'how-points-work',
    placement: 'insideTabs',
    getComponent: () => require('../../screens/about/AboutPointsScreen').AboutPointsScreen,
  },
  AboutData: {
    path: 'what-is-stored',
    placement: 'insideTabs',
    getComponent: () => require('../../screens/about/AboutDataScreen').AboutDataScreen,
  },
};
