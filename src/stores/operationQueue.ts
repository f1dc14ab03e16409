import type { PendingOp } from '../../domain/sync/operations';
import type { Refusals } from '../../domain/sync/queuePartition';
import type { QueueStorage, StoredQueue } from '../services/sync/queueStorage';
import { createQueueStore, deriveQueueContents, type QueueStore } from './queueStore';

const DEVICE_ID_LENGTH = 8;

/** Keeps the queue's zustand store and its staged storage pages consistent. */
export class OperationQueue {
  readonly store: QueueStore;
  /** Marks the actions that this device logs, so that Undo removes its own. */
  readonly deviceId: string;
  private lastClientSeq: number;

  constructor(
    private readonly storage: QueueStorage,
    { operations, metadata, damagedLineCount }: StoredQueue,
    createId: () => string,
  ) {
    const refusals = new Map(metadata?.refusals);
    this.store = createQueueStore(deriveQueueContents(operations, refusals), damagedLineCount);
    this.deviceId = metadata?.deviceId ?? createId().slice(0, DEVICE_ID_LENGTH);
    this.lastClientSeq = Math.max(metadata?.lastClientSeq ?? 0, operations.at(-1)?.clientSeq ?? 0);
    if (!metadata) this.stageMetadata(refusals);
  }

  getNextClientSeq(): number {
    return this.lastClientSeq + 1;
  }

  /** Calls `saveQueue` before the store notifies, so that the write does not wait for the render. */
  appendOperations(newOperations: readonly PendingOp[], saveQueue: () => Promise<boolean>): Promise<boolean> {
    const { operations, refusals } = this.store.getState();
    this.lastClientSeq += newOperations.length;
    this.storage.appendOperations(newOperations);
    const saved = saveQueue();
    this.store.setState(deriveQueueContents(operations.concat(newOperations), refusals));
    return saved;
  }

  /** Also removes any parked group that one of the operations discarded. */
  removeOperations(operationIds: ReadonlySet<string>): void {
    if (operationIds.size === 0) return;
    const { operations, refusals, discardedGroups } = this.store.getState();
    const discardedOperations = [...operationIds].flatMap((id) => discardedGroups.get(id)?.operations ?? []);
    const removedIds = new Set([...operationIds, ...discardedOperations.map((operation) => operation.id)]);
    this.storage.removeOperations(removedIds);
    this.setContents(
      operations.filter((operation) => !removedIds.has(operation.id)),
      new Map([...refusals].filter(([operationId]) => !removedIds.has(operationId))),
    );
  }

  addRefusals(newRefusals: Refusals): void {
    if (newRefusals.size === 0) return;
    const { operations, refusals } = this.store.getState();
    this.setContents(operations, new Map([...refusals, ...newRefusals]));
  }

  clearRefusals(retriedOperations: readonly PendingOp[]): void {
    if (retriedOperations.length === 0) return;
    const { operations, refusals } = this.store.getState();
    const remainingRefusals = new Map(refusals);
    for (const operation of retriedOperations) remainingRefusals.delete(operation.id);
    this.setContents(operations, remainingRefusals);
  }

  removeDamagedOperations(): void {
    this.storage.removeOperations(new Set([null]));
    this.store.setState({ damagedOperationCount: 0 });
  }

  private setContents(operations: readonly PendingOp[], refusals: Refusals): void {
    this.stageMetadata(refusals);
    this.store.setState(deriveQueueContents(operations, refusals));
  }

  private stageMetadata(refusals: Refusals): void {
    this.storage.setMetadata({ deviceId: this.deviceId, lastClientSeq: this.lastClientSeq, refusals: [...refusals] });
  }
}
