import { hashKey } from '@tanstack/react-query';
import type { z } from 'zod';

import type { KeyValueStorage } from '@/services/services';

import { cacheKeySchema, type CacheKey, type CacheKeyPredicate } from './cacheKey';
import { parseJson } from './parseJson';

const CACHE_KEY_PREFIX = 'armband.cache.';
/** Android allows 6 MB in total, which must also hold the user's data and SQLite's overhead. */
export const MAX_CACHE_SIZE = 3_000_000;
/** Android cannot read a row of about 2 MB back. */
const MAX_RECORD_SIZE = 1_500_000;

interface CachedRecord {
  key: CacheKey;
  updatedAtMs: number;
  json: string;
}

/**
 * Disposable copies of mapped responses, one storage key each. Records are held as text and decoded
 * on first use, so a start pays only for the screen that it shows. Sizes are in characters.
 */
export interface RecordCache {
  restore: () => Promise<void>;
  /** Undefined when the record is absent or does not match `schema`. */
  read: <Value>(key: CacheKey, schema: z.ZodType<Value>) => Value | undefined;
  getUpdatedAtMs: (key: CacheKey) => number | undefined;
  write: (key: CacheKey, value: unknown, updatedAtMs: number) => void;
  remove: (predicate: CacheKeyPredicate) => Promise<void>;
  getSize: () => number;
}

function getStorageKey(key: CacheKey): string {
  return CACHE_KEY_PREFIX + hashKey(key);
}

/** The stored text is the update time, a line break and the JSON. */
function decodeRecord(storageKey: string, text: string): CachedRecord | null {
  const key = parseJson(storageKey.slice(CACHE_KEY_PREFIX.length), cacheKeySchema);
  const separatorIndex = text.indexOf('\n');
  const updatedAtMs = Number(text.slice(0, separatorIndex));
  return key && updatedAtMs ? { key, updatedAtMs, json: text.slice(separatorIndex + 1) } : null;
}

/** A failed cache operation costs one more request, so it is not reported. */
function ignoreStorageError(): void {}

/** @param isEssential Selects the records that eviction removes last. */
export function createRecordCache(
  storage: KeyValueStorage,
  isEssential: CacheKeyPredicate,
): RecordCache {
  const records = new Map<string, CachedRecord>();
  let size = 0;

  function removeFromMemory(storageKey: string): void {
    const record = records.get(storageKey);
    if (record) size -= storageKey.length + record.json.length;
    records.delete(storageKey);
  }

  function addRecord(storageKey: string, record: CachedRecord): void {
    removeFromMemory(storageKey);
    records.set(storageKey, record);
    size += storageKey.length + record.json.length;
  }

  async function deleteRecords(storageKeys: readonly string[]): Promise<void> {
    if (storageKeys.length === 0) return;
    storageKeys.forEach(removeFromMemory);
    await storage.multiRemove(storageKeys).catch(ignoreStorageError);
  }

  /** Frees a fifth of the cache at once, so that a run of writes does not sort on each one. */
  function evictRecords(): void {
    const candidates = [...records]
      .map(([storageKey, record]) => ({
        storageKey,
        ...record,
        priority: Number(isEssential(record.key)),
      }))
      .sort(
        (first, second) =>
          first.priority - second.priority || first.updatedAtMs - second.updatedAtMs,
      );
    const evictedKeys: string[] = [];
    for (const { storageKey } of candidates) {
      if (size <= MAX_CACHE_SIZE * 0.8) break;
      removeFromMemory(storageKey);
      evictedKeys.push(storageKey);
    }
    void deleteRecords(evictedKeys);
  }

  async function loadRecords(): Promise<void> {
    const storageKeys = (await storage.getAllKeys()).filter((key) =>
      key.startsWith(CACHE_KEY_PREFIX),
    );
    if (storageKeys.length === 0) return;
    const rows = await storage.multiGet(storageKeys).catch(() => []);
    for (const [storageKey, text] of rows) {
      const record = decodeRecord(storageKey, text ?? '');
      if (record) addRecord(storageKey, record);
    }
    await deleteRecords(storageKeys.filter((storageKey) => !records.has(storageKey)));
  }

  return {
    restore: () => loadRecords().catch(ignoreStorageError),
    read: (key, schema) => {
      const storageKey = getStorageKey(key);
      const record = records.get(storageKey);
      if (!record) return undefined;
      const value = parseJson(record.json, schema);
      if (value === undefined) void deleteRecords([storageKey]);
      return value;
    },
    getUpdatedAtMs: (key) => records.get(getStorageKey(key))?.updatedAtMs,
    write: (key, value, updatedAtMs) => {
      const storageKey = getStorageKey(key);
      const json = JSON.stringify(value);
      if (json.length > MAX_RECORD_SIZE) {
        void deleteRecords([storageKey]);
        return;
      }
      addRecord(storageKey, { key, updatedAtMs, json });
      storage.setItem(storageKey, `${updatedAtMs}\n${json}`).catch(ignoreStorageError);
      if (size > MAX_CACHE_SIZE) evictRecords();
    },
    remove: (predicate) =>
      deleteRecords(
        [...records].filter(([, { key }]) => predicate(key)).map(([storageKey]) => storageKey),
      ),
    getSize: () => size,
  };
}
