import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PickerRow } from '@/components/transfers/PickerRow';
import * as squadList from '@/components/transfers/SquadList';
import { MINUTE_MS } from '@/constants/time';
import { renderApp } from '@/dev/testing/renderApp';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';

const getServer = setUpFakeServer();

afterEach(() => jest.restoreAllMocks());

function getCountdown() {
  return screen.getByText(/deadline ·/).props.children;
}

async function renderTransfers() {
  const app = await renderApp(getServer(), { path: '/transfers' });
  await screen.findByText(/^Whole plan/);
  await app.waitUntilIdle();
  return app;
}

test('a new minute does not re-render the squad', async () => {
  const renderSquad = jest.spyOn(squadList, 'SquadList');
  getServer().setMoment('beforeDeadline');
  const app = await renderTransfers();
  const countdown = getCountdown();
  renderSquad.mockClear();

  await app.advanceTime(MINUTE_MS);
  await waitFor(() => expect(getCountdown()).not.toBe(countdown));

  expect(renderSquad).not.toHaveBeenCalled();
});

test('typing does not re-render the picker rows that stay', async () => {
  const renderRow = jest.spyOn(PickerRow, 'type');
  await renderTransfers();
  fireEvent.press(screen.getByLabelText('Remove Whitlow'));
  await screen.findAllByLabelText(/^Pick /);
  renderRow.mockClear();

  fireEvent.changeText(screen.getByPlaceholderText('Search players'), ' ');

  expect(renderRow).not.toHaveBeenCalled();
});
