import { fireEvent, screen } from '@testing-library/react-native';

import { DAY_MS } from '@/constants/time';
import { pressByLabel } from '@/dev/testing/press';
import { renderApp } from '@/dev/testing/renderApp';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';
import { advanceTestClock } from '@/dev/testing/testClock';

const getServer = setUpFakeServer();

async function restartInNextSeason() {
  const firstApp = await renderApp(getServer());
  await screen.findByLabelText('Live 63');
  await firstApp.waitUntilIdle();
  advanceTestClock(200 * DAY_MS);
  getServer().setMoment('nextSeason');
  getServer().clearRequests();
  const app = await firstApp.restart();
  await screen.findByText('New season');
  await app.waitUntilIdle();
  return app;
}

test('a new season never requests the old entry id', async () => {
  await restartInNextSeason();

  expect(getServer().findRequests(/^entry\//)).toEqual([]);
});

test("a new season drops the previous season's cache", async () => {
  const { services } = await restartInNextSeason();

  expect(
    [...services.storage.values.keys()].filter((key) => key.includes('"season":2026')),
  ).toEqual([]);
});

test('the new ID replaces the old one on the same followed team', async () => {
  const { runtime } = await restartInNextSeason();

  fireEvent.changeText(screen.getByLabelText('Team ID'), '2001');
  await pressByLabel('Find team');
  await pressByLabel('Follow this team');

  await screen.findByText('Preseason');
  expect(runtime.stores.teams.getState().teams).toMatchObject([
    { id: '2026-1001', season: 2027, entryId: 2001 },
  ]);
});
