import type { Player, Position } from '@/types/player';

/** A null field matches every player. */
export interface PlayerFilter {
  position: Position | null;
  clubId: number | null;
  maxPriceTenths: number | null;
}

export function filterPlayers(
  players: readonly Player[],
  { position, clubId, maxPriceTenths }: PlayerFilter,
): Player[] {
  return players.filter(
    (player) =>
      (position === null || player.position === position) &&
      (clubId === null || player.clubId === clubId) &&
      (maxPriceTenths === null || player.priceTenths <= maxPriceTenths),
  );
}

export function getPriceRange(players: readonly Player[]): {
  minTenths: number;
  maxTenths: number;
} {
  const prices = players.map(({ priceTenths }) => priceTenths);
  return { minTenths: Math.min(...prices), maxTenths: Math.max(...prices) };
}
