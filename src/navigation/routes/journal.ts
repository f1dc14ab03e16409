import type { JournalParamList } from '../../types/navigation/journal';
import type { RouteTable } from './types';

export const journalRoutes: RouteTable<JournalParamList> = {};
