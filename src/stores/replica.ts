import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { getCallErrorReason } from '../../domain/errorReasons';
import { prepareChanges, type Change } from '../../domain/sync/changes';
import type { RefusalReason } from '../../domain/sync/operations';
import { createDiscardChanges, isRetryDue } from '../../domain/sync/parkedGroups';
import type { Account, SyncReply } from '../../domain/sync/protocol';
import type { ParkedGroup } from '../../domain/sync/queuePartition';
import type { CallFunction } from '../services/callFunction';
import { EMPTY_CONFIRMED_STATE, mergeSyncReply, type ConfirmedState } from '../services/sync/confirmedState';
import { RecordView } from '../services/sync/recordView';
import { ReplicaStorage, type DeviceStorage, type GetReplicaSnapshot } from '../services/sync/replicaStorage';
import { runSync, type SyncTarget } from '../services/sync/runSync';
import { TransferLimit } from '../services/sync/transferLimit';
import { OperationQueue } from './operationQueue';
import { getVisibleOperations, type QueueStore } from './queueStore';

/** Rebuilding the view replays the queue, so a longer backlog is sent first. */
const MAX_REPLAYED_OPERATIONS = 50;

export interface ReplicaOptions {
  readonly uid: string;
  readonly storage: DeviceStorage;
  readonly queryClient: QueryClient;
  readonly callFunction: CallFunction;
  readonly getTime: () => number;
  readonly createId: () => string;
}

export type CommitResult =
  /** `saved` resolves to whether the operations reached the device's storage. */
  | { readonly outcome: 'queued'; readonly saved: Promise<boolean> }
  | { readonly outcome: 'refused'; readonly reason: RefusalReason };

/**
 * One account's data on this device. React Query holds what the server has confirmed, `store` holds what the server
 * lacks, and `view` shows the two combined. Every change to `view` is followed by a notification from `store`.
 */
export class Replica {
  readonly view = new RecordView();
  readonly store: QueueStore;
  readonly uid: string;
  readonly deviceId: string;
  readonly queryKey: QueryKey;
  private readonly transferLimit: TransferLimit;
  private activeSync: Promise<void> | null = null;
  private isSyncRequested = false;
  private isFullPullRequested = false;
  private isViewStale = true;
  private isClosed = false;

  private constructor(
    private readonly options: ReplicaOptions,
    private readonly storage: ReplicaStorage,
    private readonly queue: OperationQueue,
    private confirmed: ConfirmedState,
  ) {
    this.store = queue.store;
    this.uid = options.uid;
    this.deviceId = queue.deviceId;
    this.queryKey = ['confirmed', options.uid];
    this.transferLimit = new TransferLimit(options.getTime);
    options.queryClient.setQueryDefaults(this.queryKey, { gcTime: Infinity, structuralSharing: false });
    this.setConfirmed(confirmed);
    this.view.invalidateRecords(confirmed.records.keys());
    this.refreshView();
  }

  /** Reads only the device's storage. Rejects if the queue cannot be read, since writing could overwrite it. */
  static async open(options: ReplicaOptions): Promise<Replica> {
    const storage = new ReplicaStorage(options.storage, options.uid);
    const [storedQueue, confirmed] = await Promise.all([storage.queue.load(), storage.loadCache()]);
    const queue = new OperationQueue(storage.queue, storedQueue, options.createId);
    try {
      return new Replica(options, storage, queue, confirmed);
    } catch {
      // Building the view throws on a cached record that is valid JSON with damaged fields.
      await storage.removeCache();
      return new Replica(options, storage, queue, EMPTY_CONFIRMED_STATE);
    }
  }

  getConfirmed(): ConfirmedState {
    return this.confirmed;
  }

  /** Shows and queues all of `changes`, or none of them if one is refused. */
  commit(changes: readonly Change[]): CommitResult {
    if (this.isClosed) return { outcome: 'refused', reason: 'missingParent' };
    const now = this.options.getTime();
    const context = { now, firstClientSeq: this.queue.getNextClientSeq(), createId: this.options.createId };
    const prepared = prepareChanges(changes, context, this.view.getRecord);
    if (prepared.outcome === 'refused') return prepared;

    const discardedGroupCount = this.store.getState().discardedGroups.size;
    this.view.putRecords(prepared.records, now);
    const saved = this.queue.appendOperations(prepared.operations, () => this.saveQueue());
    if (this.store.getState().discardedGroups.size !== discardedGroupCount) this.rebuildView();
    return { outcome: 'queued', saved };
  }

  /** One sync is in flight at a time. A call made during it adds one more round, and shares its result. */
  sync(): Promise<void> {
    if (this.isClosed) return Promise.resolve();
    this.isSyncRequested = true;
    this.activeSync ??= this.runRequestedSyncs();
    return this.activeSync;
  }

  /** Makes the next sync replace every cached record with the server's. The queue is kept. */
  requestFullPull(): void {
    this.isFullPullRequested = true;
  }

  /** Shows the account that another callable returned. */
  acceptAccount(account: Account): void {
    if (this.isClosed) return;
    this.setConfirmed({ ...this.confirmed, account });
    this.store.setState({ isOffline: false });
    void this.storage.saveCache(this.getSnapshot);
  }

  retryGroup(group: ParkedGroup): void {
    this.queue.clearRefusals(group.operations);
    void this.saveQueue();
  }

  discardGroup(group: ParkedGroup): void {
    const { refusedOperation } = group;
    if (refusedOperation.op === 'create') this.commit(createDiscardChanges(group, this.view.getRecord));
    // A group is still parked when it has nothing to delete: it is an edit, or its parent is gone.
    if (!this.store.getState().parkedGroups.some((parked) => parked.refusedOperation === refusedOperation)) return;
    this.queue.removeOperations(new Set(group.operations.map((operation) => operation.id)));
    this.rebuildView();
    void this.saveQueue();
  }

  removeDamagedOperations(): void {
    this.queue.removeDamagedOperations();
    void this.saveQueue();
  }

  /** After this, no reply is accepted and nothing more is queued. */
  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.options.queryClient.removeQueries({ queryKey: this.queryKey });
  }

  /** Closes the replica and removes the confirmed records. The queue stays for the account's next sign-in. */
  removeCache(): Promise<void> {
    this.close();
    return this.storage.removeCache();
  }

  /** Closes the replica and removes every stored key of the account, the queue included. */
  removeAll(): Promise<void> {
    this.close();
    return this.storage.removeAll();
  }

  private readonly getSnapshot: GetReplicaSnapshot = () => ({
    confirmed: this.confirmed,
    operations: this.store.getState().operations,
  });

  private readonly syncTarget: SyncTarget = {
    getCursor: () => {
      this.assertOpen();
      if (this.isFullPullRequested) this.setConfirmed({ ...this.confirmed, cursor: 0 });
      this.isFullPullRequested = false;
      return this.confirmed.cursor;
    },
    getWaitingOperations: () => this.store.getState().waitingOperations,
    acceptReply: (reply) => this.acceptReply(reply),
    completePull: (acknowledgedIds) => this.completePull(acknowledgedIds),
  };

  private async runRequestedSyncs(): Promise<void> {
    this.store.setState({ isSyncing: true });
    try {
      while (this.isSyncRequested) {
        this.isSyncRequested = false;
        await runSync(this.syncTarget, this.options.callFunction, this.transferLimit);
      }
    } catch (error) {
      const syncErrorReason = getCallErrorReason(error);
      this.store.setState({
        syncErrorReason,
        isOffline: syncErrorReason === 'unreachable' || syncErrorReason === 'timeout',
      });
      throw error;
    } finally {
      this.activeSync = null;
      this.refreshView();
      this.store.setState({ isSyncing: false });
      if (this.store.getState().hasSaveFailed) void this.saveQueue();
    }
  }

  private acceptReply(reply: SyncReply): void {
    this.assertOpen();
    const refusedResults = reply.results.filter((result) => result.outcome === 'refused');
    const isFirstPullComplete = this.confirmed.syncedAt === null && !reply.hasMore;
    this.isViewStale ||= reply.records.length > 0 || reply.results.length > 0;
    this.setConfirmed(mergeSyncReply(this.confirmed, reply, this.options.getTime()));
    this.view.invalidateRecords(reply.records.map((record) => record.id));
    // Screens leave their loading state when `syncedAt` is set, and must find the records there.
    if (isFirstPullComplete) this.refreshView();
    this.queue.addRefusals(new Map(refusedResults.map((result) => [result.id, result.reason])));
    this.store.setState({ isOffline: false, syncErrorReason: null });
    // Saving each page lets an interrupted restore resume.
    if (reply.hasMore) void this.storage.saveCache(this.getSnapshot);
  }

  private async completePull(acknowledgedIds: ReadonlySet<string>): Promise<void> {
    await this.storage.saveCache(this.getSnapshot);
    this.assertOpen();
    this.queue.removeOperations(acknowledgedIds);
    this.isViewStale ||= acknowledgedIds.size > 0;

    const { account, records } = this.confirmed;
    const dueGroups = this.store
      .getState()
      .parkedGroups.filter((group) => account && isRetryDue(group, account, (id) => records.get(id)));
    this.queue.clearRefusals(dueGroups.flatMap((group) => group.operations));

    if (this.store.getState().waitingOperations.length <= MAX_REPLAYED_OPERATIONS) this.refreshView();
    await this.saveQueue();
  }

  private setConfirmed(confirmed: ConfirmedState): void {
    this.confirmed = confirmed;
    this.options.queryClient.setQueryData(this.queryKey, confirmed);
  }

  private rebuildView(): void {
    this.isViewStale = true;
    this.refreshView();
  }

  private refreshView(): void {
    const now = this.options.getTime();
    if (this.isViewStale) this.view.rebuild(this.confirmed.records, getVisibleOperations(this.store.getState()), now);
    else this.view.applyAutoFinish(now);
    this.isViewStale = false;
    this.store.setState({});
  }

  private async saveQueue(): Promise<boolean> {
    if (this.isClosed) return false;
    const isSaved = await this.storage.saveQueue(this.getSnapshot);
    if (this.store.getState().hasSaveFailed === isSaved) this.store.setState({ hasSaveFailed: !isSaved });
    return isSaved;
  }

  /** Stops a sync that outlives its sign-in, which would otherwise send this queue as the next account. */
  private assertOpen(): void {
    if (this.isClosed) throw new Error(`The replica for uid=${this.uid} is closed`);
  }
}
