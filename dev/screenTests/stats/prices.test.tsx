import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/constants/time';
import { SAMPLE_PLAYER_IDS } from '@/dev/sampleSeason/sampleIds';
import { mockViewLayout } from '@/dev/testing/mockViewLayout';
import { pressByLabel } from '@/dev/testing/press';
import { renderApp } from '@/dev/testing/renderApp';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';
import { createStoreEntry } from '@/dev/testing/storedData';

beforeAll(mockViewLayout);

const getServer = setUpFakeServer();
const { captain, guehi, gross } = SAMPLE_PLAYER_IDS;

interface BootstrapBody {
  elements: { id: number }[];
}

/** Gives each listed player that progress, now and at the next update, and every other player 0. */
function overrideProgress(progressByPlayerId: Record<number, number>, lockedPlayerId?: number) {
  getServer().overrideResponse('bootstrap-static/', (body: BootstrapBody) => ({
    ...body,
    elements: body.elements.map((element) => {
      const percent = String(progressByPlayerId[element.id] ?? 0);
      return {
        ...element,
        price_change_percent: percent,
        price_change_projections: [{ projected_percent: percent }],
        price_change_locked_until: element.id === lockedPlayerId ? '2027-01-12T14:30:00Z' : null,
      };
    }),
  }));
}

function renderPrices(storedData?: Record<string, string>) {
  return renderApp(getServer(), { path: '/stats?view=prices', storedData });
}

test('shows the estimates label and the time to the next change', async () => {
  await renderPrices();

  expect(await screen.findByText('Estimates, not guarantees')).toBeOnTheScreen();
  expect(screen.getByText(/^Next change in 7h 3\dm$/)).toBeOnTheScreen();
});

test('a faller shows its progress and its night', async () => {
  overrideProgress({ [gross]: -104 });

  await renderPrices();

  expect(
    await screen.findByLabelText(/^Groß,.*Expected to fall tonight, estimated progress 104%$/),
  ).toBeOnTheScreen();
});

test('a player of the active team is marked', async () => {
  overrideProgress({ [captain]: 92 });

  await renderPrices();

  expect(await screen.findByText('In your team')).toBeOnTheScreen();
});

test('a watched player is marked', async () => {
  overrideProgress({ [guehi]: 92 });

  await renderPrices(
    createStoreEntry('stats', { watchlist: [{ season: 2026, playerId: guehi, name: 'Guéhi' }] }),
  );

  expect(await screen.findByText('Watching')).toBeOnTheScreen();
});

test('a locked price shows the end of the lock', async () => {
  overrideProgress({ [gross]: 120 }, gross);

  await renderPrices();

  expect(await screen.findByLabelText(/^Groß,.*Locked until Tue 14:30$/)).toBeOnTheScreen();
});

test('See all expands a section', async () => {
  overrideProgress({ 201: 60, 202: 60, 203: 60, 204: 60, 205: -60, [gross]: 55 });
  await renderPrices();
  await screen.findByText('Likely risers');
  expect(screen.queryByText('Groß')).toBeNull();

  await pressByLabel('Likely risers: See all 5');

  expect(await screen.findByText('Groß')).toBeOnTheScreen();
});

test('the figures refresh after the nightly change', async () => {
  getServer().setMoment('confirmed');
  overrideProgress({ [gross]: 110 });
  const app = await renderPrices();
  await screen.findByText('Groß');
  await app.waitUntilIdle();

  overrideProgress({});
  await app.advanceTime(12.5 * HOUR_MS);

  expect(await screen.findByText('No changes in sight')).toBeOnTheScreen();
});
