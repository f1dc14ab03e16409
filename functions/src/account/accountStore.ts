import type { StoredRecord } from '../../../domain/records';
import type { AccountDocument } from './accountDocument';

/** The record fields that are queried. `firestore.indexes.json` exempts all others from indexing. */
export const QUERY_OPERATORS = {
  status: 'in',
  playerId: 'in',
  gameId: 'in',
  photoMediaId: 'in',
  mediaIds: 'array-contains-any',
  playerIds: 'array-contains-any',
} as const;

export type QueryField = keyof typeof QUERY_OPERATORS;

interface AccountSnapshot {
  readonly account: AccountDocument | null;
  /** The requested records that exist. */
  readonly records: readonly StoredRecord[];
}

/** Every read precedes every write, as Firestore requires. */
export interface StoreTransaction {
  /** Reads and locks the user document and the given records in one round trip. */
  readSnapshot(recordIds: readonly string[]): Promise<AccountSnapshot>;
  /** Finds the records whose `field` equals, or contains, one of `values`. */
  findRecords(field: QueryField, values: readonly string[], limit?: number): Promise<StoredRecord[]>;
  /** Returns the uid of the account that has claimed the purchase, if any has. */
  readPurchaseOwner(reference: string): Promise<string | null>;
  claimPurchase(reference: string): void;
  setAccount(account: AccountDocument): void;
  setRecord(record: StoredRecord): void;
}

/** All database and Auth access of the account handlers. */
export interface AccountStore {
  getAccount(uid: string): Promise<AccountDocument | null>;
  /** Returns records with `version > cursor`, in version order. */
  listChangedRecords(uid: string, cursor: number, limit: number): Promise<StoredRecord[]>;
  /** Returns the uids with `dueAt <= now`, the longest overdue first. */
  listDueUids(now: number, limit: number): Promise<string[]>;
  /** `update` may run several times, so it must have no effect outside the transaction. */
  runTransaction<Result>(uid: string, update: (transaction: StoreTransaction) => Promise<Result>): Promise<Result>;
  releasePurchases(uid: string): Promise<void>;
  /** Deletes the Auth user and its sign-in code, if the user exists. */
  deleteUser(uid: string): Promise<void>;
  /** Deletes up to `limit` records, leaving no tombstones. Returns how many it deleted. */
  deleteRecords(uid: string, limit: number): Promise<number>;
  /** Deletes the user document alone. */
  deleteAccount(uid: string): Promise<void>;
}
