import { useQueries } from '@tanstack/react-query';

import { useDataStatus, type DataStatus } from '@/hooks/useDataStatus';
import { useGame } from '@/hooks/useGame';
import { useRuntime } from '@/hooks/useRuntime';
import { useScoreIndex } from '@/hooks/useScoreIndex';
import { buildPointsHistory, type GameweekPoints } from '@/lib/domain/players/pointsHistory';

interface PointsHistories {
  /** In the order of `playerIds`. An element is undefined until that player's matches load. */
  histories: (GameweekPoints[] | undefined)[];
  status: DataStatus;
}

export function usePointsHistories(playerIds: readonly number[]): PointsHistories {
  const { season, currentGameweek } = useGame();
  const { queries } = useRuntime();
  const { index } = useScoreIndex(currentGameweek?.id ?? null);
  const results = useQueries({
    queries: playerIds.map((playerId) => queries.getPlayerMatchesQuery(season, playerId)),
  });
  return {
    histories: playerIds.map((playerId, resultIndex) => {
      const matches = results[resultIndex]?.data;
      return matches && buildPointsHistory(playerId, matches, index);
    }),
    status: useDataStatus(results),
  };
}
