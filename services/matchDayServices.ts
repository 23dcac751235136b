import type { NotificationPermission, PushMessage, Reminder } from '@/types/notification';
import type { WidgetSummary } from '@/types/widget';

export type PushMessageHandler = (message: PushMessage) => Promise<void>;

export interface PushGateway {
  /** Prepares the device to receive messages. Asks for permission when the system allows it. */
  register: () => Promise<NotificationPermission>;
  /** Returns the unsubscribe function. */
  onMessage: (handler: PushMessageHandler) => () => void;
}

/** The messages that the app's own change detection produces. */
export type DetectedMessages = Pick<PushGateway, 'onMessage'>;

/** Local notifications. A message's id is the system's identifier for it. */
export interface NotificationScheduler {
  getPermission: () => Promise<NotificationPermission>;
  openSystemSettings: () => Promise<void>;
  presentMessage: (message: PushMessage) => Promise<void>;
  listReminderIds: () => Promise<string[]>;
  /** `reminder.timeMs` is on the device clock. */
  scheduleReminder: (reminder: Reminder) => Promise<void>;
  cancelReminder: (id: string) => Promise<void>;
  /** Reports each tap once, including one that started the app. Returns the unsubscribe function. */
  onTap: (handler: (path: string) => void) => () => void;
}

export interface MatchDayServices {
  createPushGateway: (detectedMessages: DetectedMessages) => PushGateway;
  notificationScheduler: NotificationScheduler;
  publishWidgetSummary: (summary: WidgetSummary) => Promise<void>;
}
