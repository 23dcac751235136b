import { COLOR_THEMES } from '@/constants/colorThemes';
import { SIZES } from '@/constants/tokens';
import { SAMPLE_ENTRY_IDS } from '@/dev/sampleSeason/sampleIds';

import { openApp } from './harness/openApp';
import { listContrastViolations, listControlViolations } from './harness/pageAudits';
import { visitScreens, VISIT_TIMEOUT_MS } from './harness/visitScreens';

const MIN_CONTRAST_RATIO = 4.5;

test.each(['dark', 'light'] as const)(
  'the main screens pass the control and contrast audits in the %s theme',
  async (appearance) => {
    const { page } = await openApp({
      appearance,
      viewport: 'small',
      followedEntryIds: [SAMPLE_ENTRY_IDS.sampleTeam],
    });
    const violations: string[] = [];

    await visitScreens(page, async (screenName) => {
      const screenViolations = [
        ...(await page.evaluate(listControlViolations, SIZES.touchTarget)),
        ...(await page.evaluate(listContrastViolations, {
          minRatio: MIN_CONTRAST_RATIO,
          pageHexColor: COLOR_THEMES[appearance].colors.backgroundEnd,
        })),
      ];
      violations.push(...screenViolations.map((violation) => `${screenName}: ${violation}`));
    });

    expect(violations).toEqual([]);
  },
  VISIT_TIMEOUT_MS,
);
