import { screen } from '@testing-library/react-native';

import { getSampleResponse } from '@/dev/sampleSeason/getSampleResponse';
import { SAMPLE_ENTRY_IDS } from '@/dev/sampleSeason/sampleIds';
import { pressByLabel } from '@/dev/testing/press';
import { renderApp } from '@/dev/testing/renderApp';
import { overridePlayer } from '@/dev/testing/responseOverrides';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';

import { openTransfers } from './openTransfers';

const getServer = setUpFakeServer();

async function openEntry(entryId) {
  const app = await renderApp(getServer(), { path: '/transfers', followedEntryIds: [entryId] });
  await app.waitUntilIdle();
}

test("a follower's state is dated to the last deadline", async () => {
  await openTransfers(getServer());

  expect(screen.getByText('Northbank XI as of the GW 21 deadline')).toBeOnTheScreen();
});

test('after a free hit the previous squad and bank return', async () => {
  await openEntry(SAMPLE_ENTRY_IDS.freeHit);

  expect(await screen.findByLabelText('Bank £1.5m')).toBeOnTheScreen();
  expect(screen.getByLabelText('Remove Afolabi')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Remove Ødegaard')).toBeNull();
});

test('after a free hit the screen says which squad it shows', async () => {
  await openEntry(SAMPLE_ENTRY_IDS.freeHit);

  expect(await screen.findByText(/ before the GW 21 Free Hit$/)).toBeOnTheScreen();
});

test("a late joiner's sell price starts from the price at joining", async () => {
  const entryPath = `entry/${SAMPLE_ENTRY_IDS.lateJoiner}`;
  const [{ element: playerId }] = getSampleResponse(`${entryPath}/event/21/picks/`, 'live').picks;
  getServer().overrideResponse(`${entryPath}/transfers/`, () => []);
  getServer().overrideResponse(`element-summary/${playerId}/`, (body) => ({
    ...body,
    history: body.history.map((row) => ({ ...row, value: row.round === 2 ? 140 : 100 })),
  }));
  overridePlayer(getServer(), playerId, { now_cost: 160, cost_change_start: 60 });

  await openEntry(SAMPLE_ENTRY_IDS.lateJoiner);

  expect(await screen.findByText('GK · £15.0m')).toBeOnTheScreen();
});

test('a corrected free transfer count carries into later gameweeks', async () => {
  await openTransfers(getServer());

  await pressByLabel('Free transfers: 1');
  await pressByLabel('3');
  await pressByLabel('Gameweek 23');

  expect(screen.getByLabelText('Free transfers: 4')).toBeOnTheScreen();
});

test('the derived free transfer count can be restored', async () => {
  await openTransfers(getServer());
  await pressByLabel('Free transfers: 1');
  await pressByLabel('3');

  await pressByLabel('Free transfers: 3');
  await pressByLabel('Use Armband’s count');

  expect(screen.getByLabelText('Free transfers: 1')).toBeOnTheScreen();
});

test.each([
  ['preseason', SAMPLE_ENTRY_IDS.sampleTeam],
  ['live', SAMPLE_ENTRY_IDS.startsNextGameweek],
])('at %s, entry %i has no public squad and is offered sign-in', async (moment, entryId) => {
  getServer().setMoment(moment);

  await openEntry(entryId);

  expect(await screen.findByText('Your squad isn’t public yet')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sign in')).toBeOnTheScreen();
});

test('without a public squad, a failed transfers request shows no error', async () => {
  getServer().setMoment('preseason');
  getServer().setFault({ kind: 'notFound', path: 'entry/1001/transfers/' });

  await openEntry(SAMPLE_ENTRY_IDS.sampleTeam);

  await screen.findByText('Your squad isn’t public yet');
  expect(screen.queryByText(/^Not found/)).toBeNull();
});

test('after the last deadline there is nothing to plan', async () => {
  getServer().setMoment('seasonEnd');

  await openEntry(SAMPLE_ENTRY_IDS.sampleTeam);

  expect(await screen.findByText('No more transfers this season')).toBeOnTheScreen();
});
