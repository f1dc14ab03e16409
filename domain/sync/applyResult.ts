import type { StoredRecord } from '../records';
import type { RefusalReason } from './operations';

export type ApplyResult =
  | { readonly outcome: 'changed'; readonly record: StoredRecord }
  | { readonly outcome: 'unchanged' }
  | { readonly outcome: 'refused'; readonly reason: RefusalReason };

export const UNCHANGED: ApplyResult = { outcome: 'unchanged' };

export function acceptRecord(record: StoredRecord): ApplyResult {
  return { outcome: 'changed', record };
}

export function refuseOperation(reason: RefusalReason): ApplyResult {
  return { outcome: 'refused', reason };
}
