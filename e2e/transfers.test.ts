import type { Page } from 'playwright-core';

import { SAMPLE_ENTRY_IDS } from '@/dev/sampleSeason/sampleIds';
import { createStep, createStoredPlan, createTransferPlan } from '@/dev/testing/plans';
import { createStoreEntry } from '@/dev/testing/storedData';

import { expectNoHorizontalOverflow } from './harness/expectNoHorizontalOverflow';
import { openApp, type OpenAppOptions, type OpenedApp } from './harness/openApp';
import { saveScreenshot, waitForAnimations } from './harness/saveScreenshot';

const SHORT_PLAN = createStoredPlan(
  createStep(22, [
    [287, 183],
    [576, 191],
  ]),
);

function openTransfers(options: OpenAppOptions = {}): Promise<OpenedApp> {
  return openApp({ path: '/transfers', followedEntryIds: [1001], ...options });
}

async function tapButton(page: Page, name: string | RegExp): Promise<void> {
  await waitForAnimations(page);
  await page.getByRole('button', { name, exact: true }).first().tap();
}

test.each([
  ['medium', 'dark'],
  ['small', 'light'],
] as const)(
  'a plan and the picker fit a %s phone in the %s theme',
  async (viewport, appearance) => {
    const { page } = await openTransfers({ viewport, appearance, storedData: SHORT_PLAN });

    await page.getByText('Short by £0.6m').waitFor();
    await page.getByText(/^Whole plan/).waitFor();
    await expectNoHorizontalOverflow(page);
    await saveScreenshot(page, `transfers-short-${viewport}`);

    await tapButton(page, 'Remove Fontaine');
    await page.getByText('Max 3 per club').first().waitFor();
    await saveScreenshot(page, `transfers-picker-${viewport}`);
  },
);

test('several players can be removed before any is replaced', async () => {
  const { page } = await openTransfers();
  await page.getByText(/^Whole plan/).waitFor();
  await saveScreenshot(page, 'transfers-empty');

  await tapButton(page, 'Remove Whitlow');
  await tapButton(page, 'Close');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await tapButton(page, 'Remove Correia');
  await page.getByText('Defenders · up to £11.9m').waitFor();
  await tapButton(page, 'Close');

  await page.getByText('Choose 2 replacements').waitFor();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await saveScreenshot(page, 'transfers-vacancies');
});

test('the picker keeps its search across a visit to Player Detail', async () => {
  const { page } = await openTransfers();
  await tapButton(page, 'Remove Whitlow');
  await page.getByRole('searchbox').fill('guehi');

  await tapButton(page, 'Details of Guéhi');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await tapButton(page, 'Back');
  expect(await page.getByRole('searchbox').inputValue()).toBe('guehi');
  await tapButton(page, /^Pick Guéhi/);

  await page.getByRole('button', { name: 'Buy Guéhi £6.3m' }).waitFor();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
});

test('Add to plan shows the move on Transfers', async () => {
  const { page } = await openTransfers({ path: '/player/157', viewport: 'small' });
  await tapButton(page, 'Add to plan');
  await tapButton(page, 'Gameweek 23');
  await saveScreenshot(page, 'transfers-add-to-plan');

  await tapButton(page, /^Sell Thorncroft/);

  await page.getByRole('button', { name: 'Buy Brooklow £6.9m' }).waitFor();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await page.getByText('GW 23 squad').waitFor();
});

test('the sheets of the planner fit a small phone', async () => {
  const plans = [
    createTransferPlan({ steps: [createStep(22, [[576, 157]])] }),
    createTransferPlan({
      id: 'plan-b',
      name: 'Free Hit for the blank',
      steps: [createStep(25, [[16, 506]], 'freehit')],
    }),
    createTransferPlan({ id: 'plan-c', season: 2025, steps: [createStep(38, [[1, 2]])] }),
  ];
  const { page } = await openTransfers({
    viewport: 'small',
    storedData: createStoreEntry('plans', { plans }),
  });
  await page.getByText(/^Whole plan/).waitFor();

  for (const [button, name] of [
    [/^Free transfers/, 'free'],
    [/^Chip/, 'chip'],
    [/^Clubs/, 'clubs'],
    [/^Plan:/, 'plans'],
  ] as const) {
    await tapButton(page, button);
    await page.getByRole('dialog').waitFor();
    await saveScreenshot(page, `transfers-sheet-${name}`);
    await tapButton(page, 'Close');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  }

  await tapButton(page, /^Plan:/);
  await tapButton(page, 'Rename');
  await waitForAnimations(page);
  await page.getByRole('textbox', { name: 'Plan name' }).fill('free hit for the blank');
  await tapButton(page, 'Save name');
  await page.getByText('Another plan has this name').waitFor();
  await saveScreenshot(page, 'transfers-sheet-rename');
});

test('missed and invalid moves are shown with their reasons', async () => {
  const { page } = await openTransfers({
    storedData: createStoredPlan(
      createStep(21, [[576, 157]]),
      createStep(22, [[16, 28]]),
      createStep(23, [[157, 261]]),
    ),
  });

  await page.getByText('Harlow has left the league').waitFor();
  await page.getByText(/^Whole plan/).waitFor();
  await saveScreenshot(page, 'transfers-problems');
});

test('Submit is disabled with its reason while offline', async () => {
  const { page } = await openTransfers({
    appearance: 'light',
    storedData: createStoredPlan(createStep(22, [[576, 157]], 'wildcard')),
  });
  await page.getByText(/^Whole plan/).waitFor();

  await page.context().setOffline(true);

  await page.getByText('You can’t submit while offline').waitFor();
  await saveScreenshot(page, 'transfers-offline');
});

test.each<[string, OpenAppOptions, string]>([
  [
    'no-squad',
    { followedEntryIds: [SAMPLE_ENTRY_IDS.startsNextGameweek] },
    'Your squad isn’t public yet',
  ],
  ['season-end', { moment: 'seasonEnd' }, 'No more transfers this season'],
  [
    'updating',
    { prepareServer: (server) => server.setFault({ kind: 'maintenance', path: /history/ }) },
    'The game is updating',
  ],
])('the %s state says what to do', async (name, options, expectedText) => {
  const { page } = await openTransfers({ viewport: 'small', ...options });

  await page.getByText(expectedText).waitFor();
  await saveScreenshot(page, `transfers-${name}`);
});
