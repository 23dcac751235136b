import type { GameIndex } from '@/types/game';

export const MAX_PLAYERS_PER_CLUB = 3;

export interface ClubCount {
  clubId: number;
  playerCount: number;
}

/** Most players first. */
export function countPlayersByClub(game: GameIndex, playerIds: readonly number[]): ClubCount[] {
  const counts = new Map<number, number>();
  for (const playerId of playerIds) {
    const clubId = game.playersById.get(playerId)?.clubId;
    if (clubId !== undefined) counts.set(clubId, (counts.get(clubId) ?? 0) + 1);
  }
  return Array.from(counts, ([clubId, playerCount]) => ({ clubId, playerCount })).sort(
    (first, second) => second.playerCount - first.playerCount || first.clubId - second.clubId,
  );
}

/** Whether one more player of `clubId` would exceed the limit. */
export function isClubFull(clubCounts: readonly ClubCount[], clubId: number): boolean {
  return clubCounts.some(
    (count) => count.clubId === clubId && count.playerCount >= MAX_PLAYERS_PER_CLUB,
  );
}
