import { createGame } from '@/dev/testing/records';

import { findChipRestriction } from './chips';

const game = createGame();

function findRestriction(chip, gameweek, playedChips = [], firstGameweek = 1) {
  return findChipRestriction(game, { firstGameweek, playedChips }, chip, gameweek);
}

describe('findChipRestriction', () => {
  test('refuses a chip outside its windows', () => {
    expect(findRestriction('wildcard', 1)).toBe('outsideWindow');
  });

  test('refuses a chip that was played in the same window', () => {
    expect(findRestriction('wildcard', 19, [{ chip: 'wildcard', gameweek: 4 }])).toBe('used');
  });

  test('allows the chip again in the second window', () => {
    expect(findRestriction('wildcard', 20, [{ chip: 'wildcard', gameweek: 19 }])).toBeNull();
  });

  test('refuses a free hit straight after another', () => {
    expect(findRestriction('freehit', 20, [{ chip: 'freehit', gameweek: 19 }])).toBe(
      'consecutiveFreeHit',
    );
  });

  test("refuses a transfer chip in a late joiner's first gameweek", () => {
    expect(findRestriction('freehit', 7, [], 7)).toBe('firstGameweek');
  });

  test("allows a bench boost in an entry's first gameweek", () => {
    expect(findRestriction('bboost', 7, [], 7)).toBeNull();
  });
});
