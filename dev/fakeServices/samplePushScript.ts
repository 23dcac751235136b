import { SECOND_MS } from '@/constants/time';
import type { PushMessage } from '@/types/notification';

import type { ScriptedMessage } from './createFakeMatchDayServices';

const MESSAGE_INTERVAL_MS = 10 * SECOND_MS;

const MESSAGES: Omit<PushMessage, 'id'>[] = [
  { kind: 'goal', title: 'Afolabi scores', body: 'Scripted event', path: '/?view=feed' },
  { kind: 'assist', title: 'Okafor assists', body: 'Scripted event', path: '/?view=feed' },
  { kind: 'redCard', title: 'Correia is sent off', body: 'Scripted event', path: '/?view=feed' },
  { kind: 'injury', title: 'Thorncroft: Injured', body: 'Scripted event', path: '/player/576' },
  {
    kind: 'price',
    title: 'Okoro is likely to rise in price',
    body: 'Scripted event',
    path: '/stats?view=prices',
  },
];

/** One message of each detected kind. `runId` keeps the ids distinct from those of earlier runs. */
export function createSamplePushScript(runId: number): ScriptedMessage[] {
  return MESSAGES.map((message, index) => ({
    delayMs: (index + 1) * MESSAGE_INTERVAL_MS,
    message: { ...message, id: `script:${runId}:${message.kind}` },
  }));
}
