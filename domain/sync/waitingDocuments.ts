import type { RecordEntity } from '../records';
import { groupItems } from '../utils/groupItems';
import { getDocumentId, type PendingOp } from './operations';
import { countChangedRecords } from './queuePartition';

export interface WaitingDocument {
  readonly id: string;
  readonly entity: RecordEntity;
  readonly changeCount: number;
}

export function getDocumentEntity({ entity }: PendingOp): RecordEntity {
  return entity === 'action' ? 'game' : entity;
}

/** Groups `operations` by the document that they write, the most recently started first. */
export function listWaitingDocuments(operations: readonly PendingOp[]): WaitingDocument[] {
  return [...groupItems(operations, getDocumentId)]
    .map(([id, group]) => ({ id, entity: getDocumentEntity(group[0]), changeCount: countChangedRecords(group) }))
    .reverse();
}
