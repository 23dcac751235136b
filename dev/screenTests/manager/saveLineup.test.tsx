import { act, fireEvent, screen } from '@testing-library/react-native';

import { DAY_MS } from '@/constants/time';
import { pressByLabel } from '@/dev/testing/press';
import { overridePlayer } from '@/dev/testing/responseOverrides';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';

import { DEADLINE_MS, listPostBodies, MY_TEAM_PATH, renderManagerApp } from './renderManagerApp';

const getServer = setUpFakeServer();
const path = '/pick-team';
const listSaves = () => listPostBodies(getServer(), MY_TEAM_PATH);

async function changeCaptain() {
  await pressByLabel(/^Okafor, /);
  await pressByLabel('Make Okafor captain');
}

async function saveTeam() {
  await pressByLabel('Save team');
  await screen.findByLabelText('Team saved');
}

test('Save sends the lineup on screen, with the starters in position order', async () => {
  await renderManagerApp(getServer(), path);
  await pressByLabel(/^Thorncroft, /);
  await pressByLabel(/^Quinn, /);
  await changeCaptain();

  await saveTeam();

  const picks = [1, 5, 287, 498, 600, 16, 472, 192, 520, 66, 276, 106, 404, 576, 145].map(
    (element, index) => ({
      element,
      position: index + 1,
      is_captain: element === 66,
      is_vice_captain: element === 16,
    }),
  );
  expect(listSaves()).toEqual([{ chip: null, picks }]);
});

test('a saved draft is removed', async () => {
  const { runtime } = await renderManagerApp(getServer(), path);
  await pressByLabel('Triple Captain');
  await changeCaptain();

  await saveTeam();

  expect(runtime.stores.lineupDrafts.getState().drafts).toEqual([]);
});

test('a double tap on Save sends one POST', async () => {
  await renderManagerApp(getServer(), path);
  await changeCaptain();
  const button = screen.getByLabelText('Save team');

  await act(async () => [button, button].forEach((element) => fireEvent.press(element)));

  await screen.findByLabelText('Team saved');
  expect(listSaves()).toHaveLength(1);
});

test('a save keeps a chip that was activated on another device after the screen loaded', async () => {
  await renderManagerApp(getServer(), path);
  await changeCaptain();
  getServer().updateManagedTeam({ activeChip: 'bboost' });

  await saveTeam();

  expect(listSaves()).toMatchObject([{ chip: 'bboost' }]);
});

test('No chip cancels an active triple captain', async () => {
  getServer().updateManagedTeam({ activeChip: '3xc' });
  await renderManagerApp(getServer(), path);
  await pressByLabel('No chip');

  await saveTeam();

  expect(listSaves()).toMatchObject([{ chip: null }]);
  expect(screen.getByLabelText(/^Afolabi, forward, captain/)).toBeOnTheScreen();
});

test('a save under a wildcard sends no chip', async () => {
  getServer().updateManagedTeam({ activeChip: 'wildcard' });
  await renderManagerApp(getServer(), path);
  await changeCaptain();

  await saveTeam();

  expect(listSaves()).toMatchObject([{ chip: null }]);
});

test('a chosen chip is not sent once a wildcard has been played elsewhere', async () => {
  await renderManagerApp(getServer(), path);
  await pressByLabel('Bench Boost');
  getServer().updateManagedTeam({ activeChip: 'wildcard' });

  await pressByLabel('Save team');

  await screen.findByText('Your team has changed');
  expect(listSaves()).toEqual([]);
});

test('a lineup with four from one club saves', async () => {
  overridePlayer(getServer(), 472, { team: 1 });
  await renderManagerApp(getServer(), path);
  await changeCaptain();

  await saveTeam();

  expect(listSaves()).toHaveLength(1);
});

test('Save on another followed team says so and sends nothing', async () => {
  await renderManagerApp(getServer(), path, { followedEntryIds: [1002, 1001] });

  await pressByLabel('Save team');

  await screen.findByText('Not your team');
  expect(getServer().findRequests(/^my-team/)).toEqual([]);
});

test('a phone whose clock is set back sends no lineup after the deadline', async () => {
  const { runtime } = await renderManagerApp(getServer(), path);
  await changeCaptain();
  getServer().setNowMs(DEADLINE_MS + 1000);
  runtime.clock.recordResponse(DEADLINE_MS - DAY_MS, 0);

  await pressByLabel('Save team');

  await screen.findByText('Nothing was sent');
  expect(screen.getAllByText('Deadline passed')).not.toHaveLength(0);
  expect(listSaves()).toEqual([]);
});

test('a save is not queued while offline', async () => {
  const app = await renderManagerApp(getServer(), path);
  await changeCaptain();
  app.setOnline(false);
  await pressByLabel('Save team');

  app.setOnline(true);

  await app.waitUntilIdle();
  expect(listSaves()).toEqual([]);
});

test('a save that did not get through keeps the edits', async () => {
  await renderManagerApp(getServer(), path);
  await changeCaptain();
  getServer().setFault({ path: MY_TEAM_PATH, method: 'POST', kind: 'serverError' });

  await pressByLabel('Save team');

  await screen.findByText('Team not saved');
  expect(screen.getByLabelText(/^Okafor, forward, captain/)).toBeOnTheScreen();
  expect(listSaves()).toHaveLength(1);
});

test('nothing is sent when the pending record cannot be stored', async () => {
  const { services } = await renderManagerApp(getServer(), path);
  await changeCaptain();
  services.storage.isWriteFailing = true;

  await pressByLabel('Save team');

  await screen.findByText('Storage is full');
  expect(listSaves()).toEqual([]);
});
