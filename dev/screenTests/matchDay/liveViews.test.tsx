import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/constants/time';
import { pressByLabel } from '@/dev/testing/press';
import { renderApp } from '@/dev/testing/renderApp';
import { overridePlayerStats } from '@/dev/testing/responseOverrides';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';

const getServer = setUpFakeServer();

function listFeedLabels() {
  return screen.getAllByLabelText(/, total -?\d+$/).map(({ props }) => props.accessibilityLabel);
}

async function renderFeed(path = '/?view=feed') {
  const app = await renderApp(getServer(), { path });
  await screen.findByText('Newest first');
  await app.waitUntilIdle();
  return app;
}

describe('Matches', () => {
  test('lists every fixture of the gameweek', async () => {
    await renderApp(getServer(), { path: '/?view=matches' });

    expect(await screen.findAllByLabelText(/^[^,]+ v [^,]+, /)).toHaveLength(10);
  });

  test("the first live match shows its figures with the user's players marked", async () => {
    await renderApp(getServer(), { path: '/?view=matches' });

    expect(
      await screen.findByLabelText(/3 – 0, minute 67, your players: Correia, Whitwood, Afolabi$/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Afolabi, your player, 1 goal')).toBeOnTheScreen();
    expect(screen.getByLabelText('Guéhi, 34 BPS, 3 projected bonus')).toBeOnTheScreen();
  });

  test('an ended match shows defensive contribution after a press', async () => {
    await renderApp(getServer(), { path: '/?view=matches' });

    await pressByLabel(/^Arsenal v/);

    expect(screen.getByLabelText('Medina, 11 of 10 defensive actions, 2 points')).toBeOnTheScreen();
  });
});

describe('Feed', () => {
  test('a poll adds its event at the top, with the time', async () => {
    const app = await renderFeed();

    overridePlayerStats(getServer(), 276, { minutes: 59, points: 1 });
    await app.advanceTime(MINUTE_MS);

    expect(listFeedLabels()[0]).toBe(
      'Harfield: minutes revised, Correction · CRY v BOU · 16:23, −1, total 69',
    );
  });

  test('is the same after a restart', async () => {
    const app = await renderFeed();
    getServer().setMoment('afternoonMinute85');
    await app.advanceTime(MINUTE_MS);
    const labels = listFeedLabels();

    await (await app.restart('/?view=feed')).waitUntilIdle();

    expect(labels).toContainEqual(expect.stringMatching(/^Whitwood loses the clean sheet/));
    expect(listFeedLabels()).toEqual(labels);
  });

  test('of an earlier gameweek sums to its points', async () => {
    await renderFeed('/?view=feed&gameweek=20');

    expect(listFeedLabels()[0]).toMatch(/total 45$/);
  });
});
