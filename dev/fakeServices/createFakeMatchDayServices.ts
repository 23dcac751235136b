import { createMessageChannel } from '@/lib/matchDay/messageChannel';
import type { MatchDayServices, NotificationScheduler } from '@/services/matchDayServices';
import type { NotificationPermission, PushMessage, Reminder } from '@/types/notification';
import type { WidgetSummary } from '@/types/widget';

export interface ScriptedMessage {
  /** Counted from the first granted `register()`. */
  delayMs: number;
  message: PushMessage;
}

interface FakeNotificationScheduler extends NotificationScheduler {
  permission: NotificationPermission;
  /** The user's answer to the permission prompt. */
  promptAnswer: 'granted' | 'denied';
  settingsOpenCount: number;
  presentedMessages: PushMessage[];
  reminders: Reminder[];
  /** A tap with no subscriber is held for the first one, as on a cold start. */
  tapMessage: (message: Pick<PushMessage, 'path'>) => void;
}

export interface FakeMatchDayServices extends MatchDayServices {
  notificationScheduler: FakeNotificationScheduler;
  /** Every published summary, oldest first. */
  widgetSummaries: WidgetSummary[];
  emitPushMessage: (message: PushMessage) => Promise<void>;
}

interface FakeMatchDayOptions {
  script?: readonly ScriptedMessage[];
  onPresent?: (message: PushMessage) => void;
}

function createFakeScheduler(
  onPresent: FakeMatchDayOptions['onPresent'],
): FakeNotificationScheduler {
  let tapHandler: ((path: string) => void) | null = null;
  let pendingPath: string | null = null;
  const scheduler: FakeNotificationScheduler = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    settingsOpenCount: 0,
    presentedMessages: [],
    reminders: [],
    getPermission: async () => scheduler.permission,
    openSystemSettings: async () => {
      scheduler.settingsOpenCount += 1;
    },
    presentMessage: async (message) => {
      scheduler.presentedMessages.push(message);
      onPresent?.(message);
    },
    listReminderIds: async () => scheduler.reminders.map(({ id }) => id),
    scheduleReminder: async (reminder) => {
      scheduler.reminders.push(reminder);
    },
    cancelReminder: async (id) => {
      scheduler.reminders = scheduler.reminders.filter((reminder) => reminder.id !== id);
    },
    tapMessage: ({ path }) => {
      if (tapHandler) tapHandler(path);
      else pendingPath = path;
    },
    onTap: (handler) => {
      tapHandler = handler;
      if (pendingPath !== null) handler(pendingPath);
      pendingPath = null;
      return () => {
        tapHandler = null;
      };
    },
  };
  return scheduler;
}

/** Records notifications and widget summaries in memory. Its gateway adds scripted messages. */
export function createFakeMatchDayServices({
  script = [],
  onPresent,
}: FakeMatchDayOptions = {}): FakeMatchDayServices {
  const scheduler = createFakeScheduler(onPresent);
  const widgetSummaries: WidgetSummary[] = [];
  const pendingScript = [...script];
  let channel = createMessageChannel();

  async function register(): Promise<NotificationPermission> {
    if (scheduler.permission === 'undetermined') scheduler.permission = scheduler.promptAnswer;
    if (scheduler.permission === 'granted') {
      for (const { delayMs, message } of pendingScript.splice(0)) {
        setTimeout(() => void channel.emitMessage(message), delayMs);
      }
    }
    return scheduler.permission;
  }

  return {
    createPushGateway: (detectedMessages) => {
      // A restarted app gets a new channel, so the previous runtime receives nothing.
      channel = createMessageChannel();
      detectedMessages.onMessage(channel.emitMessage);
      return { register, onMessage: channel.onMessage };
    },
    notificationScheduler: scheduler,
    publishWidgetSummary: async (summary) => {
      widgetSummaries.push(summary);
    },
    widgetSummaries,
    emitPushMessage: (message) => channel.emitMessage(message),
  };
}
