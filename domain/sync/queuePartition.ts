import { MAX_DOCUMENTS_PER_PUSH, MAX_OPERATIONS_PER_PUSH } from '../limits';
import { getDependencyIds, getDocumentId, type PendingOp, type RefusalReason } from './operations';

/** A refused operation and the later operations that depend on it. */
export interface ParkedGroup {
  readonly refusedOperation: PendingOp;
  readonly reason: RefusalReason;
  /** In queue order, starting with `refusedOperation`. */
  readonly operations: readonly PendingOp[];
}

export interface QueuePartition {
  readonly waitingOperations: readonly PendingOp[];
  readonly parkedGroups: readonly ParkedGroup[];
}

/** Refusal reasons by operation id. */
export type Refusals = ReadonlyMap<string, RefusalReason>;

/** Only a refused create parks other operations: updates are independent of each other, field by field. */
export function partitionQueue(operations: readonly PendingOp[], refusals: Refusals): QueuePartition {
  if (refusals.size === 0) return { waitingOperations: operations, parkedGroups: [] };

  const waitingOperations: PendingOp[] = [];
  const parkedGroups: ParkedGroup[] = [];
  const groupOperationsByCreatedId = new Map<string, PendingOp[]>();
  for (const operation of operations) {
    let groupOperations = getDependencyIds(operation)
      .map((id) => groupOperationsByCreatedId.get(id))
      .find((candidate) => candidate !== undefined);
    const reason = refusals.get(operation.id);
    if (!groupOperations && reason) {
      groupOperations = [];
      parkedGroups.push({ refusedOperation: operation, reason, operations: groupOperations });
    }
    (groupOperations ?? waitingOperations).push(operation);
    if (groupOperations && operation.op === 'create')
      groupOperationsByCreatedId.set(operation.payload.id, groupOperations);
  }
  return { waitingOperations, parkedGroups };
}

/** The n of "n changes waiting": distinct records, where an action is a record. */
export function countChangedRecords(operations: readonly PendingOp[]): number {
  return new Set(operations.map((operation) => operation.payload.id)).size;
}

/** Returns the longest prefix of `operations` that fits in one push. */
export function selectPushBatch(operations: readonly PendingOp[]): PendingOp[] {
  const batch: PendingOp[] = [];
  const documentIds = new Set<string>();
  for (const operation of operations) {
    documentIds.add(getDocumentId(operation));
    if (batch.length === MAX_OPERATIONS_PER_PUSH || documentIds.size > MAX_DOCUMENTS_PER_PUSH) break;
    batch.push(operation);
  }
  return batch;
}
