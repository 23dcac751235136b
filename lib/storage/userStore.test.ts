import { z } from 'zod';

import { createMemoryStorage } from '@/dev/fakeServices/createMemoryStorage';

import { createUserDataWriter } from './userDataWriter';
import { createUserStore } from './userStore';

const KEY = 'armband.user.example';
const DEFINITION = {
  name: 'example',
  schema: z.object({ ids: z.array(z.number()), label: z.string() }),
  initialState: { ids: [], label: 'initial' },
  migrations: [],
};

async function openStore(storedText, { definition = DEFINITION, freeSpace = async () => {} } = {}) {
  const storage = createMemoryStorage({ [KEY]: storedText });
  const writer = createUserDataWriter(storage, () => freeSpace(storage));
  const store = createUserStore(definition, storage, writer);
  await store.restore();
  await writer.flush();
  return { store, storage, writer };
}

function encodeState(state, version = 1) {
  return JSON.stringify({ state, version });
}

test('an invalid element loses only itself', async () => {
  const { store } = await openStore(encodeState({ ids: [1, 'two', 3], label: 'stored' }));

  expect(store.getState()).toEqual({ ids: [1, 3], label: 'stored' });
});

test('an invalid field returns to its initial value', async () => {
  const { store } = await openStore(encodeState({ ids: [1], label: 7 }));

  expect(store.getState()).toEqual({ ids: [1], label: 'initial' });
});

test.each([
  ['invalid JSON', '{"state":'],
  ['an invalid element', encodeState({ ids: ['one'] })],
  ['a later format version', encodeState({ ids: [1] }, 2)],
])('text with %s is copied to a backup key', async (_, storedText) => {
  const { storage } = await openStore(storedText);

  expect(storage.values.get(`${KEY}.backup`)).toBe(storedText);
});

test('restoring valid data writes nothing', async () => {
  const storedText = encodeState({ ids: [1] });

  const { storage } = await openStore(storedText);

  expect([...storage.values]).toEqual([[KEY, storedText]]);
});

test('migrations run from the stored version on', async () => {
  const migrations = [() => ({ label: 'from version 1' }), ({ name }) => ({ label: name })];

  const { store } = await openStore(encodeState({ name: 'stored' }, 2), {
    definition: { ...DEFINITION, migrations },
  });

  expect(store.getState().label).toBe('stored');
});

test('a refused write is tried again after space is freed', async () => {
  const { store, storage, writer } = await openStore(encodeState({}), {
    freeSpace: async (fullStorage) => (fullStorage.isWriteFailing = false),
  });
  storage.isWriteFailing = true;

  store.setState({ label: 'changed' });
  await writer.flush();

  expect(storage.values.get(KEY)).toContain('changed');
});
