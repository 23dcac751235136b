import { fireEvent, screen } from '@testing-library/react-native';

import { openTransfers } from '@/dev/screenTests/transfers/openTransfers';
import { mockViewLayout } from '@/dev/testing/mockViewLayout';
import { pressByLabel } from '@/dev/testing/press';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';

const getServer = setUpFakeServer();
const BEST_PLAN_LABEL = /^Use this plan, option 1/;
const SEARCH_TIMEOUT = { timeout: 30_000 };

beforeAll(mockViewLayout);

/** The press is synchronous, so no slice of the search has run when this resolves. */
async function openSheet() {
  await openTransfers(getServer());
  fireEvent.press(screen.getByLabelText('Suggest transfers'));
}

function findBestPlanButton() {
  return screen.findByLabelText(BEST_PLAN_LABEL, {}, SEARCH_TIMEOUT);
}

test('Transfers shows the total of the suggestion that became its plan', async () => {
  await openSheet();
  const button = await findBestPlanButton();
  const [points] = screen.getAllByText(/^[\d.]+ expected pts$/)[0].props.children.split(' ');

  fireEvent.press(button);

  expect(await screen.findByText(`Whole plan ${points}`, { exact: false })).toBeOnTheScreen();
});

test('an excluded player is not bought', async () => {
  await openSheet();
  await findBestPlanButton();
  await pressByLabel('Exclude players');
  const [row] = await screen.findAllByLabelText(/ expected points$/);
  const [name] = row.props.accessibilityLabel.split(',');
  expect(screen.getAllByLabelText(new RegExp(`^Buy ${name} `))).not.toHaveLength(0);

  fireEvent.press(row);
  await pressByLabel('Done');

  await findBestPlanButton();
  expect(screen.queryAllByLabelText(new RegExp(`buy ${name}( £|$)`, 'i'))).toHaveLength(0);
});

test('a cancelled search can be started again', async () => {
  await openSheet();
  fireEvent.press(screen.getByLabelText('Cancel'));

  await pressByLabel('Search again');

  expect(await findBestPlanButton()).toBeOnTheScreen();
});

test('the sheet offers a retry when the fixtures cannot be loaded', async () => {
  getServer().setFault({ path: /^fixtures\/$/, kind: 'serverError' });

  await openSheet();

  expect(await screen.findByLabelText('Try again')).toBeOnTheScreen();
});
