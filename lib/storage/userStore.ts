import { z } from 'zod';
import { persist, type StorageValue } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/services/services';

import { parseJson } from './parseJson';
import { recoverState } from './recoverState';
import type { UserDataWriter } from './userDataWriter';

export const USER_DATA_KEY_PREFIX = 'armband.user.';

type StoredState = Record<string, unknown>;

export interface UserStoreDefinition<Schema extends z.ZodObject> {
  name: string;
  /** Keep independent records in array fields: an invalid element then loses only itself. */
  schema: Schema;
  initialState: z.infer<Schema>;
  /** `migrations[0]` converts format version 1 to 2. The current version is the length plus 1. */
  migrations: readonly ((state: StoredState) => StoredState)[];
  /** Returns the fields that change when the followed team `teamId` is deleted. */
  removeTeam?: (state: z.infer<Schema>, teamId: string) => Partial<z.infer<Schema>>;
}

export interface UserStore<State> extends StoreApi<State> {
  /** Loads the stored state. Rejects when storage cannot be read, so that nothing overwrites it. */
  restore: () => Promise<void>;
  removeTeam: (teamId: string) => void;
}

const envelopeSchema = z.object({
  version: z.int().positive(),
  state: z.record(z.string(), z.unknown()),
});

export function createUserStore<Schema extends z.ZodObject>(
  { name, schema, initialState, migrations, removeTeam }: UserStoreDefinition<Schema>,
  storage: KeyValueStorage,
  writer: UserDataWriter,
): UserStore<z.infer<Schema>> {
  type State = z.infer<Schema>;
  const key = USER_DATA_KEY_PREFIX + name;
  const version = migrations.length + 1;
  let storedValue: StorageValue<State> | null = null;

  function decodeValue(text: string): StorageValue<State> {
    const envelope = parseJson(text, envelopeSchema);
    const migratedState = envelope
      ? migrations
          .slice(envelope.version - 1)
          .reduce((state, migrate) => migrate(state), envelope.state)
      : {};
    const { state, hasInvalidRecords } = recoverState(schema, initialState, migratedState);
    // The next write replaces the text, so what this version cannot read is copied first.
    if (!envelope || envelope.version > version || hasInvalidRecords)
      writer.write(`${key}.backup`, text);
    return { state, version };
  }

  const store = createStore<State>()(
    persist(() => initialState, {
      name: key,
      version,
      skipHydration: true,
      storage: {
        getItem: () => storedValue,
        setItem: (_, value) => writer.write(key, JSON.stringify(value)),
        removeItem: () => storage.multiRemove([key]),
      },
    }),
  );

  return {
    ...store,
    restore: async () => {
      // Read here because rehydrate() swallows a storage error.
      const text = await storage.getItem(key);
      storedValue = text === null ? null : decodeValue(text);
      await store.persist.rehydrate();
    },
    removeTeam: (teamId) => {
      if (removeTeam) store.setState((state) => removeTeam(state, teamId));
    },
  };
}
