import type { KeyValueStorage } from '@/services/journal/storage';

const ANDROID_READ_LIMIT = 2 * 1024 * 1024;

/** Storage that refuses large reads as Android does, and fails when a test tells it to. */
export function createMemoryStorage(initial: Record<string, string> = {}) {
  const values = new Map(Object.entries(initial));
  const faults = { read: (_key: string) => false, write: () => false };

  function read(key: string) {
    const value = values.get(key) ?? null;
    if (faults.read(key)) throw new Error('The read failed');
    if (value && Buffer.byteLength(value) > ANDROID_READ_LIMIT) throw new Error('Row too big');
    return value;
  }

  const storage: KeyValueStorage = {
    getAllKeys: async () => [...values.keys()],
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, read(key)])),
    async setMany(entries) {
      if (faults.write()) throw new Error('The storage is full');
      for (const [key, value] of Object.entries(entries)) values.set(key, value);
    },
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
    clear: async () => values.clear(),
  };
  return { ...storage, values, faults };
}
