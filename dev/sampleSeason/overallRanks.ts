import { createRange, memoize, sumBy } from './collections';
import { getEntry, type Entry } from './entries';
import { OVERALL_LEADER_IDS } from './entryProfiles';
import { findEntryResult, sumNetPoints } from './entryResults';
import { getLeagueRows, OVERALL_LEAGUE } from './leagues';
import type { Snapshot } from './snapshot';

export const TOTAL_ENTRY_COUNT = 11_204_318;

const REFERENCE_ENTRY_IDS = createRange(1101, 1140);
/** The generated entries are active managers, who outscore the average entry of the game. */
const AVERAGE_TO_REFERENCE_RATIO = 0.92;
const GAMEWEEK_POINTS_SCALE = 8;

const getAverageCache = memoize((snapshot: Snapshot) =>
  memoize((gameweek: number) => {
    const totalPoints = sumBy(REFERENCE_ENTRY_IDS, (id) =>
      sumNetPoints(snapshot, getEntry(snapshot.season, id), gameweek, gameweek),
    );
    const average = (AVERAGE_TO_REFERENCE_RATIO * totalPoints) / REFERENCE_ENTRY_IDS.length;
    return Math.max(0, Math.round(average));
  }),
);

export function getAveragePoints(snapshot: Snapshot, gameweek: number): number {
  return getAverageCache(snapshot)(gameweek);
}

/** Ranks within a logistic distribution, which stands for the millions of entries not generated. */
function estimateRank(pointsAboveAverage: number, gameweekCount: number): number {
  const scale = GAMEWEEK_POINTS_SCALE * gameweekCount ** 0.6;
  return Math.ceil(TOTAL_ENTRY_COUNT / (1 + Math.exp(pointsAboveAverage / scale)));
}

export function getGameweekRank(snapshot: Snapshot, entry: Entry, gameweek: number): number {
  const points = findEntryResult(snapshot, entry, gameweek)?.score.points ?? 0;
  return estimateRank(points - getAveragePoints(snapshot, gameweek), 1);
}

/** The rank after `gameweek`, or 0 if the entry had not started. */
export function getOverallRank(snapshot: Snapshot, entry: Entry, gameweek: number): number {
  if (gameweek < entry.startGameweek) return 0;
  if (entry.isOverallLeader) {
    const rows = getLeagueRows(snapshot, OVERALL_LEAGUE, gameweek);
    return rows.find((row) => row.entry === entry)?.rank ?? 0;
  }
  const averageTotal = sumBy(createRange(1, gameweek), (item) => getAveragePoints(snapshot, item));
  const total = sumNetPoints(snapshot, entry, 1, gameweek);
  return OVERALL_LEADER_IDS.length + estimateRank(total - averageTotal, gameweek);
}

export function getPercentileRank(rank: number, rankCount: number): number {
  return Math.min(100, 5 * Math.ceil((20 * rank) / rankCount));
}
