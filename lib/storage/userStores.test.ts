import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { createMemoryStorage } from '@/dev/fakeServices/createMemoryStorage';
import { mutateJson } from '@/dev/testing/mutateJson';

import { createUserDataWriter } from './userDataWriter';
import { USER_DATA_KEY_PREFIX } from './userStore';
import { createUserStores } from './userStores';

const SAMPLE_DIRECTORY = path.join(__dirname, 'samples', 'v1');
const SAMPLES = Object.fromEntries(
  readdirSync(SAMPLE_DIRECTORY).map((fileName) => [
    path.basename(fileName, '.json'),
    JSON.parse(readFileSync(path.join(SAMPLE_DIRECTORY, fileName), 'utf8')),
  ]),
);

async function restoreStores(valuesByName) {
  const storage = createMemoryStorage(
    Object.fromEntries(
      Object.entries(valuesByName).map(([name, value]) => [
        USER_DATA_KEY_PREFIX + name,
        JSON.stringify(value),
      ]),
    ),
  );
  const stores = createUserStores(
    storage,
    createUserDataWriter(storage, async () => {}),
  );
  await Promise.all(Object.values(stores).map((store) => store.restore()));
  return stores;
}

test('every store has a sample of format version 1', async () => {
  expect(Object.keys(SAMPLES).sort()).toEqual(Object.keys(await restoreStores({})).sort());
});

test.each(Object.keys(SAMPLES))('the version 1 sample of %s opens whole', async (name) => {
  const stores = await restoreStores(SAMPLES);

  expect(stores[name].getState()).toEqual(SAMPLES[name].state);
});

test.each(Object.keys(SAMPLES))(
  'any mutation of %s leaves the other stores whole',
  async (name) => {
    await fc.assert(
      fc.asyncProperty(mutateJson(SAMPLES[name]), async (mutatedSample) => {
        const stores = await restoreStores({ ...SAMPLES, [name]: mutatedSample });

        for (const otherName of Object.keys(SAMPLES).filter((candidate) => candidate !== name)) {
          expect(stores[otherName].getState()).toEqual(SAMPLES[otherName].state);
        }
      }),
      { seed: 1 },
    );
  },
);

test.each([
  ['teams', 'teams'],
  ['plans', 'plans'],
])('any mutation of one record in %s keeps the other records', async (name, field) => {
  const { state, version } = SAMPLES[name];
  const [firstRecord, ...otherRecords] = state[field];

  await fc.assert(
    fc.asyncProperty(mutateJson(firstRecord), async (mutatedRecord) => {
      const stores = await restoreStores({
        [name]: { version, state: { ...state, [field]: [mutatedRecord, ...otherRecords] } },
      });

      expect(stores[name].getState()[field].slice(-otherRecords.length)).toEqual(otherRecords);
    }),
    { seed: 1 },
  );
});
