import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, Platform } from 'react-native';

import { renderLeague } from '@/dev/screenTests/leagues/leagueScreens';
import { mockViewLayout } from '@/dev/testing/mockViewLayout';
import { pressByLabel } from '@/dev/testing/press';
import { renderApp } from '@/dev/testing/renderApp';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';

const getServer = setUpFakeServer();
const backListeners = new Set<() => boolean>();

beforeAll(() => {
  mockViewLayout();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
});

/** Like Android, calls the newest listener first, until one consumes the press. */
function pressBackButton() {
  return act(async () => [...backListeners].reverse().some((listener) => listener()));
}

test('back ends a team selection and stays in the league', async () => {
  await renderLeague(getServer());
  fireEvent(screen.getByLabelText(/^Minus Four Again, /), 'longPress');
  await screen.findByText('Select one more team');

  await pressBackButton();

  expect(screen.queryByText('Select one more team')).toBeNull();
  expect(screen.getByLabelText(/^Minus Four Again, /)).toBeOnTheScreen();
});

test('back ends compare mode and stays in Stats', async () => {
  await renderApp(getServer(), { path: '/stats' });
  await pressByLabel('Compare players');

  await pressBackButton();

  expect(screen.getByLabelText('Compare players')).not.toBeSelected();
});

test('back deselects a player in Pick Team', async () => {
  await renderApp(getServer(), { path: '/pick-team' });
  await pressByLabel(/^Thorncroft, /);

  await pressBackButton();

  expect(screen.getByLabelText('Save team')).toBeOnTheScreen();
});

test('back closes a pushed screen and keeps the selection below it', async () => {
  await renderApp(getServer(), { path: '/pick-team' });
  await pressByLabel(/^Thorncroft, /);
  await act(async () => router.navigate('/settings'));

  await pressBackButton();

  expect(screen.getByLabelText('Make Thorncroft captain')).toBeOnTheScreen();
});
