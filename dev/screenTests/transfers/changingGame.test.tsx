import { screen } from '@testing-library/react-native';

import { SAMPLE_ENTRY_IDS } from '@/dev/sampleSeason/sampleIds';
import { createStep, createStoredPlan, createTransferPlan } from '@/dev/testing/plans';
import { pressByLabel } from '@/dev/testing/press';
import { renderApp } from '@/dev/testing/renderApp';
import { overridePlayer } from '@/dev/testing/responseOverrides';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';
import { createFollowedTeam, createStoreEntry } from '@/dev/testing/storedData';

import { openTransfers, PLAYER_IDS } from './openTransfers';

const getServer = setUpFakeServer();
const { thorncroft, brooklow, marford, correia, stanwood, harlow, harfield, clayby } = PLAYER_IDS;

describe('after the deadline', () => {
  // In gameweek 22 the entry sold Correia for Stanwood, and kept Thorncroft.
  async function openAfterDeadline() {
    getServer().setMoment('doubleGameweekLive');
    const pairs = [
      [correia, stanwood],
      [thorncroft, brooklow],
    ];
    await openTransfers(getServer(), createStep(22, pairs));
  }

  test('only the move that was not made remains', async () => {
    await openAfterDeadline();

    expect(screen.getByText('GW 22: Thorncroft → Brooklow')).toBeOnTheScreen();
  });

  test('the remaining move can be carried forward', async () => {
    await openAfterDeadline();

    await pressByLabel('Carry to GW 24');

    expect(screen.getByLabelText(/^Gameweek 24, 1 move/)).toBeSelected();
    expect(screen.queryByText('Not made before the deadline')).toBeNull();
  });
});

test('a price rise flags the move that it makes unaffordable', async () => {
  overridePlayer(getServer(), brooklow, { now_cost: 83 });
  const move = { outId: thorncroft, inId: brooklow, outPriceTenths: 77, inPriceTenths: 82 };

  await openTransfers(getServer(), { gameweek: 22, chip: null, moves: [move] });

  expect(screen.getByText('Brooklow has risen £0.1m since you planned this')).toBeOnTheScreen();
});

test('a departure flags the move that buys the player', async () => {
  await openTransfers(getServer(), createStep(22, [[thorncroft, harlow]]));

  expect(screen.getByText('Harlow has left the league')).toBeOnTheScreen();
});

test('an edit flags the later move that depended on it', async () => {
  const steps = [createStep(22, [[thorncroft, brooklow]]), createStep(24, [[brooklow, marford]])];
  await openTransfers(getServer(), ...steps);

  await pressByLabel('Cancel the sale of Thorncroft');
  await pressByLabel('Show');

  expect(screen.getByText('Brooklow isn’t in your squad by then')).toBeOnTheScreen();
});

test("tonight's predicted rise warns a plan with no money to spare", async () => {
  overridePlayer(getServer(), clayby, { now_cost: 64 });

  await openTransfers(getServer(), createStep(22, [[harfield, clayby]]));

  expect(
    screen.getByText('Tonight’s estimated price changes would leave GW 22 short by £0.1m'),
  ).toBeOnTheScreen();
});

describe('in a new season', () => {
  test("last season's plan is listed as expired, without players", async () => {
    getServer().setMoment('nextSeason');
    const team = {
      ...createFollowedTeam(SAMPLE_ENTRY_IDS.sampleTeamNextSeason, 2027),
      id: '2026-1001',
    };
    const storedData = {
      ...createStoreEntry('teams', { teams: [team] }),
      ...createStoredPlan(createStep(1, [[thorncroft, brooklow]])),
    };

    await renderApp(getServer(), { path: '/transfers', storedData });

    expect(await screen.findByText('Expired · 2026/27 · 1 move')).toBeOnTheScreen();
  });

  test("last season's moves are not applied to this season's squad", async () => {
    const plan = createTransferPlan({
      season: 2025,
      steps: [createStep(22, [[thorncroft, brooklow]])],
    });
    const storedData = createStoreEntry('plans', { plans: [plan] });

    await renderApp(getServer(), { path: '/transfers', storedData });

    expect(await screen.findByLabelText('Remove Thorncroft')).toBeOnTheScreen();
    expect(screen.queryByText('Brooklow')).toBeNull();
  });
});
