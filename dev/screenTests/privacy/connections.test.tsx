import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { Socket } from 'node:net';

import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/constants/time';
import {
  ALL_SCREENS_TIMEOUT_MS,
  listScreensWithoutContent,
  openScreen,
} from '@/dev/screenTests/faults/screens';
import { mockViewLayout } from '@/dev/testing/mockViewLayout';
import { pressByLabel } from '@/dev/testing/press';
import { renderApp } from '@/dev/testing/renderApp';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';

/** Node publishes every outgoing TCP socket here. */
const SOCKET_CHANNEL = 'net.client.socket';
const SETTINGS_PATHS = ['', '/add-team', '/notifications', '/about'].map(
  (path) => `/settings${path}`,
);
const SERVICE_PATH =
  /^(as\/|me\/|my-team\/|bootstrap-static\/|event(-status)?\/|fixtures\/|element-summary\/|entry\/|leagues-)/;

const getServer = setUpFakeServer();
const destinations = new Set<string>();

function recordDestinations(message: unknown) {
  const { socket } = message as { socket: Socket };
  socket.on('lookup', (_error, _address, _family, host) => destinations.add(host));
  socket.on('connectionAttempt', (address, port) => destinations.add(`${address}:${port}`));
}

beforeAll(() => {
  mockViewLayout();
  subscribe(SOCKET_CHANNEL, recordDestinations);
});
afterAll(() => unsubscribe(SOCKET_CHANNEL, recordDestinations));

test(
  'signing in and opening every screen contacts only the game and account services',
  async () => {
    // Under Jest, Expo's fetch has a mock native module and would open no socket.
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    const app = await renderApp(getServer(), { followedEntryIds: [] });
    await pressByLabel('Sign in');
    await pressByLabel('Continue');
    await screen.findByLabelText('Live 63');

    expect(await listScreensWithoutContent(app)).toEqual([]);
    for (const path of SETTINGS_PATHS) await openScreen(app, path);
    await app.advanceTime(MINUTE_MS);

    expect([...destinations]).toEqual([new URL(getServer().origin).host]);
    expect(getServer().requests.filter(({ path }) => !SERVICE_PATH.test(path))).toEqual([]);
    expect(fetchSpy).not.toHaveBeenCalled();
  },
  ALL_SCREENS_TIMEOUT_MS,
);
