import { isAwaitingFinish } from '../../../domain/games/gameStatus';
import { isTombstone, type StoredRecord } from '../../../domain/records';
import type { PendingOp } from '../../../domain/sync/operations';
import { getReferencedIds } from '../../../domain/sync/references';

function isNeededForLogging(record: StoredRecord): boolean {
  if (isTombstone(record)) return false;
  switch (record.entity) {
    case 'player':
    case 'settings':
      return true;
    case 'game':
      return isAwaitingFinish(record);
    case 'match':
      return !record.isFinished;
    case 'media':
      return record.status !== 'ready';
    case 'entry':
      return false;
  }
}

/** The records that stay stored when storage is full: what logging needs, and what queued operations refer to. */
export function selectEssentialRecords(
  records: ReadonlyMap<string, StoredRecord>,
  operations: readonly PendingOp[],
): Map<string, StoredRecord> {
  const referencedIds = new Set(operations.flatMap(getReferencedIds));
  return new Map([...records].filter(([id, record]) => referencedIds.has(id) || isNeededForLogging(record)));
}
