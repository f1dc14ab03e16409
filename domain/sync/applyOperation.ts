import { deriveGameTotals } from '../games/gameStatus';
import {
  createTombstone,
  isActiveRecord,
  isTombstone,
  SETTINGS_ID,
  type ActiveRecord,
  type Game,
  type RecordLookup,
  type Settings,
} from '../records';
import { DEFAULT_SEASON_START_MONTH } from '../seasons';
import { applyActionOperation } from './applyActionOperation';
import { acceptRecord, refuseOperation, UNCHANGED, type ApplyResult } from './applyResult';
import { RECORD_FACTORIES } from './createRecord';
import type { PendingOp } from './operations';
import { UPDATE_SCHEMAS } from './payloadSchemas';
import { resolveReferences } from './references';
import { mergeFields } from './stamps';

export const DEFAULT_SETTINGS: Settings = {
  entity: 'settings',
  id: SETTINGS_ID,
  version: 0,
  createdAt: 0,
  updatedAt: 0,
  stamps: {},
  seasonStartMonth: DEFAULT_SEASON_START_MONTH,
};

function deriveUpdatedGame(game: Game, operation: PendingOp): Game {
  const hasSetStatus = game.stamps.status?.[1] === operation.id && operation.payload.status !== undefined;
  return deriveGameTotals(hasSetStatus ? { ...game, autoFinished: false } : game);
}

function updateRecord(record: ActiveRecord, operation: PendingOp, getRecord: RecordLookup): ApplyResult {
  const fields = UPDATE_SCHEMAS[record.entity].safeParse(operation.payload).data;
  if (!fields) return refuseOperation('invalid');
  const merged = mergeFields(record, fields, operation);
  if (merged === record) return UNCHANGED;
  return resolveReferences(
    merged.entity === 'game' ? deriveUpdatedGame(merged, operation) : merged,
    operation,
    getRecord,
  );
}

/** The settings record always exists, so two devices can edit it without agreeing on which creates it. */
function applySettingsOperation(operation: PendingOp, getRecord: RecordLookup): ApplyResult {
  if (operation.payload.id !== SETTINGS_ID || operation.op === 'delete') return refuseOperation('invalid');
  const stored = getRecord(SETTINGS_ID);
  return updateRecord(isActiveRecord(stored, 'settings') ? stored : DEFAULT_SETTINGS, operation, getRecord);
}

/**
 * Computes the one document that `operation` changes. The device and the server both run this function.
 * It is idempotent: a create needs an absent id, a field needs a newer stamp, and a delete is final.
 */
export function applyOperation(operation: PendingOp, getRecord: RecordLookup): ApplyResult {
  const { entity, op, payload } = operation;
  if (entity === 'action') return applyActionOperation(operation, getRecord);
  if (entity === 'settings') return applySettingsOperation(operation, getRecord);

  const existing = getRecord(payload.id);
  if (payload.id === SETTINGS_ID || (existing && existing.entity !== entity)) return refuseOperation('invalid');
  if (isTombstone(existing)) return UNCHANGED;

  if (op === 'delete') {
    return acceptRecord(existing ? createTombstone(existing) : { entity, id: payload.id, version: 0, deleted: true });
  }
  if (op === 'update')
    return existing ? updateRecord(existing, operation, getRecord) : refuseOperation('missingParent');
  if (existing) return UNCHANGED;

  const result = RECORD_FACTORIES[entity](operation);
  if (result.outcome !== 'changed' || isTombstone(result.record)) return result;
  return resolveReferences(result.record, operation, getRecord);
}
