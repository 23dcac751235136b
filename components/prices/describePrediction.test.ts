import { describePrediction } from './describePrediction';

const NOW_MS = Date.parse('2027-01-09T16:00Z');
const NEXT_MIDNIGHT_MS = Date.parse('2027-01-10T00:00Z');
const LAST_MIDNIGHT_MS = Date.parse('2027-01-09T00:00Z');

test.each([
  ['Expected to rise tonight', { expectedChange: { direction: 'up', timeMs: NEXT_MIDNIGHT_MS } }],
  ['Expected to fall overnight', { expectedChange: { direction: 'down', timeMs: null } }],
  [
    'Was expected to rise Sat 00:00',
    { expectedChange: { direction: 'up', timeMs: LAST_MIDNIGHT_MS } },
  ],
  ['Locked until Sun 00:00', { lockedUntilMs: NEXT_MIDNIGHT_MS }],
  ['Close to a rise', { progressPct: 92 }],
  ['Heading for a fall', { progressPct: -60 }],
  ['No change expected', { progressPct: 10 }],
] as const)('describePrediction gives "%s"', (expectedText, overrides) => {
  const prediction = {
    playerId: 1,
    direction: 'none',
    progressPct: 0,
    expectedChange: null,
    lockedUntilMs: null,
    ...overrides,
  } as const;

  expect(describePrediction(prediction, NOW_MS)).toBe(expectedText);
});
