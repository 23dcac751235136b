import { createMarket, createSquadState } from '@/dev/testing/plans';

import { applyLineupEdits, resolveLineupChip } from './editedTeam';

const game = createMarket();

test.each([
  ['unchanged', 'bboost', 'bboost'],
  ['unchanged', 'wildcard', null],
  ['none', '3xc', null],
  ['3xc', 'bboost', '3xc'],
] as const)('resolveLineupChip(%s) with %s active is %s', (choice, activeChip, expectedChip) => {
  expect(resolveLineupChip(choice, activeChip)).toBe(expectedChip);
});

describe('applyLineupEdits', () => {
  test('reports no changes without edits', () => {
    const state = createSquadState(game, { activeChip: 'bboost', availableChips: [] });
    expect(applyLineupEdits(game, state, { lineup: null, chipChoice: 'unchanged' })).toMatchObject({
      chip: 'bboost',
      hasChanges: false,
    });
  });

  test('replaces an active bench boost with a triple captain', () => {
    const state = createSquadState(game, { activeChip: 'bboost', availableChips: [] });
    expect(applyLineupEdits(game, state, { lineup: null, chipChoice: '3xc' })).toMatchObject({
      chip: '3xc',
      hasChanges: true,
    });
  });

  test('drops a chosen chip once a wildcard is active', () => {
    const state = createSquadState(game, { activeChip: 'wildcard', availableChips: [] });
    expect(applyLineupEdits(game, state, { lineup: null, chipChoice: 'bboost' })).toMatchObject({
      chip: 'wildcard',
      chipChoice: 'unchanged',
      isAdjusted: true,
    });
  });

  test('drops a chosen chip that has been played', () => {
    const state = createSquadState(game, {
      availableChips: [],
      playedChips: [{ chip: '3xc', gameweek: 4 }],
    });
    expect(applyLineupEdits(game, state, { lineup: null, chipChoice: '3xc' })).toMatchObject({
      chip: null,
      isAdjusted: true,
    });
  });
});
