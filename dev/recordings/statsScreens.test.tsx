import { fireEvent, screen } from '@testing-library/react-native';

import { mockViewLayout } from '@/dev/testing/mockViewLayout';
import { pressByLabel } from '@/dev/testing/press';
import { renderApp } from '@/dev/testing/renderApp';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';

import { resolveRecordingsPath } from './recordingSets';

beforeAll(mockViewLayout);

/** Returns a function that opens a route against the recording `setName`. */
function setUpRecording(setName: string, season: number, entryId: number) {
  const getServer = setUpFakeServer({ recordingDirectory: resolveRecordingsPath(setName) });
  return (path: string) => renderApp(getServer(), { path, season, followedEntryIds: [entryId] });
}

describe('mini-league-gw19-live', () => {
  const openRoute = setUpRecording('2026-27/mini-league-gw19-live', 2026, 1001);

  test('Players leads with the top scorer', async () => {
    await openRoute('/stats');

    const [firstRow] = await screen.findAllByLabelText(/, Points \d/);

    expect(firstRow).toHaveAccessibleName(
      /^De Cuyper, .*Points 129, Form 7.7, Goals 3, Price 5.9$/,
    );
  });

  test.each([
    ['ode', /^Ødegaard,/],
    ['guehi', /^Guéhi,/],
    ['gross', /^Groß,/],
    ['kadioglu', /^F.Kadıoğlu,/],
  ])('Players finds a real name from "%s"', async (query, expectedLabel) => {
    await openRoute('/stats');

    fireEvent.changeText(await screen.findByLabelText('Search players'), query);

    await screen.findByText(/^\d players?$/);
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('Fixtures shows every club from gameweek 20', async () => {
    await openRoute('/stats?view=fixtures');

    expect(
      await screen.findAllByLabelText(/average difficulty \d\.\d\. Gameweek 20:/),
    ).toHaveLength(20);
  });

  test('Prices shows the game’s progress and projected night', async () => {
    await openRoute('/stats?view=prices');

    expect(
      await screen.findByLabelText(/^Gomez,.*£5.1m.*rise tomorrow night, estimated progress 88%$/),
    ).toBeOnTheScreen();
  });

  test('Player Detail shows the figures and the history of a real player', async () => {
    await openRoute('/player/115');

    expect(
      await screen.findByLabelText(/Gameweek 18, .*Gameweek 1, −?\d+ points?$/),
    ).toBeOnTheScreen();
    expect(screen.getByText('Maxim De Cuyper')).toBeOnTheScreen();
    expect(screen.getByLabelText('Owned 57.6%')).toBeOnTheScreen();
  });

  test('Player Detail opens for a player whose history is missing', async () => {
    await openRoute('/player/300');

    expect(await screen.findByText('Points history couldn’t load')).toBeOnTheScreen();
  });
});

describe('preseason', () => {
  const openRoute = setUpRecording('2026-27/preseason', 2026, 1001);

  test('Players leads with last season’s top scorer', async () => {
    await openRoute('/stats');

    const [firstRow] = await screen.findAllByLabelText(/, Points \d/);

    expect(firstRow).toHaveAccessibleName(
      /^Haaland, .*Points 239, Form 0.0, Goals 27, Price 15.5$/,
    );
  });

  test('Fixtures shows every club from gameweek 1', async () => {
    await openRoute('/stats?view=fixtures');

    expect(await screen.findAllByLabelText(/average difficulty \d\.\d\. Gameweek 1:/)).toHaveLength(
      20,
    );
  });

  test('Prices shows prices as locked', async () => {
    await openRoute('/stats?view=prices');

    expect(
      await screen.findByLabelText(/^Haaland,.*£15.5m, 71.0% owned, Locked until/),
    ).toBeOnTheScreen();
  });
});

describe('double-gw33-live', () => {
  const openRoute = setUpRecording('2025-26/double-gw33-live', 2025, 7001);

  test('Players leads with the top scorer', async () => {
    await openRoute('/stats');

    const [firstRow] = await screen.findAllByLabelText(/, Points \d/);

    expect(firstRow).toHaveAccessibleName(
      /^Haaland, .*Points 200, Form 1.0, Goals 22, Price 14.5$/,
    );
  });

  test('Fixtures shows two fixtures in one cell', async () => {
    await openRoute('/stats?view=fixtures');

    await pressByLabel(/^Include gameweek 33/);

    expect(
      await screen.findAllByLabelText(/Gameweek 33: [^.]+, difficulty \d and [^.]+, difficulty \d/),
    ).toHaveLength(6);
  });

  test('Fixtures shows the blanks of gameweek 34', async () => {
    await openRoute('/stats?view=fixtures');

    expect(await screen.findAllByLabelText(/Gameweek 34: No match/)).toHaveLength(6);
  });

  test('Fixtures lists the postponed match as to be arranged', async () => {
    await openRoute('/stats?view=fixtures');

    expect(await screen.findByText('Man City v Crystal Palace')).toBeOnTheScreen();
  });

  test('Prices falls back to the formula', async () => {
    await openRoute('/stats?view=prices');

    // 6,861 net transfers against a tenth of 0.8% of 13,060,661 entries.
    expect(await screen.findByLabelText(/^Brobbey,.*estimated progress 66%$/)).toBeOnTheScreen();
    expect(screen.getByText(/rough figures from transfers and ownership/)).toBeOnTheScreen();
  });
});
