import { focusManager, onlineManager, timeoutManager } from '@tanstack/react-query';

import { getFailureKind } from '@/lib/api/apiError';
import { isPollingDue, listAwaitedData } from '@/lib/domain/game/refreshSchedule';
import { CHECK_INTERVAL_MS, POLL_INTERVAL_MS } from '@/lib/queries/networkPolicy';
import {
  refetchActiveQueries,
  refetchStaleQueries,
  restartFailedQueries,
} from '@/lib/queries/refetching';
import { getActiveTeam } from '@/lib/teams/teamActions';

import type { CoreRuntime } from './coreRuntime';
import { readGameState } from './readGameState';

const TICKS_PER_CHECK = CHECK_INTERVAL_MS / POLL_INTERVAL_MS;

/** The app's only refresh timer. It makes no request in the background or offline. */
export function startRefreshScheduler(runtime: CoreRuntime): () => void {
  const { queryClient, clock } = runtime;
  let ticksUntilCheck = 0;

  function refetchScores(currentGameweekId: number | undefined): void {
    const activeEntryId = getActiveTeam(runtime)?.entryId;
    refetchActiveQueries(queryClient, ([kind, { gameweek, entryId }]) =>
      kind === 'entry'
        ? entryId === activeEntryId
        : (kind === 'live' || kind === 'gameweekFixtures') && gameweek === currentGameweekId,
    );
  }

  function runTick(): void {
    const state = readGameState(runtime);
    if (!state || !focusManager.isFocused() || !onlineManager.isOnline()) return;

    const nowMs = clock.getNowMs();
    const currentGameweekId = state.game.currentGameweek?.id;
    ticksUntilCheck -= 1;
    if (isPollingDue(state.fixtures, nowMs)) {
      refetchScores(currentGameweekId);
      return;
    }
    if (ticksUntilCheck > 0) return;

    for (const awaitedData of listAwaitedData(state, nowMs)) {
      ticksUntilCheck = TICKS_PER_CHECK;
      if (awaitedData === 'scores') refetchScores(currentGameweekId);
      else if (awaitedData === 'picks')
        refetchStaleQueries(queryClient, ([kind]) => kind === 'picks');
      else refetchActiveQueries(queryClient, ([kind]) => kind === awaitedData);
    }
  }

  function restartAfterInterruption(isResumed: boolean): void {
    if (isResumed)
      void restartFailedQueries(queryClient, (error) => getFailureKind(error) === 'network');
  }

  const intervalId = timeoutManager.setInterval(runTick, POLL_INTERVAL_MS);
  const unsubscribeFromFocus = focusManager.subscribe(restartAfterInterruption);
  const unsubscribeFromNetwork = onlineManager.subscribe(restartAfterInterruption);
  return () => {
    timeoutManager.clearInterval(intervalId);
    unsubscribeFromFocus();
    unsubscribeFromNetwork();
  };
}
