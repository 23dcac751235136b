import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { PitchCard } from '@/components/pitch/PitchCard';
import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import { renderApp } from '@/dev/testing/renderApp';
import { overridePlayerStats } from '@/dev/testing/responseOverrides';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';

const getServer = setUpFakeServer();
const LIVE_PATH = 'event/21/live/';

async function renderLoadedLive() {
  const app = await renderApp(getServer());
  await screen.findByLabelText(/^(Live|Points) \d/);
  await app.waitUntilIdle();
  getServer().clearRequests();
  return app;
}

describe('polling', () => {
  test('a poll requests live points, fixtures and the entry, and nothing else', async () => {
    const app = await renderLoadedLive();

    await app.advanceTime(MINUTE_MS);

    expect(
      getServer()
        .requests.map(({ path }) => path)
        .sort(),
    ).toEqual(['entry/1001/', LIVE_PATH, 'fixtures/?event=21']);
  });

  test('a poll updates the total', async () => {
    const app = await renderLoadedLive();

    getServer().setMoment('afternoonMinute85');
    await app.advanceTime(MINUTE_MS);

    expect(screen.getByLabelText('Live 68')).toBeOnTheScreen();
  });

  test('a poll re-renders only the card that changed', async () => {
    const renderCard = jest.spyOn(PitchCard, 'type');
    const app = await renderLoadedLive();
    renderCard.mockClear();

    overridePlayerStats(getServer(), 276, { minutes: 68, points: 6 });
    await app.advanceTime(MINUTE_MS);

    expect(renderCard.mock.calls.map(([{ name }]) => name)).toEqual(['Harfield']);
    renderCard.mockRestore();
  });

  test('there is no poll while no match is live', async () => {
    getServer().setMoment('beforeKickoff');
    const app = await renderLoadedLive();

    await app.advanceTime(MINUTE_MS);

    expect(getServer().requests).toEqual([]);
  });

  test('polling starts by itself at kick-off', async () => {
    getServer().setMoment('beforeKickoff');
    const app = await renderLoadedLive();

    getServer().setMoment('minute10');
    await app.advanceTime(MINUTE_MS);

    expect(screen.getByLabelText('Live 3')).toBeOnTheScreen();
  });

  test('there is no poll in the background', async () => {
    const app = await renderLoadedLive();

    act(() => focusManager.setFocused(false));
    await app.advanceTime(MINUTE_MS);

    expect(getServer().requests).toEqual([]);
  });

  test('an older response does not replace a newer one', async () => {
    const app = await renderLoadedLive();

    getServer().setFault({ kind: 'stale' });
    await app.advanceTime(MINUTE_MS);

    expect(screen.getByLabelText('Live 63')).toBeOnTheScreen();
  });

  test('pull to refresh loads the latest points', async () => {
    await renderLoadedLive();

    getServer().setMoment('afternoonMinute85');
    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(await screen.findByLabelText('Live 68')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  test('acceptance check 9: airplane mode shows cached data with "Last updated"', async () => {
    const app = await renderLoadedLive();

    app.setOnline(false);

    expect(screen.getByText(/^Offline · Last updated \d\d:\d\d$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Live 63')).toBeOnTheScreen();
  });

  test('a restart without a network shows the cached Live screen', async () => {
    const app = await renderLoadedLive();
    app.setOnline(false);

    await app.restart();

    expect(await screen.findByLabelText('Live 63')).toBeOnTheScreen();
  });

  test('a start with a cache shows Live before any response', async () => {
    const app = await renderLoadedLive();
    await app.advanceTime(10 * MINUTE_MS);
    getServer().setFault({ kind: 'hang' });

    await app.restart();

    expect(await screen.findByLabelText('Live 63')).toBeOnTheScreen();
  });

  test('a start with no cache and no network loads on reconnection', async () => {
    const app = await renderApp(getServer(), { isOnline: false });
    await screen.findByText('Offline');

    app.setOnline(true);

    expect(await screen.findByLabelText('Live 63')).toBeOnTheScreen();
  });
});

describe('maintenance', () => {
  test('cached data stays through a 503 and an HTML page, then recovers', async () => {
    const app = await renderLoadedLive();
    getServer().setFault({ kind: 'maintenance', path: LIVE_PATH, count: 1 });
    getServer().setFault({ kind: 'html', path: LIVE_PATH, count: 1 });
    getServer().setMoment('afternoonMinute85');

    for (const durationMs of [MINUTE_MS, 30 * SECOND_MS]) {
      await app.advanceTime(durationMs);
      expect(screen.getByText(/^The game is updating/)).toBeOnTheScreen();
      expect(screen.getByLabelText('Live 63')).toBeOnTheScreen();
    }
    await app.advanceTime(MINUTE_MS);

    expect(await screen.findByLabelText('Live 68')).toBeOnTheScreen();
    expect(screen.queryByText(/^The game is updating/)).toBeNull();
  });

  test('a poll does not shorten the retry delay', async () => {
    const app = await renderLoadedLive();
    getServer().setFault({ kind: 'rateLimit', retryAfterSeconds: 600 });
    await app.advanceTime(MINUTE_MS);

    await app.advanceTime(MINUTE_MS);

    expect(getServer().findRequests(LIVE_PATH)).toHaveLength(1);
  });
});
