import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { DAY_MS } from '@/constants/time';
import { pressByLabel } from '@/dev/testing/press';
import { renderApp } from '@/dev/testing/renderApp';
import { overridePlayer } from '@/dev/testing/responseOverrides';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';
import { signIn } from '@/dev/testing/signIn';
import { createStoreEntry } from '@/dev/testing/storedData';
import { setActiveTeam } from '@/lib/teams/teamActions';

import { DEADLINE_MS, MY_TEAM_PATH, renderManagerApp } from './renderManagerApp';

const getServer = setUpFakeServer();
const path = '/pick-team';
const QUINN_STARTING = /^Quinn, defender, starting/;

async function swapByTaps(firstName: string, secondName: string) {
  await pressByLabel(new RegExp(`^${firstName}, `));
  await pressByLabel(new RegExp(`^${secondName}, `));
}

function createStoredDraft(gameweek: number, firstSubstituteId: number) {
  const playerIds = [
    1,
    5,
    287,
    498,
    600,
    16,
    472,
    192,
    520,
    66,
    276,
    106,
    firstSubstituteId,
    576,
    145,
  ];
  const lineup = { playerIds, captainId: 520, viceId: 16 };
  return createStoreEntry('lineupDrafts', {
    drafts: [{ teamId: '2026-1001', season: 2026, gameweek, lineup, chipChoice: 'unchanged' }],
  });
}

test('acceptance check 10: a follower’s Save prompts for sign-in and sends nothing', async () => {
  await renderApp(getServer(), { path });
  await swapByTaps('Thorncroft', 'Quinn');

  await pressByLabel('Save team');

  await screen.findByText('Sign in to save');
  expect(
    getServer().requests.filter(
      (request) => request.method === 'POST' || request.path === MY_TEAM_PATH,
    ),
  ).toEqual([]);
});

test('a selected player’s legal targets offer the swap', async () => {
  await renderApp(getServer(), { path });

  await pressByLabel(/^Correia, /);

  const names = screen
    .getAllByHintText('Swaps with Correia')
    .map(({ props }) => props.accessibilityLabel.split(',')[0]);
  expect(names).toEqual(['Whitlow', 'Whitwood', 'Quinn', 'Kadıoğlu']);
});

test('a card dragged onto the next one swaps with it', async () => {
  await renderApp(getServer(), { path });
  await screen.findByLabelText(/^Brookford, midfielder, substitute 1/);
  const start = { x: 10, y: 10, absoluteX: 0, absoluteY: 0 };

  // The presets' window is 750 wide, which puts the bench cards 158 apart.
  await act(async () =>
    fireGestureHandler(getByGestureTestId('drag-404'), [
      { ...start, state: State.BEGAN },
      { ...start, state: State.ACTIVE },
      { ...start, state: State.END, absoluteX: 158 },
    ]),
  );

  expect(await screen.findByLabelText(/^Brookford, midfielder, substitute 2/)).toBeOnTheScreen();
});

test('an invalid formation blocks saving and says why', async () => {
  await renderApp(getServer(), { path });

  await swapByTaps('Correia', 'Brookford');

  expect(screen.getByText('Start at least 3 defenders to save')).toBeOnTheScreen();
  expect(screen.getByLabelText('Save team')).toBeDisabled();
});

test('edits survive a tab switch, a sign-in and a restart', async () => {
  const app = await renderApp(getServer(), { path });
  await swapByTaps('Thorncroft', 'Quinn');

  act(() => router.navigate('/'));
  await act(() => signIn(app.runtime));
  await app.restart(path);

  expect(await screen.findByLabelText(QUINN_STARTING)).toBeOnTheScreen();
});

test('edits belong to one team', async () => {
  const app = await renderApp(getServer(), { path, followedEntryIds: [1001, 1002] });
  await swapByTaps('Thorncroft', 'Quinn');

  act(() => setActiveTeam(app.runtime, '2026-1002'));

  expect(await screen.findByText(/drag or tap to swap/)).toBeOnTheScreen();
});

test('edits of an earlier gameweek are ignored', async () => {
  await renderApp(getServer(), { path, storedData: createStoredDraft(21, 404) });

  expect(await screen.findByLabelText(/^Quinn, defender, substitute 2/)).toBeOnTheScreen();
});

test('edits that name a sold player are fitted to my-team/', async () => {
  await renderManagerApp(getServer(), path, { storedData: createStoredDraft(22, 157) });

  await screen.findByText('Your squad or chips changed, so your edits were adjusted');
  expect(screen.getByLabelText(QUINN_STARTING)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Brookford, midfielder, substitute 1/)).toBeOnTheScreen();
});

test('Reset returns to the saved team', async () => {
  await renderApp(getServer(), { path, storedData: createStoredDraft(22, 404) });

  await pressByLabel('Reset to the saved team');

  expect(screen.getByLabelText(/^Thorncroft, midfielder, starting/)).toBeOnTheScreen();
});

test('Best XI becomes an unsaved edit', async () => {
  overridePlayer(getServer(), 66, { status: 's', chance_of_playing_next_round: 0 });
  await renderManagerApp(getServer(), path);
  await pressByLabel('Best XI');

  await pressByLabel('Use this lineup');

  expect(screen.getByLabelText(/^Okafor, forward, substitute 3/)).toBeOnTheScreen();
  expect(getServer().findRequests(MY_TEAM_PATH, 'POST')).toEqual([]);
});

test('a row of Best XI opens Player Detail', async () => {
  await renderApp(getServer(), { path });
  await pressByLabel('Best XI');

  await pressByLabel(/^Afolabi, Captain, /);

  expect(await screen.findByLabelText('Add to plan')).toBeOnTheScreen();
});

test('the deadline check leads with a doubtful captain', async () => {
  overridePlayer(getServer(), 520, { status: 'd', chance_of_playing_next_round: 50 });

  await renderApp(getServer(), { path });

  expect(await screen.findByText('Captain Afolabi is doubtful · 1 more')).toBeOnTheScreen();
});

test('editing is locked after the deadline', async () => {
  getServer().setNowMs(DEADLINE_MS + 1000);

  await renderApp(getServer(), { path });

  await screen.findByText('Deadline passed');
  expect(screen.getByLabelText('Save team')).toBeDisabled();
  expect(screen.getByLabelText('Bench Boost')).toBeDisabled();
});

test('a phone whose clock is past the deadline can edit after a restart with a fresh cache', async () => {
  const app = await renderApp(getServer(), { path, clockErrorMs: 30 * DAY_MS });
  await app.waitUntilIdle();

  await app.restart(path);

  await waitFor(() => expect(screen.getByLabelText('Save team')).toBeEnabled());
});

test('a squad that is not public yet asks for sign-in', async () => {
  await renderApp(getServer(), { path, followedEntryIds: [1012] });

  expect(await screen.findByText('This squad is private')).toBeOnTheScreen();
});

test('there is nothing to pick after the last deadline', async () => {
  getServer().setMoment('seasonEnd');

  await renderApp(getServer(), { path });

  expect(await screen.findByText(/when the new season opens/)).toBeOnTheScreen();
});
