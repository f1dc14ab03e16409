import * as z from 'zod';
import { splitIntoChunks } from '../../../domain/utils/splitIntoChunks';
import { parseStoredJson, readPrefix, removePrefix, type KeyValueStorage } from '../sync/keyValueStorage';
import { createMutex } from '../sync/mutex';
import { KEY_LAYOUT_VERSION } from '../sync/storageKeys';
import type { MediaStore } from './mediaStore';

// These keys lie outside every account's prefix, so they outlive a sign-out and an account's wipe.
const DUE_PREFIX = `bootnotes/removals/v${KEY_LAYOUT_VERSION}/due/`;
const HELD_PREFIX = `bootnotes/removals/v${KEY_LAYOUT_VERSION}/held/`;
const IDS_PER_PAGE = 200;
const CONCURRENT_REMOVALS = 8;

const pageSchema = z.array(z.string()).catch([]);

/** The stored files that this device still has to remove from the `MediaStore`. */
export class RemovalList {
  private readonly listeners = new Set<() => void>();
  private readonly runExclusive = createMutex();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly createId: () => string,
  ) {}

  /** `listener` runs whenever ids become due. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async addIds(remoteIds: readonly string[]): Promise<void> {
    if (remoteIds.length === 0) return;
    await this.writePages(DUE_PREFIX, remoteIds);
    for (const listener of this.listeners) listener();
  }

  /** Saves ids that must not be removed unless `releaseIds` is called for `uid`. */
  async holdIds(uid: string, remoteIds: readonly string[]): Promise<void> {
    const heldIds = await this.readHeldIds(uid);
    await this.writePages(
      `${HELD_PREFIX}${uid}/`,
      remoteIds.filter((remoteId) => !heldIds.has(remoteId)),
    );
  }

  async releaseIds(uid: string): Promise<void> {
    await this.addIds([...(await this.readHeldIds(uid))]);
    await removePrefix(this.storage, `${HELD_PREFIX}${uid}/`);
  }

  /** Tries each due id once. Rejects if any is left, so that the caller retries. */
  removeDueFiles(mediaStore: MediaStore): Promise<void> {
    return this.runExclusive(async () => {
      let failureCount = 0;
      for (const [name, text] of await readPrefix(this.storage, DUE_PREFIX)) {
        const failedIds: string[] = [];
        for (const remoteIds of splitIntoChunks(pageSchema.parse(parseStoredJson(text)), CONCURRENT_REMOVALS)) {
          await Promise.all(remoteIds.map((id) => mediaStore.remove(id).catch(() => failedIds.push(id))));
        }
        if (failedIds.length === 0) await this.storage.multiRemove([DUE_PREFIX + name]);
        else await this.storage.setItem(DUE_PREFIX + name, JSON.stringify(failedIds));
        failureCount += failedIds.length;
      }
      if (failureCount > 0) throw new Error(`MediaStore.remove failed for failureCount=${failureCount} files`);
    });
  }

  private async readHeldIds(uid: string): Promise<Set<string>> {
    const texts = [...(await readPrefix(this.storage, `${HELD_PREFIX}${uid}/`)).values()];
    return new Set(texts.flatMap((text) => pageSchema.parse(parseStoredJson(text))));
  }

  private async writePages(prefix: string, remoteIds: readonly string[]): Promise<void> {
    for (const page of splitIntoChunks(remoteIds, IDS_PER_PAGE)) {
      await this.storage.setItem(prefix + this.createId(), JSON.stringify(page));
    }
  }
}
