import { screen, within } from '@testing-library/react-native';

import { TableFooter } from '@/components/leagues/table/TableFooter';
import { ListRow } from '@/components/ui/ListRow';
import { getSampleJson } from '@/dev/sampleSeason/getSampleResponse';
import { SAMPLE_LEAGUE_IDS } from '@/dev/sampleSeason/sampleIds';
import { mockViewLayout } from '@/dev/testing/mockViewLayout';
import { pressByLabel } from '@/dev/testing/press';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';

import { getRowLabel, renderLeague, waitForPicks } from './leagueScreens';

const getServer = setUpFakeServer();
beforeAll(mockViewLayout);

describe('a preseason league of 57', () => {
  function renderPreseasonLeague() {
    getServer().setMoment('preseason');
    return renderLeague(getServer(), SAMPLE_LEAGUE_IDS.twoPages);
  }

  function listMemberRows() {
    return within(screen.UNSAFE_getByType(TableFooter)).UNSAFE_getAllByType(ListRow);
  }

  test('lists its first 50 members', async () => {
    await renderPreseasonLeague();

    expect(listMemberRows()).toHaveLength(50);
  });

  test('lists every member after "Show more teams"', async () => {
    const app = await renderPreseasonLeague();

    await pressByLabel('Show more teams');
    await app.waitUntilIdle();

    expect(listMemberRows()).toHaveLength(57);
    expect(screen.queryByLabelText('Show more teams')).toBeNull();
  });
});

describe('a head-to-head league of two pages', () => {
  const MATCHES_PATH = `leagues-h2h-matches/league/${SAMPLE_LEAGUE_IDS.headToHead}/`;
  const TABLE_PATH = `leagues-h2h/${SAMPLE_LEAGUE_IDS.headToHead}/standings/`;

  interface Page {
    page: number;
    results: Record<string, unknown>[];
  }

  /** Page 2 holds the rows that name entry 1001, and page 1 all others. */
  function selectPage({ results }: Page, page: number) {
    const isOwn = (row: Record<string, unknown>) =>
      [row.entry, row.entry_1_entry, row.entry_2_entry].includes(1001);
    return {
      page,
      has_next: page === 1,
      results: results.filter((row) => isOwn(row) === (page === 2)),
    };
  }

  function renderHeadToHead() {
    const matches = JSON.parse(getSampleJson(`${MATCHES_PATH}?event=21`)!);
    const { standings } = JSON.parse(getSampleJson(TABLE_PATH)!);
    getServer().overrideResponse(MATCHES_PATH, ({ page }: Page) => selectPage(matches, page));
    getServer().overrideResponse(TABLE_PATH, (body: { standings: Page }) => ({
      ...body,
      standings: selectPage(standings, body.standings.page),
    }));
    return renderLeague(getServer(), SAMPLE_LEAGUE_IDS.headToHead);
  }

  test("finds the user's match on the second page of matches", async () => {
    await renderHeadToHead();

    expect(await screen.findByLabelText(/^Northbank XI, 70 points/)).toBeOnTheScreen();
  });

  test("shows the user's official rank before its page is loaded", async () => {
    await renderHeadToHead();

    expect(screen.getByLabelText(/^Northbank XI, official rank /)).toBeOnTheScreen();
  });

  test('counts the match in play in a row of the second page', async () => {
    const app = await renderHeadToHead();

    await pressByLabel('Show more teams');
    await waitForPicks(app);

    expect(getRowLabel('Northbank XI')).toMatch(/league points, Winning/);
  });
});
