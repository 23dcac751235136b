import { readProjectionInputs } from '@/dev/recordings/projectionInputs';
import type { Recording } from '@/dev/recordings/recording';
import { calculateProjections } from '@/lib/domain/projections/projections';

interface ProjectionRow {
  playerId: number;
  gameweek: number;
  expectedPoints: number;
}

/** One row per player and each of the next 5 gameweeks. */
export function createReport(recording: Recording): ProjectionRow[] {
  const { byPlayerId } = calculateProjections(readProjectionInputs(recording));
  return [...byPlayerId.values()].flatMap(({ playerId, gameweeks }) =>
    gameweeks.map(({ gameweek, expectedPoints }) => ({ playerId, gameweek, expectedPoints })),
  );
}
