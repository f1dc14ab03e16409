import { MAX_PULL_PAGE_BYTES } from '../../../domain/limits';
import type { StoredRecord } from '../../../domain/records';
import { estimateRecordBytes } from '../../../domain/recordSize';
import type { AccountStore } from '../account/accountStore';

export interface PullLimits {
  /** A page ends with the first record that takes it past this size. */
  readonly pageBytes: number;
  /** The records read by one query. Those that do not fit in the page are read again for the next. */
  readonly recordsPerQuery: number;
}

export const DEFAULT_PULL_LIMITS: PullLimits = { pageBytes: MAX_PULL_PAGE_BYTES, recordsPerQuery: 225 };

/** Scales `limits` down to a page of at most `pageBytes`. */
export function restrictPullLimits(limits: PullLimits, pageBytes: number): PullLimits {
  if (pageBytes >= limits.pageBytes) return limits;
  return { pageBytes, recordsPerQuery: Math.ceil((limits.recordsPerQuery * pageBytes) / limits.pageBytes) };
}

interface PullPage {
  readonly records: readonly StoredRecord[];
  readonly cursor: number;
}

/** Reads one page of the records with a version above `startCursor`. `latestVersion` was read beforehand. */
export async function pullRecords(
  store: AccountStore,
  uid: string,
  startCursor: number,
  latestVersion: number,
  { pageBytes, recordsPerQuery }: PullLimits,
): Promise<PullPage> {
  const records: StoredRecord[] = [];
  let cursor = startCursor;
  let byteCount = 0;
  // Past half a page, most of another query would not fit, and its reads would be billed twice.
  while (cursor < latestVersion && byteCount < pageBytes / 2) {
    const queriedRecords = await store.listChangedRecords(uid, cursor, recordsPerQuery);
    for (const record of queriedRecords) {
      if (byteCount >= pageBytes) return { records, cursor };
      records.push(record);
      cursor = record.version;
      byteCount += estimateRecordBytes(record);
    }
    if (queriedRecords.length < recordsPerQuery) cursor = Math.max(cursor, latestVersion);
  }
  return { records, cursor };
}
