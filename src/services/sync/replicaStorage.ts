import type { PendingOp } from '../../../domain/sync/operations';
import { hasSucceeded } from '../../utils/hasSucceeded';
import { CacheStorage } from './cacheStorage';
import { EMPTY_CONFIRMED_STATE, type ConfirmedState } from './confirmedState';
import { selectEssentialRecords } from './essentialRecords';
import { removePrefix, type KeyValueStorage } from './keyValueStorage';
import { createMutex } from './mutex';
import { QueueStorage } from './queueStorage';
import { getAccountPrefix } from './storageKeys';

export interface DeviceStorage {
  readonly queue: KeyValueStorage;
  readonly cache: KeyValueStorage;
}

export type GetReplicaSnapshot = () => { confirmed: ConfirmedState; operations: readonly PendingOp[] };

/** Stores one account's queue and cache. When a write fails, the cache evicts its history so that the queue fits. */
export class ReplicaStorage {
  readonly queue: QueueStorage;
  private readonly cache: CacheStorage;
  private readonly runExclusive = createMutex();
  private isHistoryEvicted = false;

  constructor(
    private readonly storage: DeviceStorage,
    private readonly uid: string,
  ) {
    this.queue = new QueueStorage(storage.queue, uid);
    this.cache = new CacheStorage(storage.cache, uid);
  }

  /** An unreadable cache counts as empty, because the server can rebuild it. */
  async loadCache(): Promise<ConfirmedState> {
    try {
      return await this.cache.load();
    } catch {
      await hasSucceeded(this.cache.removeAll());
      return EMPTY_CONFIRMED_STATE;
    }
  }

  /** Resolves to whether every staged operation is stored. */
  async saveQueue(getSnapshot: GetReplicaSnapshot): Promise<boolean> {
    const isSaved = await hasSucceeded(this.queue.flush());
    if (isSaved && !this.isHistoryEvicted) return true;
    // After an eviction this also stores any record that a new operation refers to.
    this.isHistoryEvicted = true;
    await this.saveCache(getSnapshot);
    return hasSucceeded(this.queue.flush());
  }

  /** Never rejects: whatever is not stored has a version above the stored cursor, and is pulled again. */
  saveCache(getSnapshot: GetReplicaSnapshot): Promise<void> {
    return this.runExclusive(async () => {
      const { confirmed, operations } = getSnapshot();
      if (!this.isHistoryEvicted && (await hasSucceeded(this.cache.saveAll(confirmed)))) return;
      this.isHistoryEvicted = true;
      await hasSucceeded(this.cache.saveSubset(confirmed, selectEssentialRecords(confirmed.records, operations)));
    });
  }

  removeCache(): Promise<void> {
    return this.runExclusive(() => this.cache.removeAll());
  }

  /** Removes every key of the account, the queue included. */
  async removeAll(): Promise<void> {
    await this.removeCache();
    await hasSucceeded(this.queue.flush());
    await removePrefix(this.storage.queue, getAccountPrefix(this.uid));
  }
}
