import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SAMPLE_LOGINS } from '@/dev/sampleSeason/sampleIds';
import { pressByLabel } from '@/dev/testing/press';
import { renderApp } from '@/dev/testing/renderApp';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';

import { renderManagerApp } from './renderManagerApp';

const getServer = setUpFakeServer();

test('signing in from Onboarding follows the account’s team and opens Live', async () => {
  const app = await renderApp(getServer(), { followedEntryIds: [] });
  await pressByLabel('Sign in');

  await pressByLabel('Continue');

  await screen.findByLabelText(/^Clayford, /);
  expect(app.runtime.account.state.getState().session).toEqual({ season: 2026, entryId: 1001 });
  expect(getServer().findRequests('as/token')).toMatchObject([
    { body: { grant_type: 'authorization_code' } },
  ]);
});

test('signing in from Settings returns there', async () => {
  await renderApp(getServer(), { path: '/settings', followedEntryIds: [1002] });
  await pressByLabel(/^Sign in, /);

  await pressByLabel('Continue');

  expect(await screen.findByText('Signed in')).toBeOnTheScreen();
});

test('going back from the sign-in page requests no token', async () => {
  await renderApp(getServer(), { followedEntryIds: [] });
  await pressByLabel('Sign in');
  await screen.findByLabelText('Continue');

  await pressByLabel('Back');

  expect(await screen.findByLabelText('Find team')).toBeOnTheScreen();
  expect(getServer().findRequests('as/token')).toEqual([]);
});

test('a sign-in whose me/ has a null player leaves a follower, with a message', async () => {
  getServer().overrideResponse('me/', () => ({ player: null, watched: [] }));
  const app = await renderApp(getServer(), { path: '/sign-in' });

  await pressByLabel('Continue');

  await screen.findByText('You’re not signed in');
  expect(app.runtime.account.state.getState().session).toBeNull();
  expect(app.services.secureStorage.values.size).toBe(0);
});

test('an account with no team stores no token', async () => {
  const app = await renderApp(getServer(), { path: '/sign-in' });
  fireEvent.changeText(await screen.findByLabelText('Email'), SAMPLE_LOGINS.noTeam.email);

  await pressByLabel('Continue');

  await screen.findByText('This account has no team');
  expect(app.services.secureStorage.values.size).toBe(0);
});

test('a page that fails to load is retried with a new state', async () => {
  getServer().setFault({ path: 'as/authorize', kind: 'serverError', count: 1 });
  await renderApp(getServer(), { path: '/sign-in' });
  await pressByLabel('Continue');
  await screen.findByText('The sign-in page didn’t load');

  await pressByLabel('Try again');
  await pressByLabel('Continue');

  await screen.findByLabelText(/^Clayford, /);
  const [first, second] = getServer().findRequests('as/authorize');
  expect(second?.path).not.toBe(first?.path);
});

test('signing out removes the tokens, the cookies and the private data', async () => {
  const { services } = await renderManagerApp(getServer(), '/pick-team');
  const listPrivateKeys = () =>
    [...services.storage.values.keys()].filter((key) => key.includes('myTeam'));
  const cookieClearCount = services.getCookieClearCount();
  expect(listPrivateKeys()).toHaveLength(1);
  await pressByLabel('Settings');
  await pressByLabel('Sign out');

  await pressByLabel('Sign out now');

  await waitFor(() => expect(services.secureStorage.values.size).toBe(0));
  expect(listPrivateKeys()).toEqual([]);
  expect(services.getCookieClearCount()).toBe(cookieClearCount + 1);
});
