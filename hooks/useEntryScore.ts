import { useMemo } from 'react';

import { calculateGameweekScore } from '@/lib/domain/scoring/gameweekScore';
import type { GameweekScore } from '@/types/score';

import { usePicksQuery } from './useGameQueries';
import { useScoreIndex, type ScoreIndexResult } from './useScoreIndex';

export interface EntryScoreResult extends ScoreIndexResult {
  /** Undefined while loading; null when the entry has no lineup for the gameweek. */
  score: GameweekScore | null | undefined;
}

export function useEntryScore(entryId: number, gameweekId: number | null): EntryScoreResult {
  const indexResult = useScoreIndex(gameweekId);
  const picksResult = usePicksQuery(entryId, gameweekId);
  const { index } = indexResult;
  const { data: picks } = picksResult;
  const score = useMemo(
    () => picks && index && calculateGameweekScore(picks, index),
    [picks, index],
  );
  return { ...indexResult, score, results: [...indexResult.results, picksResult] };
}
