import { fireEvent, screen } from '@testing-library/react-native';

import { SAMPLE_PLAYER_IDS } from '@/dev/sampleSeason/sampleIds';
import { mockViewLayout } from '@/dev/testing/mockViewLayout';
import { pressByLabel } from '@/dev/testing/press';
import { renderApp } from '@/dev/testing/renderApp';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';

beforeAll(mockViewLayout);

const getServer = setUpFakeServer();
const { odegaard, guehi, gross, kadioglu } = SAMPLE_PLAYER_IDS;

function renderComparison(playerIds: number[] = [odegaard, guehi]) {
  return renderApp(getServer(), { path: `/compare-players?ids=${playerIds.join(',')}` });
}

async function pickFirstRows(rowCount: number): Promise<void> {
  await renderApp(getServer(), { path: '/stats' });
  await pressByLabel('Compare players');
  const rows = await screen.findAllByLabelText(/, Points \d/);
  rows.slice(0, rowCount).forEach((row) => fireEvent.press(row));
}

test('compare mode needs two players', async () => {
  await pickFirstRows(1);

  expect(screen.getByLabelText('Compare')).toBeDisabled();
});

test('compare mode opens the first four of five picked players', async () => {
  await pickFirstRows(5);

  await pressByLabel('Compare');

  expect(await screen.findAllByLabelText(/^Remove /)).toHaveLength(4);
});

test('the best figure of each row is marked', async () => {
  await renderComparison();

  expect(await screen.findByLabelText('Form: Ødegaard 6.8, Guéhi 8.0 (best)')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ownership %: Ødegaard 28.1 (best), Guéhi 15.8')).toBeOnTheScreen();
});

test('each player has a points history', async () => {
  const app = await renderComparison();

  await app.waitUntilIdle();

  expect(screen.getAllByLabelText(/Gameweek 1, −?\d+ points?$/)).toHaveLength(2);
});

test('the next fixtures are shown side by side', async () => {
  await renderComparison();

  expect(
    await screen.findByLabelText(/^Gameweek 25\. Ødegaard: No match\. Guéhi: .+, difficulty \d$/),
  ).toBeOnTheScreen();
});

test('removing one of two players asks for another', async () => {
  await renderComparison();

  await pressByLabel('Remove Guéhi');

  expect(await screen.findByText('Compare Ødegaard with…')).toBeOnTheScreen();
});

test('a fifth player cannot be added', async () => {
  await renderComparison([odegaard, guehi, gross, kadioglu]);

  expect(await screen.findByLabelText('Add player')).toBeDisabled();
});
