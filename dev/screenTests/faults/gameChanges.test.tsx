import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { DAY_MS, MINUTE_MS } from '@/constants/time';
import { PLAYER_IDS } from '@/dev/screenTests/transfers/openTransfers';
import { mockViewLayout } from '@/dev/testing/mockViewLayout';
import { createStep, createStoredPlan } from '@/dev/testing/plans';
import { renderApp, type RenderedApp } from '@/dev/testing/renderApp';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';
import { CHECK_INTERVAL_MS } from '@/lib/queries/networkPolicy';

import { DEFECT_PATTERN, readScreenText } from './screens';

const DEADLINE_MS = Date.UTC(2027, 0, 9, 11);
const PLAN_STEP = createStep(23, [[PLAYER_IDS.correia, PLAYER_IDS.stanwood]]);
/** Each path, with what it shows once gameweek 21 is the current one. */
const TAB_SCREENS = [
  ['/', 'Northbank XI, Gameweek 21'],
  ['/leagues', 'Gameweek 21'],
  ['/leagues/9001', 'Gameweek 21'],
  ['/pick-team', 'GW 22 deadline'],
  ['/transfers', 'as of the GW 21 deadline'],
  ['/stats', 'Gameweek 21'],
];

const getServer = setUpFakeServer();

beforeAll(mockViewLayout);

async function renderAppWithPlan(path: string) {
  const app = await renderApp(getServer(), { path, storedData: createStoredPlan(PLAN_STEP) });
  await app.waitUntilIdle();
  return app;
}

/** After the nightly price change, which would reload the bootstrap by itself. */
function renderAppBeforeDeadline(path: string) {
  getServer().setMoment('beforeDeadline');
  getServer().setNowMs(DEADLINE_MS - 5 * MINUTE_MS);
  return renderAppWithPlan(path);
}

async function passDeadline(app: RenderedApp) {
  getServer().setMoment('maintenance');
  await app.advanceTime(CHECK_INTERVAL_MS);
  getServer().setMoment('beforeKickoff');
  await runChecks(app);
}

/** The test clock fires the refresh timer once per step. */
async function runChecks(app: RenderedApp) {
  for (let tickCount = 0; tickCount < 4; tickCount += 1) await app.advanceTime(MINUTE_MS);
}

function listPlanSteps({ runtime }: RenderedApp) {
  return runtime.stores.plans.getState().plans.flatMap(({ steps }) => steps);
}

test.each(TAB_SCREENS)('%s moves to the new gameweek after a deadline', async (path, text) => {
  const app = await renderAppBeforeDeadline(path);

  await passDeadline(app);

  expect(readScreenText()).toContain(text);
  expect(readScreenText()).not.toMatch(DEFECT_PATTERN);
  expect(listPlanSteps(app)).toEqual([PLAN_STEP]);
});

test('a stale bootstrap after maintenance is requested again', async () => {
  const app = await renderAppBeforeDeadline('/');
  getServer().setFault({ kind: 'stale', path: 'bootstrap-static/', moment: 'beforeDeadline' });
  await passDeadline(app);

  getServer().clearFaults();
  await runChecks(app);

  expect(screen.getByLabelText('Live 0')).toBeOnTheScreen();
});

test('a deadline is noticed while event-status/ alone fails', async () => {
  const app = await renderAppBeforeDeadline('/');
  getServer().setFault({ kind: 'serverError', path: 'event-status/' });

  await passDeadline(app);
  await app.advanceTime(30 * MINUTE_MS);
  await runChecks(app);

  expect(screen.getByLabelText('Live 0')).toBeOnTheScreen();
});

test.each(TAB_SCREENS)('%s asks for the new ID when a season starts', async (path) => {
  getServer().setMoment('seasonEnd');
  const app = await renderAppWithPlan(path);
  act(() => focusManager.setFocused(false));
  await app.advanceTime(90 * DAY_MS);
  getServer().setMoment('nextSeason');
  getServer().clearRequests();

  act(() => focusManager.setFocused(true));

  expect(await screen.findByText('New season')).toBeOnTheScreen();
  expect(getServer().findRequests(/^(entry|leagues)/)).toEqual([]);
  expect(listPlanSteps(app)).toEqual([PLAN_STEP]);
});
