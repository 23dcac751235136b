import * as Notifications from 'expo-notifications';

import { createMessageChannel } from '@/lib/matchDay/messageChannel';

import { createNotificationScheduler } from './createNotificationScheduler';
import { createPushGateway } from './createPushGateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;
const MESSAGE = {
  id: 'a',
  kind: 'deadline',
  title: 'Title',
  body: 'Body',
  path: '/pick-team',
} as const;

afterEach(() => jest.clearAllMocks());

test('the gateway passes detected messages to its handler', async () => {
  const detectedMessages = createMessageChannel();
  const handler = jest.fn();
  createPushGateway(detectedMessages).onMessage(handler);

  await detectedMessages.emitMessage(MESSAGE);

  expect(handler.mock.calls).toEqual([[MESSAGE]]);
});

test('register creates the channels before it asks for permission', async () => {
  library.requestPermissionsAsync.mockImplementation(async () => ({
    granted: library.setNotificationChannelAsync.mock.calls.length === 6,
  }));

  expect(await createPushGateway(createMessageChannel()).register()).toBe('granted');
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission %j is %s', async (response, expectedPermission) => {
  library.getPermissionsAsync.mockResolvedValue(response);

  expect(await createNotificationScheduler().getPermission()).toBe(expectedPermission);
});

test('a reminder is scheduled under its id, on the channel of its kind', async () => {
  await createNotificationScheduler().scheduleReminder({ ...MESSAGE, timeMs: 5000 });

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'a',
    content: { title: 'Title', body: 'Body', sound: true, data: { path: '/pick-team' } },
    trigger: { type: 'date', date: 5000, channelId: 'deadline' },
  });
});

describe('a reminder from an earlier process', () => {
  const FUTURE_MS = Date.UTC(2100, 0);
  const CONTENT = { title: 'Title', body: 'Body', data: { path: '/pick-team' } };

  async function listRemindersTwice(trigger: object) {
    library.getAllScheduledNotificationsAsync.mockResolvedValue([
      { identifier: 'a', content: CONTENT, trigger },
    ]);
    const scheduler = createNotificationScheduler();
    await scheduler.listReminderIds();
    await scheduler.listReminderIds();
  }

  test('gets its Android alarm back, once', async () => {
    await listRemindersTwice({ type: 'date', value: FUTURE_MS, channelId: 'deadline' });

    expect(library.scheduleNotificationAsync.mock.calls).toEqual([
      [
        {
          identifier: 'a',
          content: { ...CONTENT, sound: true },
          trigger: { type: 'date', date: FUTURE_MS, channelId: 'deadline' },
        },
      ],
    ]);
  });

  test.each([
    ['its time has passed', { type: 'date', value: 5000, channelId: 'deadline' }],
    ['iOS holds it', { type: 'timeInterval', seconds: 3600 }],
  ])('is not scheduled again when %s', async (_, trigger) => {
    await listRemindersTwice(trigger);

    expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});

test('the tap that started the app is reported once', () => {
  let lastResponse: object | null = {
    notification: { request: { content: { data: { path: '/pick-team' } } } },
  };
  library.getLastNotificationResponse.mockImplementation(() => lastResponse);
  library.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
  const scheduler = createNotificationScheduler();
  const handler = jest.fn();

  scheduler.onTap(handler)();
  scheduler.onTap(handler);

  expect(handler.mock.calls).toEqual([['/pick-team']]);
});
