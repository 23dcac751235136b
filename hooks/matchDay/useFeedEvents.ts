import { useMemo } from 'react';

import { useActiveTeam } from '@/hooks/useGame';
import { useLiveQuery } from '@/hooks/useGameQueries';
import { useRuntime } from '@/hooks/useRuntime';
import { updateFeed } from '@/lib/domain/feed/updateFeed';
import { readFeed } from '@/lib/matchDay/detectChanges';
import type { FeedEvent } from '@/types/feed';
import type { GameweekScore, ScoreIndex } from '@/types/score';

/**
 * The active team's stored feed, continued up to `score`, oldest first. The events therefore sum to
 * the total on screen, also for a gameweek of which nothing is stored.
 */
export function useFeedEvents(score: GameweekScore, index: ScoreIndex): FeedEvent[] {
  const runtime = useRuntime();
  const team = useActiveTeam();
  const observedAtMs = useLiveQuery(score.gameweek).data?.generatedAtMs ?? 0;
  return useMemo(
    () =>
      updateFeed(readFeed(runtime, team, score.gameweek), { score, index, observedAtMs }).events,
    [runtime, team, score, index, observedAtMs],
  );
}
