import type { SyncParamList } from '../../types/navigation/sync';
import type { RouteTable } from './types';

export const syncRoutes: RouteTable<SyncParamList> = {
  SyncStatus: {
    path: 'sync',
    placement: 'insideTabs',
    getComponent: () => require('../../screens/sync/SyncStatusScreen').SyncStatusScreen,
  },
};
