import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import { createGame, createLiveStat } from '@/dev/testing/records';

import { isOlderGame, isOlderLive } from './responseOrder';

function createLive(generatedAtMs, minutes) {
  return { gameweek: 1, generatedAtMs, stats: [createLiveStat({ minutes })] };
}

test.each([
  ['an earlier Date', -MINUTE_MS, 90, true],
  ['a later Date and far fewer minutes', MINUTE_MS, 60, true],
  ['a correction of one minute', MINUTE_MS, 89, false],
  ['fewer minutes after longer than a cache keeps a copy', 2 * HOUR_MS, 0, false],
])('isOlderLive for %s', (_, elapsedMs, minutes, expected) => {
  expect(isOlderLive(createLive(elapsedMs, minutes), createLive(0, 90))).toBe(expected);
});

test('isOlderGame detects a copy from before the deadline', () => {
  expect(
    isOlderGame(createGame({ generatedAtMs: 1 }, 4), createGame({ generatedAtMs: 0 }, 5)),
  ).toBe(true);
});

test('isOlderGame accepts the preseason of a new season', () => {
  expect(
    isOlderGame(
      createGame({ generatedAtMs: 1, season: 2027 }, 0),
      createGame({ generatedAtMs: 0 }, 38),
    ),
  ).toBe(false);
});
