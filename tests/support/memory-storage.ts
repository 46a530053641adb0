import { randomUUID } from 'node:crypto';
import { openDatabase } from '../../app/data/openDatabase';

/** Key-value storage with AsyncStorage's contract, failure switches and access counters. */
export function createMemoryStorage(initialEntries: Record<string, string> = {}) {
  const entries = new Map(Object.entries(initialEntries));
  const storage = {
    entries,
    writeError: null as Error | null,
    readError: null as Error | null,
    readKeys: [] as string[],
    writtenKeys: [] as string[],
    async getMany(keys: string[]) {
      if (storage.readError) throw storage.readError;
      if (keys.length >= 999) throw new Error(`getMany received ${keys.length} keys`);
      storage.readKeys.push(...keys);
      return Object.fromEntries(keys.map((key) => [key, entries.get(key) ?? null]));
    },
    async setMany(values: Record<string, string>) {
      if (storage.writeError) throw storage.writeError;
      for (const [key, value] of Object.entries(values)) {
        entries.set(key, value);
        storage.writtenKeys.push(key);
      }
    },
    async removeMany(keys: string[]) {
      if (storage.writeError) throw storage.writeError;
      keys.forEach((key) => entries.delete(key));
    },
    async getAllKeys() {
      if (storage.readError) throw storage.readError;
      return [...entries.keys()];
    },
  };
  return storage;
}

export function openTestDatabase(options: Partial<Parameters<typeof openDatabase>[0]> = {}) {
  return openDatabase({
    storage: createMemoryStorage(),
    getCurrentTime: Date.now,
    createId: randomUUID,
    recoveredTabName: 'Recovered',
    ...options,
  });
}
