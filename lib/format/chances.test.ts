import { formatChance } from './chances';

test.each([
  [0.426, false, '43%'],
  [0, false, '<1%'],
  [0.998, false, '>99%'],
  [0, true, '0%'],
  [1, true, '100%'],
])('formatChance(%s, isSettled=%s) is %s', (probability, isSettled, expectedText) => {
  expect(formatChance(probability, isSettled)).toBe(expectedText);
});
