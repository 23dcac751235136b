import type { HeadToHeadMatch, HeadToHeadRow, HeadToHeadSide } from '@/types/league';
import type {
  LeagueScores,
  LiveHeadToHeadRow,
  LiveMatch,
  LiveMatchSide,
  MatchOutcome,
} from '@/types/leagueTable';

import { getNetPoints } from './leagueScores';

const LEAGUE_POINTS: Record<MatchOutcome, number> = { win: 3, draw: 1, loss: 0 };

/**
 * The service's match points lag during a gameweek, so they are used only with a recorded result.
 *
 * @param averagePoints The game's average score so far, which the average opponent scores.
 */
export function scoreMatch(
  { sides, hasResult, isKnockout }: HeadToHeadMatch,
  scores: LeagueScores,
  averagePoints: number,
): LiveMatch {
  function scoreSide({ entryId, teamName, points }: HeadToHeadSide): LiveMatchSide {
    if (entryId === null) {
      // Both figures lag, so the higher one is the more recent.
      const latestPoints = hasResult ? points : Math.max(points, averagePoints);
      return { entryId, teamName, points: latestPoints, score: null };
    }
    const score = scores.get(entryId) ?? null;
    return { entryId, teamName, points: score && !hasResult ? getNetPoints(score) : points, score };
  }

  return {
    sides: [scoreSide(sides[0]), scoreSide(sides[1])],
    isKnockout,
    isScored: hasResult || sides.every(({ entryId }) => entryId === null || scores.has(entryId)),
  };
}

/** The match of `entryId`, with that entry as the first side. */
export function findMatch(matches: readonly LiveMatch[], entryId: number): LiveMatch | null {
  const match = matches.find(({ sides }) => sides.some((side) => side.entryId === entryId));
  if (!match) return null;
  const [first, second] = match.sides;
  return first.entryId === entryId ? match : { ...match, sides: [second, first] };
}

function getOutcome(side: LiveMatchSide, opponent: LiveMatchSide): MatchOutcome {
  if (side.points === opponent.points) return 'draw';
  return side.points > opponent.points ? 'win' : 'loss';
}

/**
 * The table as it would stand if `matches` ended now, ordered by league points and then by points
 * scored. A row that already counts this gameweek, or lacks an earlier one, is left as it is.
 *
 * @param previousRoundCount The league's gameweeks before that of `matches`.
 */
export function buildHeadToHeadTable(
  standings: readonly HeadToHeadRow[],
  matches: readonly LiveMatch[],
  previousRoundCount: number,
): LiveHeadToHeadRow[] {
  const resultsByEntryId = new Map<number | null, { side: LiveMatchSide; outcome: MatchOutcome }>();
  for (const { sides, isScored, isKnockout } of matches) {
    if (!isScored || isKnockout) continue;
    const [first, second] = sides;
    resultsByEntryId.set(first.entryId, { side: first, outcome: getOutcome(first, second) });
    resultsByEntryId.set(second.entryId, { side: second, outcome: getOutcome(second, first) });
  }

  const rows = standings.map((standing): LiveHeadToHeadRow => {
    const result = resultsByEntryId.get(standing.entryId);
    const matchCount = standing.winCount + standing.drawCount + standing.lossCount;
    const addedResult = matchCount === previousRoundCount ? result : undefined;
    return {
      standing,
      side: result?.side ?? null,
      outcome: addedResult?.outcome ?? null,
      leaguePoints: standing.leaguePoints + (addedResult ? LEAGUE_POINTS[addedResult.outcome] : 0),
      pointsFor: standing.pointsFor + (addedResult?.side.points ?? 0),
      liveRank: standing.rank,
    };
  });
  if (rows.every(({ outcome }) => outcome === null)) return rows;

  return rows
    .sort(
      (first, second) =>
        second.leaguePoints - first.leaguePoints ||
        second.pointsFor - first.pointsFor ||
        first.standing.sortOrder - second.standing.sortOrder,
    )
    .map((row, index) => ({ ...row, liveRank: index + 1 }));
}

/** Until a gameweek is counted, the official rank is the rank before it. */
export function getPreviousRank({ standing, outcome }: LiveHeadToHeadRow): number | null {
  return outcome === null ? standing.lastRank : standing.rank;
}
