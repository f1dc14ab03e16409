import type { LiveParamList } from '../../types/navigation/live';
import type { RouteTable } from './types';

export const liveRoutes: RouteTable<LiveParamList> = {};
