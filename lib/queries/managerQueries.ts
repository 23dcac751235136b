import { fetchMyTeam } from '@/lib/api/managerApi';
import { PRIVATE_RECORD_KIND } from '@/lib/auth/account';
import type { Runtime } from '@/lib/runtime/runtime';
import { myTeamSchema, type MyTeam } from '@/types/myTeam';
import type { FollowedTeam } from '@/types/team';

import { LIVE_STALE_TIME_MS } from './networkPolicy';
import type { QueryDefinition } from './serverData';

/** The response names no gameweek, so the key does: a copy from before a deadline is never shown after it. */
export function getMyTeamQuery(
  { queries, account }: Runtime,
  { season, entryId }: FollowedTeam,
  gameweek: number,
): QueryDefinition<MyTeam> {
  return queries.defineSeasonQuery({
    key: [PRIVATE_RECORD_KIND, { season, entryId, gameweek }],
    schema: myTeamSchema,
    fetchData: async () => {
      const myTeam = await fetchMyTeam(account, entryId);
      await queries.verifyPickedPlayers(myTeam.picks);
      return myTeam;
    },
    getStaleTimeMs: () => LIVE_STALE_TIME_MS,
  });
}

/** One request with no retry. It cancels a running one, whose older answer could arrive later. */
export async function reloadMyTeam(
  runtime: Runtime,
  team: FollowedTeam,
  gameweek: number,
): Promise<MyTeam> {
  const query = getMyTeamQuery(runtime, team, gameweek);
  const isLoaded = runtime.serverData.read(query) !== undefined;
  if (isLoaded) await runtime.queryClient.cancelQueries({ queryKey: query.queryKey });
  return runtime.serverData.fetchFresh(query);
}
