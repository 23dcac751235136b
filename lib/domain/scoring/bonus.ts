import type { DetailedFixture } from '@/types/fixture';

export const MAX_BONUS = 3;
/** Before this minute a BPS ranking is mostly ties, and the service publishes no bonus either. */
const FIRST_BONUS_MINUTE = 20;

/** Bonus by playerId for one fixture. Tied players share the higher value and use up the ranks below. */
export function calculateBonus(
  bpsRows: readonly { playerId: number; value: number }[],
): Map<number, number> {
  const bonusByPlayerId = new Map<number, number>();
  for (const { playerId, value } of bpsRows) {
    const higherCount = bpsRows.filter((row) => row.value > value).length;
    if (higherCount < MAX_BONUS) bonusByPlayerId.set(playerId, MAX_BONUS - higherCount);
  }
  return bonusByPlayerId;
}

/** The bonus to expect from a fixture for which the service has published none. */
export function projectBonus(fixture: DetailedFixture): Map<number, number> {
  const isProjectable =
    !fixture.isConfirmed && (fixture.hasEnded || fixture.minutes >= FIRST_BONUS_MINUTE);
  return calculateBonus(isProjectable ? fixture.stats.bps : []);
}
