import { fireEvent, screen } from '@testing-library/react-native';

import { pressByLabel } from '@/dev/testing/press';
import { renderApp } from '@/dev/testing/renderApp';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';

const getServer = setUpFakeServer();

async function lookUpTeam(text, options = {}) {
  const app = await renderApp(getServer(), { followedEntryIds: [], ...options });
  fireEvent.changeText(await screen.findByLabelText('Team ID'), text);
  await pressByLabel('Find team');
  return app;
}

test('acceptance check 1: a confirmed team ID opens Live with 15 players and the total', async () => {
  await lookUpTeam('1001');
  await screen.findByText('Northbank XI');
  expect(screen.getByText('Manager 1001 · 1,161 points')).toBeOnTheScreen();

  await pressByLabel('Follow this team');

  expect(await screen.findByLabelText('Live 63')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/, (playing|finished|not started|did not play)/)).toHaveLength(
    15,
  );
});

test('acceptance check 2: an unknown ID shows "Team not found" and saves no team', async () => {
  const app = await lookUpTeam('9999999');

  expect(await screen.findByText('Team not found')).toBeOnTheScreen();
  expect(app.runtime.stores.teams.getState().teams).toEqual([]);
});

test('Onboarding shows the independence notice', async () => {
  await renderApp(getServer(), { followedEntryIds: [] });

  expect(await screen.findByText(/not affiliated with the league/)).toBeOnTheScreen();
});

test('a pasted team address finds the team', async () => {
  await lookUpTeam(' https://fantasy.premierleague.com/entry/1001/event/21 ');

  expect(await screen.findByText('Northbank XI')).toBeOnTheScreen();
});

test('text that is not an ID shows an error and makes no request', async () => {
  await lookUpTeam('Northbank');

  expect(screen.getByText(/Enter your team ID in digits/)).toBeOnTheScreen();
  expect(getServer().requests).toEqual([]);
});

test('a lookup without a network shows "Offline – try again"', async () => {
  await lookUpTeam('1001', { isOnline: false });

  expect(await screen.findByText('Offline – try again')).toBeOnTheScreen();
});

test('a lookup during maintenance says that the game is updating', async () => {
  getServer().setFault({ kind: 'maintenance' });
  await lookUpTeam('1001');

  expect(await screen.findByText(/^The game is updating/)).toBeOnTheScreen();
});

test('editing the ID withdraws the team that was found', async () => {
  await lookUpTeam('1001');
  await screen.findByText('Northbank XI');

  fireEvent.changeText(screen.getByLabelText('Team ID'), '100');

  expect(await screen.findByLabelText('Find team')).toBeOnTheScreen();
  expect(screen.queryByText('Northbank XI')).toBeNull();
});
