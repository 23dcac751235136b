import { countPositions, MIN_STARTER_COUNTS, STARTER_COUNT } from '@/lib/domain/squad/formation';
import type { PlayerScore, Substitution } from '@/types/score';

export type ScoredMember = Pick<PlayerScore, 'playerId' | 'position' | 'status' | 'hasPlayed'>;

/**
 * Takes the bench in order. Each substitute replaces the first absent starter whose replacement
 * leaves a valid formation. A substitute who has still to play keeps that priority, as `pending`.
 *
 * @param squad 15 players, ordered by slot.
 */
export function predictSubstitutions(squad: readonly ScoredMember[]): Substitution[] {
  const starters = squad.slice(0, STARTER_COUNT);
  let absentStarters = starters.filter(({ status }) => status === 'didNotPlay');
  if (absentStarters.length === 0) return [];

  const counts = countPositions(starters.map(({ position }) => position));
  const substitutions: Substitution[] = [];
  for (const substitute of squad.slice(STARTER_COUNT)) {
    if (substitute.status === 'didNotPlay') continue;
    const replaced = absentStarters.find(
      ({ position }) =>
        position === substitute.position ||
        (substitute.position !== 'GK' && counts[position] > MIN_STARTER_COUNTS[position]),
    );
    if (!replaced) continue;

    counts[replaced.position] -= 1;
    counts[substitute.position] += 1;
    absentStarters = absentStarters.filter((starter) => starter !== replaced);
    substitutions.push({
      outId: replaced.playerId,
      inId: substitute.playerId,
      state: substitute.hasPlayed ? 'predicted' : 'pending',
    });
  }
  return substitutions;
}
