import {
  getAllScheduledNotificationsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
} from 'expo-notifications';
import { z } from 'zod';

/** Android's stored form of a date trigger. iOS reports another type. */
const dateTriggerSchema = z.object({
  type: z.literal('date'),
  value: z.number(),
  channelId: z.string(),
});

/**
 * Android cancels an app's alarms when the app is force-stopped, but expo-notifications still lists
 * them. Scheduling a request again under its identifier replaces it.
 */
export async function restoreAlarms(): Promise<void> {
  for (const { identifier, content, trigger } of await getAllScheduledNotificationsAsync()) {
    const dateTrigger = dateTriggerSchema.safeParse(trigger).data;
    // A past date would delete a request whose inexact alarm is about to fire.
    if (!dateTrigger || dateTrigger.value <= Date.now()) continue;
    await scheduleNotificationAsync({
      identifier,
      content: { title: content.title, body: content.body, data: content.data, sound: true },
      trigger: {
        type: SchedulableTriggerInputTypes.DATE,
        date: dateTrigger.value,
        channelId: dateTrigger.channelId,
      },
    });
  }
}
