import type { SignedInClient } from '../../../dev/client/signIn';
import type { Plan } from '../../../domain/account/plans';
import { isActiveRecord, type RecordEntity, type StoredRecord } from '../../../domain/records';
import { PROTOCOL_VERSION } from '../../../domain/sync/protocol';
import type { AccountDocument } from '../../../functions/src/account/accountDocument';
import { adminFirestore } from './admin';

export async function readServerAccount(uid: string) {
  return (await adminFirestore.doc(`users/${uid}`).get()).data() as AccountDocument;
}

/** Reads Firestore directly, so the result does not depend on the pull. Tombstones are left out. */
export async function readServerRecords<Entity extends RecordEntity>(uid: string, entity: Entity) {
  const snapshot = await adminFirestore.collection(`users/${uid}/records`).get();
  return snapshot.docs
    .map((document) => document.data() as StoredRecord)
    .filter((record) => isActiveRecord(record, entity));
}

export async function setServerPlan(client: SignedInClient, plan: Plan) {
  await client.callFunction('sync', { protocol: PROTOCOL_VERSION, cursor: 0, ops: [] });
  await adminFirestore.doc(`users/${client.uid}`).update({ plan });
}
