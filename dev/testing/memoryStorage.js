import { createArchive } from '../../src/services/storage/archive.js';
import { keyValuesIn } from '../../src/services/storage/keyValues.js';

/**
 * An AsyncStorage in memory. `hooks.beforeRead(key)` and `hooks.beforeWrite(key, text)` may throw to make it
 * fail. As on iOS and the web, removing several keys is several writes.
 */
export function memoryStorage(contents = []) {
  const items = new Map(contents);
  const hooks = {};

  return {
    items,
    hooks,
    getAllKeys: async () => [...items.keys()],
    async getItem(key) {
      hooks.beforeRead?.(key);
      return items.get(key) ?? null;
    },
    async setItem(key, text) {
      hooks.beforeWrite?.(key, text);
      items.set(key, text);
    },
    async multiRemove(keys) {
      for (const key of keys) {
        hooks.beforeWrite?.(key, '');
        items.delete(key);
      }
    },
  };
}

/** The saved work in a storage, as a fresh launch finds it. */
export const archiveIn = (storage) => createArchive(keyValuesIn(storage));

export async function storageHolding(records) {
  const storage = memoryStorage();
  await Promise.all(records.map(archiveIn(storage).save));
  return storage;
}
