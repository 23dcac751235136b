import { createPlayer } from '@/dev/testing/records';

import { filterPlayers, getPriceRange } from './playerFilter';

const PLAYERS = [
  createPlayer({ id: 1, position: 'DEF', clubId: 1, priceTenths: 45 }),
  createPlayer({ id: 2, position: 'MID', clubId: 1, priceTenths: 80 }),
  createPlayer({ id: 3, position: 'MID', clubId: 2, priceTenths: 81 }),
];

test.each([
  ['no criterion', {}, [1, 2, 3]],
  ['a position', { position: 'MID' }, [2, 3]],
  ['a club', { clubId: 1 }, [1, 2]],
  ['an inclusive maximum price', { maxPriceTenths: 80 }, [1, 2]],
  ['several criteria at once', { position: 'MID', clubId: 1 }, [2]],
] as const)('filterPlayers applies %s', (_, criteria, expectedIds) => {
  const filter = { position: null, clubId: null, maxPriceTenths: null, ...criteria };

  expect(filterPlayers(PLAYERS, filter).map(({ id }) => id)).toEqual(expectedIds);
});

test('getPriceRange spans the cheapest and the most expensive player', () => {
  expect(getPriceRange(PLAYERS)).toEqual({ minTenths: 45, maxTenths: 81 });
});
