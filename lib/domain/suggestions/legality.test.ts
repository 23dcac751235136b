import fc from 'fast-check';

import { runToCompletion } from '@/dev/testing/runToCompletion';
import { createSuggestionRequest, playersArbitrary } from '@/dev/testing/suggestionRecords';
import { findStepProblem } from '@/lib/domain/plans/planProblems';

import { suggestPlans } from './suggestPlans';

// Shrinking a failure would rerun the search for minutes.
const PARAMETERS = { seed: 8, numRuns: 100, endOnFailure: true };

const requestArbitrary = fc
  .record({
    players: playersArbitrary,
    retainedIds: fc.uniqueArray(fc.integer({ min: 1, max: 15 }), { maxLength: 5 }),
    excludedIds: fc.uniqueArray(fc.integer({ min: 16, max: 28 }), { maxLength: 4 }),
    chips: fc.constantFrom(
      [null, null],
      ['wildcard', null],
      ['freehit', null],
      [null, 'wildcard'],
      [null, 'freehit'],
      [null, 'bboost'],
      [null, '3xc'],
    ),
    state: fc.record({
      gameweek: fc.constantFrom(10, 18, 36, 38),
      bankTenths: fc.integer({ min: 0, max: 30 }),
      freeTransferCount: fc.option(fc.integer({ min: 0, max: 5 })),
      madeTransferCount: fc.constantFrom(0, 0, 1, 3, 19, 20),
    }),
  })
  .map(({ chips: [chip, activeChip], state, ...options }) =>
    createSuggestionRequest({ ...options, chip, state: { ...state, activeChip } }),
  );

test('no gameweek of a suggestion has a problem in the planner', () => {
  fc.assert(
    fc.property(requestArbitrary, (request) => {
      const steps = runToCompletion(suggestPlans(request)).flatMap((row) => row.evaluations);

      expect(steps.length).toBeGreaterThan(0);
      expect(steps.map(findStepProblem).filter(Boolean)).toEqual([]);
    }),
    PARAMETERS,
  );
});

test('no suggestion sells a kept player or buys an excluded one', () => {
  fc.assert(
    fc.property(requestArbitrary, (request) => {
      const { retainedIds, excludedIds } = request;
      const forbiddenMoves = runToCompletion(suggestPlans(request))
        .flatMap(({ steps }) => steps.flatMap(({ moves }) => moves))
        .filter(({ outId, inId }) => retainedIds.includes(outId) || excludedIds.includes(inId));

      expect(forbiddenMoves).toEqual([]);
    }),
    PARAMETERS,
  );
});

test('no suggestion has a points cost after the next deadline', () => {
  fc.assert(
    fc.property(requestArbitrary, (request) => {
      const laterSteps = runToCompletion(suggestPlans(request)).flatMap(({ evaluations }) =>
        evaluations.slice(1),
      );

      expect(laterSteps.filter(({ transferPointsCost }) => transferPointsCost > 0)).toEqual([]);
    }),
    PARAMETERS,
  );
});
