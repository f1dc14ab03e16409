import type { StoredRecord } from '../../../domain/records';
import type { AccountDocument } from '../../../functions/src/account/accountDocument';
import type { AccountStore, QueryField, StoreTransaction } from '../../../functions/src/account/accountStore';
import { createMutex } from '../../../src/services/sync/mutex';

/** Copies a document as Firestore does, which rejects `undefined`. */
function copyDocument<Document>(document: Document): Document {
  const json = JSON.stringify(document, (key, value) => {
    if (value === undefined) throw new Error(`Cannot store undefined in field=${key}`);
    return value;
  });
  return JSON.parse(json);
}

function matchesField(record: StoredRecord, field: QueryField, values: readonly string[]) {
  return [Reflect.get(record, field)].flat().some((value) => values.includes(value));
}

/** An `AccountStore` with serialisable transactions. It counts reads and writes as Firestore bills them. */
export class MemoryAccountStore implements AccountStore {
  readonly accounts = new Map<string, AccountDocument>();
  readonly purchaseOwners = new Map<string, string>();
  readonly deletedUserUids = new Set<string>();
  readCount = 0;
  writeCount = 0;
  private readonly recordsByUid = new Map<string, Map<string, StoredRecord>>();
  private readonly runExclusive = createMutex();

  getRecords(uid: string) {
    const records = this.recordsByUid.get(uid) ?? new Map<string, StoredRecord>();
    this.recordsByUid.set(uid, records);
    return records;
  }

  async getAccount(uid: string) {
    this.readCount += 1;
    return this.accounts.get(uid) ?? null;
  }

  async listChangedRecords(uid: string, cursor: number, limit: number) {
    const records = [...this.getRecords(uid).values()].filter((record) => record.version > cursor);
    return this.countQuery(records.sort((left, right) => left.version - right.version).slice(0, limit));
  }

  async listDueUids(now: number, limit: number) {
    const dueEntries = [...this.accounts].filter(([, { dueAt }]) => dueAt !== null && dueAt <= now);
    return this.countQuery(dueEntries.slice(0, limit).map(([uid]) => uid));
  }

  runTransaction<Result>(uid: string, update: (transaction: StoreTransaction) => Promise<Result>) {
    return this.runExclusive(async () => {
      const records = this.getRecords(uid);
      const writes: (() => void)[] = [];
      const result = await update({
        readSnapshot: async (ids) => {
          this.readCount += ids.length;
          return { account: await this.getAccount(uid), records: ids.flatMap((id) => records.get(id) ?? []) };
        },
        findRecords: async (field, values, limit) => {
          if (values.length === 0) return [];
          return this.countQuery(
            [...records.values()].filter((record) => matchesField(record, field, values)).slice(0, limit),
          );
        },
        readPurchaseOwner: async (reference) => {
          this.readCount += 1;
          return this.purchaseOwners.get(reference) ?? null;
        },
        claimPurchase: (reference) => writes.push(() => this.purchaseOwners.set(reference, uid)),
        setAccount: (account) => writes.push(() => this.accounts.set(uid, copyDocument(account))),
        setRecord: (record) => writes.push(() => records.set(record.id, copyDocument(record))),
      });
      for (const write of writes) write();
      this.writeCount += writes.length;
      return result;
    });
  }

  async releasePurchases(uid: string) {
    for (const [reference, ownerUid] of this.purchaseOwners) {
      if (ownerUid === uid) this.purchaseOwners.delete(reference);
    }
  }

  async deleteUser(uid: string) {
    this.deletedUserUids.add(uid);
  }

  async deleteRecords(uid: string, limit: number) {
    const records = this.getRecords(uid);
    const ids = this.countQuery([...records.keys()].slice(0, limit));
    for (const id of ids) records.delete(id);
    this.writeCount += ids.length;
    return ids.length;
  }

  async deleteAccount(uid: string) {
    this.accounts.delete(uid);
  }

  private countQuery<Item>(results: Item[]) {
    this.readCount += Math.max(1, results.length);
    return results;
  }
}
