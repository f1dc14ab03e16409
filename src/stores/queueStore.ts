import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CallErrorReason } from '../../domain/errorReasons';
import type { PendingOp } from '../../domain/sync/operations';
import {
  countChangedRecords,
  partitionQueue,
  type QueuePartition,
  type Refusals,
} from '../../domain/sync/queuePartition';

interface QueueContents extends QueuePartition {
  /** Every operation that the server has not acknowledged, in `clientSeq` order. */
  readonly operations: readonly PendingOp[];
  readonly refusals: Refusals;
  readonly waitingRecordCount: number;
}

export interface QueueState extends QueueContents {
  /** True while an operation is only in memory because its write failed. It still syncs. */
  readonly hasSaveFailed: boolean;
  /** Stored operations that could not be read. */
  readonly damagedOperationCount: number;
  readonly isSyncing: boolean;
  readonly isOffline: boolean;
  /** Why the last sync failed; null once a call is answered. */
  readonly syncErrorReason: CallErrorReason | null;
}

export type QueueStore = StoreApi<QueueState>;

export function deriveQueueContents(operations: readonly PendingOp[], refusals: Refusals): QueueContents {
  const partition = partitionQueue(operations, refusals);
  return { operations, refusals, ...partition, waitingRecordCount: countChangedRecords(partition.waitingOperations) };
}

/** The operations that the view shows: parked ones included, discarded ones not. */
export function getVisibleOperations({ operations, discardedGroups }: QueueContents): readonly PendingOp[] {
  if (discardedGroups.size === 0) return operations;
  const discardedOperations = new Set([...discardedGroups.values()].flatMap((group) => group.operations));
  return operations.filter((operation) => !discardedOperations.has(operation));
}

export function createQueueStore(contents: QueueContents, damagedOperationCount: number): QueueStore {
  return createStore<QueueState>(() => ({
    ...contents,
    hasSaveFailed: false,
    damagedOperationCount,
    isSyncing: false,
    isOffline: false,
    syncErrorReason: null,
  }));
}
