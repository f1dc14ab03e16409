import type { JournalEntry, MediaItem, Player } from '../../domain/records';
import { getSeasonYear } from '../../domain/seasons';
import { useEntries, useFinishedGames, useMediaItems, useRecord, useSettings } from './useRecords';

/** Returns each season in which the player has a finished game or a journal entry, newest first. */
export function useSeasonYears(playerId: string): number[] {
  const { seasonStartMonth } = useSettings();
  const games = useFinishedGames(playerId);
  const entries = useEntries().filter((entry) => entry.playerId === playerId);
  const years = [...games, ...entries].map(({ date }) => getSeasonYear(date, seasonStartMonth));
  return [...new Set(years)].sort((left, right) => right - left);
}

/** Oldest first. */
export function useSeasonEntries(playerId: string, seasonYear: number): JournalEntry[] {
  const { seasonStartMonth } = useSettings();
  return useEntries()
    .filter((entry) => entry.playerId === playerId && getSeasonYear(entry.date, seasonStartMonth) === seasonYear)
    .reverse();
}

/** Returns the player's own photo, then their media of the season, newest first. */
export function useSeasonMedia(player: Player, seasonYear: number): MediaItem[] {
  const { seasonStartMonth } = useSettings();
  const portrait = useRecord('media', player.photoMediaId);
  const items = useMediaItems().filter(
    (item) => item.playerId === player.id && getSeasonYear(item.date, seasonStartMonth) === seasonYear,
  );
  return portrait ? [portrait, ...items] : items;
}
