import type { LeagueScores } from '@/types/leagueTable';

export interface PlayerOwnership {
  playerId: number;
  /** The mean multiplier over the teams, as a percentage: a captain counts twice, a bench player not. */
  effectiveOwnershipPct: number;
  ownerCount: number;
  captainCount: number;
  ownMultiplier: number;
  /** What one more point for the player gains the user against the mean team. Negative is a loss. */
  gainPerPoint: number;
}

export type OwnershipFilter = 'all' | 'differentials' | 'threats';

/** Every picked player, most owned first, after predicted substitutions and the captain fallback. */
export function calculateOwnership(scores: LeagueScores, ownEntryId: number): PlayerOwnership[] {
  const tallies = new Map<
    number,
    { multiplierSum: number; ownerCount: number; captainCount: number; ownMultiplier: number }
  >();
  scores.forEach(({ picks }, entryId) => {
    for (const { pick, multiplier } of picks) {
      const tally = tallies.get(pick.playerId) ?? {
        multiplierSum: 0,
        ownerCount: 0,
        captainCount: 0,
        ownMultiplier: 0,
      };
      tally.multiplierSum += multiplier;
      tally.ownerCount += 1;
      if (multiplier > 1) tally.captainCount += 1;
      if (entryId === ownEntryId) tally.ownMultiplier = multiplier;
      tallies.set(pick.playerId, tally);
    }
  });

  return [...tallies]
    .map(([playerId, { multiplierSum, ...counts }]) => ({
      playerId,
      ...counts,
      effectiveOwnershipPct: (100 * multiplierSum) / scores.size,
      gainPerPoint: counts.ownMultiplier - multiplierSum / scores.size,
    }))
    .sort(
      (first, second) =>
        second.effectiveOwnershipPct - first.effectiveOwnershipPct ||
        first.playerId - second.playerId,
    );
}

/**
 * A differential's points gain the user ground and a threat's lose it; the largest effect is first.
 * `all` keeps the order of `ownership` and omits players whose points count for no team.
 */
export function selectOwnership(
  ownership: readonly PlayerOwnership[],
  filter: OwnershipFilter,
): PlayerOwnership[] {
  if (filter === 'all') return ownership.filter((row) => row.effectiveOwnershipPct > 0);
  const sign = filter === 'differentials' ? 1 : -1;
  return ownership
    .filter(({ gainPerPoint }) => Math.sign(gainPerPoint) === sign)
    .sort((first, second) => sign * (second.gainPerPoint - first.gainPerPoint));
}
