import { DAY_MS } from '../../../domain/time';
import type { AccountDependencies } from '../account/accountDependencies';
import type { AccountDocument } from '../account/accountDocument';
import type { AccountStore } from '../account/accountStore';

export const PURGE_CHUNK_SIZE = 500;
/** Bounds the time that one call spends on a purge; `dueAt` stays in the past until it is complete. */
export const MAX_PURGE_CHUNKS_PER_CALL = 20;
/** Far longer than the hour for which the deleted Auth user's last ID token stays valid. */
export const MARKER_RETENTION_MS = DAY_MS;

/** Resolves to whether every record is deleted. */
async function deleteRecordChunks(store: AccountStore, uid: string): Promise<boolean> {
  for (let chunkIndex = 0; chunkIndex < MAX_PURGE_CHUNKS_PER_CALL; chunkIndex += 1) {
    if ((await store.deleteRecords(uid, PURGE_CHUNK_SIZE)) < PURGE_CHUNK_SIZE) return true;
  }
  return false;
}

/** Continues the deletion that `marker` records. Every step is safe to repeat, so it resumes after any failure. */
export async function purgeAccount(
  { store, getTime }: AccountDependencies,
  uid: string,
  marker: AccountDocument,
): Promise<void> {
  // A uid holds a hash of the address, so the marker itself is deleted last.
  if (marker.isPurged) return store.deleteAccount(uid);

  // Purchases go first: once the Auth user is gone, the address can start a new account and restore them.
  await store.releasePurchases(uid);
  await store.deleteUser(uid);
  if (!(await deleteRecordChunks(store, uid))) return;
  await store.runTransaction(uid, async (transaction) => {
    transaction.setAccount({ ...marker, isPurged: true, dueAt: getTime() + MARKER_RETENTION_MS });
  });
}
