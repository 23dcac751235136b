import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { renderApp } from '@/dev/testing/renderApp';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';

const getServer = setUpFakeServer();

function getRefreshControlProps() {
  return screen.UNSAFE_getByType(RefreshControl).props;
}

test('the spinner stays from the pull until the responses arrive', async () => {
  const app = await renderApp(getServer());
  await screen.findByLabelText('Live 63');
  await app.waitUntilIdle();

  act(() => getRefreshControlProps().onRefresh());
  expect(getRefreshControlProps().refreshing).toBe(true);

  await app.waitUntilIdle();
  expect(getRefreshControlProps().refreshing).toBe(false);
});
