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

/** Returns the values under `prefix`, by the rest of their key. */
export async function readPrefix(storage: KeyValueStorage, prefix: string): Promise<Map<string, string>> {
  const entries = await storage.multiGet(await listKeys(storage, prefix));
  return new Map(entries.map(([key, value]) => [key.slice(prefix.length), value ?? '']));
}

export async function removePrefix(storage: KeyValueStorage, prefix: string): Promise<void> {
  await storage.multiRemove(await listKeys(storage, prefix));
}

/** Returns the values whose key is a page index, in index order. */
export function listPages(valuesByName: ReadonlyMap<string, string>): [pageIndex: number, text: string][] {
  return [...valuesByName]
    .filter(([name]) => /^\d+$/.test(name))
    .map(([name, text]): [number, string] => [Number(name), text])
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
