import { canStoreBytes } from '../../../domain/account/plans';
import { isActiveRecord, isTombstone, type StoredRecord } from '../../../domain/records';
import { mediaFieldsSchema } from '../../../domain/schemas';
import type { Account } from '../../../domain/sync/protocol';
import type { LocalFile } from '../../services/media/localFileStorage';
import { readValue } from '../../services/sync/keyValueStorage';
import { getAccountPrefix } from '../../services/sync/storageKeys';
import type { LocalFiles } from './localFiles';
import type { MediaDependencies } from './mediaState';

function isSettled(record: StoredRecord | undefined): boolean {
  return isTombstone(record) || (isActiveRecord(record, 'media') && record.status === 'ready');
}

/** Reconciles local and stored files with the records. */
export class Reconciler {
  /** Files whose item the view has shown. If such an item disappears, the user discarded its refused create. */
  private readonly shownIds = new Set<string>();
  private lastAccount: Account | null = null;
  /** Every tombstone up to this version is on the removal list. */
  private removalCursor: number | null = null;
  private isStopped = false;

  constructor(
    private readonly dependencies: MediaDependencies,
    private readonly localFiles: LocalFiles,
  ) {}

  async reconcileFiles(): Promise<void> {
    for (const { id } of this.localFiles.listFiles()) {
      const file = this.localFiles.getFile(id);
      if (file && !this.isStopped) await this.reconcileFile(file);
    }
    await this.retryFilesThatFit();
    await this.enqueueDeletedFiles();
  }

  stop(): void {
    this.isStopped = true;
  }

  /** Only a confirmed record removes a file: a queued delete of its player may not cascade to it on the server. */
  private async reconcileFile({ id, stored, recoveryFields }: LocalFile): Promise<void> {
    const { replica, removalList } = this.dependencies;
    const shown = replica.view.getRecord(id);
    const confirmed = replica.getConfirmed().records.get(id);
    // The view follows the confirmed records a moment later, and until then shows the item from its local file.
    const isSettledEverywhere = isSettled(confirmed) && isSettled(shown);
    if (isSettledEverywhere || (!shown && this.shownIds.has(id))) {
      const isStoredFileUsed = isActiveRecord(confirmed, 'media') && confirmed.remoteId === stored?.remoteId;
      if (stored && !isStoredFileUsed) await removalList.addIds([stored.remoteId]);
      if (isStoredFileUsed) this.localFiles.removeUploadedFile(id);
      else await this.localFiles.removeFile(id);
      this.shownIds.delete(id);
    } else if (shown) {
      this.shownIds.add(id);
      if (recoveryFields || isTombstone(shown)) return;
      await this.localFiles.updateFile(id, { recoveryFields: mediaFieldsSchema.parse(shown) });
    }
  }

  private async retryFilesThatFit(): Promise<void> {
    const { account } = this.dependencies.replica.getConfirmed();
    if (!account || account === this.lastAccount) return;
    this.lastAccount = account;
    for (const { id, failure, sizeBytes } of this.localFiles.listFiles()) {
      if (failure === 'storageFull' && canStoreBytes(account.plan, account.storageUsedBytes, sizeBytes)) {
        await this.localFiles.updateFile(id, { failure: null });
      }
    }
  }

  private async enqueueDeletedFiles(): Promise<void> {
    const { replica, removalList, storage } = this.dependencies;
    const cursorKey = `${getAccountPrefix(replica.uid)}media/removalCursor`;
    this.removalCursor ??= Number(await readValue(storage, cursorKey)) || 0;
    const lastCursor = this.removalCursor;
    const { records, cursor } = replica.getConfirmed();
    if (cursor <= lastCursor) return;

    const remoteIds: string[] = [];
    for (const record of records.values()) {
      if (record.version > lastCursor && isTombstone(record) && record.remoteId) remoteIds.push(record.remoteId);
    }
    await removalList.addIds(remoteIds);
    if (remoteIds.length > 0 && !this.isStopped) await storage.setItem(cursorKey, String(cursor));
    this.removalCursor = cursor;
  }
}
