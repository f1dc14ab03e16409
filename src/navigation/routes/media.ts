import type { MediaParamList } from '../../types/navigation/media';
import type { RouteTable } from './types';

export const mediaRoutes: RouteTable<MediaParamList> = {};
