import { calculateGameweekScore } from '@/lib/domain/scoring/gameweekScore';
import { STARTER_COUNT } from '@/lib/domain/squad/formation';
import type { EntryPicks } from '@/types/entry';
import type { PlayerScore, ScoreIndex } from '@/types/score';

import type { PlayerOutcome } from './remainingMatches';

const STARTER_BITS = (1 << STARTER_COUNT) - 1;

/** The player at the end of the gameweek, as far as substitutions and the captaincy depend on it. */
function createFinalScore({ score, hasMinutes }: PlayerOutcome): PlayerScore {
  const hasPlayed = hasMinutes || score.hasPlayed;
  return {
    ...score,
    hasPlayed,
    minutes: Number(hasMinutes),
    status: hasPlayed ? 'finished' : 'didNotPlay',
  };
}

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

  function calculateMultipliers(absenceBits: number): number[] {
    const scoresByPlayerId = new Map<number, PlayerScore>();
    outcomes.forEach((row) => scoresByPlayerId.set(row.score.playerId, createFinalScore(row)));
    const score = calculateGameweekScore(picks, { ...index, scoresByPlayerId });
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
