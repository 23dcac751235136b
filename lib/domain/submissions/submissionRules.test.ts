import { createGame, FIRST_DEADLINE_MS, WEEK_MS } from '@/dev/testing/records';

import { isOpenForChanges } from './submissionRules';

const SECOND_DEADLINE_MS = FIRST_DEADLINE_MS + WEEK_MS;

test.each([
  ['6 s before the deadline', 2, -6000, true],
  ['within the time in transit', 2, -4000, false],
  ['after the deadline', 2, 1, false],
  ['for a later gameweek', 3, -6000, false],
  ['for the following gameweek before the game has updated', 3, 1, false],
])('isOpenForChanges %s', (_, gameweekId, offsetMs, isExpectedOpen) => {
  expect(isOpenForChanges(createGame(), gameweekId, SECOND_DEADLINE_MS + offsetMs)).toBe(
    isExpectedOpen,
  );
});
