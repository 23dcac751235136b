import { createMarket, createSquadState } from '@/dev/testing/plans';
import { createFixture } from '@/dev/testing/records';
import { buildClubSchedule, type ClubSchedule } from '@/lib/domain/fixtures/clubSchedule';
import type { SquadState } from '@/lib/domain/squad/squadState';
import type { GameIndex } from '@/types/game';

import { listDeadlineWarnings } from './deadlineCheck';
import { applyLineupEdits } from './editedTeam';

function listWarnings(
  game: GameIndex,
  overrides: Partial<SquadState> = {},
  schedule?: ClubSchedule,
) {
  const state = createSquadState(game, overrides);
  const team = applyLineupEdits(game, state, { lineup: null, chipChoice: 'unchanged' });
  return listDeadlineWarnings(game, state, team, schedule);
}

test('a doubtful captain comes before another flagged starter', () => {
  const game = createMarket({ 2: { status: 'injured' }, 10: { status: 'doubtful' } });
  expect(listWarnings(game)).toMatchObject([
    { kind: 'flagged', player: { id: 10 }, isCaptain: true },
    { kind: 'flagged', player: { id: 2 }, isCaptain: false },
  ]);
});

test.each([
  [null, 0],
  ['bboost', 1],
] as const)('a flagged substitute with chip %s gives %i warnings', (activeChip, expectedCount) => {
  expect(listWarnings(createMarket({ 13: { status: 'injured' } }), { activeChip })).toHaveLength(
    expectedCount,
  );
});

test('a starter whose club has no fixture is listed', () => {
  const fixtures = [1, 3, 5, 7, 9].map((clubId) =>
    createFixture({ gameweek: 10, homeClubId: clubId, awayClubId: clubId + 1 }),
  );
  expect(listWarnings(createMarket(), {}, buildClubSchedule(fixtures))).toMatchObject([
    { kind: 'noFixture', player: { id: 11 } },
  ]);
});

test.each([
  [15, []],
  [16, [{ kind: 'chipExpiring', chip: '3xc', lastGameweek: 19 }]],
  [20, []],
])('an unused chip in gameweek %i gives %j', (gameweek, expectedWarnings) => {
  expect(listWarnings(createMarket(), { gameweek, availableChips: ['3xc'] })).toEqual(
    expectedWarnings,
  );
});

test.each([
  [0, [{ kind: 'freeTransfersAtCap' }]],
  [1, []],
])('5 free transfers with %i made gives %j', (madeTransferCount, expectedWarnings) => {
  expect(listWarnings(createMarket(), { freeTransferCount: 5, madeTransferCount })).toEqual(
    expectedWarnings,
  );
});
