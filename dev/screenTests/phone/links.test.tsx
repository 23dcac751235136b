import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import { renderApp } from '@/dev/testing/renderApp';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';

const getServer = setUpFakeServer();
const WIDGET_URL = 'armband:///?teamId=2026-1004';

afterEach(() => jest.restoreAllMocks());

async function renderLive() {
  const addUrlListener = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');
  const app = await renderApp(getServer(), { followedEntryIds: [1001, 1004] });
  await screen.findByLabelText('Live 63');
  const [, urlListener] = addUrlListener.mock.lastCall;
  return { ...app, openUrl: (url: string) => act(async () => urlListener({ url })) };
}

test.each(['/', '/pick-team', '/player/576', '/settings/about', '/sign-in'])(
  'a widget tap on %s shows its team in the existing tabs',
  async (openPath) => {
    const { openUrl } = await renderLive();
    await act(async () => router.navigate(openPath));

    await openUrl(WIDGET_URL);

    expect(await screen.findByLabelText('Live 60')).toBeOnTheScreen();
    expect(router.canDismiss()).toBe(false);
  },
);

test.each(['/pick-team', '/player/576'])(
  'a notification that opens %s closes the sheet of the previous screen',
  async (path) => {
    const { services } = await renderLive();
    fireEvent.press(screen.getByHintText('Switches team'));
    await screen.findByLabelText('Close');

    await act(async () => services.notificationScheduler.tapMessage({ path }));

    expect(screen.queryByLabelText('Close', { includeHiddenElements: true })).toBeNull();
  },
);

test('opening a screen closes the keyboard', async () => {
  await renderLive();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await act(async () => router.navigate('/player/576'));

  expect(dismissKeyboard).toHaveBeenCalled();
});
