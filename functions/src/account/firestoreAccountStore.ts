import type { DocumentReference, DocumentSnapshot, Firestore, Query, Transaction } from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';
import type { StoredRecord } from '../../../domain/records';
import { splitIntoChunks } from '../../../domain/utils/splitIntoChunks';
import { deleteUser } from '../signIn/deleteUser';
import type { AccountDocument } from './accountDocument';
import { QUERY_OPERATORS, type AccountStore, type StoreTransaction } from './accountStore';

const USERS_COLLECTION = 'users';
const RECORDS_COLLECTION = 'records';
const PURCHASES_COLLECTION = 'purchases';
/** Firestore's limit on the values of an `in` or `array-contains-any` filter. */
const MAX_FILTER_VALUES = 30;
const DELETES_PER_BATCH = 500;

function readAccount(snapshot: DocumentSnapshot | undefined): AccountDocument | null {
  return (snapshot?.data() as AccountDocument | undefined) ?? null;
}

function readRecord(snapshot: DocumentSnapshot): StoredRecord {
  const { userId: _userId, ...record } = snapshot.data() as StoredRecord & { userId: string };
  return record;
}

/** A store's reference can be long and contain slashes, so the document id is its hash. */
function getPurchaseDocument(firestore: Firestore, reference: string): DocumentReference {
  return firestore.collection(PURCHASES_COLLECTION).doc(createHash('sha256').update(reference).digest('hex'));
}

async function deleteMatches(query: Query): Promise<number> {
  const { docs } = await query.select().get();
  for (const chunk of splitIntoChunks(docs, DELETES_PER_BATCH)) {
    const batch = query.firestore.batch();
    for (const document of chunk) batch.delete(document.ref);
    await batch.commit();
  }
  return docs.length;
}

function wrapTransaction(transaction: Transaction, user: DocumentReference): StoreTransaction {
  const records = user.collection(RECORDS_COLLECTION);
  return {
    async readSnapshot(recordIds) {
      const [userSnapshot, ...recordSnapshots] = await transaction.getAll(
        user,
        ...recordIds.map((id) => records.doc(id)),
      );
      return {
        account: readAccount(userSnapshot),
        records: recordSnapshots.filter((snapshot) => snapshot.exists).map(readRecord),
      };
    },
    async findRecords(field, values, limit) {
      const snapshots = await Promise.all(
        splitIntoChunks(values, MAX_FILTER_VALUES).map((chunk) => {
          const query = records.where(field, QUERY_OPERATORS[field], chunk);
          return transaction.get(limit === undefined ? query : query.limit(limit));
        }),
      );
      return snapshots
        .flatMap((snapshot) => snapshot.docs)
        .slice(0, limit)
        .map(readRecord);
    },
    async readPurchaseOwner(reference) {
      const snapshot = await transaction.get(getPurchaseDocument(user.firestore, reference));
      return (snapshot.get('userId') as string | undefined) ?? null;
    },
    claimPurchase(reference) {
      transaction.set(getPurchaseDocument(user.firestore, reference), { userId: user.id });
    },
    setAccount(account) {
      transaction.set(user, account);
    },
    setRecord(record) {
      transaction.set(records.doc(record.id), { ...record, userId: user.id });
    },
  };
}

export function createFirestoreAccountStore(firestore: Firestore): AccountStore {
  const users = firestore.collection(USERS_COLLECTION);
  return {
    async getAccount(uid) {
      return readAccount(await users.doc(uid).get());
    },
    async listChangedRecords(uid, cursor, limit) {
      const records = users.doc(uid).collection(RECORDS_COLLECTION);
      const snapshot = await records.where('version', '>', cursor).orderBy('version').limit(limit).get();
      return snapshot.docs.map(readRecord);
    },
    async listDueUids(now, limit) {
      const snapshot = await users.where('dueAt', '<=', now).orderBy('dueAt').limit(limit).select().get();
      return snapshot.docs.map((document) => document.id);
    },
    runTransaction(uid, update) {
      return firestore.runTransaction((transaction) => update(wrapTransaction(transaction, users.doc(uid))));
    },
    async releasePurchases(uid) {
      await deleteMatches(firestore.collection(PURCHASES_COLLECTION).where('userId', '==', uid));
    },
    deleteUser,
    deleteRecords(uid, limit) {
      return deleteMatches(users.doc(uid).collection(RECORDS_COLLECTION).limit(limit));
    },
    async deleteAccount(uid) {
      await users.doc(uid).delete();
    },
  };
}
