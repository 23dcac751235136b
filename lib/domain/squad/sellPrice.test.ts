import { calculateSellPrice, findGameweekPrice } from './sellPrice';

test.each([
  [60, 58, 58],
  [75, 78, 76],
  [75, 76, 75],
  [90, 100, 95],
])(
  'calculateSellPrice for a purchase at %i and a price of %i is %i',
  (purchase, price, expected) => {
    expect(calculateSellPrice(purchase, price)).toBe(expected);
  },
);

test('findGameweekPrice uses the previous match in a blank gameweek', () => {
  const matches = [
    { gameweek: 1, priceTenths: 50 },
    { gameweek: 2, priceTenths: 51 },
    { gameweek: 4, priceTenths: 53 },
  ];

  expect(findGameweekPrice(matches, 3)).toBe(51);
});
