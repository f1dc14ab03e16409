import { decodeActionLog } from '../../domain/games/actionLog';
import { createActionMoveChanges, createFinishChange } from '../../domain/games/gameChanges';
import { MAX_VIDEO_BYTES } from '../../domain/limits';
import { createDeleteChange, type Change } from '../../domain/sync/changes';
import type { RecordView } from '../../src/services/sync/recordView';
import { pickTarget, type Step } from './steps';

const DATE = '2026-09-12';

/** The changes that a user makes in `step`, given what their phone shows. Empty when there is nothing to act on. */
export function buildUserEdit(
  { kind, targetIndex, amount, actionType }: Step,
  view: RecordView,
  createId: () => string,
): Change[] {
  const games = [...view.liveGames.getAll(), ...view.finishedGames.getAll()];
  const player = pickTarget(view.players.getAll(), targetIndex);
  const game = pickTarget(games, targetIndex);
  const action = game && pickTarget(decodeActionLog(game.actions), amount);
  const mediaItem = pickTarget(view.mediaItems.getAll(), amount);
  const id = createId();

  if (kind === 'addPlayer')
    return [{ entity: 'player', op: 'create', payload: { id, firstName: id, photoMediaId: mediaItem?.id } }];
  if (kind === 'deleteMedia' && mediaItem) return [createDeleteChange('media', mediaItem.id)];
  if (!player) return [];

  const playerId = player.id;
  if (kind === 'deletePlayer') return [createDeleteChange('player', playerId)];
  if (kind === 'startGame') {
    return [
      {
        entity: 'game',
        op: 'create',
        payload: { id, playerId, date: DATE, opponent: id, competition: 'cup', homeAway: 'home' },
      },
    ];
  }
  if (kind === 'addEntry') {
    const mediaIds = mediaItem ? [mediaItem.id] : [];
    return [
      { entity: 'entry', op: 'create', payload: { id, playerId, date: DATE, title: id, category: 'award', mediaIds } },
    ];
  }
  if (kind === 'addMedia') {
    const file = { kind: 'video', sizeBytes: MAX_VIDEO_BYTES - amount } as const;
    return [
      {
        entity: 'media',
        op: 'create',
        payload: { id, playerId, gameId: game?.id, date: DATE, eventType: 'game', ...file },
      },
    ];
  }
  if (!game) return [];

  const gameId = game.id;
  if (kind === 'editGame') return [{ entity: 'game', op: 'update', payload: { id: gameId, opponent: id } }];
  if (kind === 'finishGame')
    return [createFinishChange(game, { minutesPlayed: amount * 3, rating: 1 + (amount % 10) }, 0)];
  if (kind === 'deleteGame') return [createDeleteChange('game', gameId)];
  if (kind === 'logActions')
    return [{ entity: 'action', op: 'create', payload: { id, gameId, type: actionType, minute: amount } }];
  if (!action) return [];

  if (kind === 'editAction')
    return [{ entity: 'action', op: 'update', payload: { id: action.id, gameId, type: actionType } }];
  if (kind === 'deleteAction') return [{ entity: 'action', op: 'delete', payload: { id: action.id, gameId } }];
  if (kind === 'moveAction')
    return createActionMoveChanges(action, gameId, pickTarget(games, targetIndex + 1)?.id ?? gameId, id);
  return [];
}
