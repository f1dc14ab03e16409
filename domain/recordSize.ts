import { isTombstone, type StoredRecord } from './records';

const TOMBSTONE_BYTES = 100;
const FIXED_FIELD_BYTES = 600;

/** Approximates the length of the record's JSON without serialising it. */
export function estimateRecordBytes(record: StoredRecord): number {
  if (isTombstone(record)) return TOMBSTONE_BYTES;
  if (record.entity === 'game')
    return FIXED_FIELD_BYTES + record.actions.length + record.removedActionIds.join().length;
  return FIXED_FIELD_BYTES + (record.entity === 'entry' ? record.note.length : 0);
}
