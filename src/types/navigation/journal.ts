import type { EntryCategory } from '../../../domain/schemas';

export type JournalParamList = {
  EntryForm:
    | { entryId?: string; playerId?: string; date?: string; title?: string; note?: string; category?: EntryCategory }
    | undefined;
  EntryDetail: { entryId: string };
  PlayerJournal: { playerId: string };
};
