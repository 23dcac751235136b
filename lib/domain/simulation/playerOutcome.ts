import type { PlayerScore } from '@/types/score';

/** One player's result in the current trial, shared by every team that picked the player. */
export interface PlayerOutcome {
  score: PlayerScore;
  // The two ways to end the gameweek, as far as substitutions and the captaincy depend on it.
  scoreWithMinutes: PlayerScore;
  scoreWithoutMinutes: PlayerScore;

  points: number;
  hasMinutes: boolean;
}

export function createOutcome(score: PlayerScore): PlayerOutcome {
  return {
    score,
    scoreWithMinutes: { ...score, status: 'finished', hasPlayed: true, minutes: 1 },
    scoreWithoutMinutes: { ...score, status: score.hasPlayed ? 'finished' : 'didNotPlay' },
    points: 0,
    hasMinutes: false,
  };
}

/** Starts a trial from the figures so far. */
export function resetOutcome(outcome: PlayerOutcome): void {
  outcome.points = outcome.score.points + outcome.score.unpublishedBonus;
  outcome.hasMinutes = outcome.score.minutes > 0;
}
