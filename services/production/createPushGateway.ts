import {
  AndroidImportance,
  requestPermissionsAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';

import { NOTIFICATION_LABELS } from '@/lib/format/notificationLabels';
import type { DetectedMessages, PushGateway } from '@/services/matchDayServices';
import { NOTIFICATION_KINDS } from '@/types/notification';

/** Uses no push service and requests no device token: every message is detected on the phone. */
export function createPushGateway({ onMessage }: DetectedMessages): PushGateway {
  return {
    register: async () => {
      // Android 13 shows its permission prompt only once a channel exists. iOS ignores channels.
      await Promise.all(
        NOTIFICATION_KINDS.map((kind) =>
          setNotificationChannelAsync(kind, {
            name: NOTIFICATION_LABELS[kind],
            importance: AndroidImportance.HIGH,
          }),
        ),
      );
      const { granted } = await requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return granted ? 'granted' : 'denied';
    },
    onMessage,
  };
}
