import { formatPointsLine } from './pointsLines';

test.each([
  ['goals', 1, '1 goal'],
  ['goalsConceded', 2, '2 goals conceded'],
  ['penaltiesSaved', 2, '2 penalties saved'],
  ['cleanSheet', 1, 'Clean sheet'],
] as const)('formatPointsLine formats %s with value %d as "%s"', (kind, value, expectedText) => {
  expect(formatPointsLine(kind, value)).toBe(expectedText);
});
