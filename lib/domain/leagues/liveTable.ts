import type { Entry } from '@/types/entry';
import type { League, StandingRow } from '@/types/league';
import type { LeagueScores, LiveRow } from '@/types/leagueTable';

/** Every point outside the gameweek's gross score. `totalPoints` already has its transfer cost. */
export function getBasePoints({ totalPoints, gameweekPoints }: StandingRow): number {
  return totalPoints - gameweekPoints;
}

/** A row at its official rank. */
export function createLiveRow(standing: StandingRow, scores: LeagueScores): LiveRow {
  const score = scores.get(standing.entryId) ?? null;
  return {
    standing,
    score,
    liveTotal: score ? getBasePoints(standing) + score.projectedPoints : standing.totalPoints,
    liveRank: standing.rank,
  };
}

/**
 * Ranks by live total. The official order breaks a tie, and rows that share an official rank keep
 * sharing one while their totals are equal.
 *
 * @param standings Consecutive rows in the official order. They need not start at rank 1.
 */
export function buildLiveTable(standings: readonly StandingRow[], scores: LeagueScores): LiveRow[] {
  const rows = standings.map((standing) => createLiveRow(standing, scores));
  if (rows.every(({ score }) => score === null)) return rows;

  const firstRank = standings[0]?.sortOrder ?? 1;
  rows.sort(
    (first, second) =>
      second.liveTotal - first.liveTotal || first.standing.sortOrder - second.standing.sortOrder,
  );
  rows.forEach((row, index) => {
    const previous = rows[index - 1];
    const isTied =
      previous?.liveTotal === row.liveTotal && previous.standing.rank === row.standing.rank;
    row.liveRank = isTied ? previous.liveRank : firstRank + index;
  });
  return rows;
}

/** The entry's row according to its own summary, for use while it is on no loaded page. */
export function createEntryStanding(entry: Entry, league: League): StandingRow | null {
  if (league.rank === null || league.totalPoints === null) return null;
  return {
    entryId: entry.id,
    teamName: entry.teamName,
    managerName: entry.managerName,
    rank: league.rank,
    lastRank: league.lastRank,
    sortOrder: league.rank,
    totalPoints: league.totalPoints,
    gameweekPoints: entry.gameweekPoints ?? 0,
  };
}

/** Positive is an improvement; 0 when there is no earlier rank. */
export function getRankChange(lastRank: number | null, rank: number): number {
  return lastRank === null ? 0 : lastRank - rank;
}

/** The points of `row` minus those of the best other team; null when there is no other team. */
export function calculateGapToBestRival(rows: readonly LiveRow[], row: LiveRow): number | null {
  const rival = rows.find(({ standing }) => standing.entryId !== row.standing.entryId);
  return rival ? row.liveTotal - rival.liveTotal : null;
}
