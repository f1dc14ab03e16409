import { useState } from 'react';
import { filterGames, type GameFilter } from '../../../domain/progress/filters';
import type { Game } from '../../../domain/records';
import { useSettings } from '../data/useRecords';

interface GameFilterState {
  filter: GameFilter;
  setFilter: (filter: GameFilter) => void;
  filteredGames: readonly Game[];
}

/** A selected game or season that is no longer in `games`, after a delete or an edit, is dropped from the filter. */
export function useGameFilter(games: readonly Game[]): GameFilterState {
  const { seasonStartMonth } = useSettings();
  const [selectedFilter, setFilter] = useState<GameFilter>({});
  const { competition, ...period } = selectedFilter;
  const filter = filterGames(games, period, seasonStartMonth).length > 0 ? selectedFilter : { competition };
  return { filter, setFilter, filteredGames: filterGames(games, filter, seasonStartMonth) };
}
