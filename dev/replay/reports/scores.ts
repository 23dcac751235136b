import type { Recording } from '@/dev/recordings/recording';

interface ScoreRow {
  entryId: number;
  gameweek: number;
  livePoints: number;
  projectedPoints: number;
  /** Official or predicted substitutes, including those who have still to play. */
  substituteIds: number[];
}

/** One row per picks file. */
export function createReport(recording: Recording): ScoreRow[] {
  return recording.readAllPicks().map((entryPicks) => {
    const score = recording.scorePicks(entryPicks);
    return {
      entryId: score.entryId,
      gameweek: score.gameweek,
      livePoints: score.livePoints,
      projectedPoints: score.projectedPoints,
      substituteIds: score.substitutions.map(({ inId }) => inId),
    };
  });
}
