import { createPlayer } from '@/dev/testing/records';

import { findBestValue, getStatValue } from './playerStats';

test('getStatValue divides points by the price in millions', () => {
  const player = createPlayer({ totalPoints: 100, priceTenths: 80 });

  expect(getStatValue('pointsPerMillion', player, undefined)).toBe(12.5);
});

test('getStatValue has no expected points while the projections load', () => {
  expect(getStatValue('totalExpectedPoints', createPlayer(), undefined)).toBeUndefined();
});

test('findBestValue selects the highest figure', () => {
  expect(findBestValue('form', [2, 7.5, 4])).toBe(7.5);
});

test('findBestValue selects the lowest price', () => {
  expect(findBestValue('price', [8, 4.5])).toBe(4.5);
});

test('findBestValue selects nothing when all figures are equal', () => {
  expect(findBestValue('goals', [0, 0])).toBeNull();
});
