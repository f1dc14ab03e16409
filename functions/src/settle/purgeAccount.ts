import { DAY_MS, SECOND_MS } from '../../../domain/utils/time';
import type { AccountDependencies } from '../account/accountDependencies';
import type { AccountDocument } from '../account/accountDocument';

export const PURGE_CHUNK_SIZE = 2500;
/** Keeps a call inside the app's 15 s timeout; `dueAt` stays in the past until the purge is complete. */
export const PURGE_TIME_BUDGET_MS = 5 * SECOND_MS;
/** Far longer than the hour for which the deleted Auth user's last ID token stays valid. */
export const MARKER_RETENTION_MS = DAY_MS;

/** Resolves to whether every record is deleted. */
async function deleteRecordChunks({ store, getTime }: AccountDependencies, uid: string): Promise<boolean> {
  const deadline = getTime() + PURGE_TIME_BUDGET_MS;
  while (getTime() < deadline) {
    if ((await store.deleteRecords(uid, PURGE_CHUNK_SIZE)) < PURGE_CHUNK_SIZE) return true;
  }
  return false;
}

/** Continues the deletion that `marker` records. Every step is safe to repeat, so it resumes after any failure. */
export async function purgeAccount(
  dependencies: AccountDependencies,
  uid: string,
  marker: AccountDocument,
): Promise<void> {
  const { store, getTime } = dependencies;
  // A uid holds a hash of the address, so the marker itself is deleted last.
  if (marker.isPurged) return store.deleteAccount(uid);

  // Purchases go first: once the Auth user is gone, the address can start a new account and restore them.
  await store.releasePurchases(uid);
  await store.deleteUser(uid);
  if (!(await deleteRecordChunks(dependencies, uid))) return;
  await store.runTransaction(uid, async (transaction) => {
    transaction.setAccount({ ...marker, isPurged: true, dueAt: getTime() + MARKER_RETENTION_MS });
  });
}
