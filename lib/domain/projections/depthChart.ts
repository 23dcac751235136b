import { MATCH_MINUTES } from '@/lib/domain/scoring/pointsTable';
import type { Player, Position } from '@/types/player';

import { calculateLogOwnership, calculateLogPriceRatio } from './playerRates';

const SEASON_MINUTES = 38 * MATCH_MINUTES;
const PRICE_WEIGHT = 8;
const OWNERSHIP_WEIGHT = 0.3;

/** The typical share of a match that a club's first, second, ... choice in a position plays. */
const SHARES_BY_RANK: Record<Position, readonly number[]> = {
  GK: [1],
  DEF: [0.9, 0.85, 0.75, 0.6, 0.4, 0.2, 0.1],
  MID: [0.9, 0.85, 0.75, 0.6, 0.5, 0.35, 0.25, 0.15, 0.1],
  FWD: [0.85, 0.25, 0.1],
};

export function groupPlayers<Key>(
  players: readonly Player[],
  getKey: (player: Player) => Key,
): Map<Key, Player[]> {
  const groups = new Map<Key, Player[]>();
  for (const player of players) {
    const key = getKey(player);
    const group = groups.get(key) ?? [];
    group.push(player);
    groups.set(key, group);
  }
  return groups;
}

function calculateStanding(player: Player): number {
  return (
    PRICE_WEIGHT * calculateLogPriceRatio(player) +
    OWNERSHIP_WEIGHT * calculateLogOwnership(player) +
    player.minutes / SEASON_MINUTES
  );
}

/**
 * The player's likely share of a match before the season has started, from a ranking of `group` by
 * price, ownership and the previous season's minutes. New signings and promoted clubs have no
 * minutes, so those alone cannot decide.
 */
export function estimatePreseasonShare(player: Player, group: readonly Player[]): number {
  const standing = calculateStanding(player);
  const rank = group.filter(
    (other) => other.isSelectable && calculateStanding(other) > standing,
  ).length;
  return Math.max(SHARES_BY_RANK[player.position][rank] ?? 0, player.minutes / SEASON_MINUTES / 2);
}
