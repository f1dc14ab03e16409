import { appendAction, containsAction, decodeActionLog, encodeActionLog, removeAction } from '../games/actionLog';
import { deriveGameTotals } from '../games/gameStatus';
import { MAX_ACTION_IDS_PER_GAME, MAX_ACTIONS_PER_GAME } from '../limits';
import { isActiveRecord, isTombstone, type Game, type GameAction, type RecordLookup } from '../records';
import { adjustTally, countActions, createTally } from '../games/tally';
import { acceptRecord, refuseOperation, UNCHANGED, type ApplyResult } from './applyResult';
import type { PendingOp } from './operations';
import { CREATE_SCHEMAS, UPDATE_SCHEMAS } from './payloadSchemas';
import { mergeFields } from './stamps';

function acceptGame(game: Game, operation: PendingOp): ApplyResult {
  return acceptRecord(deriveGameTotals({ ...game, updatedAt: Math.max(game.updatedAt, operation.payload.updatedAt) }));
}

function replaceActions(game: Game, actions: readonly GameAction[]): Game {
  return { ...game, actions: encodeActionLog(actions), tally: createTally(actions) };
}

function hasReachedIdLimit(game: Game): boolean {
  return countActions(game.tally) + game.removedActionIds.length >= MAX_ACTION_IDS_PER_GAME;
}

function createAction(game: Game, operation: PendingOp): ApplyResult {
  const { id, updatedAt } = operation.payload;
  const fields = CREATE_SCHEMAS.action.safeParse(operation.payload).data;
  if (!fields) return refuseOperation('invalid');
  if (containsAction(game.actions, id)) return UNCHANGED;
  if (countActions(game.tally) >= MAX_ACTIONS_PER_GAME || hasReachedIdLimit(game)) return refuseOperation('tooLarge');

  const { type, minute, deviceId } = fields;
  const action = {
    id,
    type,
    minute,
    deviceId,
    clientSeq: operation.clientSeq,
    createdAt: updatedAt,
    updatedAt,
    stamps: {},
  };
  const tally = adjustTally(game.tally, type, 1);
  return acceptGame({ ...game, actions: appendAction(game.actions, action), tally }, operation);
}

function updateAction(game: Game, operation: PendingOp): ApplyResult {
  const fields = UPDATE_SCHEMAS.action.safeParse(operation.payload).data;
  if (!fields) return refuseOperation('invalid');
  const actions = decodeActionLog(game.actions);
  const target = actions.find((action) => action.id === operation.payload.id);
  if (!target) return refuseOperation('missingParent');

  const merged = mergeFields(target, fields, operation);
  if (merged === target) return UNCHANGED;
  const updatedActions = actions.map((action) => (action === target ? merged : action));
  return acceptGame(replaceActions(game, updatedActions), operation);
}

function deleteAction(game: Game, operation: PendingOp): ApplyResult {
  const { id } = operation.payload;
  const removal = removeAction(game.actions, id);
  if (!removal && hasReachedIdLimit(game)) return refuseOperation('tooLarge');
  const logFields = removal && { actions: removal.log, tally: adjustTally(game.tally, removal.action.type, -1) };
  return acceptGame({ ...game, ...logFields, removedActionIds: [...game.removedActionIds, id] }, operation);
}

export function applyActionOperation(operation: PendingOp, getRecord: RecordLookup): ApplyResult {
  const { id, gameId } = operation.payload;
  if (!gameId) return refuseOperation('invalid');
  const game = getRecord(gameId);
  if (isTombstone(game)) return UNCHANGED;
  if (!isActiveRecord(game, 'game')) return refuseOperation('missingParent');
  if (game.removedActionIds.includes(id)) return UNCHANGED;

  switch (operation.op) {
    case 'create':
      return createAction(game, operation);
    case 'update':
      return updateAction(game, operation);
    case 'delete':
      return deleteAction(game, operation);
  }
}
