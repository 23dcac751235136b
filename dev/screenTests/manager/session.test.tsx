import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { HOUR_MS } from '@/constants/time';
import { createTestServices } from '@/dev/testing/createTestServices';
import { createStep, createStoredPlan } from '@/dev/testing/plans';
import { pressByLabel } from '@/dev/testing/press';
import { renderApp } from '@/dev/testing/renderApp';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';
import { signIn } from '@/dev/testing/signIn';
import { createFollowedTeam } from '@/dev/testing/storedData';
import { advanceTestClock } from '@/dev/testing/testClock';
import { fetchMyTeam } from '@/lib/api/managerApi';
import { createRuntime } from '@/lib/runtime/runtime';
import { deleteTeam } from '@/lib/teams/teamActions';

import { MY_TEAM_PATH, renderManagerApp } from './renderManagerApp';

const getServer = setUpFakeServer();
const TOKEN_PATTERN = /(access|refresh|id)-[0-9a-f-]{36}/;

async function startRuntime(services = createTestServices(getServer())) {
  const runtime = createRuntime(services);
  await runtime.restore();
  await runtime.account.restore();
  runtime.account.start();
  return {
    runtime,
    services,
    account: runtime.account,
    loadTeam: () => fetchMyTeam(runtime.account, 1001),
  };
}

async function startSession() {
  const started = await startRuntime();
  await signIn(started.runtime);
  getServer().clearRequests();
  return started;
}

afterEach(() => {
  focusManager.setFocused(true);
  jest.restoreAllMocks();
});

test.each([401, 403] as const)('concurrent %is cause one refresh', async (status) => {
  const { loadTeam } = await startSession();
  getServer().expireAccessTokens(status);

  await Promise.all([loadTeam(), loadTeam(), loadTeam()]);

  expect(getServer().findRequests('as/token')).toHaveLength(1);
});

test('mounting the screens again during a refresh does not reuse the refresh token', async () => {
  const { account, loadTeam } = await startSession();
  advanceTestClock(24 * HOUR_MS);

  await Promise.all([loadTeam(), account.restore().then(loadTeam)]);

  expect(getServer().findRequests('as/token')).toHaveLength(1);
});

test('an access token past its lifetime is refreshed before use', async () => {
  const { loadTeam } = await startSession();
  advanceTestClock(HOUR_MS);

  await loadTeam();

  expect(getServer().requests.map(({ path }) => path)).toEqual(['as/token', MY_TEAM_PATH]);
});

test('the rotated refresh token is the one that a restart uses', async () => {
  const { services, loadTeam } = await startSession();
  getServer().expireAccessTokens();
  await loadTeam();
  getServer().expireAccessTokens();

  const restarted = await startRuntime(services);

  await expect(restarted.loadTeam()).resolves.toMatchObject({ bankTenths: 5 });
});

test.each(['serverError', 'rateLimit', 'forbidden', 'dropped'] as const)(
  '%s from the token endpoint keeps the session',
  async (kind) => {
    const { loadTeam } = await startSession();
    getServer().expireAccessTokens();
    getServer().setFault({ path: 'as/token', kind, count: 1 });

    await expect(loadTeam()).rejects.toThrow('path=token');

    await expect(loadTeam()).resolves.toMatchObject({ bankTenths: 5 });
  },
);

test('a request that is rejected again after a refresh expires the session', async () => {
  const { account, loadTeam } = await startSession();
  getServer().setFault({ path: MY_TEAM_PATH, kind: 'forbidden' });

  await expect(loadTeam()).rejects.toThrow('The session has ended');

  expect(account.state.getState().isExpired).toBe(true);
  expect(getServer().findRequests(MY_TEAM_PATH)).toHaveLength(2);
});

test('no refresh runs in the background', async () => {
  const { loadTeam } = await startSession();
  getServer().expireAccessTokens();
  focusManager.setFocused(false);

  await expect(loadTeam()).rejects.toThrow('background');

  expect(getServer().findRequests('as/token')).toEqual([]);
});

test('a refresh that ends after a sign-out stores nothing', async () => {
  const { account, services, loadTeam } = await startSession();
  getServer().expireAccessTokens();
  getServer().setFault({ path: 'as/token', kind: 'slow', delayMs: 500 });
  const loading = loadTeam().catch(() => null);
  await waitFor(() => expect(getServer().findRequests('as/token')).toHaveLength(1));

  await account.signOut();

  await loading;
  expect(services.secureStorage.values.size).toBe(0);
});

test('deleting the signed-in team removes the tokens', async () => {
  const { runtime, services } = await startSession();

  await deleteTeam(runtime, createFollowedTeam(1001));

  await waitFor(() => expect(services.secureStorage.values.size).toBe(0));
});

test('a new season removes the tokens', async () => {
  const { runtime, services } = await startSession();
  getServer().setMoment('nextSeason');

  await runtime.serverData.fetchFresh(runtime.queries.getGameQuery());

  await waitFor(() => expect(services.secureStorage.values.size).toBe(0));
});

test('tokens that outlive a reinstall are removed', async () => {
  const { secureStorage } = (await startSession()).services;

  await startRuntime({
    ...createTestServices(getServer(), { followedEntryIds: [] }),
    secureStorage,
  });

  expect(secureStorage.values.size).toBe(0);
});

test('an expired session prompts for sign-in after a restart too, and keeps the plans', async () => {
  const app = await renderManagerApp(getServer(), '/', {
    storedData: createStoredPlan(createStep(22, [[576, 157]])),
  });
  getServer().revokeSession();
  await act(() => fetchMyTeam(app.runtime.account, 1001).catch(() => null));

  const { runtime, services } = await app.restart();

  await screen.findByText('Session expired. Your plans are kept.');
  expect(runtime.stores.plans.getState().plans).toHaveLength(1);
  expect(JSON.stringify([...services.secureStorage.values])).not.toMatch(TOKEN_PATTERN);
});

test('no token or personal detail appears in AsyncStorage, a log or a public request', async () => {
  const logSpies = (['log', 'info', 'warn', 'error', 'debug'] as const).map((name) =>
    jest.spyOn(console, name),
  );
  const app = await renderApp(getServer(), { path: '/pick-team' });
  await act(() => signIn(app.runtime));
  await screen.findByLabelText('Team saved');
  getServer().expireAccessTokens();
  await pressByLabel('Bench Boost');
  await pressByLabel('Save team');
  await screen.findByLabelText('Team saved');

  const pathsWithToken = getServer()
    .requests.filter((request) => TOKEN_PATTERN.test(JSON.stringify(request)))
    .map(({ path }) => path);
  expect(new Set(pathsWithToken)).toEqual(new Set(['me/', MY_TEAM_PATH, 'as/token']));
  const writtenText = JSON.stringify([
    [...app.services.storage.values],
    logSpies.map(({ mock }) => mock.calls.map(String)),
  ]);
  expect(writtenText).not.toMatch(TOKEN_PATTERN);
  expect(writtenText).not.toContain('@example.test');
});
