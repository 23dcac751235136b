import fc from 'fast-check';

import { runToCompletion } from '@/dev/testing/runToCompletion';
import {
  createSuggestionRequest,
  playersArbitrary,
  searchExhaustively,
} from '@/dev/testing/suggestionRecords';

import { findBestDoubleMoves, findBestSingleMoves } from './bestMoves';
import { createPlanSearch } from './planSearch';
import { suggestPlans } from './suggestPlans';

// Shrinking a failure would rerun the exhaustive search for minutes.
const PARAMETERS = { seed: 8, endOnFailure: true };

function createRequestArbitrary(stateOverrides) {
  return fc
    .record({
      players: playersArbitrary,
      bankTenths: fc.integer({ min: 0, max: 30 }),
      activeChip: fc.constantFrom(null, null, 'bboost', '3xc'),
    })
    .map(({ players, ...state }) =>
      createSuggestionRequest({ players, state: { ...state, ...stateOverrides } }),
    );
}

function createMoveSearch(request) {
  const { squad, pool, retainedIds } = createPlanSearch(request);
  const gameweeks = request.projections.gameweekIds.map((_, index) => ({
    index,
    chip: index === 0 ? request.state.activeChip : null,
  }));
  return { squad, pool, retainedIds, gameweeks, minPoints: -Infinity, maxResultCount: 3 };
}

function searchUpToTwoMoves(request) {
  return Math.max(...[0, 1, 2].map((moveCount) => searchExhaustively(request, moveCount)));
}

test('the best single move over 5 gameweeks equals an exhaustive search', () => {
  fc.assert(
    fc.property(createRequestArbitrary({ freeTransferCount: 1 }), (request) => {
      const [best] = findBestSingleMoves(createMoveSearch(request));

      expect(best?.points ?? -Infinity).toBeCloseTo(searchExhaustively(request, 1), 5);
    }),
    { ...PARAMETERS, numRuns: 100 },
  );
});

test('the best two moves over 5 gameweeks equal an exhaustive search', () => {
  fc.assert(
    fc.property(createRequestArbitrary({ freeTransferCount: 2 }), (request) => {
      const [best] = runToCompletion(findBestDoubleMoves(createMoveSearch(request)));

      expect(best?.points ?? -Infinity).toBeCloseTo(searchExhaustively(request, 2), 5);
    }),
    { ...PARAMETERS, numRuns: 30 },
  );
});

test.each([0, 1])(
  'the best suggestion for the last gameweek equals an exhaustive search with freeTransferCount=%d',
  (freeTransferCount) => {
    fc.assert(
      fc.property(createRequestArbitrary({ gameweek: 38, freeTransferCount }), (request) => {
        const [best] = runToCompletion(suggestPlans(request));

        expect(best.expectedPoints).toBeCloseTo(searchUpToTwoMoves(request), 5);
      }),
      { ...PARAMETERS, numRuns: 25 },
    );
  },
);

test('the best suggestion over 5 gameweeks scores at least as much as any one or two moves', () => {
  fc.assert(
    fc.property(createRequestArbitrary({ freeTransferCount: 1 }), (request) => {
      const [best] = runToCompletion(suggestPlans(request));

      expect(best.expectedPoints).toBeGreaterThan(searchUpToTwoMoves(request) - 1e-5);
    }),
    { ...PARAMETERS, numRuns: 10 },
  );
});
