import { expectNoHorizontalOverflow } from './harness/expectNoHorizontalOverflow';
import { openApp } from './harness/openApp';
import { saveScreenshot } from './harness/saveScreenshot';

test.each([
  ['settings', { path: '/settings' }, 'Followed teams'],
  [
    'settings-small-light',
    { path: '/settings', viewport: 'small', appearance: 'light' },
    'Followed teams',
  ],
  ['settings-about', { path: '/settings/about' }, 'No data collected'],
  ['settings-add-team', { path: '/settings/add-team' }, 'Find team'],
])('%s fits the screen', async (name, options, expectedText) => {
  const { page } = await openApp({ followedEntryIds: [1001, 1002], ...options });

  await page.getByText(expectedText).first().waitFor();

  await expectNoHorizontalOverflow(page);
  await saveScreenshot(page, name);
});

test('deleting the last team closes its sheets and returns to Onboarding', async () => {
  const { page } = await openApp({ followedEntryIds: [1001] });
  await page.getByLabel('Live 63').waitFor();
  await page.getByLabel('Settings').tap();
  await page.getByLabel('Northbank XI, default team').tap();
  await saveScreenshot(page, 'settings-team');
  await page.getByLabel('Delete team').tap();
  await saveScreenshot(page, 'settings-delete-team');

  await page.getByLabel('Delete', { exact: true }).tap();

  await page.getByRole('dialog').waitFor({ state: 'detached' });
  expect(await page.getByLabel('Find team').isVisible()).toBe(true);
});
