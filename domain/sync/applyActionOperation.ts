import {
  appendActions,
  containsAction,
  decodeAction,
  decodeActionLog,
  encodeActionLog,
  removeAction,
} from '../games/actionLog';
import { deriveGameTotals } from '../games/gameStatus';
import { MAX_ACTION_IDS_PER_GAME, MAX_ACTIONS_PER_GAME } from '../limits';
import { isActiveRecord, isTombstone, type Game, type GameAction, type RecordLookup } from '../records';
import { countActions, createTally, decrementTally, sumTallies } from '../games/tally';
import { acceptRecord, refuseOperation, UNCHANGED, type ApplyResult } from './applyResult';
import type { PendingOp } from './operations';
import { CREATE_SCHEMAS, UPDATE_SCHEMAS } from './payloadSchemas';
import { mergeFields } from './stamps';

function acceptGame(game: Game, updatedAt: number): ApplyResult {
  return acceptRecord(deriveGameTotals({ ...game, updatedAt: Math.max(game.updatedAt, updatedAt) }));
}

function replaceActions(game: Game, actions: readonly GameAction[]): Game {
  return { ...game, actions: encodeActionLog(actions), tally: createTally(actions) };
}

function exceedsIdLimit(game: Game, newIdCount: number): boolean {
  return countActions(game.tally) + game.removedActionIds.length + newIdCount > MAX_ACTION_IDS_PER_GAME;
}

/** Returns undefined unless `operation` is a valid create of one or more actions. */
export function parseCreatedActions({ entity, op, clientSeq, payload }: PendingOp): GameAction[] | undefined {
  if (entity !== 'action' || op !== 'create') return undefined;
  const fields = CREATE_SCHEMAS.action.safeParse(payload).data;
  if (!fields) return undefined;
  const { type, minute, deviceId, laterActions = [] } = fields;
  const firstAction = decodeAction([payload.id, type, minute, payload.updatedAt, clientSeq, deviceId]);
  return [firstAction, ...laterActions.map(decodeAction)];
}

/** Of several actions with one id, the first counts, as it does when they arrive separately. */
function selectNewActions(game: Game, actions: readonly GameAction[]): GameAction[] {
  const seenIds = new Set(game.removedActionIds);
  const newActions: GameAction[] = [];
  for (const action of actions) {
    if (!seenIds.has(action.id) && !containsAction(game.actions, action.id)) newActions.push(action);
    seenIds.add(action.id);
  }
  return newActions;
}

function createActions(game: Game, operation: PendingOp): ApplyResult {
  const actions = parseCreatedActions(operation);
  if (!actions) return refuseOperation('invalid');
  const newActions = selectNewActions(game, actions);
  if (newActions.length === 0) return UNCHANGED;
  const tally = sumTallies([game.tally, createTally(newActions)]);
  if (countActions(tally) > MAX_ACTIONS_PER_GAME || exceedsIdLimit(game, newActions.length)) {
    return refuseOperation('tooLarge');
  }

  const updatedAt = Math.max(...newActions.map((action) => action.updatedAt));
  return acceptGame({ ...game, actions: appendActions(game.actions, newActions), tally }, updatedAt);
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
  return acceptGame(replaceActions(game, updatedActions), operation.payload.updatedAt);
}

function deleteAction(game: Game, operation: PendingOp): ApplyResult {
  const { id, updatedAt } = operation.payload;
  const removal = removeAction(game.actions, id);
  if (!removal && exceedsIdLimit(game, 1)) return refuseOperation('tooLarge');
  const logFields = removal && { actions: removal.log, tally: decrementTally(game.tally, removal.action.type) };
  return acceptGame({ ...game, ...logFields, removedActionIds: [...game.removedActionIds, id] }, updatedAt);
}

export function applyActionOperation(operation: PendingOp, getRecord: RecordLookup): ApplyResult {
  const { id, gameId } = operation.payload;
  if (!gameId) return refuseOperation('invalid');
  const game = getRecord(gameId);
  if (isTombstone(game)) return UNCHANGED;
  if (!isActiveRecord(game, 'game')) return refuseOperation('missingParent');

  if (operation.op === 'create') return createActions(game, operation);
  if (game.removedActionIds.includes(id)) return UNCHANGED;
  return operation.op === 'update' ? updateAction(game, operation) : deleteAction(game, operation);
}
