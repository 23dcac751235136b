import type { UseQueryResult } from '@tanstack/react-query';

import { isFixtureLive } from '@/lib/domain/game/fixtureState';
import { areScoresConfirmed } from '@/lib/domain/game/gameweeks';
import { getScoreIndex } from '@/lib/queries/derivedData';
import type { ScoreIndex } from '@/types/score';

import { useGame } from './useGame';
import { useGameweekFixturesQuery, useLiveQuery } from './useGameQueries';

export interface ScoreIndexResult {
  /** Undefined while loading. Keeps its identity until a figure changes. */
  index: ScoreIndex | undefined;
  isConfirmed: boolean;
  isLive: boolean;
  /** For `useDataStatus`. */
  results: UseQueryResult<unknown>[];
}

/** The scores of every player in one gameweek. A null `gameweekId`, as in preseason, loads nothing. */
export function useScoreIndex(gameweekId: number | null): ScoreIndexResult {
  const game = useGame();
  const liveResult = useLiveQuery(gameweekId);
  const fixturesResult = useGameweekFixturesQuery(gameweekId);
  const { data: live } = liveResult;
  const { data: gameweekFixtures } = fixturesResult;

  return {
    index: live && gameweekFixtures && getScoreIndex(game, live, gameweekFixtures),
    isConfirmed: areScoresConfirmed(live, gameweekFixtures),
    isLive: gameweekFixtures?.fixtures.some(isFixtureLive) ?? false,
    results: [liveResult, fixturesResult],
  };
}
