import type { JournalEntry } from '../../../domain/records';
import { getSeasonYear } from '../../../domain/seasons';
import { useEntries, useFinishedGames, useSettings } from '../data/useRecords';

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
