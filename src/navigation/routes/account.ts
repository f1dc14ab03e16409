import type { AccountParamList } from '../../types/navigation/account';
import type { RouteTable } from './types';

export const accountRoutes: RouteTable<AccountParamList> = {
  Upgrade: {
    path: 'upgrade',
    placement: 'insideTabs',
    getComponent: () => require('../../screens/account/UpgradeScreen').UpgradeScreen,
  },
  DeleteAccount: {
    path: 'delete-account',
    placement: 'insideTabs',
    getComponent: () => require('../../screens/account/DeleteAccountScreen').DeleteAccountScreen,
  },
};
