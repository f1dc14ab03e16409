import type { TransferParamList } from '../../types/navigation/transfer';
import type { RouteTable } from './types';

export const transferRoutes: RouteTable<TransferParamList> = {};
