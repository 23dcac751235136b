import type { KeyValueStorage } from '@/services/services';

const ANDROID_DATABASE_BYTES = 6 * 1024 * 1024;
const ANDROID_ROW_BYTES = 2 * 1024 * 1024;

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  isReadFailing: boolean;
  isWriteFailing: boolean;
  /** Writes refused for exceeding the database limit. */
  overflowCount: number;
}

/** AsyncStorage with Android's limits: a full database fails the write, an oversized row the read. */
export function createMemoryStorage(initialValues: Record<string, string> = {}): MemoryStorage {
  const values = new Map(Object.entries(initialValues));
  const sizesByKey = new Map(
    [...values].map(([key, value]) => [key, Buffer.byteLength(key + value)]),
  );

  function readValue(key: string): string | null {
    if (storage.isReadFailing) throw new Error(`Read failed for key=${key}`);
    if ((sizesByKey.get(key) ?? 0) > ANDROID_ROW_BYTES)
      throw new Error(`Row too big for key=${key}`);
    return values.get(key) ?? null;
  }

  const storage: MemoryStorage = {
    values,
    isReadFailing: false,
    isWriteFailing: false,
    overflowCount: 0,
    getItem: async (key) => readValue(key),
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    multiRemove: async (keys) => {
      for (const key of keys) {
        values.delete(key);
        sizesByKey.delete(key);
      }
    },
    setItem: async (key, value) => {
      if (storage.isWriteFailing) throw new Error(`Write failed for key=${key}`);
      const size = Buffer.byteLength(key + value);
      let totalSize = size - (sizesByKey.get(key) ?? 0);
      for (const rowSize of sizesByKey.values()) totalSize += rowSize;
      if (totalSize > ANDROID_DATABASE_BYTES) {
        storage.overflowCount += 1;
        throw new Error('database or disk is full');
      }
      values.set(key, value);
      sizesByKey.set(key, size);
    },
  };
  return storage;
}
