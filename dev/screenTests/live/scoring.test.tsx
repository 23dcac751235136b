import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/constants/time';
import { renderApp } from '@/dev/testing/renderApp';
import { overridePlayerStats, removePublishedBonus } from '@/dev/testing/responseOverrides';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';

const getServer = setUpFakeServer();

const PLAYER_IDS = {
  clayford: 1,
  whitlow: 5,
  odegaard: 16,
  thorncroft: 576,
  afolabi: 520,
  brookford: 404,
  quinn: 600,
  kadioglu: 145,
};
const ABSENT = { minutes: 0, points: 0 };

/** The sample team after its last match: a 3-4-3 with a MID, DEF, DEF bench, who all played. */
function startWithMatchesEnded() {
  getServer().setMoment('ended');
  for (const name of ['thorncroft', 'brookford', 'quinn', 'kadioglu']) {
    overridePlayerStats(getServer(), PLAYER_IDS[name], { minutes: 90, points: 2 });
  }
}

function swapPicks(firstId, secondId) {
  getServer().overrideResponse('entry/1001/event/21/picks/', (body) => {
    const [first, second] = [firstId, secondId].map((id) =>
      body.picks.find(({ element }) => element === id),
    );
    [first.element, second.element] = [secondId, firstId];
    return body;
  });
}

test('Live shows the official total beside the projected total', async () => {
  await renderApp(getServer());

  expect(await screen.findByLabelText('Live 63')).toBeOnTheScreen();
  expect(screen.getByLabelText('Projected 70')).toBeOnTheScreen();
});

test('cards show each of the four states', async () => {
  await renderApp(getServer());

  expect(
    await screen.findByLabelText(/^Clayford, 7 points, 90 minutes, finished/),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/^Afolabi, captain, 14 points, 67 minutes, playing/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Okoro, not started/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Thorncroft, did not play/)).toBeOnTheScreen();
});

test('the rank shows its movement since the previous gameweek', async () => {
  await renderApp(getServer());

  expect(await screen.findByLabelText('Overall rank 778,279, Up 364,801')).toBeOnTheScreen();
});

test.each([
  [1002, '−4 transfer cost'],
  [1003, 'Bench Boost'],
])('entry %i shows "%s"', async (entryId, expectedText) => {
  await renderApp(getServer(), { followedEntryIds: [entryId] });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('acceptance check 3: the vice-captain shows 10 and the absent captain 0', async () => {
  startWithMatchesEnded();
  overridePlayerStats(getServer(), PLAYER_IDS.afolabi, ABSENT);
  overridePlayerStats(getServer(), PLAYER_IDS.odegaard, { minutes: 90, points: 5 });
  await renderApp(getServer());

  expect(await screen.findByLabelText(/^Ødegaard, vice-captain/)).toHaveTextContent(/Ødegaard10/);
  expect(screen.getByLabelText(/^Afolabi, captain/)).toHaveTextContent(/Afolabi0Did not play/);
});

describe('acceptance check 4: a starting DEF did not play', () => {
  beforeEach(() => {
    startWithMatchesEnded();
    overridePlayerStats(getServer(), PLAYER_IDS.whitlow, ABSENT);
  });

  test('with 4 DEF named, the MID comes on', async () => {
    swapPicks(PLAYER_IDS.thorncroft, PLAYER_IDS.kadioglu);
    await renderApp(getServer());

    expect(await screen.findByLabelText(/predicted to come on/)).toHaveTextContent(/Brookford/);
  });

  test('with 3 DEF named, the MID is skipped for a bench DEF', async () => {
    await renderApp(getServer());

    expect(await screen.findByLabelText(/predicted to come on/)).toHaveTextContent(/Quinn/);
  });

  test('with 3 DEF named and no bench DEF who played, nobody comes on', async () => {
    overridePlayerStats(getServer(), PLAYER_IDS.quinn, ABSENT);
    overridePlayerStats(getServer(), PLAYER_IDS.kadioglu, ABSENT);
    await renderApp(getServer());

    await screen.findByLabelText(/^Whitlow, did not play/);
    expect(screen.queryByLabelText(/come on/)).toBeNull();
  });
});

describe('acceptance check 5', () => {
  test('BPS of 40, 40 and 30 project a bonus of 3, 3 and 1', async () => {
    removePublishedBonus(getServer());
    getServer().overrideResponse('fixtures/?event=21', (fixtures) => {
      const fixture = fixtures.find(({ team_h, team_a }) => team_h === 1 || team_a === 1);
      const h = [
        { element: PLAYER_IDS.clayford, value: 40 },
        { element: PLAYER_IDS.whitlow, value: 40 },
        { element: PLAYER_IDS.odegaard, value: 30 },
      ];
      fixture.stats = [{ identifier: 'bps', h, a: [] }];
      return fixtures;
    });
    await renderApp(getServer());

    expect(await screen.findByLabelText(/^Clayford.*3 projected bonus/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Whitlow.*3 projected bonus/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Ødegaard.*1 projected bonus/)).toBeOnTheScreen();
  });

  test('the banner reads "Estimated" until the bonus is confirmed', async () => {
    getServer().setMoment('ended');
    const app = await renderApp(getServer());
    await screen.findByText('Estimated – awaiting confirmation');
    await app.waitUntilIdle();

    getServer().setMoment('confirmed');
    await app.advanceTime(MINUTE_MS);

    expect(await screen.findByLabelText('Points 79')).toBeOnTheScreen();
    expect(screen.queryByText(/Estimated/)).toBeNull();
  });
});

test('a deadline lineup served after confirmation keeps its prediction until it is replaced', async () => {
  getServer().setMoment('confirmed');
  getServer().setFault({ kind: 'stale', path: 'entry/1001/event/21/picks/', count: 1 });
  const app = await renderApp(getServer());
  await screen.findByLabelText('Projected 79');
  await app.waitUntilIdle();

  await app.advanceTime(MINUTE_MS);

  expect(await screen.findByLabelText('Points 79')).toBeOnTheScreen();
});
