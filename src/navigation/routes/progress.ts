import type { ProgressParamList } from '../../types/navigation/progress';
import type { RouteTable } from './types';

export const progressRoutes: RouteTable<ProgressParamList> = {};
