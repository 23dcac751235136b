import { HOUR_MS } from '@/constants/time';
import {
  advanceToMoment,
  createNotifyingServices,
  runBackgroundTask,
} from '@/dev/testing/matchDayRuntime';
import { setUpFakeServer } from '@/dev/testing/setUpFakeServer';
import { advanceTestClock } from '@/dev/testing/testClock';
import { createRuntime } from '@/lib/runtime/runtime';

import { setKindEnabled } from './notifications';

const getServer = setUpFakeServer();
const DEADLINE_22_MS = Date.parse('2027-01-16T11:00:00Z');

function listTitles({ notificationScheduler }) {
  return notificationScheduler.presentedMessages.map(({ title }) => title);
}

async function runAcrossGoal(services) {
  await runBackgroundTask(services);
  advanceToMoment(getServer(), 'afternoonMinute85');
  await runBackgroundTask(services);
}

async function runWithBootstrapChange(services, changeBody) {
  await runBackgroundTask(services);
  getServer().overrideResponse('bootstrap-static/', (body) => {
    changeBody(body);
    return body;
  });
  advanceTestClock(2 * HOUR_MS);
  await runBackgroundTask(services);
}

function flagPlayer(playerId: number) {
  return (body) =>
    Object.assign(
      body.elements.find(({ id }) => id === playerId),
      { status: 'i', news: 'Hamstring injury' },
    );
}

describe('messages', () => {
  test('a first run in the middle of a gameweek shows none', async () => {
    const services = createNotifyingServices(getServer());

    await runBackgroundTask(services);

    expect(listTitles(services)).toEqual([]);
  });

  test('a goal is shown once over three processes', async () => {
    const services = createNotifyingServices(getServer(), ['goal']);

    await runAcrossGoal(services);
    await runBackgroundTask(services);

    expect(listTitles(services)).toEqual(['Afolabi scores again']);
  });

  test('a kind that is off is not shown', async () => {
    const services = createNotifyingServices(getServer(), ['redCard']);

    await runAcrossGoal(services);

    expect(listTitles(services)).toEqual([]);
  });

  test('nothing is shown or scheduled without permission', async () => {
    const services = createNotifyingServices(getServer());
    services.notificationScheduler.permission = 'denied';

    await runAcrossGoal(services);

    expect(services.notificationScheduler).toMatchObject({ reminders: [], presentedMessages: [] });
  });

  test('a message that the gateway emits twice is shown once', async () => {
    const services = createNotifyingServices(getServer());
    await createRuntime(services).restore();
    const message = { id: 'a', kind: 'goal', title: 'Scripted', body: '', path: '/' } as const;

    await Promise.all([services.emitPushMessage(message), services.emitPushMessage(message)]);

    expect(listTitles(services)).toEqual(['Scripted']);
  });

  test('an injury in the squad is shown', async () => {
    const services = createNotifyingServices(getServer(), ['injury']);

    await runWithBootstrapChange(services, flagPlayer(520));

    expect(listTitles(services)).toEqual(['Afolabi: Injured']);
  });

  test('an injury outside the squad is not shown', async () => {
    const services = createNotifyingServices(getServer(), ['injury']);

    await runWithBootstrapChange(services, flagPlayer(2));

    expect(listTitles(services)).toEqual([]);
  });

  test('under a free hit, news is about the squad that returns', async () => {
    const services = createNotifyingServices(getServer(), ['injury'], { followedEntryIds: [1005] });
    const { api } = createRuntime(services);
    const [lasting, freeHit] = await Promise.all([
      api.fetchEntryPicks(1005, 20),
      api.fetchEntryPicks(1005, 21),
    ]);
    const returningId = lasting.picks.find(({ playerId }) =>
      freeHit.picks.every((pick) => pick.playerId !== playerId),
    )!.playerId;
    await runBackgroundTask(services);

    await runWithBootstrapChange(services, flagPlayer(returningId));

    expect(services.notificationScheduler.presentedMessages).toMatchObject([
      { path: `/player/${returningId}` },
    ]);
  });
});

describe('deadline reminders', () => {
  function listReminderTimes({ notificationScheduler }) {
    return notificationScheduler.reminders
      .filter(({ title }) => title.startsWith('Gameweek 22'))
      .map(({ timeMs }) => Math.round((timeMs - DEADLINE_22_MS) / HOUR_MS));
  }

  test('are scheduled once, 24 and 2 hours before the deadline', async () => {
    const services = createNotifyingServices(getServer(), ['deadline']);

    await runAcrossGoal(services);

    expect(listReminderTimes(services)).toEqual([-24, -2]);
  });

  test('follow a deadline that moves', async () => {
    const services = createNotifyingServices(getServer(), ['deadline']);

    await runWithBootstrapChange(
      services,
      (body) => (body.events[21].deadline_time = '2027-01-16T14:00:00Z'),
    );

    expect(listReminderTimes(services)).toEqual([-21, 1]);
  });

  test('allow for a phone clock that is 1 hour ahead', async () => {
    const services = createNotifyingServices(getServer(), ['deadline'], { clockErrorMs: HOUR_MS });

    await runBackgroundTask(services);

    expect(listReminderTimes(services)).toEqual([-23, -1]);
  });

  test('are not scheduled in the past', async () => {
    getServer().setNowMs(DEADLINE_22_MS - 3 * HOUR_MS);
    const services = createNotifyingServices(getServer(), ['deadline']);

    await runBackgroundTask(services);

    expect(listReminderTimes(services)).toEqual([-2]);
  });

  test('are cancelled when their kind is turned off', async () => {
    const services = createNotifyingServices(getServer(), ['deadline']);
    const runtime = createRuntime(services);
    await runtime.matchDay.refreshInBackground();

    setKindEnabled(runtime, 'deadline', false);
    await runtime.matchDay.refreshInBackground();

    expect(services.notificationScheduler.reminders).toEqual([]);
  });
});
