import type { Locator, Page } from 'playwright-core';

import { expectNoHorizontalOverflow } from './harness/expectNoHorizontalOverflow';
import { openApp, type OpenAppOptions } from './harness/openApp';
import { saveScreenshot, waitForAnimations } from './harness/saveScreenshot';
import { signIn } from './harness/signIn';

const HOLD_DURATION_MS = 400;
const MOVE_STEP_COUNT = 8;

function getCard(page: Page, labelStart: string): Locator {
  return page.getByLabel(new RegExp(`^${labelStart},`));
}

async function openPickTeam(options: OpenAppOptions = {}) {
  const app = await openApp({ path: '/pick-team', followedEntryIds: [1001], ...options });
  await getCard(app.page, 'Clayford').waitFor();
  await waitForAnimations(app.page);
  return app;
}

async function getCenter(locator: Locator) {
  const box = (await locator.boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Holds a card with a finger and moves it over another. Returns the function that lets go. */
async function dragByTouch(page: Page, name: string, targetName: string) {
  const start = await getCenter(getCard(page, name));
  const end = await getCenter(getCard(page, targetName));
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  await page.waitForTimeout(HOLD_DURATION_MS);
  for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
    const fraction = step / MOVE_STEP_COUNT;
    const point = {
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
    };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a held starter dragged onto a substitute swaps with him', async () => {
  const { page } = await openPickTeam();
  await saveScreenshot(page, 'pick-team');
  const release = await dragByTouch(page, 'Thorncroft', 'Quinn');
  await saveScreenshot(page, 'pick-team-dragging');

  await release();

  await getCard(page, 'Quinn, defender, starting').waitFor();
  await getCard(page, 'Thorncroft, midfielder, substitute 2').waitFor();
  await saveScreenshot(page, 'pick-team-edited');
});

test('a sideways drag reorders the bench without a hold', async () => {
  const { page } = await openPickTeam();
  const start = await getCenter(getCard(page, 'Kadıoğlu'));
  const end = await getCenter(getCard(page, 'Brookford'));

  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: MOVE_STEP_COUNT });
  await page.mouse.up();

  await getCard(page, 'Kadıoğlu, defender, substitute 1').waitFor();
  await waitForAnimations(page);
  expect(await page.getByLabel('Cancel the swap').count()).toBe(0);
});

test('a goalkeeper dropped on an outfield player returns to his slot', async () => {
  const { page } = await openPickTeam();
  const start = await getCenter(getCard(page, 'Clayford'));

  await (
    await dragByTouch(page, 'Clayford', 'Quinn')
  )();

  await waitForAnimations(page);
  expect(await getCenter(getCard(page, 'Clayford, goalkeeper, starting'))).toEqual(start);
});

test('an invalid formation blocks saving on a small phone', async () => {
  const { page } = await openPickTeam({ viewport: 'small', appearance: 'light' });
  await getCard(page, 'Correia').tap();
  await saveScreenshot(page, 'pick-team-selected-small-light');

  await getCard(page, 'Brookford').tap();

  await page.getByText('Start at least 3 defenders to save').waitFor();
  expect(await page.getByRole('button', { name: 'Save team' }).isDisabled()).toBe(true);
  await expectNoHorizontalOverflow(page);
  await saveScreenshot(page, 'pick-team-invalid-small-light');
});

test('a follower’s Best XI is saved after the sign-in prompt', async () => {
  const { page, server } = await openPickTeam();
  await page.getByRole('button', { name: 'Best XI' }).tap();
  await page.getByText('Bench order').waitFor();
  await saveScreenshot(page, 'pick-team-best-xi');
  await page.getByRole('button', { name: 'Use this lineup' }).tap();
  await page.getByRole('button', { name: 'Save team' }).tap();
  await saveScreenshot(page, 'pick-team-sign-in-prompt');
  await page.getByRole('button', { name: 'Sign in' }).tap();
  await page.getByRole('button', { name: 'Continue' }).tap();

  await page.getByRole('button', { name: 'Save team' }).tap();

  await page.getByRole('button', { name: 'Team saved' }).waitFor();
  expect(server.findRequests('my-team/1001/', 'POST')).toHaveLength(1);
  await saveScreenshot(page, 'pick-team-saved');
});

test('the deadline check lists the starters without a match', async () => {
  const { page } = await openPickTeam({
    prepareServer: (server) =>
      server.overrideResponse(
        'fixtures/',
        (fixtures: { event: number; team_h: number; team_a: number }[]) =>
          fixtures.filter(
            ({ event, team_h, team_a }) => event !== 22 || ![team_h, team_a].includes(1),
          ),
      ),
  });

  await page.getByRole('button', { name: 'Review' }).tap();

  await page.getByRole('dialog').getByText('Whitlow has no match').waitFor();
  await saveScreenshot(page, 'pick-team-deadline-check');
});

test('an active wildcard explains why the other chips are locked', async () => {
  const { page } = await openPickTeam({
    prepareServer: (server) => server.updateManagedTeam({ activeChip: 'wildcard' }),
  });
  await signIn(page, '/pick-team');

  await page.getByRole('button', { name: 'Bench Boost, unavailable' }).tap();

  await page.getByText('Another chip is active').waitFor();
  await saveScreenshot(page, 'pick-team-chip');
});
