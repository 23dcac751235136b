import { z } from 'zod';

import { createMemoryStorage } from '@/dev/fakeServices/createMemoryStorage';

import { createRecordCache, MAX_CACHE_SIZE } from './recordCache';

const KEY = ['entry', { season: 2026, entryId: 1 }];

async function openCache(storage) {
  const cache = createRecordCache(storage, ([kind]) => kind === 'entry');
  await cache.restore();
  return cache;
}

function writeLargeRecords(cache) {
  for (let gameweek = 1; gameweek <= 38; gameweek += 1)
    cache.write(['live', { gameweek }], 'x'.repeat(200_000), gameweek + 1);
}

test('a record and its update time survive a restart', async () => {
  const storage = createMemoryStorage();
  (await openCache(storage)).write(KEY, 'value', 5);

  const cache = await openCache(storage);

  expect([cache.read(KEY, z.string()), cache.getUpdatedAtMs(KEY)]).toEqual(['value', 5]);
});

test('a record that does not match its schema reads as absent', async () => {
  const cache = await openCache(createMemoryStorage());
  cache.write(KEY, 'value', 5);

  expect(cache.read(KEY, z.number())).toBeUndefined();
});

test('a corrupt record is deleted at the start', async () => {
  const storage = createMemoryStorage({
    'armband.cache.["game",{}]': '{',
    'armband.cache.?': '5\n{}',
  });

  await openCache(storage);

  expect(storage.values.size).toBe(0);
});

test('the stored size stays within the limit', async () => {
  const storage = createMemoryStorage();

  writeLargeRecords(await openCache(storage));

  expect([...storage.values.values()].join('').length).toBeLessThanOrEqual(MAX_CACHE_SIZE);
});

test('eviction keeps an essential record although it is the oldest', async () => {
  const cache = await openCache(createMemoryStorage());
  cache.write(KEY, 'value', 1);

  writeLargeRecords(cache);

  expect(cache.read(KEY, z.string())).toBe('value');
});

test('a record too large for Android to read back is not stored', async () => {
  const storage = createMemoryStorage();

  (await openCache(storage)).write(KEY, 'x'.repeat(2_100_000), 1);

  expect(storage.values.size).toBe(0);
});
