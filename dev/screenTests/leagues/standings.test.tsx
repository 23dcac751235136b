import { FlashList } from '@shopify/flash-list';
import { screen, waitFor } from '@testing-library/react-native';

import { MINUTE_MS } from '@/constants/time';
import { SAMPLE_LEAGUE_IDS } from '@/dev/sampleSeason/sampleIds';
import { pressByLabel } from '@/dev/testing/press';
import { renderApp } from '@/dev/testing/renderApp';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';

import {
  getRowLabel,
  PICKS_PATH,
  renderLeague,
  STANDINGS_PATH,
  waitForPicks,
  type StandingsBody,
} from './leagueScreens';

const getServer = setUpFakeServer();

describe('rows', () => {
  test('a live total includes the predicted substitution', async () => {
    await renderLeague(getServer());

    expect(getRowLabel('Northbank XI')).toContain(
      'total 1,168, gameweek 70, Captain Afolabi, 1 to play',
    );
  });

  test.each([
    ['Minus Four Again', 'transfer cost 4'],
    ['Bench Warmers', 'Bench Boost'],
  ])('the row of %s shows "%s"', async (teamName, expectedText) => {
    await renderLeague(getServer());

    expect(getRowLabel(teamName)).toContain(expectedText);
  });

  test('the official table shows before any picks arrive', async () => {
    getServer().setFault({ kind: 'hang', path: PICKS_PATH });

    await renderApp(getServer(), { path: '/leagues/9001' });

    expect(
      await screen.findByLabelText(/^Northbank XI, 3rd, total 1,161, .*Not live yet/),
    ).toBeOnTheScreen();
  });

  test.each([
    ['serverError', 'Not live · Couldn’t load'],
    ['notFound', 'Not live · No lineup'],
  ] as const)(
    'a %s for the picks of one rival affects that row only',
    async (kind, expectedText) => {
      getServer().setFault({ kind, path: 'entry/1002/event/21/picks/' });

      await renderLeague(getServer());

      expect(getRowLabel('Minus Four Again')).toContain(
        `total 1,165, gameweek 40, ${expectedText}`,
      );
      expect(screen.getAllByLabelText(/, Captain /)).toHaveLength(8);
    },
  );

  test('a failed row turns live after its retry', async () => {
    getServer().setFault({ kind: 'serverError', path: 'entry/1002/event/21/picks/', count: 1 });
    const app = await renderLeague(getServer());

    await app.advanceTime(MINUTE_MS);

    await waitFor(() => expect(getRowLabel('Minus Four Again')).toContain('Captain'));
  });

  test('rows with null and unknown fields render', async () => {
    getServer().overrideResponse(STANDINGS_PATH, (body: StandingsBody) => {
      const changes = {
        id: undefined,
        player_name: null,
        last_rank: null,
        rank_sort: null,
        badge: 1,
      };
      body.standings.results = body.standings.results.map((row) => ({ ...row, ...changes }));
      return body;
    });

    await renderLeague(getServer());

    expect(screen.getAllByLabelText(/, Captain /)).toHaveLength(9);
  });

  test('a league that started later counts from its own first gameweek', async () => {
    await renderLeague(getServer(), SAMPLE_LEAGUE_IDS.lateStart);

    expect(getRowLabel('Northbank XI')).toMatch(/total \d{3}, gameweek 70/);
  });

  test('the row of a user on no loaded page is live and at its official rank', async () => {
    await renderLeague(getServer(), SAMPLE_LEAGUE_IDS.overall);

    expect(getRowLabel('Northbank XI')).toContain('778,279th, total 1,168, gameweek 70');
  });
});

describe('pages', () => {
  function countDistinctRows() {
    const rows: { standing: { entryId: number } }[] = screen.UNSAFE_getByType(FlashList).props.data;
    return [rows.length, new Set(rows.map(({ standing }) => standing.entryId)).size];
  }

  test('a league of 57 has 57 distinct rows after a row moves between pages', async () => {
    const app = await renderLeague(getServer(), SAMPLE_LEAGUE_IDS.twoPages);
    const [lastOfFirstPage] = screen
      .UNSAFE_getByType(FlashList)
      .props.data.filter(
        ({ standing }: { standing: { sortOrder: number } }) => standing.sortOrder === 50,
      );
    let promotedEntryId: unknown;
    getServer().overrideResponse(STANDINGS_PATH, (body: StandingsBody) => {
      const { page, results } = body.standings;
      if (page === 1) results[49] = { ...results[49], entry: promotedEntryId };
      else {
        promotedEntryId ??= results[0]?.entry;
        results[0] = { ...results[0], entry: lastOfFirstPage.standing.entryId };
      }
      return body;
    });

    await pressByLabel('Show more teams');
    await waitForPicks(app);

    expect(countDistinctRows()).toEqual([57, 57]);
  });

  test('a failed second page keeps the first and can be requested again', async () => {
    const app = await renderLeague(getServer(), SAMPLE_LEAGUE_IDS.twoPages);
    getServer().setFault({ kind: 'serverError', path: STANDINGS_PATH, count: 1 });
    await pressByLabel('Show more teams');

    await pressByLabel('Try loading more again');
    await waitForPicks(app);

    expect(countDistinctRows()).toEqual([57, 57]);
  });
});

describe('states', () => {
  function serveOutdatedStandings() {
    getServer().setFault({ kind: 'stale', moment: 'beforeDeadline', path: STANDINGS_PATH });
  }

  test('preseason lists the new members', async () => {
    getServer().setMoment('preseason');

    await renderLeague(getServer());

    expect(screen.getByText('Minus Four Again')).toBeOnTheScreen();
  });

  test('standings of the previous gameweek keep their official totals', async () => {
    serveOutdatedStandings();

    await renderLeague(getServer());

    expect(getRowLabel('Northbank XI')).toContain('total 1,098, gameweek 45, Not live');
  });

  test('standings of the previous gameweek are requested again', async () => {
    serveOutdatedStandings();
    const app = await renderLeague(getServer());

    getServer().clearFaults();
    await app.advanceTime(3 * MINUTE_MS);

    expect(getRowLabel('Northbank XI')).toContain('total 1,168');
  });

  test('a start without a connection shows the stored table', async () => {
    const app = await renderLeague(getServer());
    app.setOnline(false);

    await app.restart('/leagues/9001');

    expect(await screen.findByText(/^Offline · Last updated/)).toBeOnTheScreen();
    expect(getRowLabel('Northbank XI')).toContain('total 1,168');
  });

  test('a failed table request shows "The game is updating"', async () => {
    getServer().setFault({ kind: 'html', path: STANDINGS_PATH });

    await renderLeague(getServer());

    expect(screen.getByText('The game is updating')).toBeOnTheScreen();
  });
});
