import { openSettings } from 'expo-linking';
import {
  addNotificationResponseReceivedListener,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationHandler,
  type NotificationResponse,
  type NotificationTriggerInput,
} from 'expo-notifications';

import type { NotificationScheduler } from '@/services/matchDayServices';
import type { PushMessage } from '@/types/notification';

import { restoreAlarms } from './restoreAlarms';

async function scheduleMessage(
  { id, title, body, path }: PushMessage,
  trigger: NotificationTriggerInput,
): Promise<void> {
  await scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { path } },
    trigger,
  });
}

function subscribeToTaps(handler: (path: string) => void): () => void {
  function handleResponse(response: NotificationResponse | null): void {
    const path = response?.notification.request.content.data?.path;
    if (typeof path !== 'string') return;
    // Otherwise the next subscriber would receive the same tap.
    clearLastNotificationResponse();
    handler(path);
  }

  handleResponse(getLastNotificationResponse());
  const subscription = addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createNotificationScheduler(): NotificationScheduler {
  // Without a handler, a notification is discarded while the app is in the foreground.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  let areAlarmsRestored = false;

  return {
    getPermission: async () => {
      const { granted, canAskAgain } = await getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },
    openSystemSettings: openSettings,
    presentMessage: (message) => scheduleMessage(message, { channelId: message.kind }),
    listReminderIds: async () => {
      if (!areAlarmsRestored) await restoreAlarms();
      areAlarmsRestored = true;
      return (await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
    },
    scheduleReminder: (reminder) =>
      scheduleMessage(reminder, {
        type: SchedulableTriggerInputTypes.DATE,
        date: reminder.timeMs,
        channelId: reminder.kind,
      }),
    cancelReminder: cancelScheduledNotificationAsync,
    onTap: subscribeToTaps,
  };
}
