import type * as z from 'zod';
import { isTombstone, type RecordEntity, type RecordLookup } from '../records';
import type { OperationEntity, PendingOp } from './operations';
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

export interface OperationContext {
  readonly operationId: string;
  readonly clientSeq: number;
  readonly now: number;
}

export function createOperation(change: Change, context: OperationContext, getRecord: RecordLookup): PendingOp {
  // A game's `updatedAt` is at least that of each of its actions, so it serves for them too.
  const document = getRecord(change.entity === 'action' ? change.payload.gameId : change.payload.id);
  // An edit must outrank the value that it replaces, even on a device whose time is behind.
  const updatedAt = document && !isTombstone(document) ? Math.max(context.now, document.updatedAt + 1) : context.now;
  return {
    id: context.operationId,
    clientSeq: context.clientSeq,
    createdAt: context.now,
    entity: change.entity,
    op: change.op,
    payload: { ...change.payload, updatedAt },
  };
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
