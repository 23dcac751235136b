import type { League, StandingRow } from '@/types/league';

import { PAGE_SIZE } from './standingsPages';

// Each live row costs one picks request, so these limits bound the requests of a league.

/** Rows beyond this count keep their official totals. */
export const MAX_LIVE_ROW_COUNT = 500;
const MAX_AUTOMATIC_MEMBER_COUNT = 10_000;
/** Rows on each side of the user that the rank estimate of a multi-page league scores. */
const NEIGHBOUR_COUNT = 10;

/** A league for which no picks load unless the user asks. A public league's size can be unknown. */
export function isLargeLeague({ memberCount, isPrivate }: League): boolean {
  return memberCount === null ? !isPrivate : memberCount > MAX_AUTOMATIC_MEMBER_COUNT;
}

/** The pages that hold the user's row and its neighbours; none while the user is unranked. */
export function listEstimatePages({ rank, memberCount }: League): number[] {
  if (rank === null) return [];
  const firstRank = Math.max(1, rank - NEIGHBOUR_COUNT);
  const lastRank = Math.max(rank, Math.min(rank + NEIGHBOUR_COUNT, memberCount ?? rank));
  return [...new Set([firstRank, lastRank].map((value) => Math.ceil(value / PAGE_SIZE)))];
}

/** The rows that the league list ranks `entryId` against; empty when `rows` lacks the entry. */
export function selectEstimateRows(
  rows: readonly StandingRow[],
  entryId: number,
  isWholeLeague: boolean,
): readonly StandingRow[] {
  const index = rows.findIndex((row) => row.entryId === entryId);
  if (index === -1) return [];
  if (isWholeLeague) return rows;
  return rows.slice(Math.max(0, index - NEIGHBOUR_COUNT), index + NEIGHBOUR_COUNT + 1);
}
