import { getStorageBytes, isActiveRecord, type RecordLookup, type StoredRecord } from '../../../domain/records';
import type { Caller } from '../callable';
import type { AccountDependencies } from './accountDependencies';
import { assertNotDeleted, createAccountDocument, type AccountDocument } from './accountDocument';
import type { QueryField, StoreTransaction } from './accountStore';
import { getEarliestTime, getPlanDueTime, getRecordDueTime } from './dueTimes';

function countPlayers(record: StoredRecord | undefined): number {
  return isActiveRecord(record, 'player') ? 1 : 0;
}

/** The working copy of one account. Every record is written through `putRecord`, so the counters cannot drift. */
export class AccountTransaction {
  private readonly recordsById: Map<string, StoredRecord>;
  private readonly changedRecordsById = new Map<string, StoredRecord>();

  constructor(
    private readonly storeTransaction: StoreTransaction,
    private document: AccountDocument,
    records: readonly StoredRecord[],
  ) {
    this.recordsById = new Map(records.map((record) => [record.id, record]));
  }

  get account(): AccountDocument {
    return this.document;
  }

  /** Sees only the records that were requested at the start or returned by `findRecords`. */
  readonly getRecord: RecordLookup = (id) => this.recordsById.get(id);

  /** In version order. */
  getChangedRecords(): StoredRecord[] {
    return [...this.changedRecordsById.values()];
  }

  /** Matches on the stored values, and returns each match as this transaction has changed it. */
  async findRecords(field: QueryField, values: readonly string[], limit?: number): Promise<StoredRecord[]> {
    const storedRecords = await this.storeTransaction.findRecords(field, values, limit);
    const records = storedRecords.map((record) => this.recordsById.get(record.id) ?? record);
    for (const record of records) this.recordsById.set(record.id, record);
    return records;
  }

  readPurchaseOwner(reference: string): Promise<string | null> {
    return this.storeTransaction.readPurchaseOwner(reference);
  }

  claimPurchase(reference: string): void {
    this.storeTransaction.claimPurchase(reference);
  }

  updateAccount(fields: Partial<AccountDocument>): void {
    this.document = { ...this.document, ...fields };
  }

  /** Each changed record gets a version of its own, so that a pull can stop between any two. */
  putRecord(changedRecord: StoredRecord): void {
    const { account } = this;
    const previous = this.recordsById.get(changedRecord.id);
    const version = this.changedRecordsById.get(changedRecord.id)?.version ?? account.version + 1;
    const record = { ...changedRecord, version };
    this.recordsById.set(record.id, record);
    this.changedRecordsById.set(record.id, record);
    this.updateAccount({
      version: Math.max(account.version, version),
      recordCount: account.recordCount + (previous ? 0 : 1),
      playerCount: account.playerCount + countPlayers(record) - countPlayers(previous),
      storageUsedBytes: account.storageUsedBytes + getStorageBytes(record) - getStorageBytes(previous),
    });
  }
}

export interface CommitResult<Value> {
  readonly value: Value;
  readonly account: AccountDocument;
  /** In version order; the last has `account.version`. */
  readonly changedRecords: readonly StoredRecord[];
}

/**
 * Runs `update` in the one transaction through which every writer goes, with `recordIds` already read.
 * Creates the user document on first use, and rejects with `accountDeleted` once the account is marked.
 */
export function runAccountTransaction<Value>(
  { store, getTime }: AccountDependencies,
  caller: Caller,
  recordIds: readonly string[],
  update: (transaction: AccountTransaction) => Value | Promise<Value>,
): Promise<CommitResult<Value>> {
  return store.runTransaction(caller.uid, async (storeTransaction) => {
    const snapshot = await storeTransaction.readSnapshot(recordIds);
    const document = snapshot.account ?? createAccountDocument(caller.email, getTime());
    assertNotDeleted(document);

    const transaction = new AccountTransaction(storeTransaction, document, snapshot.records);
    const value = await update(transaction);

    const changedRecords = transaction.getChangedRecords();
    const dueAt = getEarliestTime([
      transaction.account.dueAt,
      getPlanDueTime(transaction.account),
      ...changedRecords.map(getRecordDueTime),
    ]);
    if (dueAt !== transaction.account.dueAt) transaction.updateAccount({ dueAt });
    for (const record of changedRecords) storeTransaction.setRecord(record);
    if (transaction.account !== snapshot.account) storeTransaction.setAccount(transaction.account);
    return { value, account: transaction.account, changedRecords };
  });
}
