import * as z from 'zod';
import { operationSchema, REFUSAL_REASONS, type PendingOp } from '../../../domain/sync/operations';
import { listPages, parseStoredJson, readPrefix, type KeyValueStorage } from './keyValueStorage';
import { createMutex } from './mutex';
import { getQueuePrefix } from './storageKeys';

// A page holds one JSON operation a line, so damage to part of a page loses only the lines that it touches.

/** A page of this length takes no further commit, which keeps a tap's write small. */
const PAGE_TARGET_LENGTH = 6_000;
/** A commit is split only past this length. Up to it, the commit is one atomic write. */
const PAGE_MAX_LENGTH = 750_000;
const METADATA_NAME = 'metadata';

const metadataSchema = z.object({
  deviceId: z.string(),
  lastClientSeq: z.int(),
  refusals: z.array(z.tuple([z.string(), z.enum(REFUSAL_REASONS)])),
});

type QueueMetadata = z.infer<typeof metadataSchema>;

export interface StoredQueue {
  readonly operations: readonly PendingOp[];
  readonly metadata: QueueMetadata | undefined;
  readonly damagedLineCount: number;
}

interface Line {
  /** Null for a damaged line, which stays stored until the user dismisses it. */
  readonly operationId: string | null;
  readonly text: string;
}

function encodePage(lines: readonly Line[]): string {
  return lines.map((line) => line.text).join('\n');
}

/** The stored form of one account's queue. Changes are staged synchronously and written by `flush`. */
export class QueueStorage {
  private readonly prefix: string;
  private readonly pages = new Map<number, Line[]>();
  private readonly unsavedPageIndexes = new Set<number>();
  private readonly runExclusive = createMutex();
  private unsavedMetadata: QueueMetadata | null = null;
  private tailIndex = 0;
  private tailLength = 0;

  constructor(
    private readonly storage: KeyValueStorage,
    uid: string,
  ) {
    this.prefix = getQueuePrefix(uid);
  }

  async load(): Promise<StoredQueue> {
    const valuesByName = await readPrefix(this.storage, this.prefix);
    const operations: PendingOp[] = [];
    let damagedLineCount = 0;
    for (const [pageIndex, pageText] of listPages(valuesByName)) {
      const lines: Line[] = [];
      for (const text of pageText.split('\n')) {
        const operation = operationSchema.safeParse(parseStoredJson(text)).data;
        if (operation) operations.push(operation);
        else damagedLineCount += 1;
        lines.push({ operationId: operation?.id ?? null, text });
      }
      this.pages.set(pageIndex, lines);
      this.tailIndex = pageIndex + 1;
    }
    const metadata = metadataSchema.safeParse(parseStoredJson(valuesByName.get(METADATA_NAME))).data;
    return { operations, metadata, damagedLineCount };
  }

  appendOperations(operations: readonly PendingOp[]): void {
    if (this.tailLength >= PAGE_TARGET_LENGTH) this.startPage();
    for (const operation of operations) {
      if (this.tailLength >= PAGE_MAX_LENGTH) this.startPage();
      const text = JSON.stringify(operation);
      const lines = this.pages.get(this.tailIndex) ?? [];
      lines.push({ operationId: operation.id, text });
      this.pages.set(this.tailIndex, lines);
      this.tailLength += text.length;
      this.unsavedPageIndexes.add(this.tailIndex);
    }
  }

  /** An id of null removes the damaged lines. */
  removeOperations(operationIds: ReadonlySet<string | null>): void {
    for (const [pageIndex, lines] of this.pages) {
      const remainingLines = lines.filter((line) => !operationIds.has(line.operationId));
      if (remainingLines.length === lines.length) continue;
      if (remainingLines.length === 0) this.pages.delete(pageIndex);
      else this.pages.set(pageIndex, remainingLines);
      this.unsavedPageIndexes.add(pageIndex);
    }
  }

  setMetadata(metadata: QueueMetadata): void {
    this.unsavedMetadata = metadata;
  }

  /** Writes pages in index order, so an interrupted flush never stores an operation without the earlier ones. */
  flush(): Promise<void> {
    return this.runExclusive(async () => {
      while (this.unsavedPageIndexes.size > 0) await this.writePage(Math.min(...this.unsavedPageIndexes));
      const metadata = this.unsavedMetadata;
      if (!metadata) return;
      await this.storage.setItem(this.prefix + METADATA_NAME, JSON.stringify(metadata));
      if (this.unsavedMetadata === metadata) this.unsavedMetadata = null;
    });
  }

  private startPage(): void {
    this.tailIndex += 1;
    this.tailLength = 0;
  }

  private async writePage(pageIndex: number): Promise<void> {
    const key = `${this.prefix}${pageIndex}`;
    const lines = this.pages.get(pageIndex);
    // Cleared before the write, so that a change made during it marks the page again.
    this.unsavedPageIndexes.delete(pageIndex);
    try {
      await (lines ? this.storage.setItem(key, encodePage(lines)) : this.storage.multiRemove([key]));
    } catch (error) {
      this.unsavedPageIndexes.add(pageIndex);
      throw error;
    }
  }
}
