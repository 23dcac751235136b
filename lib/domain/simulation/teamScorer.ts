import { calculateGameweekScore } from '@/lib/domain/scoring/gameweekScore';
import { STARTER_COUNT } from '@/lib/domain/squad/formation';
import type { EntryPicks } from '@/types/entry';
import type { PlayerScore, ScoreIndex } from '@/types/score';

import type { PlayerOutcome } from './playerOutcome';

const STARTER_BITS = (1 << STARTER_COUNT) - 1;

/**
 * Returns a function that scores `picks` on the current trial's outcomes.
 *
 * The multipliers depend only on which players have no minutes, so the scoring rules run once per
 * set of absent players and not once per trial.
 *
 * @param outcomes One per pick, in the same order.
 */
export function createTeamScorer(
  picks: EntryPicks,
  outcomes: readonly PlayerOutcome[],
  index: ScoreIndex,
): () => number {
  const multipliersByAbsence = new Map<number, number[]>();
  const scoresByPlayerId = new Map<number, PlayerScore>();
  const finalIndex = { ...index, scoresByPlayerId };

  function calculateMultipliers(absenceBits: number): number[] {
    outcomes.forEach((row) =>
      scoresByPlayerId.set(
        row.score.playerId,
        row.hasMinutes ? row.scoreWithMinutes : row.scoreWithoutMinutes,
      ),
    );
    const score = calculateGameweekScore(picks, finalIndex);
    const multipliers = score?.picks.map(({ multiplier }) => multiplier) ?? [];
    multipliersByAbsence.set(absenceBits, multipliers);
    return multipliers;
  }

  return () => {
    let absenceBits = 0;
    for (let slot = 0; slot < outcomes.length; slot += 1) {
      if (!outcomes[slot]?.hasMinutes) absenceBits |= 1 << slot;
    }
    // The bench changes nothing while every starter has played.
    if ((absenceBits & STARTER_BITS) === 0) absenceBits = 0;
    const multipliers = multipliersByAbsence.get(absenceBits) ?? calculateMultipliers(absenceBits);

    let points = 0;
    for (let slot = 0; slot < outcomes.length; slot += 1) {
      points += (multipliers[slot] ?? 0) * (outcomes[slot]?.points ?? 0);
    }
    return points;
  };
}
