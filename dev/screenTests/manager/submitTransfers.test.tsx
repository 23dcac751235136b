import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DAY_MS, MINUTE_MS } from '@/constants/time';
import type { TestServicesOptions } from '@/dev/testing/createTestServices';
import { createStep, createStoredPlan, createTransferPlan } from '@/dev/testing/plans';
import { pressByLabel } from '@/dev/testing/press';
import { renderApp } from '@/dev/testing/renderApp';
import { overridePlayer } from '@/dev/testing/responseOverrides';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';
import { createStoreEntry } from '@/dev/testing/storedData';
import { HTTP_TIMEOUT_MS } from '@/lib/api/httpClient';

import { DEADLINE_MS, listPostBodies, MY_TEAM_PATH, renderManagerApp } from './renderManagerApp';

const getServer = setUpFakeServer();
const path = '/transfers';
const CONFIRM_LABEL = 'Confirm transfers';
/** Thorncroft (sells for 77) for Brooklow (69). */
const ONE_MOVE = createStep(22, [[576, 157]]);
const listSubmissions = () => listPostBodies(getServer(), 'transfers/');

async function openReview(steps = [ONE_MOVE], options: TestServicesOptions = {}) {
  const app = await renderManagerApp(getServer(), path, {
    ...options,
    storedData: createStoredPlan(...steps),
  });
  await pressByLabel('Submit');
  await screen.findByText('Review transfers');
  return app;
}

/** The service applies the POST, and neither its answer nor the read-back arrives. */
async function loseOutcome() {
  const app = await openReview();
  getServer().setFault({ path: 'transfers/', kind: 'appliedThenDropped' });
  getServer().setFault({ path: MY_TEAM_PATH, kind: 'slow', delayMs: 0, count: 1 });
  getServer().setFault({ path: MY_TEAM_PATH, kind: 'dropped', count: 2 });
  await pressByLabel(CONFIRM_LABEL);
  await screen.findByText('Outcome unknown');
  return app;
}

test('a confirmation sends only the next gameweek’s moves, at current prices', async () => {
  await openReview([ONE_MOVE, createStep(23, [[472, 121]])]);
  expect(listSubmissions()).toEqual([]);

  await pressByLabel(CONFIRM_LABEL);

  await screen.findByText('Transfers made');
  const transfers = [{ element_out: 576, element_in: 157, selling_price: 77, purchase_price: 69 }];
  expect(listSubmissions()).toEqual([{ chip: null, entry: 1001, event: 22, transfers }]);
});

test('the confirmation names the points cost', async () => {
  await openReview([
    createStep(22, [
      [576, 157],
      [472, 121],
    ]),
  ]);

  expect(screen.getByLabelText('Confirm for −4 points')).toBeEnabled();
});

test('a wildcard and 11 moves go in one request, and the cost is read back as 0', async () => {
  const moves: [number, number][] = [
    [5, 40],
    [287, 355],
    [498, 75],
    [600, 215],
    [145, 250],
    [16, 86],
    [576, 157],
    [472, 121],
    [192, 226],
    [404, 331],
    [520, 101],
  ];
  await openReview([createStep(22, moves, 'wildcard')]);
  expect(screen.getByText('This plays your Wildcard. It can’t be cancelled.')).toBeOnTheScreen();

  await pressByLabel('Play Wildcard');

  await screen.findByLabelText('Gameweek hit 0 points');
  const transfers = moves.map(([outId, inId]) => ({ element_out: outId, element_in: inId }));
  expect(listSubmissions()).toMatchObject([{ chip: 'wildcard', transfers }]);
});

test('a double tap on Confirm sends one POST', async () => {
  await openReview();
  const button = screen.getByLabelText(CONFIRM_LABEL);

  await act(async () => [button, button].forEach((element) => fireEvent.press(element)));

  await screen.findByText('Transfers made');
  expect(listSubmissions()).toHaveLength(1);
});

test('the review says which price has changed since the plan was shown', async () => {
  await renderManagerApp(getServer(), path, { storedData: createStoredPlan(ONE_MOVE) });
  overridePlayer(getServer(), 157, { now_cost: 70 });

  await pressByLabel('Submit');

  expect(await screen.findByText(/Brooklow costs £7.0m, not £6.9m/)).toBeOnTheScreen();
});

test('a points cost that arises while the sheet is open needs a new review', async () => {
  await openReview();
  getServer().updateManagedTeam({ madeTransferCount: 1 });

  await pressByLabel(CONFIRM_LABEL);
  await pressByLabel('Review again');

  await screen.findByText(/These transfers cost 4 points, not 0/);
  expect(listSubmissions()).toEqual([]);
});

test('a price mismatch from the service needs a new review', async () => {
  await openReview();
  overridePlayer(getServer(), 157, { now_cost: 70 });

  await pressByLabel(CONFIRM_LABEL);
  await pressByLabel('Review again');

  await screen.findByText(/Brooklow costs £7.0m/);
  expect(listSubmissions()).toHaveLength(1);
});

test('with four from one club, a transfer that keeps all four is blocked', async () => {
  await renderManagerApp(getServer(), path, { storedData: createStoredPlan(ONE_MOVE) });
  overridePlayer(getServer(), 472, { team: 1 });

  await pressByLabel('Submit');

  await screen.findByText('Max 3 per club: sell a player from Arsenal');
  expect(screen.getByLabelText(CONFIRM_LABEL)).toBeDisabled();
});

test('a follower’s Submit prompts for sign-in and sends nothing', async () => {
  await renderApp(getServer(), { path, storedData: createStoredPlan(ONE_MOVE) });

  await pressByLabel('Submit');

  await screen.findByText('Sign in to submit');
  expect(listSubmissions()).toEqual([]);
});

test('Submit on another followed team says so and sends nothing', async () => {
  const plan = createTransferPlan({ teamId: '2026-1002', steps: [createStep(22, [], 'freehit')] });
  await renderManagerApp(getServer(), path, {
    followedEntryIds: [1002, 1001],
    storedData: createStoreEntry('plans', { plans: [plan] }),
  });

  await pressByLabel('Submit');

  await screen.findByText('Not your team');
  expect(listSubmissions()).toEqual([]);
});

test.each([0, -DAY_MS, 30 * DAY_MS])(
  'a deadline that passes while the sheet is open gives no POST, with a clock error of %i ms',
  async (clockErrorMs) => {
    await openReview([ONE_MOVE], { clockErrorMs });
    getServer().setNowMs(DEADLINE_MS + 1000);

    await pressByLabel(CONFIRM_LABEL);

    await screen.findByText(/This gameweek is locked/);
    expect(screen.getAllByText('Deadline passed')).not.toHaveLength(0);
    expect(listSubmissions()).toEqual([]);
  },
);

test('a deadline that passes during a token refresh stops the resend', async () => {
  await openReview();
  getServer().setFault({ path: 'transfers/', kind: 'unauthorized', count: 1 });
  getServer().setFault({ path: 'as/token', kind: 'slow', delayMs: 1500 });
  await pressByLabel(CONFIRM_LABEL);
  await waitFor(() => expect(getServer().findRequests('as/token')).toHaveLength(1));

  getServer().setNowMs(DEADLINE_MS + 1000);

  await screen.findByText(/This gameweek is locked/);
  expect(listSubmissions()).toHaveLength(1);
});

test('a timeout after the service applied the transfer ends in the true outcome', async () => {
  await openReview();
  getServer().setFault({ path: 'transfers/', kind: 'appliedThenHang' });

  await pressByLabel(CONFIRM_LABEL);

  await screen.findByText('Transfers made', {}, { timeout: 2 * HTTP_TIMEOUT_MS });
  expect(listSubmissions()).toHaveLength(1);
});

test('a POST that never arrived is not sent on reconnection', async () => {
  const app = await openReview();
  getServer().setFault({ path: 'transfers/', kind: 'dropped', count: 1 });
  await pressByLabel(CONFIRM_LABEL);
  await screen.findByText('Transfers not made');

  app.setOnline(false);
  app.setOnline(true);
  await app.advanceTime(5 * MINUTE_MS);

  expect(listSubmissions()).toHaveLength(1);
});

test('an unknown outcome survives a restart and blocks resubmission', async () => {
  await (await loseOutcome()).restart(path);

  await screen.findByText(/^Outcome unknown/);
  expect(screen.queryByLabelText('Submit')).toBeNull();
});

test('checking an unknown outcome shows the true one, with no second POST', async () => {
  await (await loseOutcome()).restart(path);

  await pressByLabel('Check');

  await screen.findByText('Transfers made');
  expect(listSubmissions()).toHaveLength(1);
});

test('an outcome that is still unknown in the next gameweek stops blocking', async () => {
  const app = await loseOutcome();
  getServer().setMoment('doubleGameweekLive');
  await act(() => app.runtime.serverData.fetchFresh(app.runtime.queries.getGameQuery()));
  // A restart during the token refresh would lose the rotated token.
  await app.waitUntilIdle();
  await app.restart(path);

  await pressByLabel('Check');

  await screen.findByText(/The deadline came before Armband could confirm/);
  expect(screen.getByLabelText('Submit')).toBeOnTheScreen();
});
