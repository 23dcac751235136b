import { createStoreEntry } from '@/dev/testing/storedData';

import { expectNoHorizontalOverflow } from './harness/expectNoHorizontalOverflow';
import { openApp } from './harness/openApp';
import { saveScreenshot } from './harness/saveScreenshot';

describe.each([
  ['medium', 'dark'],
  ['small', 'light'],
] as const)('on a %s phone in the %s theme', (viewport, appearance) => {
  const options = { viewport, appearance, followedEntryIds: [1001, 1008] };

  async function checkLayout(page, name) {
    await expectNoHorizontalOverflow(page);
    await saveScreenshot(page, `match-day-${name}-${viewport}`);
  }

  test('a match card collapses and expands', async () => {
    const { page } = await openApp({ ...options, path: '/?view=matches' });
    await page.getByText('Bonus race').waitFor();
    await checkLayout(page, 'matches');

    await page.getByRole('button', { expanded: true }).tap();
    await page.getByText('Bonus race').waitFor({ state: 'detached' });
    await checkLayout(page, 'matches-collapsed');

    await page.getByRole('button', { name: /^Arsenal v|v Arsenal/ }).tap();
    await page.getByText('Defensive contribution').scrollIntoViewIfNeeded();
    await checkLayout(page, 'matches-ended');
  });

  test('the feed lists the events of the gameweek', async () => {
    const { page } = await openApp({ ...options, path: '/?view=feed' });

    await page.getByText('Brookford replaces Thorncroft').waitFor();
    await checkLayout(page, 'feed');
  });

  test('a notification switch turns on', async () => {
    const { page } = await openApp({ ...options, path: '/settings/notifications' });

    await page.getByRole('switch', { name: 'Goals' }).tap();

    await page.getByRole('switch', { name: 'Goals', checked: true }).waitFor();
    await checkLayout(page, 'notifications');
  });

  test('the widget team sheet changes the team', async () => {
    const { page } = await openApp({ ...options, path: '/settings' });
    await page.getByRole('button', { name: /^Widget team/ }).tap();
    await page.getByText('Same as default team').waitFor();
    await checkLayout(page, 'widget-team');

    await page.getByRole('radio', { name: /^Team 1008/ }).tap();

    await page.getByRole('button', { name: 'Widget team, Team 1008' }).waitFor();
  });
});

test('the feed has an empty state before the first kick-off', async () => {
  const { page } = await openApp({
    path: '/?view=feed',
    moment: 'beforeKickoff',
    followedEntryIds: [1001],
  });

  await page.getByText('Nothing yet').waitFor();
  await saveScreenshot(page, 'match-day-feed-empty');
});

test('a revoked permission is explained', async () => {
  const { page } = await openApp({
    path: '/settings/notifications',
    followedEntryIds: [1001],
    storedData: createStoreEntry('notifications', { enabledKinds: ['goal'] }),
  });

  await page.getByText('Notifications are blocked').waitFor();
  await saveScreenshot(page, 'match-day-notifications-blocked');
});
