import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import { ENTRY_CATEGORIES } from '../../domain/schemas';
import { parseStoredJson } from './sync/keyValueStorage';
import { getAccountPrefix } from './sync/storageKeys';

/** The fields that were edited, as typed: a draft need not be a valid entry. */
const entryDraftSchema = z
  .object({
    playerId: z.string(),
    date: z.string(),
    title: z.string(),
    note: z.string(),
    category: z.enum(ENTRY_CATEGORIES),
  })
  .partial();

export type EntryDraft = z.infer<typeof entryDraftSchema>;

export function getEntryDraftKey(uid: string, draftId: string): string {
  return `${getAccountPrefix(uid)}entryDraft/${draftId}`;
}

// A draft only duplicates what the open form holds, so a storage error is not reported.
function ignoreStorageError(): null {
  return null;
}

/** Resolves to null when the draft is missing, empty or damaged. */
export async function loadEntryDraft(key: string): Promise<EntryDraft | null> {
  const text = await AsyncStorage.getItem(key).catch(ignoreStorageError);
  const draft = entryDraftSchema.safeParse(parseStoredJson(text)).data;
  return draft && Object.keys(draft).length > 0 ? draft : null;
}

export function saveEntryDraft(key: string, draft: EntryDraft): void {
  AsyncStorage.setItem(key, JSON.stringify(draft)).catch(ignoreStorageError);
}

export function removeEntryDraft(key: string): void {
  AsyncStorage.removeItem(key).catch(ignoreStorageError);
}
