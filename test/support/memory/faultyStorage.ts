import type { KeyValueStorage } from '../../../src/services/sync/keyValueStorage';

const NEVER = new Promise<never>(() => undefined);

/** A phone's storage that can fill up, and whose app can be killed between any two writes. */
export class FaultyStorage {
  values = new Map<string, string>();
  /** Total characters that fit. A write that does not grow the total always succeeds. */
  capacity = Infinity;
  /** Android cannot read a value longer than its cursor window. */
  maxReadableLength = Infinity;
  /** The app is killed in place of the write that follows this many more. */
  writesUntilKill = Infinity;
  isKilled = false;
  writeCount = 0;
  writtenLength = 0;
  private processId = 0;

  getUsedLength() {
    return [...this.values.values()].reduce((length, value) => length + value.length, 0);
  }

  /** Starts a process. The connection of a killed or earlier process never completes another write. */
  connect(): KeyValueStorage {
    const processId = ++this.processId;
    this.isKilled = false;
    this.writesUntilKill = Infinity;
    const beginWrite = async () => {
      if (processId !== this.processId || this.isKilled) await NEVER;
      this.isKilled = this.writesUntilKill-- <= 0;
      if (this.isKilled) await NEVER;
      this.writeCount += 1;
    };

    return {
      getAllKeys: async () => [...this.values.keys()],
      multiGet: async (keys) => keys.map((key) => [key, this.readValue(key)]),
      setItem: async (key, value) => {
        await beginWrite();
        const growth = value.length - (this.values.get(key)?.length ?? 0);
        if (growth > 0 && this.getUsedLength() + growth > this.capacity) throw new Error('database or disk is full');
        this.values.set(key, value);
        this.writtenLength += value.length;
      },
      // Not atomic, as on iOS.
      multiRemove: async (keys) => {
        for (const key of keys) {
          await beginWrite();
          this.values.delete(key);
        }
      },
    };
  }

  private readValue(key: string) {
    const value = this.values.get(key) ?? null;
    if (value !== null && value.length > this.maxReadableLength)
      throw new Error('Row too big to fit into CursorWindow');
    return value;
  }
}
