import { MINUTE_MS } from '@/constants/time';
import { createTestServices } from '@/dev/testing/createTestServices';
import {
  advanceToMoment,
  createNotifyingServices,
  runBackgroundTask,
} from '@/dev/testing/matchDayRuntime';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';
import { createFollowedTeam } from '@/dev/testing/storedData';
import { advanceTestClock } from '@/dev/testing/testClock';
import { createRuntime, startForegroundWork } from '@/lib/runtime/runtime';
import { deleteTeam } from '@/lib/teams/teamActions';

import { readFeed } from './detectChanges';

const getServer = setUpFakeServer();
const TEAM = createFollowedTeam(1001);

function listPaths() {
  return getServer()
    .requests.map(({ path }) => path)
    .sort();
}

async function readStoredEvents(services) {
  const runtime = createRuntime(services);
  await runtime.restore();
  return readFeed(runtime, TEAM, 21)?.events;
}

test('a run on an empty cache publishes the score', async () => {
  const services = createTestServices(getServer());

  await runBackgroundTask(services);

  expect(services.widgetSummaries).toMatchObject([
    {
      headline: '63',
      detail: '70 projected',
      captain: 'Afolabi (C) 14',
      updatedText: 'Updated Sat 16:22',
    },
  ]);
});

test('a run during a match requests live points and fixtures only', async () => {
  const services = createNotifyingServices(getServer());
  await runBackgroundTask(services);
  getServer().clearRequests();

  advanceToMoment(getServer(), 'afternoonMinute85');
  await runBackgroundTask(services);

  expect(listPaths()).toEqual(['event/21/live/', 'fixtures/?event=21']);
});

test('a run between gameweeks makes no request within an hour of the last', async () => {
  getServer().setMoment('confirmed');
  const services = createNotifyingServices(getServer());
  await runBackgroundTask(services);
  getServer().clearRequests();

  advanceTestClock(30 * MINUTE_MS);
  await runBackgroundTask(services);

  expect(listPaths()).toEqual([]);
});

test('a run without a team makes no request', async () => {
  await runBackgroundTask(createTestServices(getServer(), { followedEntryIds: [] }));

  expect(listPaths()).toEqual([]);
});

test('a run reads no token', async () => {
  const services = createNotifyingServices(getServer());
  const readToken = jest.spyOn(services.secureStorage, 'getItem');

  await runBackgroundTask(services);

  expect(readToken).not.toHaveBeenCalled();
});

test('a run writes no user data', async () => {
  const services = createNotifyingServices(getServer());
  const writeItem = jest.spyOn(services.storage, 'setItem');

  await runBackgroundTask(services);

  expect(writeItem.mock.calls.map(([key]) => key.split('.')[1])).toEqual(
    writeItem.mock.calls.map(() => 'cache'),
  );
});

test('a failed run rejects and keeps the last score with its time', async () => {
  const services = createTestServices(getServer());
  await runBackgroundTask(services);
  advanceToMoment(getServer(), 'afternoonMinute85');
  getServer().setFault({ kind: 'maintenance' });

  await expect(runBackgroundTask(services)).rejects.toThrow();

  expect(services.widgetSummaries.at(-1)).toMatchObject({
    headline: '63',
    updatedText: 'Updated Sat 16:22',
  });
});

test('the feed has no duplicates after a restart', async () => {
  const services = createTestServices(getServer());
  await runBackgroundTask(services);
  const events = await readStoredEvents(services);

  advanceToMoment(getServer(), 'live');
  await runBackgroundTask(services);

  expect(events?.length).toBeGreaterThan(20);
  expect(await readStoredEvents(services)).toEqual(events);
});

describe('an older response after a newer one', () => {
  async function runWithOlderResponse() {
    const services = createTestServices(getServer());
    await runBackgroundTask(services);
    const events = await readStoredEvents(services);
    advanceTestClock(MINUTE_MS);
    getServer().setFault({ kind: 'stale', moment: 'afternoonMinute30' });
    await runBackgroundTask(services);
    return { services, events };
  }

  test('creates no event', async () => {
    const { services, events } = await runWithOlderResponse();

    expect(await readStoredEvents(services)).toEqual(events);
  });

  test('does not reach the widget', async () => {
    const { services } = await runWithOlderResponse();

    expect(services.widgetSummaries.map(({ headline }) => headline)).toEqual(['63', '63']);
  });
});

describe('background runs that overlap a foreground poll', () => {
  /** The first background request is answered last, with the scores of the earlier moment. */
  async function runOverlap() {
    const server = getServer();
    const services = createNotifyingServices(server, ['goal']);
    const runtime = createRuntime(services);
    await runtime.matchDay.refreshInBackground();
    const stopForegroundWork = startForegroundWork(runtime);
    const { fetchLiveGameweek } = runtime.api;
    const olderLive = await fetchLiveGameweek(21);
    const liveQuery = runtime.queries.getLiveQuery(2026, 21);

    const pollResult = new Promise<void>((resolve) => {
      jest.spyOn(runtime.api, 'fetchLiveGameweek').mockImplementationOnce(async () => {
        server.setMoment('afternoonMinute85');
        await runtime.queryClient.refetchQueries({ queryKey: liveQuery.queryKey });
        resolve();
        return olderLive;
      });
    });
    await runtime.queryClient.invalidateQueries({
      queryKey: liveQuery.queryKey,
      refetchType: 'none',
    });
    await Promise.all([
      runtime.matchDay.refreshInBackground(),
      runtime.matchDay.refreshInBackground(),
      pollResult,
    ]);
    stopForegroundWork();
    return services;
  }

  test('show the goal once', async () => {
    const { notificationScheduler } = await runOverlap();

    expect(notificationScheduler.presentedMessages.map(({ title }) => title)).toEqual([
      'Afolabi scores again',
    ]);
  });

  test('leave the newer score on the widget', async () => {
    const { widgetSummaries } = await runOverlap();

    expect(widgetSummaries.map(({ headline }) => headline)).toEqual(['63', '68']);
  });
});

test('the feed is deleted with its team', async () => {
  const services = createTestServices(getServer());
  const runtime = createRuntime(services);
  await runtime.matchDay.refreshInBackground();
  expect(await readStoredEvents(services)).toBeDefined();

  await deleteTeam(runtime, TEAM);

  expect(await readStoredEvents(services)).toBeUndefined();
});

test('a new season pauses the widget and the reminders', async () => {
  const services = createNotifyingServices(getServer());
  await runBackgroundTask(services);

  advanceToMoment(getServer(), 'nextSeason');
  await runBackgroundTask(services);

  expect(services.widgetSummaries.at(-1)?.headline).toBe('New season');
  expect(services.notificationScheduler).toMatchObject({ reminders: [], presentedMessages: [] });
});
