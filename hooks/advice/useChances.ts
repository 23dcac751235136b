import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { simulateChances } from '@/lib/domain/simulation/chances';
import { runInSlices } from '@/lib/tasks/runInSlices';
import type { ScoreIndex } from '@/types/score';
import type { Chances, SimulatedTeam } from '@/types/simulation';

import { useProjections } from './useProjections';

function createContestKey(teams: readonly SimulatedTeam[], index: ScoreIndex): string {
  return `${index.gameweek}:${teams.map(({ entryId }) => entryId).sort()}`;
}

/**
 * Each team's chance of ending the gameweek on top. The simulation runs in slices while the screen
 * is focused. The previous result stays during a rerun for the same teams and gameweek.
 *
 * @param teams Must keep its identity between renders. Undefined while picks are loading.
 */
export function useChances(
  teams: readonly SimulatedTeam[] | undefined,
  index: ScoreIndex | undefined,
): Chances | undefined {
  const model = useProjections()?.model;
  const isFocused = useIsFocused();
  const [result, setResult] = useState<{ contestKey: string; chances: Chances }>();

  useEffect(() => {
    if (!teams || !index || !model || !isFocused) return;
    const controller = new AbortController();
    const task = simulateChances({ teams, index, model, seed: index.gameweek });
    void runInSlices(task, { signal: controller.signal }).then((chances) => {
      if (chances) setResult({ contestKey: createContestKey(teams, index), chances });
    });
    return () => controller.abort();
  }, [teams, index, model, isFocused]);

  const isCurrent = teams && index && result?.contestKey === createContestKey(teams, index);
  return isCurrent ? result?.chances : undefined;
}
