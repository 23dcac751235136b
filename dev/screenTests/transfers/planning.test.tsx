import { fireEvent, screen } from '@testing-library/react-native';

import { mockViewLayout } from '@/dev/testing/mockViewLayout';
import { createStep } from '@/dev/testing/plans';
import { pressByLabel } from '@/dev/testing/press';
import { renderApp } from '@/dev/testing/renderApp';
import { overridePlayer } from '@/dev/testing/responseOverrides';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';

import { openTransfers, PLAYER_IDS } from './openTransfers';

const getServer = setUpFakeServer();
const { thorncroft, harfield, brooklow, odegaard, marford } = PLAYER_IDS;

beforeAll(mockViewLayout);

async function searchPicker(name, clubName) {
  fireEvent.changeText(await screen.findByLabelText('Search players'), name);
  return screen.findByLabelText(new RegExp(`^Pick ${name}, ${clubName},`));
}

function listPickerFigures(pattern) {
  return screen
    .getAllByLabelText(/^Pick .*£/)
    .map(({ props }) => Number(pattern.exec(props.accessibilityLabel)[1]));
}

test('acceptance check 6: 3 transfers with 1 free cost 8 points, and 0 with a wildcard', async () => {
  const pairs = [
    [thorncroft, brooklow],
    [odegaard, marford],
  ];
  await openTransfers(getServer(), createStep(22, pairs));

  await pressByLabel('Remove Harfield');
  fireEvent.press(await searchPicker('Ashby', 'Ipswich Town'));
  expect(screen.getByLabelText('Hit −8 points')).toBeOnTheScreen();
  await pressByLabel('Chip: none');
  await pressByLabel(/^Wildcard/);

  expect(screen.getByLabelText('Hit 0 points')).toBeOnTheScreen();
});

test('acceptance check 7: the picker blocks a fourth player from one club', async () => {
  await openTransfers(getServer());
  await pressByLabel('Remove Thorncroft');

  const row = await searchPicker('Claywell', 'Arsenal');

  expect(row).toHaveTextContent(/Max 3 per club/);
  expect(row).toBeDisabled();
});

test('acceptance check 8: bank £0.5m, sell £6.0m and buy £7.0m is short by £0.5m', async () => {
  // Bought for 59, so a price of 61 sells for 60.
  overridePlayer(getServer(), harfield, { now_cost: 61 });
  await openTransfers(getServer());
  await pressByLabel('Remove Harfield');
  expect(await screen.findByText('Max £6.5m')).toBeOnTheScreen();

  fireEvent(screen.getByLabelText('Maximum price'), 'valueChange', 70);
  fireEvent.press(await searchPicker('Ashby', 'Ipswich Town'));

  expect(screen.getByLabelText('Sell Harfield £6.0m')).toBeOnTheScreen();
  expect(screen.getByLabelText('Buy Ashby £7.0m')).toBeOnTheScreen();
  expect(screen.getByText('Short by £0.5m')).toBeOnTheScreen();
  expect(screen.getByLabelText('Submit')).toBeDisabled();
});

test('the picker starts with the highest expected points', async () => {
  await openTransfers(getServer());

  await pressByLabel('Remove Thorncroft');

  const points = listPickerFigures(/([\d.]+) estimated points/);
  expect(points.length).toBeGreaterThan(1);
  expect(points).toEqual([...points].sort((first, second) => second - first));
});

test('a search with no affordable result offers every price', async () => {
  await openTransfers(getServer());
  await pressByLabel('Remove Harfield');
  fireEvent.changeText(screen.getByLabelText('Search players'), 'jovanovic');

  await pressByLabel('Show all prices');

  expect(await screen.findByLabelText(/^Pick Jovanović/)).toBeOnTheScreen();
});

test('a later gameweek starts with the squad and bank of the one before', async () => {
  await openTransfers(getServer(), createStep(22, [[thorncroft, brooklow]]));

  await pressByLabel('Gameweek 23');

  expect(screen.getByLabelText('Remove Brooklow')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bank £1.3m')).toBeOnTheScreen();
});

test.each([
  [23, '5 with two matches'],
  [25, '5 with no match'],
])('gameweek %i shows "%s"', async (gameweek, expectedText) => {
  await openTransfers(getServer());

  await pressByLabel(`Gameweek ${gameweek}`);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("the gameweeks' expected points add up to the plan's", async () => {
  await openTransfers(getServer(), createStep(23, [[odegaard, marford]]));
  const readNumber = (pattern) => Number(pattern.exec(screen.getByText(pattern).props.children)[1]);

  let sum = 0;
  for (const gameweek of [22, 23, 24, 25, 26]) {
    await pressByLabel(new RegExp(`^Gameweek ${gameweek}`));
    sum += readNumber(/^Est\. ([\d.]+) pts/);
  }

  expect(readNumber(/^Whole plan ([\d.]+)/)).toBeCloseTo(sum, 0);
});

test('Add to plan puts the move in the chosen gameweek', async () => {
  const app = await renderApp(getServer(), { path: `/player/${brooklow}` });
  await pressByLabel('Add to plan');

  await pressByLabel('Gameweek 24');
  await pressByLabel('Sell Thorncroft, £1.3m left');
  await app.waitUntilIdle();

  expect(await screen.findByLabelText('Gameweek 24, 1 move')).toBeSelected();
});
