import { getDependencyIds, type PendingOp, type RefusalReason } from './operations';

/** A refused operation and the later operations that depend on it. */
export interface ParkedGroup {
  readonly refusedOperation: PendingOp;
  readonly reason: RefusalReason;
  /** In queue order, starting with `refusedOperation`. */
  readonly operations: PendingOp[];
}

export interface QueuePartition {
  readonly waitingOperations: readonly PendingOp[];
  readonly parkedGroups: readonly ParkedGroup[];
  /** Groups whose refused record was deleted later, by the id of that delete. They leave the queue with it. */
  readonly discardedGroups: ReadonlyMap<string, ParkedGroup>;
}

/** Refusal reasons by operation id. */
export type Refusals = ReadonlyMap<string, RefusalReason>;

/** Only a refused create parks other operations: updates are independent of each other, field by field. */
export function partitionQueue(operations: readonly PendingOp[], refusals: Refusals): QueuePartition {
  const discardedGroups = new Map<string, ParkedGroup>();
  if (refusals.size === 0) return { waitingOperations: operations, parkedGroups: [], discardedGroups };

  const waitingOperations: PendingOp[] = [];
  const parkedGroups = new Set<ParkedGroup>();
  const groupsByCreatedId = new Map<string, ParkedGroup>();
  for (const operation of operations) {
    const { id: recordId } = operation.payload;
    const ownGroup = groupsByCreatedId.get(recordId);
    if (operation.op === 'delete' && ownGroup?.refusedOperation.payload.id === recordId) {
      parkedGroups.delete(ownGroup);
      discardedGroups.set(operation.id, ownGroup);
    }

    const reason = refusals.get(operation.id);
    const blockingGroup = getDependencyIds(operation)
      .map((id) => groupsByCreatedId.get(id))
      .find((candidate) => candidate && parkedGroups.has(candidate));
    const group: ParkedGroup | undefined =
      blockingGroup ?? (reason && { refusedOperation: operation, reason, operations: [] });
    if (group) {
      parkedGroups.add(group);
      group.operations.push(operation);
      if (operation.op === 'create') groupsByCreatedId.set(recordId, group);
    } else {
      waitingOperations.push(operation);
    }
  }
  return { waitingOperations, parkedGroups: [...parkedGroups], discardedGroups };
}

/** The n of "n changes waiting": distinct records, where an action is a record. */
export function countChangedRecords(operations: readonly PendingOp[]): number {
  return new Set(operations.map((operation) => operation.payload.id)).size;
}
