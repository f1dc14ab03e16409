import type { Game } from '../records';
import type { Competition } from '../schemas';
import { getSeasonYear } from '../seasons';

/** A null or absent criterion matches every game. */
export interface GameFilter {
  readonly seasonYear?: number | null;
  readonly competition?: Competition | null;
  readonly gameId?: string | null;
}

export function filterGames(games: readonly Game[], filter: GameFilter, seasonStartMonth: number): Game[] {
  const { seasonYear = null, competition = null, gameId = null } = filter;
  return games.filter(
    (game) =>
      (gameId === null || game.id === gameId) &&
      (competition === null || game.competition === competition) &&
      (seasonYear === null || getSeasonYear(game.date, seasonStartMonth) === seasonYear),
  );
}

/** Returns each season that has a game, in the order of `games`. */
export function listSeasonYears(games: readonly Game[], seasonStartMonth: number): number[] {
  return [...new Set(games.map((game) => getSeasonYear(game.date, seasonStartMonth)))];
}
