import { SAMPLE_ENTRY_IDS } from '@/dev/sampleSeason/sampleIds';

import { expectNoHorizontalOverflow } from './harness/expectNoHorizontalOverflow';
import { openApp } from './harness/openApp';
import { saveScreenshot } from './harness/saveScreenshot';

function getBestPlanButton(page) {
  return page.getByRole('button', { name: /^Use this plan, option 1/ });
}

async function openSuggestions(options = {}) {
  const { page } = await openApp({
    path: '/transfers',
    followedEntryIds: [SAMPLE_ENTRY_IDS.sampleTeam],
    ...options,
  });
  await page.getByRole('button', { name: 'Suggest transfers' }).tap();
  await getBestPlanButton(page).waitFor();
  return page;
}

test.each([
  ['dark', 'medium'],
  ['light', 'small'],
])('the suggestions fit the %s theme on a %s phone', async (appearance, viewport) => {
  const page = await openSuggestions({ appearance, viewport });

  await expectNoHorizontalOverflow(page);
  await saveScreenshot(page, `suggestions-${appearance}-${viewport}`);
});

test('the list scrolls to the explanation', async () => {
  const page = await openSuggestions();
  const note = page.getByText(/^Points are estimates/);

  await note.scrollIntoViewIfNeeded();

  const { y, height } = await note.boundingBox();
  expect(y + height).toBeLessThanOrEqual(page.viewportSize().height);
  await saveScreenshot(page, 'suggestions-end');
});

test('a wildcard suggestion becomes a plan', async () => {
  const page = await openSuggestions();
  await page.getByRole('tab', { name: 'Wildcard' }).tap();
  await page
    .getByText(/^Wildcard · \d+ transfers/)
    .first()
    .waitFor();
  await saveScreenshot(page, 'suggestions-wildcard');

  await getBestPlanButton(page).tap();

  await page.getByRole('dialog').waitFor({ state: 'detached' });
  expect(await page.getByRole('button', { name: 'Plan: Suggested Wildcard' }).count()).toBe(1);
  await saveScreenshot(page, 'suggestions-as-plan');
});

test('a search shows its progress and can be cancelled', async () => {
  const page = await openSuggestions();
  // Delays the timer between slices, so that the search lasts until it is cancelled.
  await page.evaluate(() => {
    const { setTimeout } = window;
    window.setTimeout = (callback, delayMs, ...rest) =>
      setTimeout(callback, delayMs === 0 ? 1000 : delayMs, ...rest);
  });
  await page.getByRole('tab', { name: 'Wildcard' }).tap();
  await page.getByRole('progressbar', { name: 'Search progress' }).waitFor();
  await saveScreenshot(page, 'suggestions-progress');

  await page.getByRole('button', { name: 'Cancel', exact: true }).tap();

  await page.getByText('Search cancelled').waitFor();
  await saveScreenshot(page, 'suggestions-cancelled');
});

test.each([
  ['Keep players', 'Keeping 1', 'keep', 'light', 'small'],
  ['Exclude players', 'Excluding 1', 'exclude', 'dark', 'medium'],
])('"%s" opens above the suggestions', async (title, countLabel, name, appearance, viewport) => {
  const page = await openSuggestions({ appearance, viewport });
  await page.getByRole('button', { name: title }).tap();
  await page.getByRole('checkbox').first().tap();
  await saveScreenshot(page, `suggestions-${name}`);

  await page.getByRole('button', { name: 'Done' }).tap();

  await page.getByRole('button', { name: countLabel }).waitFor();
  await getBestPlanButton(page).waitFor();
});

test('the suggestions return after Player Detail', async () => {
  const page = await openSuggestions();
  await page.getByRole('dialog').getByRole('button', { name: /^Buy / }).first().tap();
  await getBestPlanButton(page).waitFor({ state: 'detached' });

  await page.getByRole('button', { name: 'Back' }).tap();

  await getBestPlanButton(page).waitFor();
});
