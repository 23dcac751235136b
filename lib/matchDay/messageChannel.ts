import type { DetectedMessages, PushMessageHandler } from '@/services/matchDayServices';

export interface MessageChannel extends DetectedMessages {
  /** Resolves when every handler has finished, so a background run does not end before delivery. */
  emitMessage: PushMessageHandler;
}

export function createMessageChannel(): MessageChannel {
  const handlers = new Set<PushMessageHandler>();
  return {
    onMessage: (handler) => {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    emitMessage: async (message) => {
      await Promise.all([...handlers].map((handler) => handler(message)));
    },
  };
}
