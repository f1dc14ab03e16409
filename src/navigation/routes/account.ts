import type { AccountParamList } from '../../types/navigation/account';
import type { RouteTable } from './types';

export const accountRoutes: RouteTable<AccountParamList> = {};
