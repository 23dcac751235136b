import { MAX_PLAYERS_PER_CLUB } from '@/lib/domain/squad/clubLimit';

import { mapPositions, type Candidate, type CandidatePool } from './candidates';
import type { SearchGameweek } from './vacancyModel';

const PURCHASE_COUNT = 2;

function isAtLeastAsGood(
  player: Candidate,
  other: Candidate,
  gameweeks: readonly SearchGameweek[],
): boolean {
  for (const { index } of gameweeks) {
    if ((player.points[index] ?? 0) < (other.points[index] ?? 0)) return false;
  }
  return true;
}

/**
 * `pool` without the players that no best pair of purchases needs. A player is dominated by one who
 * costs no more and scores no less in each of `gameweeks`. When two such players are at clubs with
 * capacity for both purchases, one of them can always be bought instead.
 *
 * @param pool Holds no member of the squad.
 * @param clubCounts Of the squad, by club id.
 */
export function omitDominatedCandidates(
  pool: CandidatePool,
  gameweeks: readonly SearchGameweek[],
  clubCounts: readonly number[],
): CandidatePool {
  return mapPositions((position) => {
    const alternatives: Candidate[] = [];
    return pool[position].filter((candidate) => {
      let dominatorCount = 0;
      for (const alternative of alternatives) {
        if (isAtLeastAsGood(alternative, candidate, gameweeks)) dominatorCount += 1;
        if (dominatorCount === PURCHASE_COUNT) return false;
      }
      const clubCount = clubCounts[candidate.clubId] ?? 0;
      if (clubCount + PURCHASE_COUNT <= MAX_PLAYERS_PER_CLUB) alternatives.push(candidate);
      return true;
    });
  });
}
