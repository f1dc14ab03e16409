import type { FeatureParamList } from '../../types/navigation';
import { aboutRoutes } from './about';
import { accountRoutes } from './account';
import { gamesRoutes } from './games';
import { journalRoutes } from './journal';
import { liveRoutes } from './live';
import { mediaRoutes } from './media';
import { playersRoutes } from './players';
import { shareRoutes } from './share';
import { syncRoutes } from './sync';
import { transferRoutes } from './transfer';
import type { RouteDefinition, RouteTable } from './types';

const routeTable: RouteTable<FeatureParamList> = {
  ...aboutRoutes,
  ...accountRoutes,
  ...gamesRoutes,
  ...journalRoutes,
  ...liveRoutes,
  ...mediaRoutes,
  ...playersRoutes,
  ...shareRoutes,
  ...syncRoutes,
  ...transferRoutes,
};

export const FEATURE_ROUTES = Object.entries(routeTable) as [keyof FeatureParamList, RouteDefinition][];

export const TAB_STACK_ROUTES = FEATURE_ROUTES.filter(([, route]) => route.placement === 'insideTabs');
