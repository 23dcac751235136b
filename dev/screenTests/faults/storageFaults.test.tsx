import { screen } from '@testing-library/react-native';

import { deleteDefaultTeam } from '@/dev/screenTests/settings/deleteDefaultTeam';
import { PLAYER_IDS } from '@/dev/screenTests/transfers/openTransfers';
import { createTestServices } from '@/dev/testing/createTestServices';
import { mockViewLayout } from '@/dev/testing/mockViewLayout';
import { createStep, createStoredPlan } from '@/dev/testing/plans';
import { pressByLabel } from '@/dev/testing/press';
import { renderApp, type RenderedApp } from '@/dev/testing/renderApp';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';

import {
  ALL_SCREENS_TIMEOUT_MS,
  listScreensWithoutContent,
  openScreen,
  readScreenText,
  TAB_PATHS,
} from './screens';

const STORED_PLAN = createStoredPlan(createStep(22, [[PLAYER_IDS.correia, PLAYER_IDS.stanwood]]));

const getServer = setUpFakeServer();

jest.setTimeout(ALL_SCREENS_TIMEOUT_MS);
beforeAll(mockViewLayout);

/** Settings, on top of every tab, a league and a player. */
async function renderSettingsOverScreens(followedEntryIds = [1001]) {
  const app = await renderApp(getServer(), { followedEntryIds });
  await app.waitUntilIdle();
  for (const path of [...TAB_PATHS, '/player/16', '/settings']) await openScreen(app, path);
  return app;
}

async function clearCache(app: RenderedApp) {
  await pressByLabel(/^Clear cache/);
  await pressByLabel('Clear');
  await app.waitUntilIdle();
}

function listStoredKeys({ services }: RenderedApp, prefix: string) {
  return [...services.storage.values.keys()].filter((key) => key.startsWith(prefix));
}

describe('while screens are mounted', () => {
  test('every screen loads again after Clear cache', async () => {
    const app = await renderSettingsOverScreens();

    await clearCache(app);
    await pressByLabel('Back');

    expect(await listScreensWithoutContent(app)).toEqual([]);
  });

  test('Clear cache without a network recovers on reconnection', async () => {
    const app = await renderSettingsOverScreens();
    app.setOnline(false);
    await clearCache(app);
    await pressByLabel('Back');
    await screen.findByText('Offline');

    app.setOnline(true);
    await app.waitUntilIdle();
    await openScreen(app, '/');

    expect(readScreenText()).toContain('Live 63');
  });

  test('deleting the active team shows the other team', async () => {
    const app = await renderSettingsOverScreens([1001, 1002]);

    await deleteDefaultTeam();
    await pressByLabel('Back');
    await openScreen(app, '/');

    expect(readScreenText()).toContain('Live 40');
  });

  test('deleting the last team opens Onboarding and stores nothing of it', async () => {
    const app = await renderSettingsOverScreens();

    await deleteDefaultTeam();
    await app.waitUntilIdle();

    expect(screen.getByLabelText('Find team')).toBeOnTheScreen();
    expect(listStoredKeys(app, 'armband.').filter((key) => /1001|9001/.test(key))).toEqual([]);
  });
});

test('a cache whose records are all truncated is loaded again', async () => {
  const firstApp = await renderApp(getServer(), { path: '/transfers', storedData: STORED_PLAN });
  await firstApp.waitUntilIdle();
  const { values } = firstApp.services.storage;
  for (const key of listStoredKeys(firstApp, 'armband.cache.'))
    values.set(key, values.get(key).slice(0, -5));

  const app = await firstApp.restart('/transfers');
  await app.waitUntilIdle();

  expect(readScreenText()).toContain('Stanwood');
});

test('corrupt plans leave the teams usable and are kept as a backup', async () => {
  const storedData = { 'armband.user.plans': '{"state":{"plans":[{"id"' };

  const app = await renderApp(getServer(), { path: '/transfers', storedData });

  expect(await screen.findByLabelText('Submit')).toBeOnTheScreen();
  expect(app.services.storage.values.get('armband.user.plans.backup')).toBe(
    storedData['armband.user.plans'],
  );
});

test('unreadable storage keeps the plan for a later attempt', async () => {
  const services = createTestServices(getServer(), { storedData: STORED_PLAN });
  services.storage.isReadFailing = true;
  const app = await renderApp(getServer(), { services, path: '/transfers' });
  await screen.findByLabelText('Try again');

  services.storage.isReadFailing = false;
  await pressByLabel('Try again');
  await app.waitUntilIdle();

  expect(readScreenText()).toContain('Stanwood');
});

test('Live loads while storage refuses every write', async () => {
  const services = createTestServices(getServer());
  services.storage.isWriteFailing = true;

  await renderApp(getServer(), { services });

  expect(await screen.findByLabelText('Live 63')).toBeOnTheScreen();
});
