import pLimit from 'p-limit';

import type { CoreRuntime } from '@/lib/runtime/coreRuntime';
import { readGameState } from '@/lib/runtime/readGameState';
import type { PushGateway } from '@/services/matchDayServices';
import type { WidgetSummary } from '@/types/widget';

import { readWidgetSummary } from './currentGameweek';
import { detectChanges } from './detectChanges';
import { fetchTrackedData } from './fetchTrackedData';
import { createMessageChannel } from './messageChannel';
import { deliverMessage, syncReminders } from './notifications';
import { watchTrackedData } from './watchTrackedData';

export interface MatchDay {
  pushGateway: PushGateway;
  /** Starts foreground work and returns the function that stops it. */
  start: () => () => void;
  /** Needs no React tree and no tokens. After a failed request it publishes the cache, then rejects. */
  refreshInBackground: () => Promise<void>;
  /** The summary of the stored data, without a request. */
  loadWidgetSummary: () => Promise<WidgetSummary>;
}

export function createMatchDay(runtime: CoreRuntime): MatchDay {
  const { services } = runtime;
  // One queue for the foreground and the background. Each task reads the cache when its turn comes.
  const enqueueTask = pLimit(1);
  const detectedMessages = createMessageChannel();
  const pushGateway = services.createPushGateway(detectedMessages);
  let publishedJson = '';

  pushGateway.onMessage((message) => deliverMessage(runtime, message));

  async function publishWidget(): Promise<void> {
    const summary = readWidgetSummary(runtime);
    const json = JSON.stringify(summary);
    if (json === publishedJson) return;
    await services.publishWidgetSummary(summary);
    publishedJson = json;
  }

  /** Brings the feeds, the widget and notifications up to date with the cache. */
  async function publishChanges(): Promise<void> {
    const game = readGameState(runtime)?.game;
    const messages = game ? detectChanges(runtime, game) : [];
    await Promise.all([
      publishWidget(),
      syncReminders(runtime, game),
      ...messages.map(detectedMessages.emitMessage),
    ]);
  }

  function startWatching(): () => void {
    let isStopped = false;
    const stopWatching = watchTrackedData(runtime, () => {
      // A task that is still waiting will see this change too.
      if (enqueueTask.pendingCount > 0) return;
      enqueueTask(async () => {
        if (!isStopped) await publishChanges();
      }).catch((error: unknown) => console.warn('Failed to publish match day changes', error));
    });
    return () => {
      isStopped = true;
      stopWatching();
    };
  }

  return {
    pushGateway,
    start: startWatching,
    refreshInBackground: async () => {
      await runtime.restore();
      await enqueueTask(() => fetchTrackedData(runtime).finally(publishChanges));
    },
    loadWidgetSummary: async () => {
      await runtime.restore();
      return readWidgetSummary(runtime);
    },
  };
}
