import { pauseClock } from '../live/clock';
import type { Game, GameAction } from '../records';
import type { GameFields } from '../schemas';
import type { Change, UpdateFields } from '../sync/changes';

type FinishFields = Pick<GameFields, 'minutesPlayed' | 'rating'> & UpdateFields<'game'>;

/** A person's finish always carries status, minutes, rating and `autoFinished`, so it replaces an auto-finish. */
export function createFinishChange(game: Pick<Game, 'id' | 'clock'>, fields: FinishFields, now: number): Change {
  const clock = pauseClock(game.clock, now);
  return {
    entity: 'game',
    op: 'update',
    payload: { id: game.id, ...fields, clock, status: 'finished', autoFinished: false },
  };
}

/** Copies `action` to another game under `newActionId`. The original is deleted only once the copy is accepted. */
export function createActionMoveChanges(
  action: Pick<GameAction, 'id' | 'type' | 'minute' | 'deviceId'>,
  sourceGameId: string,
  targetGameId: string,
  newActionId: string,
): Change[] {
  const { type, minute, deviceId } = action;
  return [
    { entity: 'action', op: 'create', payload: { id: newActionId, gameId: targetGameId, type, minute, deviceId } },
    { entity: 'action', op: 'delete', payload: { id: action.id, gameId: sourceGameId, replacementId: newActionId } },
  ];
}
