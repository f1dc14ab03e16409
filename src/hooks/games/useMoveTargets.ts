import { createGameTarget, createSubstituteTarget, type MoveTarget } from '../../../domain/games/actionForm';
import { getMatchGameId } from '../../../domain/live/liveFixture';
import type { Game } from '../../../domain/records';
import { useTeammateGames } from './useGames';
import { useRecord } from '../data/useRecords';
import { useReplicaSelector } from '../data/useReplicaSelector';

/** Returns the other players in the match of `game`, except those whose game was deleted: a delete is final. */
export function useMoveTargets(game: Game): MoveTarget[] {
  const match = useRecord('match', game.matchId);
  const gameTargets = useTeammateGames(game).map(createGameTarget);
  // A selector must return a stable value, which a string is and a filtered array is not.
  const joinedSubstituteIds = useReplicaSelector((view) =>
    match?.playerIds.filter((playerId) => view.getRecord(getMatchGameId(match.id, playerId)) === undefined).join(),
  );
  if (!match || !joinedSubstituteIds) return gameTargets;

  const substituteIds = joinedSubstituteIds.split(',').filter((playerId) => playerId !== game.playerId);
  return [...gameTargets, ...substituteIds.map((playerId) => createSubstituteTarget(match, playerId))];
}
