import { act, screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/constants/time';
import { createStep } from '@/dev/testing/plans';
import { pressByLabel } from '@/dev/testing/press';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';
import { signIn } from '@/dev/testing/signIn';

import { openTransfers, PLAYER_IDS } from './openTransfers';

const getServer = setUpFakeServer();
const { thorncroft, brooklow, marford } = PLAYER_IDS;
const NEXT_STEP = createStep(22, [[thorncroft, brooklow]]);

async function openAsManager(...steps) {
  const app = await openTransfers(getServer(), ...steps);
  await act(() => signIn(app.runtime));
  await app.waitUntilIdle();
  return app;
}

async function passDeadline() {
  getServer().setMoment('beforeDeadline');
  const app = await openTransfers(getServer(), createStep(21, [[thorncroft, brooklow]]));
  getServer().setFault({ kind: 'maintenance' });
  await app.advanceTime(17.2 * HOUR_MS);
}

test('acceptance check 9: offline, the cached plan is shown and Submit is disabled', async () => {
  const app = await openTransfers(getServer(), NEXT_STEP);
  expect(screen.getByLabelText('Submit')).toBeEnabled();

  app.setOnline(false);
  await app.restart('/transfers');

  expect(await screen.findByText(/^Offline · Last updated/)).toBeOnTheScreen();
  expect(screen.getByText('You can’t submit while offline')).toBeOnTheScreen();
  expect(screen.getByLabelText('Submit')).toBeDisabled();
});

test('Submit asks a follower to sign in and sends nothing', async () => {
  await openTransfers(getServer(), NEXT_STEP);
  getServer().clearRequests();

  await pressByLabel('Submit');

  expect(await screen.findByText('Sign in to submit')).toBeOnTheScreen();
  expect(getServer().requests).toEqual([]);
});

test('a later gameweek cannot be submitted yet', async () => {
  await openTransfers(getServer(), createStep(23, [[thorncroft, brooklow]]));

  await pressByLabel('Gameweek 23, 1 move');

  expect(screen.getByText('You can submit after the GW 22 deadline')).toBeOnTheScreen();
  expect(screen.getByLabelText('Submit')).toBeDisabled();
});

describe('between a deadline and the end of maintenance', () => {
  test('the gameweek is locked', async () => {
    await passDeadline();

    expect(await screen.findByText('Deadline passed')).toBeOnTheScreen();
    expect(screen.getByLabelText('Submit')).toBeDisabled();
    expect(screen.getByLabelText('Remove Okoro')).toBeDisabled();
  });

  test('the following gameweek can be edited', async () => {
    await passDeadline();

    await pressByLabel('Gameweek 22');

    expect(await screen.findByText('You can submit once the game has updated')).toBeOnTheScreen();
    expect(screen.getByLabelText('Remove Okoro')).toBeEnabled();
  });
});

test("a manager sees the game's own bank and remaining free transfers", async () => {
  getServer().updateManagedTeam({ bank: 23, freeTransferCount: 4, madeTransferCount: 1 });

  await openAsManager();

  expect(await screen.findByLabelText('Bank £2.3m')).toBeOnTheScreen();
  expect(screen.getByLabelText('Free transfers: 3')).toBeDisabled();
});

test('a manager sees the cost of the transfers that have been made', async () => {
  getServer().updateManagedTeam({ freeTransferCount: 1, madeTransferCount: 3 });

  await openAsManager();

  expect(await screen.findByText('3 transfers made for GW 22 · −8 hit')).toBeOnTheScreen();
});

test('submitted moves drop out, and later gameweeks keep theirs', async () => {
  await openAsManager(NEXT_STEP, createStep(23, [[brooklow, marford]]));

  await pressByLabel('Submit');
  await pressByLabel(/^Confirm/);
  await pressByLabel('Done');

  expect(screen.getByLabelText('Remove Brooklow')).toBeOnTheScreen();
  expect(screen.getByLabelText('Gameweek 22')).toBeOnTheScreen();
  expect(screen.getByLabelText('Gameweek 23, 1 move')).toBeOnTheScreen();
});
