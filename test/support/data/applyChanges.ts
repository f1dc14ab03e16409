import { randomUUID } from 'node:crypto';
import { isActiveRecord, type RecordEntity, type StoredRecord } from '../../../domain/records';
import { prepareChanges, type Change } from '../../../domain/sync/changes';

/** Returns the records that `changes` produce in an empty account, by id. */
export function applyChanges(changes: readonly Change[], now = 0) {
  const prepared = prepareChanges(changes, { now, firstClientSeq: 1, createId: randomUUID }, () => undefined);
  if (prepared.outcome === 'refused') throw new Error(`The changes were refused with reason=${prepared.reason}`);
  return new Map<string, StoredRecord>(prepared.records.map((record) => [record.id, record]));
}

export function createRecords<Entity extends RecordEntity>(changes: readonly Change[], entity: Entity) {
  return [...applyChanges(changes).values()].filter((record) => isActiveRecord(record, entity));
}
