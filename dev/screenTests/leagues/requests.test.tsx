import { screen, waitFor } from '@testing-library/react-native';

import { TableRow } from '@/components/leagues/table/TableRow';
import { MINUTE_MS } from '@/constants/time';
import { SAMPLE_LEAGUE_IDS } from '@/dev/sampleSeason/sampleIds';
import { mockViewLayout } from '@/dev/testing/mockViewLayout';
import { pressByLabel } from '@/dev/testing/press';
import { overridePlayerStats } from '@/dev/testing/responseOverrides';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';

import { getRowLabel, PICKS_PATH, renderLeague, waitForPicks } from './leagueScreens';

const getServer = setUpFakeServer();
beforeAll(mockViewLayout);

function listRequestPaths(pattern = /./) {
  return getServer()
    .findRequests(pattern)
    .map(({ path }) => path);
}

async function renderPages(leagueId: number, pageCount: number) {
  const app = await renderLeague(getServer(), leagueId);
  for (let page = 2; page <= pageCount; page += 1) {
    await pressByLabel('Show more teams');
    await waitForPicks(app);
  }
  return app;
}

describe.each([
  { teamCount: 9, leagueId: SAMPLE_LEAGUE_IDS.office, pageCount: 1 },
  { teamCount: 50, leagueId: SAMPLE_LEAGUE_IDS.twoPages, pageCount: 1 },
  { teamCount: 500, leagueId: SAMPLE_LEAGUE_IDS.large, pageCount: 11 },
])('with $teamCount loaded teams', ({ teamCount, leagueId, pageCount }) => {
  test('picks load once per team, and a poll then makes 3 requests', async () => {
    const app = await renderPages(leagueId, pageCount);
    const picksPaths = listRequestPaths(PICKS_PATH);
    getServer().clearRequests();

    await app.advanceTime(MINUTE_MS);

    expect([picksPaths.length, new Set(picksPaths).size]).toEqual([teamCount, teamCount]);
    expect(listRequestPaths().sort()).toEqual([
      'entry/1001/',
      'event/21/live/',
      'fixtures/?event=21',
    ]);
  }, 180_000);
});

test('picks load at most 4 at a time', async () => {
  getServer().setFault({ kind: 'slow', delayMs: 100, path: PICKS_PATH });

  await renderLeague(getServer());

  expect(getServer().getMaxConcurrentRequestCount(PICKS_PATH)).toBe(4);
});

test('a poll re-renders only the rows of the teams that own the changed player', async () => {
  const renderRow = jest.spyOn(TableRow, 'type');
  const app = await renderLeague(getServer());
  renderRow.mockClear();

  overridePlayerStats(getServer(), 276, { minutes: 68, points: 3 });
  await app.advanceTime(MINUTE_MS);

  expect(renderRow.mock.calls.map(([{ teamName }]) => teamName)).toEqual([
    'Northbank XI',
    'Clean Slate FC',
  ]);
  renderRow.mockRestore();
});

test('a league with millions of members loads the picks of no rival', async () => {
  await renderLeague(getServer(), SAMPLE_LEAGUE_IDS.overall);

  expect(listRequestPaths(PICKS_PATH)).toEqual(['entry/1001/event/21/picks/']);
});

test('"Show live" loads the picks of the listed rows of a large league', async () => {
  const app = await renderLeague(getServer(), SAMPLE_LEAGUE_IDS.overall);

  await pressByLabel('Show live');
  await waitForPicks(app);

  expect(listRequestPaths(PICKS_PATH)).toHaveLength(51);
});

test('confirmation replaces the estimates with the official totals', async () => {
  getServer().setMoment('ended');
  const app = await renderLeague(getServer());

  getServer().setMoment('confirmed');
  await app.advanceTime(3 * MINUTE_MS);

  await waitFor(() => expect(screen.getByLabelText('Gameweek 79')).toBeOnTheScreen());
  expect(getRowLabel('Northbank XI')).toContain('total 1,177');
});
