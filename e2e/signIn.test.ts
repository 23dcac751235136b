import { SAMPLE_LOGINS, SAMPLE_TEAM_NAME } from '@/dev/sampleSeason/sampleIds';

import { expectNoHorizontalOverflow } from './harness/expectNoHorizontalOverflow';
import { openApp } from './harness/openApp';
import { saveScreenshot } from './harness/saveScreenshot';
import { signIn } from './harness/signIn';

test('signing in from Onboarding opens Live for the account’s team', async () => {
  const { page } = await openApp({ viewport: 'small' });
  await page.getByRole('button', { name: 'Sign in' }).tap();
  await page.getByText('Test sign-in').waitFor();
  await expectNoHorizontalOverflow(page);
  await saveScreenshot(page, 'sign-in-page-small');

  await page.getByRole('button', { name: 'Continue' }).tap();

  await page.getByRole('tab', { name: 'Live' }).waitFor();
  expect(await page.getByText(SAMPLE_TEAM_NAME).count()).toBe(1);
});

test('an account with no team is told so', async () => {
  const { page } = await openApp({ path: '/sign-in', appearance: 'light' });

  await page.getByRole('textbox', { name: 'Email' }).fill(SAMPLE_LOGINS.noTeam.email);
  await page.getByRole('button', { name: 'Continue' }).tap();

  await page.getByText('This account has no team').waitFor();
  await saveScreenshot(page, 'sign-in-no-team-light');
});

test('Settings signs out after a confirmation', async () => {
  const { page } = await openApp({ followedEntryIds: [1001] });
  await signIn(page, '/settings');
  await page.getByRole('button', { name: 'Sign out' }).tap();
  await saveScreenshot(page, 'sign-out');

  await page.getByRole('button', { name: 'Sign out now' }).tap();

  await page.getByText('To save changes').waitFor();
});

test('a revoked session returns to follower mode with a prompt', async () => {
  const { page, server } = await openApp({ followedEntryIds: [1001] });
  await signIn(page, '/');
  server.revokeSession();

  await page.getByRole('tab', { name: 'Pick Team' }).tap();

  await page.getByText('Session expired').last().waitFor();
  await saveScreenshot(page, 'sign-in-expired');
});
