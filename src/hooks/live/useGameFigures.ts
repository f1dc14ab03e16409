import { getActionTypes, type ActionCategory, type ActionType } from '../../../domain/games/actionTypes';
import { isActiveRecord, type Game } from '../../../domain/records';
import { countActions } from '../../../domain/games/tally';
import { useReplicaSelector, type UpdatePriority } from '../data/useReplicaSelector';

// Each hook subscribes to one number, so a tap renders only the figures that it changes, and Points first.

/** Returns 0 for a match player who has no game yet. */
function useGameFigure(gameId: string, selectFigure: (game: Game) => number, priority: UpdatePriority): number {
  return useReplicaSelector((view) => {
    const game = view.getRecord(gameId);
    return isActiveRecord(game, 'game') ? selectFigure(game) : 0;
  }, priority);
}

export function useActionCount(gameId: string, type: ActionType): number {
  return useGameFigure(gameId, (game) => game.tally[type] ?? 0, 'deferred');
}

export function useCategoryCount(gameId: string, category: ActionCategory): number {
  const types = getActionTypes(category);
  return useGameFigure(gameId, (game) => countActions(game.tally, types), 'deferred');
}

export function useGamePoints(gameId: string): number {
  return useGameFigure(gameId, (game) => game.points, 'immediate');
}
