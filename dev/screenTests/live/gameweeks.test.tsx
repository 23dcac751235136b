import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/constants/time';
import { pressByLabel } from '@/dev/testing/press';
import { renderApp } from '@/dev/testing/renderApp';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';

const getServer = setUpFakeServer();

test('preseason shows the first deadline', async () => {
  getServer().setMoment('preseason');
  await renderApp(getServer());

  expect(await screen.findByText('Gameweek 1 deadline')).toBeOnTheScreen();
});

test('between gameweeks Live shows the next deadline', async () => {
  getServer().setMoment('beforeDeadline');
  await renderApp(getServer());

  expect(await screen.findByLabelText('Gameweek 21 deadline Sat 11:00')).toBeOnTheScreen();
});

test('Live moves to the new gameweek after its deadline', async () => {
  getServer().setMoment('beforeDeadline');
  const app = await renderApp(getServer());
  await screen.findByLabelText('Points 45');
  await app.waitUntilIdle();

  getServer().setMoment('beforeKickoff');
  await app.advanceTime(MINUTE_MS);

  expect(await screen.findByLabelText('Live 0')).toBeOnTheScreen();
});

test('stepping back shows the previous gameweek', async () => {
  await renderApp(getServer());

  await pressByLabel('Previous gameweek');

  expect(await screen.findByLabelText('Points 45')).toBeOnTheScreen();
});

test("a late joiner's history starts at its first gameweek", async () => {
  const app = await renderApp(getServer(), { followedEntryIds: [1010], path: '/?gameweek=2' });
  await screen.findByLabelText(/^Points/);
  await app.waitUntilIdle();

  expect(screen.getByLabelText('Previous gameweek')).toBeDisabled();
});

test('a picks 404 means no lineup, never "Team not found"', async () => {
  await renderApp(getServer(), { followedEntryIds: [1012] });

  expect(await screen.findByText('This team starts in Gameweek 22.')).toBeOnTheScreen();
  expect(screen.queryByText(/not found/i)).toBeNull();
});

test('the team switcher shows another followed team', async () => {
  await renderApp(getServer(), { followedEntryIds: [1001, 1004] });

  await pressByLabel(/^Northbank XI, Gameweek 21/);
  await pressByLabel(/Manager 1004/);

  expect(await screen.findByLabelText('Live 60')).toBeOnTheScreen();
});

test('a link with a teamId opens that team', async () => {
  await renderApp(getServer(), { followedEntryIds: [1001, 1004], path: '/?teamId=2026-1004' });

  expect(await screen.findByLabelText('Live 60')).toBeOnTheScreen();
});
