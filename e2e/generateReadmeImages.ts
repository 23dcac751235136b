// Writes docs/images/. Run with `npm run test:e2e -- --testMatch '**/generateReadmeImages.ts'`.
import path from 'node:path';

import { SAMPLE_ENTRY_IDS, SAMPLE_LEAGUE_IDS } from '@/dev/sampleSeason/sampleIds';
import { createStep, createStoredPlan } from '@/dev/testing/plans';

import { expectNoHorizontalOverflow } from './harness/expectNoHorizontalOverflow';
import { openApp } from './harness/openApp';

const OUTPUT_DIRECTORY = path.join(__dirname, '../docs/images');
/** The preview has no status bar or home bar, so their 81 pt are left out of 390 x 844. */
const VIEWPORT = { width: 390, height: 763 };

test.each([
  ['live', '/', 'Projected'],
  ['leagues', `/leagues/${SAMPLE_LEAGUE_IDS.office}`, /^\d+%$/],
  ['transfers', '/transfers', /^Whole plan/],
  ['stats', '/stats?view=fixtures', 'Next 5 gameweeks'],
])('writes %s.png', async (name, routePath, loadedText) => {
  const { page } = await openApp({
    path: routePath,
    followedEntryIds: [SAMPLE_ENTRY_IDS.sampleTeam],
    storedData: createStoredPlan(createStep(22, [[576, 156]])),
  });
  await page.setViewportSize(VIEWPORT);
  await page.getByText(loadedText).waitFor();

  await expectNoHorizontalOverflow(page);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
});
