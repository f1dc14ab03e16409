import { compareNewestFirst } from '../../domain/ordering';
import type { Game } from '../../domain/records';
import { useFinishedGames, useLiveGames } from './useRecords';

/** Returns live and finished games together, newest first: every player's unless `playerId` is given. */
export function useGames(playerId?: string | null): readonly Game[] {
  const finishedGames = useFinishedGames(playerId);
  const liveGames = useLiveGames().filter((game) => !playerId || game.playerId === playerId);
  return liveGames.length === 0 ? finishedGames : [...liveGames, ...finishedGames].sort(compareNewestFirst);
}

/** Returns the other players' games in the match of `game`. */
export function useTeammateGames({ id, matchId }: Game): readonly Game[] {
  const games = useGames();
  return matchId === null ? [] : games.filter((game) => game.matchId === matchId && game.id !== id);
}
