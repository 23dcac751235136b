import { SAMPLE_ENTRY_IDS } from '@/dev/sampleSeason/sampleIds';

import { expectNoHorizontalOverflow } from './harness/expectNoHorizontalOverflow';
import { openApp } from './harness/openApp';
import { saveScreenshot } from './harness/saveScreenshot';

const { sampleTeam, longNames, absentCaptain, transferCost, startsNextGameweek } = SAMPLE_ENTRY_IDS;

function openLive(options = {}) {
  return openApp({ followedEntryIds: [sampleTeam], ...options });
}

function setFault(kind) {
  return (server) => server.setFault({ kind });
}

test.each([
  ['pitch', {}, 'Projected'],
  ['small', { viewport: 'small', followedEntryIds: [longNames] }, '5 left'],
  [
    'large-light',
    { viewport: 'large', appearance: 'light', followedEntryIds: [transferCost] },
    'transfer cost',
  ],
  ['absent-captain', { followedEntryIds: [absentCaptain] }, 'Projected'],
  ['double', { moment: 'doubleGameweekLive' }, 'Projected'],
  ['blank', { moment: 'blankGameweekLive' }, 'Projected'],
  ['confirmed', { moment: 'confirmed' }, 'Gameweek 22 deadline'],
  ['previous', { path: '/?gameweek=20' }, 'Average'],
  ['preseason', { moment: 'preseason' }, 'Gameweek 1 deadline'],
  ['no-lineup', { followedEntryIds: [startsNextGameweek] }, 'No lineup'],
  ['loading', { prepareServer: setFault('hang') }, 'Northbank XI'],
  ['updating', { prepareServer: setFault('maintenance') }, 'The game is updating'],
])('Live fits the screen in state %s', async (state, options, expectedText) => {
  const { page } = await openLive(options);

  await page.getByText(expectedText).first().waitFor();

  await expectNoHorizontalOverflow(page);
  await saveScreenshot(page, `live-${state}`);
});

test('going offline keeps the pitch and shows the last update', async () => {
  const { page } = await openLive({ appearance: 'light' });
  await page.getByLabel('Live 63').waitFor();

  await page.context().setOffline(true);

  await page.getByText(/^Offline · Last updated/).waitFor();
  expect(await page.getByLabel(/^Afolabi, captain/).isVisible()).toBe(true);
  await saveScreenshot(page, 'live-offline-light');
});

test('the team switcher changes the team', async () => {
  const { page } = await openLive({ followedEntryIds: [sampleTeam, transferCost] });
  await page.getByLabel(/^Northbank XI, Gameweek/).tap();
  await page.getByRole('dialog').waitFor();
  await saveScreenshot(page, 'live-team-switcher');

  await page.getByLabel(/Manager 1002/).tap();

  expect(await page.getByLabel(/^Live 40/).textContent()).toContain('40');
});
