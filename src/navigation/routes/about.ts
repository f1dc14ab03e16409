import type { AboutParamList } from '../../types/navigation/about';
import type { RouteTable } from './types';

export const aboutRoutes: RouteTable<AboutParamList> = {};
