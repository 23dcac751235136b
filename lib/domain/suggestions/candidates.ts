import { getExpectedPoints } from '@/lib/domain/projections/projections';
import { MAX_PLAYERS_PER_CLUB } from '@/lib/domain/squad/clubLimit';
import type { Move } from '@/types/plan';
import { POSITIONS, type Player, type Position } from '@/types/player';
import type { Projections } from '@/types/projection';

/** A player as the search reads one. */
export interface Candidate {
  id: number;
  clubId: number;
  position: Position;
  /** The sell price of a squad member, otherwise the market price. */
  priceTenths: number;
  /** Expected points by gameweek index, from the next deadline. Never negative. */
  points: number[];
  totalPoints: number;
}

export interface CandidateSquad {
  players: readonly Candidate[];
  bankTenths: number;
}

/** The players who can be bought, by ascending price and then descending points. */
export type CandidatePool = Record<Position, readonly Candidate[]>;

/** A shortlisted player has fewer than this many better players at the same price or less. */
const SHORTLIST_DEPTH = 3;

export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function createCandidate(
  { id, clubId, position, priceTenths }: Player,
  projections: Projections,
): Candidate {
  const points = projections.gameweekIds.map((gameweek) =>
    Math.max(0, getExpectedPoints(projections, id, gameweek)),
  );
  return { id, clubId, position, priceTenths, points, totalPoints: sumValues(points) };
}

export function mapPositions<Value>(
  getValue: (position: Position) => Value,
): Record<Position, Value> {
  return { GK: getValue('GK'), DEF: getValue('DEF'), MID: getValue('MID'), FWD: getValue('FWD') };
}

export function createPool(candidates: readonly Candidate[]): CandidatePool {
  return mapPositions((position) =>
    candidates
      .filter((candidate) => candidate.position === position)
      .sort((a, b) => a.priceTenths - b.priceTenths || b.totalPoints - a.totalPoints),
  );
}

export function omitCandidates(pool: CandidatePool, ids: ReadonlySet<number>): CandidatePool {
  return mapPositions((position) => pool[position].filter(({ id }) => !ids.has(id)));
}

/** The best few players at each price, by their points from `gameweekIndex` on. */
export function createShortlist(pool: CandidatePool, gameweekIndex: number): CandidatePool {
  return mapPositions((position) => {
    let topPoints: number[] = [];
    return pool[position].filter((candidate) => {
      const points = sumValues(candidate.points.slice(gameweekIndex));
      if (points <= (topPoints[SHORTLIST_DEPTH - 1] ?? -Infinity)) return false;
      topPoints = [...topPoints, points].sort((a, b) => b - a).slice(0, SHORTLIST_DEPTH);
      return true;
    });
  });
}

/** The number of players, indexed by club id. */
export function countByClubId(players: readonly Candidate[]): number[] {
  const counts: number[] = [];
  for (const { clubId } of players) counts[clubId] = (counts[clubId] ?? 0) + 1;
  return counts;
}

export function exceedsClubLimit(clubCounts: readonly number[]): boolean {
  return clubCounts.some((count) => count > MAX_PLAYERS_PER_CLUB);
}

/** The players of `squad` who are not in `otherSquad`. */
export function subtractSquad(squad: CandidateSquad, otherSquad: CandidateSquad): Candidate[] {
  return squad.players.filter((player) => !otherSquad.players.includes(player));
}

/** Pairs the sales and purchases of each position by price. */
export function listMoves(openingSquad: CandidateSquad, squad: CandidateSquad): Move[] {
  const compareCandidates = (a: Candidate, b: Candidate): number =>
    POSITIONS.indexOf(a.position) - POSITIONS.indexOf(b.position) || b.priceTenths - a.priceTenths;
  const purchases = subtractSquad(squad, openingSquad).sort(compareCandidates);
  return subtractSquad(openingSquad, squad)
    .sort(compareCandidates)
    .flatMap((sale, index) => {
      const purchase = purchases[index];
      return purchase ? { outId: sale.id, inId: purchase.id } : [];
    });
}
