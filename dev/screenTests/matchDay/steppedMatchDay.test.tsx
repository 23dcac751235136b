import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { MINUTE_MS } from '@/constants/time';
import { MATCH_DAY_MOMENTS } from '@/dev/sampleSeason/moments';
import { createNotifyingServices } from '@/dev/testing/matchDayRuntime';
import { renderApp, type RenderedApp } from '@/dev/testing/renderApp';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';
import { CHECK_INTERVAL_MS, POLL_INTERVAL_MS } from '@/lib/queries/networkPolicy';

const getServer = setUpFakeServer();
const TIMEOUT_MS = 5 * MINUTE_MS;
const FEED_PATH = '/?view=feed';
const LEAGUE_PATH = '/leagues/9001';
/** The official points of entry 1001 at each of `MATCH_DAY_MOMENTS`. */
const EXPECTED_LIVE_POINTS = [0, 3, 5, 29, 29, 39, 63, 68, 70, 72, 72, 79];
const NOTIFIED_EVENT_PATTERN = /^[^,]+ (scores( again)?|assists( again)?|is sent off),/;

function listLabels(pattern: RegExp): string[] {
  return screen.queryAllByLabelText(pattern).map(({ props }) => props.accessibilityLabel);
}

/** The number that `pattern` captures from the first label that it matches. */
function readNumber(pattern: RegExp): number | undefined {
  const [label] = listLabels(pattern);
  return label === undefined ? undefined : Number(pattern.exec(label)?.[1]);
}

async function openPath(app: RenderedApp, path: string) {
  await act(async () => router.navigate(path));
  await app.waitUntilIdle();
}

/** Lets the refresh timer run for long enough to notice a confirmation too. */
async function stepMatchDay(app: RenderedApp) {
  getServer().stepMatchDay();
  for (let elapsedMs = 0; elapsedMs < CHECK_INTERVAL_MS; elapsedMs += POLL_INTERVAL_MS) {
    await app.advanceTime(POLL_INTERVAL_MS);
  }
}

function readWidgetTotals({ services }: RenderedApp) {
  const { kind, headline, detail } = services.widgetSummaries.at(-1)!;
  const projectedPoints = Number(/(\d+) (projected|pts)$/.exec(detail)?.[1]);
  return { livePoints: kind === 'score' ? Number(headline) : projectedPoints, projectedPoints };
}

test(
  'Live, the league row, the feed, notifications and the widget agree at every step of a match day',
  async () => {
    getServer().setMoment('beforeKickoff');
    const services = createNotifyingServices(getServer(), ['goal', 'assist', 'redCard']);
    const { presentedMessages } = services.notificationScheduler;
    const app = await renderApp(getServer(), { services, path: FEED_PATH });
    await screen.findByText('Nothing yet');

    for (const [stepIndex, moment] of MATCH_DAY_MOMENTS.entries()) {
      const previousMessageCount = presentedMessages.length;
      if (stepIndex > 0) await stepMatchDay(app);
      await openPath(app, LEAGUE_PATH);
      const leaguePoints = readNumber(/^Northbank XI, .*, gameweek (\d+),/);
      await openPath(app, FEED_PATH);
      const livePoints = readNumber(/^(?:Live|Points) (\d+)$/);
      const projectedPoints = readNumber(/^Projected (\d+)$/) ?? livePoints;
      const newMessages = presentedMessages.slice(previousMessageCount);

      expect({
        moment,
        livePoints,
        leaguePoints,
        feedPoints: readNumber(/, total (\d+)$/) ?? 0,
        widget: readWidgetTotals(app),
        messageTitles: presentedMessages.map(({ title }) => title),
        messageTotals: newMessages.map(({ body }) => body.split('\n')[1]),
      }).toEqual({
        moment,
        livePoints: EXPECTED_LIVE_POINTS[stepIndex],
        leaguePoints: projectedPoints,
        feedPoints: projectedPoints,
        widget: { livePoints, projectedPoints },
        messageTitles: listLabels(NOTIFIED_EVENT_PATTERN)
          .map((label) => label.split(',')[0])
          .reverse(),
        messageTotals: newMessages.map(
          () => `Northbank XI: ${livePoints} live, ${projectedPoints} projected`,
        ),
      });
    }
    expect(presentedMessages.map(({ title }) => title)).toEqual(
      expect.arrayContaining(['Ødegaard scores', 'Afolabi scores', 'Afolabi scores again']),
    );
  },
  TIMEOUT_MS,
);
