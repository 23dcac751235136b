import type { Locator, Page } from 'playwright-core';

import { SAMPLE_PLAYER_IDS } from '@/dev/sampleSeason/sampleIds';
import { createStoreEntry } from '@/dev/testing/storedData';
import { STAT_IDS } from '@/lib/domain/players/playerStats';

import { expectNoHorizontalOverflow } from './harness/expectNoHorizontalOverflow';
import { openApp, type OpenAppOptions } from './harness/openApp';
import { saveScreenshot, waitForAnimations } from './harness/saveScreenshot';

const { odegaard, guehi, captain, absentStarter } = SAMPLE_PLAYER_IDS;
const LONG_NAME_PLAYER_ID = 192;

const LAYOUTS = [
  { name: 'dark', options: { viewport: 'medium', appearance: 'dark' } },
  { name: 'light-small', options: { viewport: 'small', appearance: 'light' } },
] as const;

function openStats(options: OpenAppOptions) {
  return openApp({ path: '/stats', followedEntryIds: [1001], ...options });
}

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

async function checkLayout(page: Page, screenshotName: string): Promise<void> {
  await expectNoHorizontalOverflow(page);
  await saveScreenshot(page, screenshotName);
}

async function scrollToTop(locator: Locator): Promise<void> {
  await locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

async function getLeftEdge(locator: Locator): Promise<number> {
  return locator.evaluate((element) => element.getBoundingClientRect().left);
}

describe.each(LAYOUTS)('layout: $name', ({ name, options }) => {
  test('Players and its sheets fit the screen', async () => {
    const { page } = await openStats(options);
    await getButton(page, 'Sort by Goals').waitFor();
    await checkLayout(page, `stats-players-${name}`);

    await getButton(page, 'Choose columns').tap();
    await page.getByRole('switch', { name: 'Ownership %' }).waitFor();
    await checkLayout(page, `stats-columns-${name}`);
    await getButton(page, 'Close').tap();

    await getButton(page, 'Compare players').tap();
    await page.getByRole('checkbox').nth(0).tap();
    await page.getByRole('checkbox').nth(2).tap();
    await checkLayout(page, `stats-compare-mode-${name}`);

    await getButton(page, 'Watchlist').tap();
    await page.getByText('Your watchlist is empty').waitFor();
    await checkLayout(page, `stats-watchlist-empty-${name}`);
  });

  test('Fixtures fits the screen with 5 and with 8 gameweeks', async () => {
    const { page } = await openStats({ ...options, path: '/stats?view=fixtures' });
    await page.getByText('Next 5 gameweeks').waitFor();
    await checkLayout(page, `stats-fixtures-${name}`);

    const slider = await page.getByLabel('Number of gameweeks').boundingBox();
    await page.mouse.move(slider!.x + slider!.width / 2, slider!.y + slider!.height / 2);
    await page.mouse.down();
    await page.mouse.move(slider!.x + slider!.width, slider!.y + slider!.height / 2, { steps: 4 });
    await page.mouse.up();
    await page.getByText('Next 8 gameweeks').waitFor();
    await scrollToTop(page.getByText('To be arranged'));
    await checkLayout(page, `stats-fixtures-eight-${name}`);
  });

  test('Prices fits the screen', async () => {
    const { page } = await openStats({ ...options, path: '/stats?view=prices' });
    await page.getByText('Likely risers').waitFor();
    await checkLayout(page, `stats-prices-${name}`);

    await page.getByText('Likely risers').hover();
    await page.mouse.wheel(0, 2000);
    await page.getByText('Locked prices').waitFor();
    await checkLayout(page, `stats-prices-locked-${name}`);
  });

  test('Player Detail fits the screen', async () => {
    const { page } = await openStats({ ...options, path: `/player/${captain}` });
    await page.getByText('Match total').waitFor();
    await page.getByText(/^Average/).waitFor();
    await checkLayout(page, `player-detail-${name}`);

    await page.getByText('Playing time').waitFor();
    await scrollToTop(page.getByText('Next fixtures'));
    await checkLayout(page, `player-detail-expected-${name}`);
  });

  test('a comparison of four players fits the screen', async () => {
    const playerIds = [odegaard, captain, absentStarter, LONG_NAME_PLAYER_ID];
    const { page } = await openStats({ ...options, path: `/compare-players?ids=${playerIds}` });
    await page.getByLabel(/^Expected points, next gameweek.*best/).waitFor();
    await checkLayout(page, `player-comparison-${name}`);

    await scrollToTop(page.getByText('Points history'));
    await checkLayout(page, `player-comparison-history-${name}`);
  });
});

test('with many columns the table scrolls sideways and the name stays fixed', async () => {
  const { page } = await openStats({
    storedData: createStoreEntry('stats', { columns: STAT_IDS }),
  });
  const row = getButton(page, /, Points \d/).first();
  const nameText = row.locator('[dir="auto"]').first();
  const heading = getButton(page, 'Sort by Form');
  const nameLeft = await getLeftEdge(nameText);
  const headingLeft = await getLeftEdge(heading);
  await saveScreenshot(page, 'stats-players-all-columns');

  await nameText.hover();
  await page.mouse.wheel(300, 0);
  await waitForAnimations(page);

  expect(await getLeftEdge(heading)).toBeCloseTo(headingLeft - 300, 0);
  expect(await getLeftEdge(nameText)).toBeCloseTo(nameLeft, 0);
  await saveScreenshot(page, 'stats-players-scrolled');
});

test('the club sheet filters the table', async () => {
  const { page } = await openStats({});

  await getButton(page, 'Club: all clubs').tap();
  await saveScreenshot(page, 'stats-club-sheet');
  await page.getByRole('radio', { name: 'Arsenal' }).tap();
  await page.getByText(/^\d\d players$/).waitFor();

  const subtitles = await page.getByText(/^[A-Z]{3} · /).allTextContents();
  expect(new Set(subtitles.map((text) => text.slice(0, 3)))).toEqual(new Set(['ARS']));
});

test('Compare on Player Detail adds a second player from a sheet', async () => {
  const { page } = await openStats({ path: `/player/${odegaard}` });
  await getButton(page, 'Compare').tap();
  await saveScreenshot(page, 'player-comparison-single');

  await getButton(page, 'Choose a player').tap();
  await saveScreenshot(page, 'player-comparison-chooser');
  await page.getByPlaceholder('Search by name').fill('guehi');
  await getButton(page, /^Add Guéhi/).tap();

  await getButton(page, 'Remove Guéhi').waitFor();
  expect(decodeURIComponent(page.url())).toContain(`ids=${odegaard},${guehi}`);
  await saveScreenshot(page, 'player-comparison-two');
});

test('Player Detail fits a small screen with news and a failed history', async () => {
  const { page } = await openStats({
    path: `/player/${absentStarter}`,
    viewport: 'small',
    prepareServer: (server) => server.setFault({ kind: 'serverError', path: /^element-summary/ }),
  });

  await page.getByText('Points history couldn’t load').waitFor();

  await checkLayout(page, 'player-detail-history-failed');
});

test('Player Detail fits a double gameweek', async () => {
  const { page } = await openStats({ path: `/player/${odegaard}`, moment: 'doubleGameweekLive' });

  await page.getByText('GW 23 · Match 2').waitFor();

  await checkLayout(page, 'player-detail-double');
});

test('Prices fits the screen in preseason', async () => {
  const { page } = await openStats({ path: '/stats?view=prices', moment: 'preseason' });

  await page.getByText('Locked prices').waitFor();

  await checkLayout(page, 'stats-prices-preseason');
});
