import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { SAMPLE_PLAYER_IDS } from '@/dev/sampleSeason/sampleIds';
import { mockViewLayout } from '@/dev/testing/mockViewLayout';
import { pressByLabel } from '@/dev/testing/press';
import { renderApp } from '@/dev/testing/renderApp';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';
import { createStoreEntry } from '@/dev/testing/storedData';

beforeAll(mockViewLayout);

const getServer = setUpFakeServer();
const ROW_PATTERN = /, (Goalkeeper|Defender|Midfielder|Forward),.* \d/;

async function renderPlayers(statsState: object = {}) {
  const storedData = createStoreEntry('stats', statsState);
  const app = await renderApp(getServer(), { path: '/stats', storedData });
  await app.waitUntilIdle();
  return app;
}

type Element = ReturnType<typeof screen.getByText>;

function getTopOffset(element: Element): number {
  return StyleSheet.flatten(element.props.style)?.top ?? getTopOffset(element.parent!);
}

/** From top to bottom. The list recycles its cells, so their order in the tree can differ. */
function listRowLabels(): string[] {
  return screen
    .getAllByLabelText(ROW_PATTERN)
    .sort((first, second) => getTopOffset(first) - getTopOffset(second))
    .map(({ props }) => props.accessibilityLabel);
}

/** The figures of the last column, in row order. */
function listLastColumnValues(): number[] {
  return listRowLabels().map((label) => Number(label.split(' ').at(-1)));
}

async function searchFor(query: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Search players'), query);
  await waitFor(() => expect(screen.queryByText('700 players')).toBeNull());
}

describe('columns', () => {
  test('acceptance check 11: adding ownership and removing goals persists after a restart', async () => {
    const app = await renderPlayers();
    expect(screen.getByLabelText('Sort by Goals')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Sort by Ownership %')).toBeNull();

    await pressByLabel('Choose columns');
    fireEvent.press(screen.getByLabelText('Ownership %'));
    fireEvent.press(screen.getByLabelText('Goals'));
    await app.restart('/stats');

    expect(await screen.findByLabelText('Sort by Ownership %')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Sort by Goals')).toBeNull();
  });

  test('the last column cannot be removed', async () => {
    await renderPlayers({ columns: ['form'] });

    await pressByLabel('Choose columns');
    fireEvent.press(screen.getByLabelText('Form'));

    expect(screen.getByLabelText('Sort by Form, descending')).toBeOnTheScreen();
  });

  test('the expected points column sorts the table and is labelled as an estimate', async () => {
    await renderPlayers({ columns: ['points', 'nextExpectedPoints'] });

    await pressByLabel('Sort by Expected points, next gameweek');

    const values = listLastColumnValues();
    expect(values[0]).toBeGreaterThan(4);
    expect(values).toEqual([...values].sort((first, second) => second - first));
    expect(screen.getByText('Expected points (xPts) are estimates.')).toBeOnTheScreen();
  });

  test('a second tap on a heading reverses the order', async () => {
    await renderPlayers();

    await pressByLabel('Sort by Price');
    const [highestPrice] = listLastColumnValues();
    await pressByLabel('Sort by Price, descending');

    expect(Math.max(...listLastColumnValues())).toBeLessThan(highestPrice!);
  });
});

describe('filters', () => {
  test('search ignores diacritics', async () => {
    await renderPlayers();

    await searchFor('kadioglu');

    expect(listRowLabels()).toEqual([expect.stringMatching(/^Kadıoğlu,/)]);
  });

  test('a position chip shows only that position', async () => {
    await renderPlayers();

    await pressByLabel('Goalkeepers');

    expect(listRowLabels().filter((label) => !label.includes('Goalkeeper'))).toEqual([]);
  });

  test('the price slider hides more expensive players', async () => {
    await renderPlayers();

    fireEvent(screen.getByLabelText('Maximum price'), 'valueChange', 50);

    await waitFor(() => expect(Math.max(...listLastColumnValues())).toBeLessThanOrEqual(5));
  });

  test('Clear filters restores the table after a search without matches', async () => {
    await renderPlayers();
    await searchFor('qqqqqq');

    await pressByLabel('Clear filters');

    expect(await screen.findByText('700 players')).toBeOnTheScreen();
  });
});

describe('rows', () => {
  test('a doubtful player shows his chance of playing', async () => {
    await renderPlayers();

    await searchFor('bruno thorncroft');

    expect(screen.getByText('50%')).toBeOnTheScreen();
  });

  test('a row opens Player Detail', async () => {
    await renderPlayers();

    await pressByLabel(/^Harford,.*Points 142/);

    expect(await screen.findByText('Tomás Harford')).toBeOnTheScreen();
  });

  test('cached rows are shown offline', async () => {
    const app = await renderPlayers();

    app.setOnline(false);

    expect(screen.getByText(/^Offline · Last updated/)).toBeOnTheScreen();
    expect(screen.getByText('700 players')).toBeOnTheScreen();
  });
});

describe('watchlist', () => {
  const EXPIRED_RECORD = { season: 2025, playerId: SAMPLE_PLAYER_IDS.odegaard, name: 'Oldham' };

  test('a watched player is in the watchlist filter after a restart', async () => {
    const app = await renderApp(getServer(), { path: `/player/${SAMPLE_PLAYER_IDS.guehi}` });
    await pressByLabel('Add to watchlist');
    await app.restart('/stats');

    await pressByLabel('Watchlist');

    expect(listRowLabels()).toEqual([expect.stringMatching(/^Guéhi,.*on your watchlist/)]);
  });

  test('an earlier season’s record is shown as expired, not as the player who has its id', async () => {
    await renderPlayers({ watchlist: [EXPIRED_RECORD] });

    await pressByLabel('Watchlist');

    expect(screen.getByText('Expired with the old season: Oldham')).toBeOnTheScreen();
    expect(screen.getByText('Your watchlist is empty')).toBeOnTheScreen();
  });

  test('Clear deletes only the expired records', async () => {
    const currentRecord = { season: 2026, playerId: SAMPLE_PLAYER_IDS.guehi, name: 'Guéhi' };
    const app = await renderPlayers({ watchlist: [EXPIRED_RECORD, currentRecord] });
    await pressByLabel('Watchlist');

    await pressByLabel('Clear');

    expect(app.runtime.stores.stats.getState().watchlist).toEqual([currentRecord]);
  });
});
