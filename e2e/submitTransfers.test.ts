import { createStep, createStoredPlan } from '@/dev/testing/plans';
import type { PlanStep } from '@/types/plan';

import { expectNoHorizontalOverflow } from './harness/expectNoHorizontalOverflow';
import { openApp, type OpenAppOptions } from './harness/openApp';
import { saveScreenshot } from './harness/saveScreenshot';
import { signIn } from './harness/signIn';

const MOVES: [number, number][] = [
  [576, 157],
  [192, 226],
  [5, 40],
  [287, 355],
  [498, 75],
  [16, 86],
  [472, 121],
  [404, 331],
];

async function openTransfers(step: PlanStep, options: OpenAppOptions = {}) {
  const app = await openApp({
    followedEntryIds: [1001],
    storedData: createStoredPlan(step),
    ...options,
  });
  await signIn(app.page, '/transfers');
  await app.page.getByRole('button', { name: 'Submit', disabled: false }).waitFor();
  return app;
}

test('a review names what has changed, and a double click sends one POST', async () => {
  const { page, server } = await openTransfers(createStep(22, MOVES.slice(0, 2)));
  server.updateManagedTeam({ madeTransferCount: 1 });
  await page.getByRole('button', { name: 'Submit' }).tap();
  await page.getByText('These transfers cost 8 points, not 4').waitFor();
  await saveScreenshot(page, 'submit-review');

  await page.getByRole('button', { name: 'Confirm for −8 points' }).dblclick();

  await page.getByRole('heading', { name: 'Transfers made' }).waitFor();
  expect(server.findRequests('transfers/', 'POST')).toHaveLength(1);
  await saveScreenshot(page, 'submit-made');
});

test('a wildcard’s confirmation fits a small phone', async () => {
  const { page } = await openTransfers(createStep(22, MOVES, 'wildcard'), {
    viewport: 'small',
    appearance: 'light',
  });

  await page.getByRole('button', { name: 'Submit' }).tap();

  await page.getByRole('button', { name: 'Play Wildcard' }).waitFor();
  await expectNoHorizontalOverflow(page);
  await saveScreenshot(page, 'submit-wildcard-small-light');
});

test('an unknown outcome is resolved after a reload', async () => {
  const { page, server } = await openTransfers(createStep(22, MOVES.slice(0, 1)));
  await page.getByRole('button', { name: 'Submit' }).tap();
  await page.getByText('Review transfers').waitFor();
  server.setFault({ path: 'transfers/', kind: 'appliedThenServerError' });
  server.setFault({ path: 'my-team/1001/', kind: 'slow', delayMs: 0, count: 1 });
  server.setFault({ path: 'my-team/1001/', kind: 'serverError', count: 2 });
  await page.getByRole('button', { name: 'Confirm transfers' }).tap();
  await page.getByRole('button', { name: 'Check again' }).waitFor();
  await saveScreenshot(page, 'submit-unknown');
  await page.reload();
  await page.getByText(/^Outcome unknown/).waitFor();
  await saveScreenshot(page, 'submit-unknown-reloaded');

  await page.getByRole('button', { name: 'Check', exact: true }).tap();

  await page.getByRole('heading', { name: 'Transfers made' }).waitFor();
  expect(server.findRequests('transfers/', 'POST')).toHaveLength(1);
});
