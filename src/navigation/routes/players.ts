import type { PlayersParamList } from '../../types/navigation/players';
import type { RouteTable } from './types';

export const playersRoutes: RouteTable<PlayersParamList> = {};
