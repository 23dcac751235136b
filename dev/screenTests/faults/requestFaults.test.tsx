import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/constants/time';
import { SAMPLE_PLAYER_IDS } from '@/dev/sampleSeason/sampleIds';
import { mockViewLayout } from '@/dev/testing/mockViewLayout';
import { pressByLabel } from '@/dev/testing/press';
import { renderApp } from '@/dev/testing/renderApp';
import { removeBootstrapPlayer } from '@/dev/testing/responseOverrides';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';
import { advanceTestClock } from '@/dev/testing/testClock';

import {
  ALL_SCREENS_TIMEOUT_MS,
  DEFECT_PATTERN,
  listScreensWithoutContent,
  listUnexpectedScreens,
  openScreen,
  readScreenText,
  TAB_PATHS,
} from './screens';

const UPDATING = 'The game is updating';
const LONGEST_RETRY_DELAY_MS = 2 * MINUTE_MS;

const getServer = setUpFakeServer();

jest.setTimeout(ALL_SCREENS_TIMEOUT_MS);
beforeAll(mockViewLayout);

describe.each([
  ['dropped', 'Offline'],
  ['truncated', 'Offline'],
  ['maintenance', UPDATING],
  ['rateLimit', UPDATING],
  ['serverError', UPDATING],
  ['html', UPDATING],
  ['oversized', UPDATING],
  ['notFound', 'Not found'],
  ['forbidden', 'Couldn’t load'],
] as const)('fault %s', (kind, title) => {
  test(`without a cache shows "${title}" until a retry succeeds`, async () => {
    getServer().setFault({ kind });
    await renderApp(getServer());
    await screen.findByText(title);

    getServer().clearFaults();
    await pressByLabel('Try again');

    expect(await screen.findByLabelText('Live 63')).toBeOnTheScreen();
  });

  test(`with a cache shows the last total and "${title}"`, async () => {
    const app = await renderApp(getServer());
    await app.waitUntilIdle();

    getServer().setFault({ kind });
    await app.advanceTime(MINUTE_MS);

    expect(screen.getByText(new RegExp(`^${title} · Last updated`))).toBeOnTheScreen();
    expect(screen.getByLabelText('Live 63')).toBeOnTheScreen();
  });
});

test('a slow service shows a placeholder, then the total', async () => {
  getServer().setFault({ kind: 'slow', delayMs: 300 });

  await renderApp(getServer());

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Live 63')).toBeOnTheScreen();
});

describe('every screen', () => {
  test.each([
    ['dropped', 'Offline'],
    ['notFound', 'Not found'],
  ] as const)('with only the bootstrap shows content or the reason: %s', async (kind, title) => {
    getServer().setFault({ kind, path: /^(?!bootstrap-static|entry\/\d+\/event)/ });
    const app = await renderApp(getServer());

    const unexpectedScreens = await listUnexpectedScreens(
      app,
      (text, content) => content.test(text) || text.includes(title),
    );

    expect(unexpectedScreens).toEqual([]);
  });

  test('recovers from maintenance without a tap', async () => {
    getServer().setFault({ kind: 'maintenance', path: /^(?!bootstrap-static)/ });
    const app = await renderApp(getServer());
    for (const path of TAB_PATHS) await openScreen(app, path);

    getServer().clearFaults();
    await app.advanceTime(LONGEST_RETRY_DELAY_MS);

    expect(await listScreensWithoutContent(app)).toEqual([]);
  });

  test('starts offline from its stale cache, with "Last updated"', async () => {
    const firstApp = await renderApp(getServer());
    await listScreensWithoutContent(firstApp);
    firstApp.setOnline(false);
    await firstApp.advanceTime(10 * MINUTE_MS);
    const app = await firstApp.restart();

    const unexpectedScreens = await listUnexpectedScreens(
      app,
      (text, content) => content.test(text) && text.includes('Offline · Last updated'),
    );

    expect(unexpectedScreens).toEqual([]);
  });
});

test.each([
  ['event/21/live/', '/', UPDATING],
  ['fixtures/?event=21', '/leagues/9001', UPDATING],
  ['event-status/', '/', 'Live 63'],
  ['entry/1001/', '/leagues', UPDATING],
  ['entry/1001/event/21/picks/', '/', UPDATING],
  ['entry/1002/event/21/picks/', '/leagues/9001', 'Not live · Couldn’t load'],
  ['entry/1001/history/', '/pick-team', UPDATING],
  ['entry/1001/transfers/', '/transfers', UPDATING],
  ['leagues-classic/9001/standings/', '/leagues/9001', UPDATING],
  ['leagues-h2h/9005/standings/', '/leagues/9005', UPDATING],
  ['leagues-h2h-matches/league/9005/', '/leagues/9005', UPDATING],
  ['element-summary/16/', '/player/16', 'Points history couldn’t load'],
])('when only %s fails, %s shows "%s"', async (failingPath, path, expectedText) => {
  getServer().setFault({ kind: 'serverError', path: failingPath });

  const app = await renderApp(getServer(), { path });
  await app.waitUntilIdle();

  expect(readScreenText()).toContain(expectedText);
  expect(readScreenText()).not.toMatch(DEFECT_PATTERN);
});

test.each([
  ['/', 'Live 63'],
  ['/pick-team', /^Afolabi, /],
  ['/transfers', 'Submit'],
])('%s waits for a bootstrap that has every picked player', async (path, contentLabel) => {
  const restorePlayer = removeBootstrapPlayer(getServer(), SAMPLE_PLAYER_IDS.captain);
  const app = await renderApp(getServer(), { path });
  await screen.findByText(UPDATING);

  restorePlayer();
  await app.advanceTime(LONGEST_RETRY_DELAY_MS);

  expect(await screen.findByLabelText(contentLabel)).toBeOnTheScreen();
});

test('a rival with an unknown player keeps the official total', async () => {
  getServer().overrideResponse('entry/1002/event/21/picks/', (body) => {
    body.picks[0].element = 9999;
    return body;
  });

  await renderApp(getServer(), { path: '/leagues/9001' });

  expect(
    await screen.findByLabelText(/^Minus Four Again, .*total 1,165, .*Couldn’t load/),
  ).toBeOnTheScreen();
});

describe('after the confirmation', () => {
  test.each(['event/21/live/', 'fixtures/?event=21'])(
    'the total stays an estimate while %s is an earlier copy',
    async (failingPath) => {
      const firstApp = await renderApp(getServer());
      await firstApp.waitUntilIdle();
      getServer().setFault({ kind: 'serverError', path: failingPath });
      advanceTestClock(10 * MINUTE_MS);
      getServer().setMoment('confirmed');

      const app = await firstApp.restart();
      await app.waitUntilIdle();

      expect(readScreenText()).toContain('Estimated – awaiting confirmation');
    },
  );
});
