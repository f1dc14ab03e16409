import type { TransferParamList } from '../../types/navigation/transfer';
import type { RouteTable } from './types';

export const transferRoutes: RouteTable<TransferParamList> = {
  Export: {
    path: 'export',
    // Sharing another file from a tab would delete the one that is being written.
    placement: 'aboveTabs',
    getComponent: () => require('../../screens/transfer/ExportScreen').ExportScreen,
  },
  ImportGames: {
    path: 'import-games',
    placement: 'aboveTabs',
    getComponent: () => require('../../screens/transfer/ImportGamesScreen').ImportGamesScreen,
  },
};
