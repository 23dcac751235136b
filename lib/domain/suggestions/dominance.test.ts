import { createPool, type Candidate } from './candidates';
import { omitDominatedCandidates } from './dominance';

const GAMEWEEKS = [
  { index: 0, chip: null },
  { index: 1, chip: null },
];

function createForward(id: number, priceTenths: number, points: [number, number]): Candidate {
  const totalPoints = points[0] + points[1];
  return { id, clubId: id, position: 'FWD', priceTenths, points, totalPoints };
}

const ALTERNATIVES = [createForward(1, 50, [5, 5]), createForward(2, 50, [4, 4])];

function listKeptIds(candidates: Candidate[], clubCounts: number[] = []) {
  const pool = omitDominatedCandidates(createPool(candidates), GAMEWEEKS, clubCounts);
  return pool.FWD.map(({ id }) => id);
}

test('a player with two cheaper and better alternatives is omitted', () => {
  expect(listKeptIds([...ALTERNATIVES, createForward(3, 60, [3, 3])])).toEqual([1, 2]);
});

test('a player who is better in one gameweek is kept', () => {
  expect(listKeptIds([...ALTERNATIVES, createForward(3, 60, [0, 6])])).toContain(3);
});

test('an alternative at a club with capacity for one purchase does not count', () => {
  const clubCounts = [0, 2];

  expect(listKeptIds([...ALTERNATIVES, createForward(3, 60, [3, 3])], clubCounts)).toContain(3);
});
