import { act, fireEvent, screen } from '@testing-library/react-native';

import { createStep, createTransferPlan } from '@/dev/testing/plans';
import { pressByLabel } from '@/dev/testing/press';
import { renderApp } from '@/dev/testing/renderApp';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';
import { createStoreEntry } from '@/dev/testing/storedData';

import { openTransfers, PLAYER_IDS } from './openTransfers';

const getServer = setUpFakeServer();
const STEP = createStep(22, [[PLAYER_IDS.thorncroft, PLAYER_IDS.brooklow]]);
const MOVE_LABEL = 'Buy Brooklow £6.9m';

async function planWildcard() {
  await pressByLabel('Chip: none');
  await pressByLabel(/^Wildcard/);
}

async function runPlanAction(label) {
  await pressByLabel(/^Plan: /);
  await pressByLabel(label);
}

test('acceptance check 12: deleting a team deletes its plans only', async () => {
  const plans = [
    createTransferPlan({ steps: [STEP] }),
    createTransferPlan({ id: 'other', teamId: '2026-1004' }),
  ];
  const app = await renderApp(getServer(), {
    path: '/transfers',
    followedEntryIds: [1001, 1004],
    storedData: createStoreEntry('plans', { plans }),
  });
  await app.waitUntilIdle();
  await planWildcard();

  await pressByLabel('Settings');
  await pressByLabel('Northbank XI, default team');
  await pressByLabel('Delete team');
  await pressByLabel('Delete');
  await app.waitUntilIdle();
  await act(app.runtime.userDataWriter.flush);

  const storedText = app.services.storage.values.get('armband.user.plans');
  expect(storedText).not.toContain('2026-1001');
  expect(JSON.parse(storedText).state.plans).toEqual([plans[1]]);
});

test('a plan survives a restart', async () => {
  const app = await openTransfers(getServer());
  await planWildcard();

  await app.restart('/transfers');

  expect(await screen.findByLabelText('Chip: Wildcard')).toBeOnTheScreen();
});

test('a plan survives clearing the cache', async () => {
  const app = await openTransfers(getServer(), STEP);

  await pressByLabel('Settings');
  await pressByLabel(/^Clear cache/);
  await pressByLabel('Clear');
  await app.waitUntilIdle();
  await app.restart('/transfers');

  expect(await screen.findByLabelText(MOVE_LABEL)).toBeOnTheScreen();
});

describe('when storage cannot be written', () => {
  async function editWithFailingStorage() {
    const app = await openTransfers(getServer(), STEP);
    app.services.storage.isWriteFailing = true;
    await planWildcard();
    await screen.findByText(/^Couldn’t save your changes/);
    return app;
  }

  test('the user is told and the edit stays on screen', async () => {
    await editWithFailingStorage();

    expect(await screen.findByLabelText('Chip: Wildcard')).toBeOnTheScreen();
  });

  test('the stored plan is intact after a restart', async () => {
    const app = await editWithFailingStorage();

    await app.restart('/transfers');

    expect(await screen.findByLabelText(MOVE_LABEL)).toBeOnTheScreen();
  });

  test('Save again stores the edit once storage works', async () => {
    const app = await editWithFailingStorage();
    app.services.storage.isWriteFailing = false;

    await pressByLabel('Save again');
    await app.restart('/transfers');

    expect(await screen.findByLabelText('Chip: Wildcard')).toBeOnTheScreen();
  });
});

test('a duplicate can change without affecting its original', async () => {
  await openTransfers(getServer(), STEP);
  await runPlanAction('Duplicate');
  await pressByLabel('Cancel the sale of Thorncroft');

  await runPlanAction(/^Plan A, 1 move, [\d.]+ estimated points/);

  expect(screen.getByLabelText(MOVE_LABEL)).toBeOnTheScreen();
});

test('a new plan starts empty', async () => {
  await openTransfers(getServer(), STEP);

  await runPlanAction('New plan');

  expect(screen.getByLabelText('Plan: Plan B')).toBeOnTheScreen();
  expect(screen.queryByLabelText(MOVE_LABEL)).toBeNull();
});

test('a plan can be renamed', async () => {
  await openTransfers(getServer(), STEP);
  await runPlanAction('Rename');

  fireEvent.changeText(screen.getByLabelText('Plan name'), '  Double   week ');
  await pressByLabel('Save name');

  expect(screen.getByLabelText('Plan: Double week')).toBeOnTheScreen();
});

test('Undo restores a deleted plan', async () => {
  await openTransfers(getServer(), STEP);
  await runPlanAction(/^Delete/);
  expect(screen.queryByLabelText(MOVE_LABEL)).toBeNull();

  await pressByLabel('Undo');

  expect(screen.getByLabelText(MOVE_LABEL)).toBeOnTheScreen();
});

test('Undo shows the gameweek that it changes', async () => {
  await openTransfers(getServer(), STEP);
  await pressByLabel('Cancel the sale of Thorncroft');
  await pressByLabel('Gameweek 24');

  await pressByLabel('Undo');

  expect(screen.getByLabelText('Gameweek 22, 1 move')).toBeSelected();
});
