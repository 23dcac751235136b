import { createPlayer } from '@/dev/testing/records';

import { calculateAvailability, parseReturnDate } from './availability';

const DECEMBER_20_MS = Date.UTC(2026, 11, 20);

test.each([
  ['Knee injury - Expected back 26 Dec', Date.UTC(2026, 11, 26)],
  ['Suspended until 3 Jan', Date.UTC(2027, 0, 3)],
  ['Calf injury - Expected back 12 Dec', Date.UTC(2026, 11, 12)],
  ['Knee injury - Unknown return date', null],
])('parseReturnDate reads "%s" on 20 December', (news, expectedMs) => {
  expect(parseReturnDate(news, DECEMBER_20_MS)).toBe(expectedMs);
});

test("the next gameweek's availability is the game's stated chance", () => {
  const player = createPlayer({ status: 'doubtful', chanceNextPct: 75 });

  expect(calculateAvailability(player, 0, DECEMBER_20_MS, null)).toBe(0.75);
});

test('a doubt clears faster than an injury without a return date', () => {
  const [doubtful, injured] = ['doubtful', 'injured'].map((status) =>
    calculateAvailability(createPlayer({ status, chanceNextPct: 25 }), 2, DECEMBER_20_MS, null),
  );

  expect(doubtful).toBeGreaterThan(injured);
});

test('a player is unavailable before the return date', () => {
  const player = createPlayer({ status: 'injured', chanceNextPct: 0 });

  expect(calculateAvailability(player, 3, DECEMBER_20_MS, DECEMBER_20_MS + 1)).toBe(0);
});

test('a suspended player is fully available from the return date', () => {
  const player = createPlayer({ status: 'suspended', chanceNextPct: 0 });

  expect(calculateAvailability(player, 1, DECEMBER_20_MS, DECEMBER_20_MS)).toBe(1);
});

test('a player who has left the league never returns', () => {
  const player = createPlayer({ status: 'unavailable', chanceNextPct: 0 });

  expect(calculateAvailability(player, 4, DECEMBER_20_MS, null)).toBe(0);
});
