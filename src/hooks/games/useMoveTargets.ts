import { createGameTarget, createSubstituteTarget, type MoveTarget } from '../../../domain/games/actionForm';
import { getMatchGameId } from '../../../domain/live/liveFixture';
import type { Game } from '../../../domain/records';
import { useDerivedSelector } from '../data/useDerivedSelector';
import { useTeammateGames } from './useGames';
import { useRecord } from '../data/useRecords';

/** Returns the other players in the match of `game`, except those whose game was deleted: a delete is final. */
export function useMoveTargets(game: Game): MoveTarget[] {
  const match = useRecord('match', game.matchId);
  const gameTargets = useTeammateGames(game).map(createGameTarget);
  const substituteIds = useDerivedSelector((view) =>
    match?.playerIds.filter(
      (playerId) => playerId !== game.playerId && !view.getRecord(getMatchGameId(match.id, playerId)),
    ),
  );
  if (!match || !substituteIds) return gameTargets;

  return [...gameTargets, ...substituteIds.map((playerId) => createSubstituteTarget(match, playerId))];
}
