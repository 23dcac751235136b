import { screen } from '@testing-library/react-native';

import { SAMPLE_PLAYER_IDS } from '@/dev/sampleSeason/sampleIds';
import { pressByLabel } from '@/dev/testing/press';
import { renderApp } from '@/dev/testing/renderApp';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';

const getServer = setUpFakeServer();
const { odegaard, absentStarter } = SAMPLE_PLAYER_IDS;
const HISTORY_PATTERN = /^Gameweek 21, \d+ points\..*Gameweek 1, /;

function renderDetail(playerId: number | string = odegaard) {
  return renderApp(getServer(), { path: `/player/${playerId}` });
}

test('shows price, form and ownership', async () => {
  await renderDetail();

  expect(await screen.findByLabelText('Price £10.3m')).toBeOnTheScreen();
  expect(screen.getByLabelText('Form 6.8')).toBeOnTheScreen();
  expect(screen.getByLabelText('Owned 28.1%')).toBeOnTheScreen();
});

test('labels the predicted price move as an estimate', async () => {
  await renderDetail();

  expect(await screen.findByText('Expected to fall Mon night')).toBeOnTheScreen();
  expect(screen.getByText('Estimate, not a guarantee')).toBeOnTheScreen();
});

test('shows the news of a flagged player', async () => {
  await renderDetail(absentStarter);

  expect(await screen.findByText('Illness - 50% chance of playing')).toBeOnTheScreen();
});

test('shows the set-piece order', async () => {
  await renderDetail();

  expect(await screen.findByLabelText('Penalties: 2nd')).toBeOnTheScreen();
});

test('lists the gameweek’s points line by line', async () => {
  await renderDetail();

  expect(await screen.findByLabelText('1 goal: 5')).toBeOnTheScreen();
});

test.each([
  ['live', 1],
  ['confirmed', 0],
] as const)('at the moment %s, %d bonus lines are provisional', async (moment, expectedCount) => {
  getServer().setMoment(moment);
  await renderDetail();

  await screen.findByText('Match total');

  expect(screen.queryAllByText('Provisional bonus')).toHaveLength(expectedCount);
});

test('a double gameweek has one section per fixture', async () => {
  getServer().setMoment('doubleGameweekLive');
  await renderDetail();

  expect(await screen.findAllByText(/^GW 23 · Match \d$/)).toHaveLength(2);
});

test('a blank gameweek says that there is no match', async () => {
  getServer().setMoment('blankGameweekLive');
  await renderDetail();

  expect(await screen.findByText('No match this gameweek')).toBeOnTheScreen();
});

test('the expected points break down by source', async () => {
  await renderDetail();

  expect(await screen.findByLabelText(/^Playing time: \d\.\d$/)).toBeOnTheScreen();
});

test('selecting a double gameweek shows the expected points of two matches', async () => {
  await renderDetail();

  await pressByLabel(/^Gameweek 23, \d+\.\d expected points$/);

  expect(screen.getByText(/^2 matches, about \d+ minutes$/)).toBeOnTheScreen();
});

test('a failed history loads on Try again', async () => {
  getServer().setFault({ kind: 'serverError', path: /^element-summary/, count: 1 });
  await renderDetail();
  await screen.findByText('Points history couldn’t load');

  await pressByLabel('Try again');

  expect(await screen.findByLabelText(HISTORY_PATTERN)).toBeOnTheScreen();
});

test('in preseason the history is empty and the totals are last season’s', async () => {
  getServer().setMoment('preseason');
  await renderDetail();

  expect(await screen.findByText('No matches played this season yet')).toBeOnTheScreen();
  expect(screen.getByText('Last season')).toBeOnTheScreen();
});

test.each([99999, 'abc'])(
  'the id %s shows "Player not found" and requests no history',
  async (playerId) => {
    const app = await renderDetail(playerId);

    expect(await screen.findByText('Player not found')).toBeOnTheScreen();
    await app.waitUntilIdle();
    expect(getServer().findRequests(/^element-summary/)).toEqual([]);
  },
);
