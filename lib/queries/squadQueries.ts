import pLimit from 'p-limit';

import type { CoreRuntime } from '@/lib/runtime/coreRuntime';
import type { PlayerMatch } from '@/types/live';

import type { QueryDefinition } from './serverData';

const MAX_CONCURRENT_REQUESTS = 4;
const limitConcurrency = pLimit(MAX_CONCURRENT_REQUESTS);

/** A player's match rows, needed only for the price in `gameweek`. That price never changes. */
export function getPastPriceQuery(
  { queries }: CoreRuntime,
  season: number,
  playerId: number,
  gameweek: number,
): QueryDefinition<PlayerMatch[]> {
  const query = queries.getPlayerMatchesQuery(season, playerId);
  return {
    ...query,
    queryFn: () => limitConcurrency(query.queryFn),
    staleTime: (cachedQuery) =>
      cachedQuery.state.data?.some((match) => match.gameweek >= gameweek)
        ? Infinity
        : query.staleTime(cachedQuery),
  };
}
