import { Image } from 'expo-image';
import { fileSharing } from './share/fileSharing';

/** Removes the copies of an account's data that lie outside its keys: the last shared file and cached pictures. */
export async function removeCachedFiles(): Promise<void> {
  await Promise.all([fileSharing.removeSharedFiles(), Image.clearDiskCache()]);
}
