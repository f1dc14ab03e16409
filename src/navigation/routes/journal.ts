import type { JournalParamList } from '../../types/navigation/journal';
import type { RouteTable } from './types';

export const journalRoutes: RouteTable<JournalParamList> = {
  EntryForm: {
    path: 'entry-form',
    placement: 'aboveTabs',
    getComponent: () => require('../../screens/journal/EntryFormScreen').EntryFormScreen,
  },
  EntryDetail: {
    path: 'entry/:entryId',
    placement: 'insideTabs',
    getComponent: () => require('../../screens/journal/EntryDetailScreen').EntryDetailScreen,
  },
  PlayerJournal: {
    path: 'player/:playerId/journal',
    placement: 'insideTabs',
    getComponent: () => require('../../screens/journal/PlayerJournalScreen').PlayerJournalScreen,
  },
};
