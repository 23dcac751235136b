import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestServices } from '@/dev/testing/createTestServices';
import { pressByLabel } from '@/dev/testing/press';
import { renderApp } from '@/dev/testing/renderApp';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';

import { deleteDefaultTeam } from './deleteDefaultTeam';

const getServer = setUpFakeServer();

async function openSettings(followedEntryIds = [1001]) {
  const app = await renderApp(getServer(), { followedEntryIds });
  await screen.findByLabelText('Live 63');
  await app.waitUntilIdle();
  await pressByLabel('Settings');
  return app;
}

function listStorageKeys({ services }, fragment) {
  return [...services.storage.values.keys()].filter((key) => key.includes(fragment));
}

test('an added team appears in the list', async () => {
  await openSettings();

  await pressByLabel('Add a team');
  fireEvent.changeText(await screen.findByLabelText('Team ID'), '1004');
  await pressByLabel('Find team');
  await pressByLabel('Follow this team');

  expect(await screen.findByLabelText('Triple Threat')).toBeOnTheScreen();
});

test('the default team opens after a restart', async () => {
  const app = await openSettings([1001, 1004]);

  await pressByLabel('Team 1004');
  await pressByLabel(/^Make default/);
  await app.restart();

  expect(await screen.findByLabelText('Live 60')).toBeOnTheScreen();
});

test('deleting a team removes its cached records', async () => {
  const app = await openSettings([1001, 1004]);

  await deleteDefaultTeam();
  await app.waitUntilIdle();

  expect(listStorageKeys(app, '"entryId":1001')).toEqual([]);
});

test('deleting the last team returns to Onboarding', async () => {
  await openSettings();

  await deleteDefaultTeam();

  expect(await screen.findByLabelText('Find team')).toBeOnTheScreen();
});

test('the appearance survives a restart', async () => {
  const app = await openSettings();

  await pressByLabel('Appearance, Dark');
  await pressByLabel('Light');
  await app.restart('/settings');

  expect(await screen.findByLabelText('Appearance, Light')).toBeOnTheScreen();
});

test('clearing the cache keeps user data', async () => {
  const app = await openSettings();
  app.setOnline(false);

  await pressByLabel(/^Clear cache/);
  await pressByLabel('Clear');

  await waitFor(() => expect(listStorageKeys(app, 'armband.cache.')).toEqual([]));
  expect(listStorageKeys(app, 'armband.user.teams')).toHaveLength(1);
});

test('Live loads again after the cache is cleared', async () => {
  await openSettings();
  getServer().setMoment('afternoonMinute85');

  await pressByLabel(/^Clear cache/);
  await pressByLabel('Clear');
  await pressByLabel('Back');

  expect(await screen.findByLabelText('Live 68')).toBeOnTheScreen();
});

test('a failed write is reported until it succeeds', async () => {
  const { services } = await openSettings();
  services.storage.isWriteFailing = true;
  await pressByLabel('Appearance, Dark');
  await pressByLabel('Light');
  await screen.findByText(/^Couldn’t save your changes/);

  services.storage.isWriteFailing = false;
  await pressByLabel('Save again');

  await waitFor(() => expect(screen.queryByText(/^Couldn’t save your changes/)).toBeNull());
  expect(services.storage.values.get('armband.user.appearance')).toContain('light');
});

test('unreadable storage offers a retry in place of Onboarding', async () => {
  const services = createTestServices(getServer());
  services.storage.isReadFailing = true;
  await renderApp(getServer(), { services });
  await screen.findByText('Couldn’t open your saved teams');

  services.storage.isReadFailing = false;
  await pressByLabel('Try again');

  expect(await screen.findByLabelText('Live 63')).toBeOnTheScreen();
});
