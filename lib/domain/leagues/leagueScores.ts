import { calculateGameweekScore } from '@/lib/domain/scoring/gameweekScore';
import type { EntryPicks } from '@/types/entry';
import type { LeaguePicks, LeagueScores } from '@/types/leagueTable';
import type { GameweekScore, ScoreIndex } from '@/types/score';

// Picks arrive in batches. Memoization scores each team once per index, not once per batch.
const scoresByIndex = new WeakMap<ScoreIndex, WeakMap<EntryPicks, GameweekScore | null>>();

export function scoreLeague(leaguePicks: LeaguePicks, index: ScoreIndex | undefined): LeagueScores {
  const scores = new Map<number, GameweekScore>();
  if (!index) return scores;

  const scoresByPicks = scoresByIndex.get(index) ?? new WeakMap<EntryPicks, GameweekScore | null>();
  scoresByIndex.set(index, scoresByPicks);
  leaguePicks.forEach((picks, entryId) => {
    if (typeof picks === 'string') return;
    const score = scoresByPicks.get(picks) ?? calculateGameweekScore(picks, index);
    scoresByPicks.set(picks, score);
    if (score) scores.set(entryId, score);
  });
  return scores;
}

export function findLoadedPicks(
  leaguePicks: LeaguePicks,
  entryId: number | null,
): EntryPicks | null {
  const picks = entryId === null ? undefined : leaguePicks.get(entryId);
  return typeof picks === 'object' ? picks : null;
}

export function countLoadingPicks(leaguePicks: LeaguePicks): number {
  return [...leaguePicks.values()].filter((picks) => picks === 'loading').length;
}

export function getNetPoints({ projectedPoints, transferPointsCost }: GameweekScore): number {
  return projectedPoints - transferPointsCost;
}
