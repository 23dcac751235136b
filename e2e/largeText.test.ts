import { SAMPLE_ENTRY_IDS } from '@/dev/sampleSeason/sampleIds';

import { emulateFontScale } from './harness/emulateFontScale';
import { expectNoHorizontalOverflow } from './harness/expectNoHorizontalOverflow';
import { openApp } from './harness/openApp';
import { listClippedTexts } from './harness/pageAudits';
import { saveScreenshot } from './harness/saveScreenshot';
import { visitScreens, VISIT_TIMEOUT_MS } from './harness/visitScreens';

test(
  'the main screens fit a small phone at 130% text size',
  async () => {
    const { page } = await openApp({
      viewport: 'small',
      followedEntryIds: [SAMPLE_ENTRY_IDS.sampleTeam],
    });
    await emulateFontScale(page, 1.3);
    const violations: string[] = [];

    await visitScreens(page, async (screenName) => {
      await saveScreenshot(page, `large-text-${screenName}`);
      await expectNoHorizontalOverflow(page);
      const clippedTexts = await page.evaluate(listClippedTexts);
      violations.push(...clippedTexts.map((violation) => `${screenName}: ${violation}`));
    });

    expect(violations).toEqual([]);
  },
  VISIT_TIMEOUT_MS,
);
