import * as z from 'zod';
import type { StoredRecord } from '../../../domain/records';
import { accountSchema } from '../../../domain/sync/protocol';
import { decodeCachePage, encodeCachePage } from './cachePageFormat';
import { CachePages } from './cachePages';
import type { ConfirmedState } from './confirmedState';
import {
  decodePrefix,
  listPages,
  parseStoredJson,
  readValue,
  removePrefix,
  type KeyValueStorage,
} from './keyValueStorage';
import { getCachePrefix } from './storageKeys';

const ACCOUNT_NAME = 'account';
/** The commit point: it is written after the pages, and names those that its cursor relies on. */
const MANIFEST_NAME = 'manifest';

const storedAccountSchema = z.object({ account: accountSchema.nullable(), syncedAt: z.number().nullable() });
const manifestSchema = z.object({ cursor: z.int().min(0), pageIndexes: z.array(z.int()) });

/** The stored form of one account's confirmed state. The caller runs one method at a time. */
export class CacheStorage {
  private readonly prefix: string;
  private readonly pages = new CachePages();
  private savedRecords: ConfirmedState['records'] | null = null;

  constructor(
    private readonly storage: KeyValueStorage,
    uid: string,
  ) {
    this.prefix = getCachePrefix(uid);
  }

  /** Returns every readable record. If anything is missing or damaged the cursor is 0, so the next pull repairs it. */
  async load(): Promise<ConfirmedState> {
    const [accountText, manifestText, pagesByName] = await Promise.all([
      readValue(this.storage, this.prefix + ACCOUNT_NAME),
      readValue(this.storage, this.prefix + MANIFEST_NAME),
      decodePrefix(this.storage, this.prefix, decodeCachePage),
    ]);
    const records = new Map<string, StoredRecord>();
    const intactIndexes = new Set<number>();
    for (const [pageIndex, { records: pageRecords, isOutdated }] of listPages(pagesByName)) {
      if (pageRecords.length > 0) intactIndexes.add(pageIndex);
      for (const record of pageRecords) records.set(record.id, record);
      this.pages.loadPage(pageIndex, pageRecords);
      if (isOutdated) this.pages.unsavedIndexes.add(pageIndex);
    }

    const stored = storedAccountSchema.safeParse(parseStoredJson(accountText)).data;
    const manifest = manifestSchema.safeParse(parseStoredJson(manifestText)).data;
    const isComplete = manifest !== undefined && manifest.pageIndexes.every((index) => intactIndexes.has(index));
    // A later save reuses page indexes, which could make this manifest look complete again.
    if (manifest && !isComplete) await this.removeManifest();
    return {
      records,
      cursor: isComplete ? manifest.cursor : 0,
      account: stored?.account ?? null,
      syncedAt: isComplete || records.size > 0 ? (stored?.syncedAt ?? null) : null,
    };
  }

  async saveAll(state: ConfirmedState): Promise<void> {
    if (state.records !== this.savedRecords) {
      this.pages.setRecords(state.records);
      // Last page first: a moved record reaches its new page before it leaves the old one.
      await this.writePages([...this.pages.unsavedIndexes].sort((left, right) => right - left));
      const manifest = { cursor: state.cursor, pageIndexes: this.pages.listIndexes() };
      await this.storage.setItem(this.prefix + MANIFEST_NAME, JSON.stringify(manifest));
      this.savedRecords = state.records;
    }
    await this.writeAccount(state);
  }

  /** Stores only `records` and no cursor, freeing the space of all others. */
  async saveSubset(state: ConfirmedState, records: ConfirmedState['records']): Promise<void> {
    await this.removeManifest();
    this.savedRecords = null;
    this.pages.setRecords(records);
    const countRecords = (pageIndex: number): number => this.pages.listRecords(pageIndex).length;
    // Emptiest page first: it frees the space that the others need.
    await this.writePages(
      [...this.pages.unsavedIndexes].sort((left, right) => countRecords(left) - countRecords(right)),
    );
    await this.writeAccount(state);
  }

  async removeAll(): Promise<void> {
    await this.removeManifest();
    await removePrefix(this.storage, this.prefix);
  }

  private removeManifest(): Promise<void> {
    return this.storage.multiRemove([this.prefix + MANIFEST_NAME]);
  }

  private writeAccount({ account, syncedAt }: ConfirmedState): Promise<void> {
    return this.storage.setItem(this.prefix + ACCOUNT_NAME, JSON.stringify({ account, syncedAt }));
  }

  private async writePages(pageIndexes: readonly number[]): Promise<void> {
    for (const pageIndex of pageIndexes) {
      const key = `${this.prefix}${pageIndex}`;
      const records = this.pages.listRecords(pageIndex);
      await (records.length > 0
        ? this.storage.setItem(key, encodeCachePage(records))
        : this.storage.multiRemove([key]));
      this.pages.unsavedIndexes.delete(pageIndex);
    }
  }
}
