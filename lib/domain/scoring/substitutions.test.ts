import fc from 'fast-check';

import { isValidFormation } from '@/dev/testing/formationRules';
import { createSquadPlayers } from '@/dev/testing/records';

import { predictSubstitutions } from './substitutions';

/** Ids equal slots. The default is a 4-4-2 with a GK, MID, FWD, DEF bench. */
function createSquad({ positions, absentIds = [], waitingIds = [] }) {
  return createSquadPlayers(positions).map(({ id, position }) => {
    const status = absentIds.includes(id)
      ? 'didNotPlay'
      : waitingIds.includes(id)
        ? 'notStarted'
        : 'finished';
    return { playerId: id, position, status, hasPlayed: status === 'finished' };
  });
}

function listSubstituteIds(options) {
  return predictSubstitutions(createSquad(options)).map(({ inId }) => inId);
}

test('predictSubstitutions checks the formation after each substitution', () => {
  expect(listSubstituteIds({ absentIds: [2, 3] })).toEqual([13, 15]);
});

test('predictSubstitutions replaces a goalkeeper with the reserve goalkeeper', () => {
  expect(listSubstituteIds({ absentIds: [1] })).toEqual([12]);
});

test('predictSubstitutions never replaces a goalkeeper with an outfield player', () => {
  expect(listSubstituteIds({ absentIds: [1, 12] })).toEqual([]);
});

test('predictSubstitutions skips a substitute who did not play', () => {
  expect(listSubstituteIds({ absentIds: [6, 13] })).toEqual([14]);
});

test('predictSubstitutions keeps a starter who has still to play', () => {
  expect(listSubstituteIds({ waitingIds: [6] })).toEqual([]);
});

test('predictSubstitutions marks a substitute who has still to play as pending', () => {
  expect(predictSubstitutions(createSquad({ absentIds: [6], waitingIds: [13] }))).toEqual([
    { outId: 6, inId: 13, state: 'pending' },
  ]);
});

test('predictSubstitutions always leaves a valid formation', () => {
  const outfieldPositions = 'DEF DEF DEF DEF DEF MID MID MID MID MID FWD FWD FWD'.split(' ');
  const lineups = fc
    .shuffledSubarray(outfieldPositions, { minLength: 13 })
    .map((outfield) => ['GK', ...outfield.slice(0, 10), 'GK', ...outfield.slice(10)])
    .filter((positions) => isValidFormation(positions.slice(0, 11)));
  const slots = fc.uniqueArray(fc.integer({ min: 1, max: 15 }));

  fc.assert(
    fc.property(lineups, slots, slots, (positions, absentIds, waitingIds) => {
      const squad = createSquad({ positions: positions.join(' '), absentIds, waitingIds });
      const starterPositions = positions.slice(0, 11);
      for (const { outId, inId } of predictSubstitutions(squad))
        starterPositions[outId - 1] = positions[inId - 1];
      expect(isValidFormation(starterPositions)).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});
