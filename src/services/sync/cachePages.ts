import type { StoredRecord } from '../../../domain/records';
import { estimateRecordBytes } from '../../../domain/recordSize';

/** A page of this size takes no new record. */
const PAGE_TARGET_BYTES = 100_000;
/** A record that would grow its page past this size moves to the last page. */
const PAGE_MAX_BYTES = 300_000;

interface Page {
  readonly recordsById: Map<string, StoredRecord>;
  byteCount: number;
}

/** Assigns records to pages of bounded size, and tracks which pages differ from their stored value. */
export class CachePages {
  readonly unsavedIndexes = new Set<number>();
  private readonly pages = new Map<number, Page>();
  private readonly pageIndexById = new Map<string, number>();
  private tailIndex = 0;

  listIndexes(): number[] {
    return [...this.pages.keys()];
  }

  listRecords(pageIndex: number): StoredRecord[] {
    return [...(this.pages.get(pageIndex)?.recordsById.values() ?? [])];
  }

  /** Call in index order. A record in two pages was being moved, and the later copy is the newer. */
  loadPage(pageIndex: number, records: readonly StoredRecord[]): void {
    this.tailIndex = pageIndex;
    if (records.length === 0) this.unsavedIndexes.add(pageIndex);
    for (const record of records) {
      this.removeRecord(record.id);
      this.insertRecord(pageIndex, record);
    }
  }

  /** Makes the pages hold exactly `records`. */
  setRecords(records: ReadonlyMap<string, StoredRecord>): void {
    for (const id of this.pageIndexById.keys()) {
      if (!records.has(id)) this.removeRecord(id);
    }
    for (const record of records.values()) {
      const currentIndex = this.pageIndexById.get(record.id);
      if (currentIndex !== undefined && this.pages.get(currentIndex)?.recordsById.get(record.id) === record) continue;
      this.removeRecord(record.id);
      const pageIndex = this.selectPageIndex(record, currentIndex);
      this.insertRecord(pageIndex, record);
      this.unsavedIndexes.add(pageIndex);
    }
  }

  private getByteCount(pageIndex: number): number {
    return this.pages.get(pageIndex)?.byteCount ?? 0;
  }

  private selectPageIndex(record: StoredRecord, currentIndex: number | undefined): number {
    if (currentIndex !== undefined && this.getByteCount(currentIndex) + estimateRecordBytes(record) <= PAGE_MAX_BYTES) {
      return currentIndex;
    }
    if (this.getByteCount(this.tailIndex) >= PAGE_TARGET_BYTES) this.tailIndex += 1;
    return this.tailIndex;
  }

  private insertRecord(pageIndex: number, record: StoredRecord): void {
    const page = this.pages.get(pageIndex) ?? { recordsById: new Map<string, StoredRecord>(), byteCount: 0 };
    page.recordsById.set(record.id, record);
    page.byteCount += estimateRecordBytes(record);
    this.pages.set(pageIndex, page);
    this.pageIndexById.set(record.id, pageIndex);
  }

  private removeRecord(id: string): void {
    const pageIndex = this.pageIndexById.get(id);
    if (pageIndex === undefined) return;
    const page = this.pages.get(pageIndex);
    const record = page?.recordsById.get(id);
    if (!page || !record) return;
    page.recordsById.delete(id);
    page.byteCount -= estimateRecordBytes(record);
    if (page.recordsById.size === 0) this.pages.delete(pageIndex);
    this.pageIndexById.delete(id);
    this.unsavedIndexes.add(pageIndex);
  }
}
