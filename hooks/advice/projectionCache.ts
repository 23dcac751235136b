import { calculateProjections, type ProjectionInputs } from '@/lib/domain/projections/projections';
import { listCompleteFixtureIds } from '@/lib/domain/projections/recentMinutes';
import type { Player } from '@/types/player';
import type { Projections } from '@/types/projection';

const cache = new WeakMap<readonly Player[], { key: string; projections: Projections }>();

/**
 * Calculates once per change of the inputs, for all screens. The key holds only what the model
 * reads, so a poll of a match in play does not change it.
 */
export function getProjections(inputs: ProjectionInputs): Projections {
  const { game, fixtures, liveGameweeks, firstGameweek } = inputs;
  const key = JSON.stringify([
    firstGameweek,
    liveGameweeks.map((live) => listCompleteFixtureIds(live, fixtures)),
    fixtures.map((row) => [row.gameweek, row.kickoffMs, row.hasEnded]),
  ]);
  const cached = cache.get(game.players);
  if (cached?.key === key) return cached.projections;

  const projections = calculateProjections(inputs);
  cache.set(game.players, { key, projections });
  return projections;
}
