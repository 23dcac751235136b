import { screen } from '@testing-library/react-native';

import { SAMPLE_ENTRY_IDS } from '@/dev/sampleSeason/sampleIds';
import { pressByLabel } from '@/dev/testing/press';
import { renderApp } from '@/dev/testing/renderApp';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';

const getServer = setUpFakeServer();

test('a private league shows its live rank estimate beside the official rank', async () => {
  await renderApp(getServer(), { path: '/leagues' });

  expect(
    await screen.findByLabelText(/^Office League, estimated live rank 2, .*Officially 3rd of 9$/),
  ).toBeOnTheScreen();
});

test('private leagues come first', async () => {
  await renderApp(getServer(), { path: '/leagues' });

  const headings = await screen.findAllByText(/^(Private leagues|Head-to-head|Public leagues)$/);

  expect(headings.map(({ props }) => props.children)).toEqual([
    'Private leagues',
    'Head-to-head',
    'Public leagues',
  ]);
});

test('a league with millions of members shows its official rank without a request', async () => {
  const app = await renderApp(getServer(), { path: '/leagues' });

  await app.waitUntilIdle();

  expect(screen.getByLabelText(/^Overall, rank 778,279, Up 364,801/)).toBeOnTheScreen();
  expect(getServer().findRequests(/^leagues-classic\/314\//)).toEqual([]);
});

test('a confirmed gameweek shows official ranks without loading any table', async () => {
  getServer().setMoment('confirmed');
  const app = await renderApp(getServer(), { path: '/leagues' });

  await app.waitUntilIdle();

  expect(screen.getByLabelText(/^Office League, rank \d/)).toBeOnTheScreen();
  expect(getServer().findRequests(/^leagues-/)).toEqual([]);
});

test('no table loads while the scores are still loading', async () => {
  getServer().setMoment('confirmed');
  getServer().setFault({ kind: 'slow', path: 'event/21/live/' });
  const app = await renderApp(getServer(), { path: '/leagues' });

  await app.waitUntilIdle();

  expect(getServer().findRequests(/^leagues-/)).toEqual([]);
});

test('a team in no league sees "No leagues yet"', async () => {
  await renderApp(getServer(), {
    path: '/leagues',
    followedEntryIds: [SAMPLE_ENTRY_IDS.noLeagues],
  });

  expect(await screen.findByText('No leagues yet')).toBeOnTheScreen();
});

test('a league opens its table', async () => {
  await renderApp(getServer(), { path: '/leagues' });

  await pressByLabel(/^Office League, /);

  expect(await screen.findByLabelText('Live rank 2nd')).toBeOnTheScreen();
});

test.each(['/leagues/123456', '/leagues/abc', '/leagues/9001/compare?firstId=1001'])(
  'the link %s leads to the league list',
  async (path) => {
    await renderApp(getServer(), { path });

    expect(await screen.findByText('Private leagues')).toBeOnTheScreen();
  },
);
