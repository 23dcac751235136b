import { HOUR_MS } from '@/constants/time';
import { createStanding } from '@/dev/testing/leagueRecords';
import { createFixture, createGame, FIRST_DEADLINE_MS, WEEK_MS } from '@/dev/testing/records';
import type { StandingsPage } from '@/types/league';

import { isPageOfGameweek, mergePages } from './standingsPages';

describe('mergePages', () => {
  const olderPage = { generatedAtMs: 1, rows: [createStanding(1), createStanding(2)] };
  const newerPage = { generatedAtMs: 2, rows: [createStanding(2, { sortOrder: 3 })] };

  test('keeps the newer row of an entry on two pages', () => {
    const { rows } = mergePages([newerPage, olderPage]);

    expect(rows.map(({ entryId, sortOrder }) => [entryId, sortOrder])).toEqual([
      [1, 1],
      [2, 3],
    ]);
  });

  test('reports an entry on two pages', () => {
    expect(mergePages([olderPage, newerPage]).duplicateEntryIds).toEqual([2]);
  });
});

describe('isPageOfGameweek', () => {
  const deadlineMs = FIRST_DEADLINE_MS + WEEK_MS;
  const fixtures = [createFixture({ gameweek: 2, kickoffMs: deadlineMs + 2 * HOUR_MS })];

  test.each([
    ['before the deadline', -HOUR_MS, 60, false],
    ['before kick-off with the previous points', HOUR_MS, 60, false],
    ['before kick-off with no points', HOUR_MS, 0, true],
    ['after kick-off', 3 * HOUR_MS, 60, true],
    ['after the next deadline', WEEK_MS + HOUR_MS, 0, false],
  ])('for a page calculated %s', (_, offsetMs, gameweekPoints, expected) => {
    const page = {
      calculatedAtMs: deadlineMs + offsetMs,
      rows: [createStanding(1, { gameweekPoints })],
    } as StandingsPage;

    expect(isPageOfGameweek(page, createGame({}, 2), 2, fixtures)).toBe(expected);
  });
});
