import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/services';

export interface UserDataWriter {
  write: (key: string, value: string) => void;
  /** Writes every unsaved value. Resolves to false when storage refuses one of them. */
  flush: () => Promise<boolean>;
  status: StoreApi<{ hasWriteFailed: boolean }>;
}

/**
 * Writes user data in order and keeps a refused value until a later write succeeds.
 *
 * @param freeSpace Deletes disposable data. Called before a refused write is tried again.
 */
export function createUserDataWriter(
  storage: KeyValueStorage,
  freeSpace: () => Promise<void>,
): UserDataWriter {
  const unsavedValues = new Map<string, string>();
  const status = createStore(() => ({ hasWriteFailed: false }));
  let lastFlush = Promise.resolve(true);

  async function writeUnsavedValues(): Promise<void> {
    for (const [key, value] of [...unsavedValues]) {
      await storage.setItem(key, value);
      if (unsavedValues.get(key) === value) unsavedValues.delete(key);
    }
  }

  function flushValues(): Promise<boolean> {
    lastFlush = lastFlush
      .then(writeUnsavedValues)
      .catch(() => freeSpace().then(writeUnsavedValues))
      .then(
        () => true,
        () => false,
      )
      .then((isSaved) => {
        status.setState({ hasWriteFailed: !isSaved });
        return isSaved;
      });
    return lastFlush;
  }

  return {
    write: (key, value) => {
      unsavedValues.set(key, value);
      void flushValues();
    },
    flush: flushValues,
    status,
  };
}
