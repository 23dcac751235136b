import { SAMPLE_ENTRY_IDS, SAMPLE_TEAM_NAME } from '@/dev/sampleSeason/sampleIds';

import { expectNoHorizontalOverflow } from './harness/expectNoHorizontalOverflow';
import { openApp } from './harness/openApp';
import { saveScreenshot } from './harness/saveScreenshot';

test('a team ID shows the team for confirmation', async () => {
  const { page } = await openApp({ viewport: 'small' });

  await page.getByRole('textbox', { name: 'Team ID' }).fill(`${SAMPLE_ENTRY_IDS.sampleTeam}`);
  await page.getByRole('button', { name: 'Find team' }).tap();

  await page.getByText(SAMPLE_TEAM_NAME).waitFor();
  await expectNoHorizontalOverflow(page);
  await saveScreenshot(page, 'onboarding-confirm-small');
});
