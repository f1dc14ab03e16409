import type * as z from 'zod';
import { isTombstone, type RecordEntity, type RecordLookup, type StoredRecord } from '../records';
import { applyOperation } from './applyOperation';
import type { OperationEntity, PendingOp, RefusalReason } from './operations';
import type { CREATE_SCHEMAS, UPDATE_SCHEMAS } from './payloadSchemas';

type Address<Entity extends OperationEntity> = Entity extends 'action'
  ? { id: string; gameId: string }
  : { id: string };

export type CreateFields<Entity extends OperationEntity> = z.input<(typeof CREATE_SCHEMAS)[Entity]>;
export type UpdateFields<Entity extends OperationEntity> = z.input<(typeof UPDATE_SCHEMAS)[Entity]>;

export type ChangeOf<Entity extends OperationEntity> =
  | { readonly entity: Entity; readonly op: 'create'; readonly payload: Address<Entity> & CreateFields<Entity> }
  | { readonly entity: Entity; readonly op: 'update'; readonly payload: Address<Entity> & UpdateFields<Entity> }
  | { readonly entity: Entity; readonly op: 'delete'; readonly payload: Address<Entity> & { replacementId?: string } };

/** A typed edit, before the queue gives it an id, a sequence number and a stamp. */
export type Change = { [Entity in OperationEntity]: ChangeOf<Entity> }[OperationEntity];

interface ChangeContext {
  readonly now: number;
  readonly firstClientSeq: number;
  readonly createId: () => string;
}

type PreparedChanges =
  | { readonly outcome: 'prepared'; readonly operations: PendingOp[]; readonly records: StoredRecord[] }
  | { readonly outcome: 'refused'; readonly reason: RefusalReason };

/** An edit must outrank the value that it replaces, even on a device whose time is behind. */
function getUpdateTime(change: Change, now: number, getRecord: RecordLookup): number {
  // A game's `updatedAt` is at least that of each of its actions, so it serves for them too.
  const document = getRecord(change.entity === 'action' ? change.payload.gameId : change.payload.id);
  return document && !isTombstone(document) ? Math.max(now, document.updatedAt + 1) : now;
}

/** Turns `changes` into operations, with the records that they produce. An edit with no effect is left out. */
export function prepareChanges(
  changes: readonly Change[],
  context: ChangeContext,
  getViewRecord: RecordLookup,
): PreparedChanges {
  const operations: PendingOp[] = [];
  const recordsById = new Map<string, StoredRecord>();
  const getRecord: RecordLookup = (id) => recordsById.get(id) ?? getViewRecord(id);
  for (const change of changes) {
    const operation: PendingOp = {
      id: context.createId(),
      clientSeq: context.firstClientSeq + operations.length,
      createdAt: context.now,
      entity: change.entity,
      op: change.op,
      payload: { ...change.payload, updatedAt: getUpdateTime(change, context.now, getRecord) },
    };
    const result = applyOperation(operation, getRecord);
    if (result.outcome === 'refused') return result;
    if (result.outcome === 'changed') recordsById.set(result.record.id, result.record);
    // A create is queued even when its id is in view, because the earlier create may be parked.
    if (result.outcome === 'changed' || change.op === 'create') operations.push(operation);
  }
  return { outcome: 'prepared', operations, records: [...recordsById.values()] };
}

export function createDeleteChange(entity: RecordEntity, id: string): Change {
  return { entity, op: 'delete', payload: { id } };
}

/**
 * Returns the fields of `edited` that differ from `original`. Pass the values with which the form opened, so that a
 * field changed meanwhile on another device is not overwritten.
 */
export function getChangedFields<Fields extends object>(
  original: Readonly<NoInfer<Fields>>,
  edited: Fields,
): Partial<Fields> {
  const names = Object.keys(edited) as (keyof Fields)[];
  const changedNames = names.filter((name) => JSON.stringify(edited[name]) !== JSON.stringify(original[name]));
  return Object.fromEntries(changedNames.map((name) => [name, edited[name]])) as Partial<Fields>;
}
