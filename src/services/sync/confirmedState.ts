import { replaceEqualDeep } from '@tanstack/react-query';
import type { StoredRecord } from '../../../domain/records';
import type { Account, SyncReply } from '../../../domain/sync/protocol';

/** What the server has confirmed. `records` holds every version up to `cursor`. */
export interface ConfirmedState {
  readonly records: ReadonlyMap<string, StoredRecord>;
  readonly cursor: number;
  readonly account: Account | null;
  /** When a pull last reached its final page; null until the first has. */
  readonly syncedAt: number | null;
}

export const EMPTY_CONFIRMED_STATE: ConfirmedState = { records: new Map(), cursor: 0, account: null, syncedAt: null };

export function mergeSyncReply(state: ConfirmedState, reply: SyncReply, now: number): ConfirmedState {
  // An unchanged account keeps its identity, so an idle poll renders nothing.
  const account = replaceEqualDeep(state.account, reply.account);
  const progress = { cursor: reply.cursor, account, syncedAt: reply.hasMore ? state.syncedAt : now };
  if (reply.records.length === 0) return { ...progress, records: state.records };

  const records = new Map(state.records);
  for (const record of reply.records) records.set(record.id, record);
  return { ...progress, records };
}
