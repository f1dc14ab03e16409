import { userStatusReplySchema } from '../../domain/account/signIn';
import type { CallFunction } from '../services/callFunction';
import { saveRemovalList, wipeAccountMedia } from '../services/media/accountMedia';
import { removeCachedFiles } from '../services/removeCachedFiles';
import { readValue } from '../services/sync/keyValueStorage';
import { ReplicaStorage, type DeviceStorage } from '../services/sync/replicaStorage';
import { parseQueueUid } from '../services/sync/storageKeys';
import { hasSucceeded } from '../utils/hasSucceeded';
import type { Replica } from './replica';

/** Holds the uid whose data is being wiped. It lies outside the account's prefix, so it outlives that data. */
const WIPE_MARKER_KEY = 'bootnotes:wipe:v1';

/** After `unconfirmed` the account may or may not exist: the request was sent, and no reply arrived. */
export type DeletionOutcome = 'deleted' | 'offline' | 'phoneFull' | 'unconfirmed';

function saveRemoteIds(replica: Replica): Promise<void> {
  return saveRemovalList(replica.uid, replica.getConfirmed().records.values());
}

/** Deletes the account on the server. The device's copy is wiped as on any other device: see `useAccountWipe`. */
export async function deleteAccount(replica: Replica, callFunction: CallFunction): Promise<DeletionOutcome> {
  if (!(await hasSucceeded(replica.sync()))) return 'offline';
  // The purge destroys the only other record of where the files are stored.
  if (!(await hasSucceeded(saveRemoteIds(replica)))) return 'phoneFull';
  if (!(await hasSucceeded(callFunction('deleteAccount', {})))) return 'unconfirmed';
  replica.store.setState({ syncErrorReason: 'accountDeleted' });
  return 'deleted';
}

export async function isWipeInterrupted(storage: DeviceStorage, uid: string): Promise<boolean> {
  return (await readValue(storage.queue, WIPE_MARKER_KEY).catch(() => null)) === uid;
}

/** Removes this device's copy of a deleted account, then signs out. Safe to repeat. */
export async function wipeAccount(
  replica: Replica,
  storage: DeviceStorage,
  signOut: () => Promise<void>,
): Promise<void> {
  replica.close();
  // Full storage must not block the wipe. Without the marker, the next refused sync resumes it,
  // and the device that deleted the account has already saved the removal list.
  await hasSucceeded(storage.queue.setItem(WIPE_MARKER_KEY, replica.uid));
  await hasSucceeded(saveRemoteIds(replica));
  await wipeAccountMedia(replica.uid);
  await removeCachedFiles();
  await replica.removeAll();
  await signOut();
  await storage.queue.multiRemove([WIPE_MARKER_KEY]);
}

async function listQueueUids(storage: DeviceStorage): Promise<string[]> {
  const keys = await storage.queue.getAllKeys();
  const uids = keys.flatMap((key) => parseQueueUid(key) ?? []);
  return [...new Set(uids)];
}

/** Signing out keeps an account's unsent work. This removes it once that account has been deleted elsewhere. */
export async function wipeSignedOutAccounts(
  storage: DeviceStorage,
  callFunction: CallFunction,
  signedInUid: string,
): Promise<void> {
  for (const uid of await listQueueUids(storage)) {
    if (uid === signedInUid) continue;
    const { isDeleted } = userStatusReplySchema.parse(await callFunction('getUserStatus', { uid }));
    if (!isDeleted) continue;
    await saveRemovalList(uid, []);
    await wipeAccountMedia(uid);
    await new ReplicaStorage(storage, uid).removeAll();
  }
}
