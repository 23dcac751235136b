import { createLeague, createStanding } from '@/dev/testing/leagueRecords';

import { isLargeLeague, listEstimatePages, selectEstimateRows } from './loadingPolicy';

test.each([
  { memberCount: 512, isPrivate: true, expected: false },
  { memberCount: 2_000_000, isPrivate: true, expected: true },
  { memberCount: null, isPrivate: true, expected: false },
  { memberCount: null, isPrivate: false, expected: true },
])(
  'isLargeLeague is $expected for memberCount=$memberCount, isPrivate=$isPrivate',
  ({ expected, ...league }) => {
    expect(isLargeLeague(createLeague(league))).toBe(expected);
  },
);

test.each([
  { rank: 45, memberCount: 50, expectedPages: [1] },
  { rank: 51, memberCount: 512, expectedPages: [1, 2] },
  { rank: 75, memberCount: 512, expectedPages: [2] },
  { rank: null, memberCount: null, expectedPages: [] },
])(
  'listEstimatePages is $expectedPages for rank=$rank of $memberCount',
  ({ expectedPages, ...league }) => {
    expect(listEstimatePages(createLeague(league))).toEqual(expectedPages);
  },
);

describe('selectEstimateRows', () => {
  const rows = Array.from({ length: 50 }, (_, index) => createStanding(index + 1));

  test('selects every row of a one-page league', () => {
    expect(selectEstimateRows(rows, 25, true)).toHaveLength(50);
  });

  test('selects 10 rows on each side in a longer league', () => {
    expect(selectEstimateRows(rows, 25, false)).toEqual(rows.slice(14, 35));
  });

  test('selects nothing when the page lacks the entry', () => {
    expect(selectEstimateRows(rows, 51, false)).toEqual([]);
  });
});
