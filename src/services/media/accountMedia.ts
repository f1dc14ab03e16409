import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import type { StoredRecord } from '../../../domain/records';
import { createId } from '../../utils/createId';
import { deviceFiles } from './deviceFiles';
import { getAccountDirectory, getStoredCaptures, getStoredFiles } from './localFileStorage';
import { RemovalList } from './removalList';

export const deviceRemovalList = new RemovalList(AsyncStorage, createId);

/** Notes every stored file of an account that is about to be deleted. Removes nothing, since the deletion can fail. */
export async function saveRemovalList(uid: string, records: Iterable<StoredRecord>): Promise<void> {
  const recordedIds = [...records].flatMap((record) => ('remoteId' in record && record.remoteId) || []);
  const unrecordedIds = (await getStoredFiles(AsyncStorage, uid).load()).flatMap((file) => file.stored?.remoteId ?? []);
  await deviceRemovalList.holdIds(uid, [...recordedIds, ...unrecordedIds]);
}

/** Call once the account's deletion is certain. Releases its removal list and deletes its files from this device. */
export async function wipeAccountMedia(uid: string): Promise<void> {
  await deviceRemovalList.releaseIds(uid);
  await deviceFiles.removePath(getAccountDirectory(uid));
  for (const { picked } of await getStoredCaptures(AsyncStorage, uid).load()) {
    if (picked) deviceFiles.releaseTemporaryFile(picked.uri);
  }
  await Image.clearDiskCache();
}
