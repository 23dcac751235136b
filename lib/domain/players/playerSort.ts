import type { Player } from '@/types/player';

export type SortDirection = 'ascending' | 'descending';

/** Returns a sorted copy. Equal values are ordered by total points, highest first, then by id. */
export function sortPlayers(
  players: readonly Player[],
  getValue: (player: Player) => number,
  direction: SortDirection = 'descending',
): Player[] {
  const sign = direction === 'ascending' ? 1 : -1;
  return players
    .map((player) => ({ player, value: sign * getValue(player) }))
    .sort(
      (first, second) =>
        first.value - second.value ||
        second.player.totalPoints - first.player.totalPoints ||
        first.player.id - second.player.id,
    )
    .map(({ player }) => player);
}
