import { screen } from '@testing-library/react-native';

import { pressByLabel } from '@/dev/testing/press';
import { renderApp } from '@/dev/testing/renderApp';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';

import { renderLeague } from './leagueScreens';

const getServer = setUpFakeServer();
const RIVAL_PATH = '/leagues/9001/team/1002';
const COMPARE_PATH = '/leagues/9001/compare?firstId=1001&secondId=1004';

describe('a rival', () => {
  test('a row opens its live pitch', async () => {
    await renderLeague(getServer());

    await pressByLabel(/^Minus Four Again, /);

    expect(await screen.findByLabelText('Live 40')).toBeOnTheScreen();
  });

  test('the transfers of this gameweek are listed', async () => {
    await renderApp(getServer(), { path: RIVAL_PATH });

    expect(await screen.findAllByLabelText(/^In: /)).toHaveLength(5);
  });

  test('the pitch shows when the entry summary is unavailable', async () => {
    getServer().setFault({ kind: 'notFound', path: 'entry/1002/' });
    const app = await renderApp(getServer(), { path: RIVAL_PATH });

    await app.waitUntilIdle();

    expect(screen.getByText('Minus Four Again')).toBeOnTheScreen();
    expect(screen.getByLabelText('Live 40')).toBeOnTheScreen();
  });

  test('"Follow" adds the team to the followed teams', async () => {
    const app = await renderApp(getServer(), { path: RIVAL_PATH });

    await pressByLabel('Follow');

    await screen.findByLabelText('Following');
    expect(app.runtime.stores.teams.getState().teams.map(({ entryId }) => entryId)).toEqual([
      1001, 1002,
    ]);
  });

  test('a failure to follow is shown', async () => {
    getServer().setFault({ kind: 'serverError', path: 'entry/1002/' });
    await renderApp(getServer(), { path: RIVAL_PATH });

    await pressByLabel('Follow');

    expect(await screen.findByText(/^Couldn’t follow this team/)).toBeOnTheScreen();
  });
});

describe('Team Compare', () => {
  test('two selected rows open it with the user first', async () => {
    await renderLeague(getServer());

    await pressByLabel('Compare two teams');
    await pressByLabel(/^Triple Threat, /);
    await pressByLabel(/^Northbank XI, /);

    expect(await screen.findByLabelText('Overall gap −3')).toBeOnTheScreen();
  });

  test('a captain against the same triple captain is a difference', async () => {
    await renderApp(getServer(), { path: COMPARE_PATH });

    expect(
      await screen.findByLabelText(/^Afolabi, captain, Northbank XI, 14 points/),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText(/^Afolabi, triple captain, Triple Threat, 21 points/),
    ).toBeOnTheScreen();
  });

  test('the chances are 0% and 100% once all matches have ended', async () => {
    getServer().setMoment('ended');

    await renderApp(getServer(), { path: COMPARE_PATH });

    expect(await screen.findByText(/^(0% v 100%|100% v 0%)$/)).toBeOnTheScreen();
  });

  test('a team without a lineup is named', async () => {
    getServer().setFault({ kind: 'notFound', path: 'entry/1004/event/21/picks/' });

    await renderApp(getServer(), { path: COMPARE_PATH });

    expect(
      await screen.findByText('Triple Threat has no lineup for this gameweek.'),
    ).toBeOnTheScreen();
  });
});
