import { screen, waitFor } from '@testing-library/react-native';

import { MINUTE_MS } from '@/constants/time';
import { deleteDefaultTeam } from '@/dev/screenTests/settings/deleteDefaultTeam';
import { pressByLabel } from '@/dev/testing/press';
import { renderApp } from '@/dev/testing/renderApp';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';

const getServer = setUpFakeServer();
const TRIPLE_CAPTAIN_FIELDS = { headline: '60', url: 'armband:///?teamId=2026-1004' };

function waitForWidget({ services }, expectedFields) {
  return waitFor(() => expect(services.widgetSummaries.at(-1)).toMatchObject(expectedFields));
}

async function openSettings(followedEntryIds: number[]) {
  const app = await renderApp(getServer(), { path: '/settings', followedEntryIds });
  await waitForWidget(app, { headline: '63' });
  return app;
}

async function selectWidgetTeam(label: RegExp) {
  await pressByLabel(/^Widget team/);
  await pressByLabel(label);
}

test('acceptance check 12: the widget falls back to another team when its team is deleted', async () => {
  const app = await openSettings([1001, 1004]);
  await selectWidgetTeam(/^Northbank XI, Manager/);

  await deleteDefaultTeam();

  await waitForWidget(app, TRIPLE_CAPTAIN_FIELDS);
});

test('acceptance check 12: the widget shows a prompt when the last team is deleted', async () => {
  const app = await openSettings([1001]);

  await deleteDefaultTeam();

  await waitForWidget(app, { kind: 'prompt', headline: 'Follow a team', teamName: '' });
});

test('the widget follows the default team', async () => {
  const app = await openSettings([1001, 1004]);

  await pressByLabel('Team 1004');
  await pressByLabel(/^Make default/);

  await waitForWidget(app, TRIPLE_CAPTAIN_FIELDS);
});

test('the widget shows the team that is chosen in Settings', async () => {
  const app = await openSettings([1001, 1004]);

  await selectWidgetTeam(/^Team 1004, Manager/);

  await waitForWidget(app, TRIPLE_CAPTAIN_FIELDS);
});

describe('while Live shows an earlier gameweek of another team', () => {
  async function renderOtherTeam() {
    const app = await renderApp(getServer(), {
      path: '/?teamId=2026-1004',
      followedEntryIds: [1001, 1004],
    });
    await screen.findByLabelText('Live 60');
    await pressByLabel('Previous gameweek');
    await app.waitUntilIdle();
    getServer().setMoment('afternoonMinute85');
    getServer().clearRequests();
    return app;
  }

  test('a poll updates the widget', async () => {
    const app = await renderOtherTeam();

    await app.advanceTime(MINUTE_MS);

    await waitForWidget(app, { teamName: 'Northbank XI', headline: '68' });
  });

  test('a poll still makes 3 requests', async () => {
    const app = await renderOtherTeam();

    await app.advanceTime(MINUTE_MS);

    expect(getServer().requests).toHaveLength(3);
  });
});

test('half a poll is not published', async () => {
  const app = await renderApp(getServer());
  await app.waitUntilIdle();
  const publishedCount = app.services.widgetSummaries.length;
  getServer().setMoment('afternoonMinute85');
  getServer().setFault({ path: 'fixtures/', kind: 'slow', delayMs: 300 });

  await app.advanceTime(MINUTE_MS);

  expect(
    app.services.widgetSummaries
      .slice(publishedCount)
      .map(({ headline, matches }) => [headline, matches[0].minute]),
  ).toEqual([['68', '85′']]);
});
