import { SAMPLE_ENTRY_IDS, SAMPLE_TEAM_NAME } from '@/dev/sampleSeason/sampleIds';

import { expectNoHorizontalOverflow } from './harness/expectNoHorizontalOverflow';
import { openApp } from './harness/openApp';
import { saveScreenshot } from './harness/saveScreenshot';

async function lookUpTeam(page, entryId) {
  await page.getByRole('textbox', { name: 'Team ID' }).fill(String(entryId));
  await page.getByRole('button', { name: 'Find team' }).tap();
}

test.each(['small', 'medium'])('the confirmation fits a %s phone', async (viewport) => {
  const { page } = await openApp({ viewport });

  await lookUpTeam(page, SAMPLE_ENTRY_IDS.sampleTeam);

  await page.getByText(SAMPLE_TEAM_NAME).waitFor();
  await expectNoHorizontalOverflow(page);
  await saveScreenshot(page, `onboarding-confirm-${viewport}`);
  const cardText = await page.getByText(/^Manager 1001/).boundingBox();
  const button = await page.getByLabel('Follow this team').boundingBox();
  expect(cardText!.y + cardText!.height).toBeLessThan(button!.y);
});

test('an unknown ID shows its error beside the field', async () => {
  const { page } = await openApp({ appearance: 'light' });

  await lookUpTeam(page, SAMPLE_ENTRY_IDS.unknown);

  expect(await page.getByRole('alert').textContent()).toBe('Team not found');
  await saveScreenshot(page, 'onboarding-not-found-light');
});

test('the help sheet explains the team ID', async () => {
  const { page } = await openApp();

  await page.getByRole('button', { name: 'Where do I find my team ID?' }).tap();

  expect(await page.getByRole('dialog').textContent()).toContain('Go to Points');
  await saveScreenshot(page, 'onboarding-help');
});

test('a new season asks for the new ID', async () => {
  const { page } = await openApp({
    followedEntryIds: [SAMPLE_ENTRY_IDS.sampleTeam],
    moment: 'nextSeason',
  });

  await page.getByText('New season').waitFor();

  await expectNoHorizontalOverflow(page);
  await saveScreenshot(page, 'onboarding-new-season');
});
