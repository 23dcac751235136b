import { HOUR_MS } from '@/constants/time';
import { hasNextDeadlinePassed } from '@/lib/domain/game/gameweeks';
import { isPollingDue, listAwaitedData } from '@/lib/domain/game/refreshSchedule';
import type { QueryDefinition } from '@/lib/queries/serverData';
import type { CoreRuntime } from '@/lib/runtime/coreRuntime';
import { readGameState } from '@/lib/runtime/readGameState';
import type { Game } from '@/types/game';

import { listTrackedPicksQueries } from './trackedQueries';

/** The bootstrap is large, so a background run keeps it for longer than a screen does. */
const MAX_GAME_AGE_MS = HOUR_MS;

function isGameDue(game: Game | undefined, nowMs: number): boolean {
  if (!game) return true;
  return hasNextDeadlinePassed(game, nowMs) || nowMs - game.generatedAtMs > MAX_GAME_AGE_MS;
}

/** Lets every request finish before a failure is thrown, so none outlives the background run. */
async function waitForRequests(requests: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(requests);
  await Promise.all(requests);
}

/** The public requests of one background run. It makes none while nothing can have changed. */
export async function fetchTrackedData(runtime: CoreRuntime): Promise<void> {
  const { serverData, queries, stores, clock } = runtime;
  if (stores.teams.getState().teams.length === 0) return;
  const isGameRefreshed = isGameDue(serverData.read(queries.getGameQuery()), clock.getNowMs());
  if (isGameRefreshed) await serverData.fetchFresh(queries.getGameQuery());

  const state = readGameState(runtime);
  const picksQueries = state ? listTrackedPicksQueries(runtime, state.game) : [];
  if (!state?.game.currentGameweek || picksQueries.length === 0) return;

  const { season, currentGameweek } = state.game;
  const nowMs = clock.getNowMs();
  const areScoresDue =
    isGameRefreshed ||
    isPollingDue(state.fixtures, nowMs) ||
    listAwaitedData(state, nowMs).includes('scores');
  const fetchScores = async <Data>(query: QueryDefinition<Data>): Promise<void> => {
    if (areScoresDue || !serverData.read(query)) await serverData.fetchIfStale(query);
  };
  await waitForRequests([
    fetchScores(queries.getLiveQuery(season, currentGameweek.id)),
    fetchScores(queries.getGameweekFixturesQuery(season, currentGameweek.id)),
  ]);
  // After the scores, which decide whether the cached picks are final.
  await waitForRequests(picksQueries.map((query) => serverData.fetchIfStale(query)));
}
