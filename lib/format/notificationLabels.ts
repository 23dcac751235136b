import type { NotificationKind } from '@/types/notification';

/** Also the names of the Android notification channels. */
export const NOTIFICATION_LABELS: Record<NotificationKind, string> = {
  goal: 'Goals',
  assist: 'Assists',
  redCard: 'Red cards',
  deadline: 'Deadline reminders',
  injury: 'Injury news',
  price: 'Likely price changes',
};
