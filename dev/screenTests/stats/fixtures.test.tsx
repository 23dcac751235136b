import { fireEvent, screen } from '@testing-library/react-native';

import { pressByLabel } from '@/dev/testing/press';
import { renderApp } from '@/dev/testing/renderApp';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';

const getServer = setUpFakeServer();
const ROW_PATTERN = /, average difficulty (\d\.\d)\./;

function renderFixtures() {
  return renderApp(getServer(), { path: '/stats?view=fixtures' });
}

async function findAverages(): Promise<number[]> {
  const rows = await screen.findAllByLabelText(ROW_PATTERN);
  return rows.map(({ props }) => Number(ROW_PATTERN.exec(props.accessibilityLabel)![1]));
}

test('the easiest run of fixtures comes first', async () => {
  await renderFixtures();

  const averages = await findAverages();

  expect(averages).toHaveLength(20);
  expect(averages).toEqual([...averages].sort());
});

test('the average heading reverses the order', async () => {
  await renderFixtures();
  const averages = await findAverages();

  await pressByLabel('Sort by average difficulty, ascending');

  expect(await findAverages()).toEqual(averages.reverse());
});

test('a cell holds two fixtures in a double and none in a blank', async () => {
  await renderFixtures();

  expect(
    await screen.findByLabelText(
      /^Arsenal,.*Gameweek 23: [^.]+ and [^.]+\..*Gameweek 25: No match/,
    ),
  ).toBeOnTheScreen();
});

test.each([
  [1, 22],
  [8, 29],
])('a span of %d ends with gameweek %d', async (gameweekCount, lastGameweek) => {
  await renderFixtures();

  fireEvent(await screen.findByLabelText('Number of gameweeks'), 'valueChange', gameweekCount);

  expect(
    screen.getByLabelText(new RegExp(`^Arsenal,.*Gameweek ${lastGameweek}: [^.]+$`)),
  ).toBeOnTheScreen();
});

test('the gameweek in progress can be included', async () => {
  await renderFixtures();

  await pressByLabel(/^Include gameweek 21/);

  expect(
    screen.getByLabelText(/^Arsenal, average difficulty \d\.\d\. Gameweek 21:/),
  ).toBeOnTheScreen();
});

test('an unscheduled fixture is listed as to be arranged', async () => {
  await renderFixtures();

  expect(await screen.findByText('To be arranged')).toBeOnTheScreen();
  expect(screen.getByText('Bournemouth v Sunderland')).toBeOnTheScreen();
});

test('without fixtures during maintenance, the view says that the game is updating', async () => {
  getServer().setFault({ kind: 'maintenance', path: /^fixtures\/$/ });

  await renderFixtures();

  expect(await screen.findByText('The game is updating')).toBeOnTheScreen();
});

test('after the last deadline no gameweeks are left', async () => {
  getServer().setMoment('seasonEnd');

  await renderFixtures();

  expect(await screen.findByText('No gameweeks left')).toBeOnTheScreen();
});
