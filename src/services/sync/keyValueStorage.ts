import { splitIntoChunks } from '../../../domain/utils/splitIntoChunks';

const KEYS_PER_READ = 8;

/** The part of AsyncStorage that sync uses. Only a single `setItem` is atomic on every platform. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [key: string, value: string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function readValue(storage: KeyValueStorage, key: string): Promise<string | null> {
  const [entry] = await storage.multiGet([key]);
  return entry?.[1] ?? null;
}

/** Returns the values under `prefix`, by the rest of their key. One chunk is decoded while the next is being read. */
export async function decodePrefix<Value>(
  storage: KeyValueStorage,
  prefix: string,
  decodeValue: (text: string) => Value,
): Promise<Map<string, Value>> {
  async function decodeChunk(keys: readonly string[]): Promise<[name: string, value: Value][]> {
    const entries = await storage.multiGet(keys);
    return entries.map(([key, text]) => [key.slice(prefix.length), decodeValue(text ?? '')]);
  }

  const keyChunks = splitIntoChunks(await listKeys(storage, prefix), KEYS_PER_READ);
  return new Map((await Promise.all(keyChunks.map(decodeChunk))).flat());
}

export function readPrefix(storage: KeyValueStorage, prefix: string): Promise<Map<string, string>> {
  return decodePrefix(storage, prefix, (text) => text);
}

export async function removePrefix(storage: KeyValueStorage, prefix: string): Promise<void> {
  await storage.multiRemove(await listKeys(storage, prefix));
}

/** Returns the values whose key is a page index, in index order. */
export function listPages<Value>(valuesByName: ReadonlyMap<string, Value>): [pageIndex: number, value: Value][] {
  return [...valuesByName]
    .filter(([name]) => /^\d+$/.test(name))
    .map(([name, value]): [number, Value] => [Number(name), value])
    .sort(([leftIndex], [rightIndex]) => leftIndex - rightIndex);
}

/** Returns undefined for a missing or damaged value. */
export function parseStoredJson(text: string | null | undefined): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}
