import { useState } from 'react';
import type { JournalEntry, MediaItem } from '../../../domain/records';
import { listEntryPhotos, MAX_BOOK_PHOTO_COUNT } from '../../../domain/share/bookJournal';
import type { ReportSource } from '../../../domain/share/reports';
import { createTextRedactor, type RedactText } from '../../../domain/share/textRedaction';
import { useMediaItems, usePlayers } from '../data/useRecords';
import { useGames } from '../games/useGames';
import { useSeasonEntries } from './useSeasonRecords';

export interface BookJournal {
  /** Oldest first, as are `includedEntries`. */
  seasonEntries: readonly JournalEntry[];
  includedEntries: readonly JournalEntry[];
  excludedEntryIds: ReadonlySet<string>;
  /** The photos of `includedEntries`, up to `MAX_BOOK_PHOTO_COUNT` of `attachedPhotoCount`. */
  photos: readonly MediaItem[];
  attachedPhotoCount: number;
  includesJournal: boolean;
  includesPhotos: boolean;
  redactText: RedactText;
  setIncludesJournal: (includesJournal: boolean) => void;
  setIncludesPhotos: (includesPhotos: boolean) => void;
  setEntryIncluded: (entryId: string, isIncluded: boolean) => void;
}

/** Covers the whole account, since an entry can mention a sibling's team or last season's opponent. */
function useTeamNames(): string[] {
  const games = useGames();
  return [...usePlayers().flatMap(({ teamName }) => teamName ?? []), ...games.map(({ opponent }) => opponent)];
}

export function useBookJournal({ player, disclosure }: ReportSource, seasonYear: number): BookJournal {
  const seasonEntries = useSeasonEntries(player.id, seasonYear);
  const mediaItems = useMediaItems();
  const teamNames = useTeamNames();
  const [includesJournal, setIncludesJournal] = useState(true);
  const [includesPhotos, setIncludesPhotos] = useState(true);
  const [excludedEntryIds, setExcludedEntryIds] = useState<ReadonlySet<string>>(new Set());

  function setEntryIncluded(entryId: string, isIncluded: boolean): void {
    const otherIds = [...excludedEntryIds].filter((id) => id !== entryId);
    setExcludedEntryIds(new Set(isIncluded ? otherIds : [...otherIds, entryId]));
  }

  const includedEntries = includesJournal ? seasonEntries.filter(({ id }) => !excludedEntryIds.has(id)) : [];
  const attachedPhotos = includesPhotos ? listEntryPhotos(includedEntries, mediaItems) : [];
  return {
    seasonEntries,
    includedEntries,
    excludedEntryIds,
    photos: attachedPhotos.slice(0, MAX_BOOK_PHOTO_COUNT),
    attachedPhotoCount: attachedPhotos.length,
    includesJournal,
    includesPhotos,
    redactText: createTextRedactor(disclosure, teamNames, player.firstName),
    setIncludesJournal,
    setIncludesPhotos,
    setEntryIncluded,
  };
}
