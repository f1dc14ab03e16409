import AsyncStorage from '@react-native-async-storage/async-storage';
import { delMany, getMany, keys, set } from 'idb-keyval';
import type { KeyValueStorage } from './keyValueStorage';
import type { DeviceStorage } from './replicaStorage';

const indexedDbStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(),
  async multiGet(requestedKeys) {
    const values = await getMany<string | undefined>([...requestedKeys]);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
  setItem: (key, value) => set(key, value),
  multiRemove: (removedKeys) => delMany([...removedKeys]),
};

/** A browser's AsyncStorage holds only 5 MB, but it writes synchronously, so the queue survives a reload. */
export const deviceStorage: DeviceStorage = { queue: AsyncStorage, cache: indexedDbStorage };
