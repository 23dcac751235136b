import { SAMPLE_ENTRY_IDS, SAMPLE_LEAGUE_IDS } from '@/dev/sampleSeason/sampleIds';

import { expectNoHorizontalOverflow } from './harness/expectNoHorizontalOverflow';
import { openApp } from './harness/openApp';
import { saveScreenshot } from './harness/saveScreenshot';

type OpenOptions = NonNullable<Parameters<typeof openApp>[0]>;
type Page = Awaited<ReturnType<typeof openApp>>['page'];

const OFFICE_PATH = `/leagues/${SAMPLE_LEAGUE_IDS.office}`;

async function openLeagues(options: OpenOptions) {
  const { page } = await openApp({ followedEntryIds: [SAMPLE_ENTRY_IDS.sampleTeam], ...options });
  return page;
}

async function checkLayout(page: Page, name: string) {
  await expectNoHorizontalOverflow(page);
  await saveScreenshot(page, `leagues-${name}`);
}

describe.each([
  { viewport: 'medium', appearance: 'dark' },
  { viewport: 'small', appearance: 'light' },
] as const)('on a $viewport phone in the $appearance theme', (device) => {
  const suffix = device.viewport;

  test('the league list leads to the table, a rival and Team Compare', async () => {
    const page = await openLeagues({ ...device, path: '/leagues' });
    await page.getByLabel(/^The Saturday.*estimated live rank/).waitFor();
    await checkLayout(page, `list-${suffix}`);

    await page.getByLabel(/^Office League, estimated/).tap();
    await page.getByLabel(/^Top after GW .*%/).waitFor();
    await checkLayout(page, `table-${suffix}`);

    await page.getByLabel(/^Minus Four Again, /).tap();
    await page.getByLabel(/^In: /).first().waitFor();
    await checkLayout(page, `rival-${suffix}`);
    await page.getByLabel(/^In: /).last().scrollIntoViewIfNeeded();
    await checkLayout(page, `rival-transfers-${suffix}`);

    await page.getByLabel('Compare with my team').tap();
    await page.getByText(/% v .*%/).waitFor();
    await checkLayout(page, `compare-${suffix}`);
  });

  test('Ownership and What if fit the screen', async () => {
    const page = await openLeagues({ ...device, path: OFFICE_PATH });
    await page.getByRole('tab', { name: 'Ownership' }).tap();
    await page.getByText(/in 9 teams/).waitFor();
    await checkLayout(page, `ownership-${suffix}`);

    await page.getByRole('tab', { name: 'What if' }).tap();
    await page.getByRole('button', { name: 'Add an event' }).tap();
    await page.getByLabel('Afolabi scores').waitFor();
    await checkLayout(page, `what-if-sheet-${suffix}`);

    await page.getByRole('searchbox').fill('okoro');
    await page.getByLabel('Okoro scores').tap();
    await page.getByLabel(/^Northbank XI, .*change \+6/).waitFor();
    await page.getByRole('searchbox').waitFor({ state: 'detached' });
    await checkLayout(page, `what-if-${suffix}`);
  });

  test('a head-to-head league shows the match, the table and the other matches', async () => {
    const page = await openLeagues({ ...device, path: `/leagues/${SAMPLE_LEAGUE_IDS.headToHead}` });
    await page.getByText(/% to win/).waitFor();
    await checkLayout(page, `head-to-head-${suffix}`);

    await page.getByRole('tab', { name: 'Matches' }).tap();
    await page.getByLabel(/AVERAGE \d+/).waitFor();
    await checkLayout(page, `head-to-head-matches-${suffix}`);
  });

  test('the row of a user on a later page stays in view', async () => {
    const page = await openLeagues({ ...device, path: `/leagues/${SAMPLE_LEAGUE_IDS.overall}` });
    const ownRow = page.getByLabel(/^Northbank XI, 778,279th.*Captain/);
    await ownRow.waitFor();

    const box = await ownRow.boundingBox();
    expect(box!.y + box!.height).toBeLessThan(page.viewportSize()!.height);
    await checkLayout(page, `overall-${suffix}`);
  });
});

test('a long press selects a row, and a second row opens Team Compare', async () => {
  const page = await openLeagues({ path: OFFICE_PATH });

  await page.getByLabel(/^Triple Threat, .*Captain/).click({ delay: 800 });
  await page.getByText('Select one more team').waitFor();
  await checkLayout(page, 'selecting');
  await page.getByLabel(/^Bench Warmers, /).tap();

  await page.getByText('Still to play').scrollIntoViewIfNeeded();
  await checkLayout(page, 'compare-rivals');
});

test('scrolling to the end of the first page offers the second', async () => {
  const page = await openLeagues({ path: `/leagues/${SAMPLE_LEAGUE_IDS.twoPages}` });
  await page.getByLabel(/^Top after GW .*%/).waitFor();

  await page.getByLabel('Show more teams').tap();
  await page.getByLabel('Show more teams').waitFor({ state: 'detached' });
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 5000);

  await page.getByLabel(/, 57th, .*Captain/).waitFor();
  await checkLayout(page, 'second-page');
});

test.each<[string, string, OpenOptions]>([
  ['empty', 'No leagues yet', { path: '/leagues', followedEntryIds: [SAMPLE_ENTRY_IDS.noLeagues] }],
  ['preseason', 'New teams', { path: OFFICE_PATH, moment: 'preseason' }],
  ['confirmed', 'All played', { path: OFFICE_PATH, moment: 'confirmed' }],
  [
    'updating',
    'The game is updating',
    {
      path: OFFICE_PATH,
      prepareServer: (server) => server.setFault({ kind: 'html', path: /^leagues-classic/ }),
    },
  ],
  [
    'outdated',
    'Not live until',
    {
      path: OFFICE_PATH,
      moment: 'beforeKickoff',
      prepareServer: (server) =>
        server.setFault({ kind: 'stale', moment: 'beforeDeadline', path: /^leagues-classic/ }),
    },
  ],
])('the %s state fits a small phone', async (name, expectedText, options) => {
  const page = await openLeagues({ viewport: 'small', ...options });

  await page.getByText(expectedText).last().waitFor();

  await checkLayout(page, name);
});
