import type { RecordEntity } from '../records';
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
  const groupsById = new Map<string, { entity: RecordEntity; operations: PendingOp[] }>();
  for (const operation of operations) {
    const id = getDocumentId(operation);
    const group = groupsById.get(id) ?? { entity: getDocumentEntity(operation), operations: [] };
    group.operations.push(operation);
    groupsById.set(id, group);
  }
  return [...groupsById]
    .map(([id, group]) => ({ id, entity: group.entity, changeCount: countChangedRecords(group.operations) }))
    .reverse();
}
