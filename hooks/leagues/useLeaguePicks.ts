import { useIsFocused } from 'expo-router';
import { useMemo, useSyncExternalStore } from 'react';

import { useGame } from '@/hooks/useGame';
import { useRuntime } from '@/hooks/useRuntime';
import { createLeaguePicksStore } from '@/lib/queries/leaguePicksStore';
import type { LeaguePicks } from '@/types/leagueTable';

function skipSubscription(): () => void {
  return () => {};
}

/**
 * The picks of `entryIds`, loaded in that order while the screen is focused.
 *
 * @param entryIds Must keep its identity between renders.
 * @param gameweekId Null loads nothing.
 */
export function useLeaguePicks(
  entryIds: readonly number[],
  gameweekId: number | null,
): LeaguePicks {
  const runtime = useRuntime();
  const { season } = useGame();
  const isFocused = useIsFocused();
  const store = useMemo(
    () =>
      createLeaguePicksStore(runtime, season, gameweekId ?? 0, gameweekId === null ? [] : entryIds),
    [runtime, season, gameweekId, entryIds],
  );
  return useSyncExternalStore(isFocused ? store.subscribe : skipSubscription, store.getSnapshot);
}
