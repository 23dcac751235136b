import { z } from 'zod';

export const NOTIFICATION_KINDS = [
  'goal',
  'assist',
  'redCard',
  'deadline',
  'injury',
  'price',
] as const;
export const notificationKindSchema = z.enum(NOTIFICATION_KINDS);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

/** `undetermined`: the system can still show its prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface PushMessage {
  /** Derived from the event alone, so a second detection produces the same id. */
  id: string;
  kind: NotificationKind;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
}

export interface Reminder extends PushMessage {
  timeMs: number;
}

/** The ids of the messages that describe each squad member's last observed state. */
export const squadNewsSchema = z.array(
  z.object({ playerId: z.number(), messageIds: z.array(z.string()) }),
);
export type SquadNews = z.infer<typeof squadNewsSchema>;
