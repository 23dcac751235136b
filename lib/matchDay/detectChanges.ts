import { updateFeed } from '@/lib/domain/feed/updateFeed';
import { listMatchMessages } from '@/lib/domain/notifications/matchMessages';
import { updateSquadNews } from '@/lib/domain/notifications/squadMessages';
import type { CoreRuntime } from '@/lib/runtime/coreRuntime';
import type { CacheKey } from '@/lib/storage/cacheKey';
import { feedSchema, type Feed } from '@/types/feed';
import type { GameIndex } from '@/types/game';
import { squadNewsSchema, type PushMessage } from '@/types/notification';
import type { FollowedTeam } from '@/types/team';

import { readObservation } from './currentGameweek';
import { getNotificationTeam, getSquadQuery } from './trackedQueries';

function getFeedKey({ season, entryId }: FollowedTeam, gameweek: number): CacheKey {
  return ['feed', { season, entryId, gameweek }];
}

export function readFeed(
  { recordCache }: CoreRuntime,
  team: FollowedTeam,
  gameweek: number,
): Feed | undefined {
  return recordCache.read(getFeedKey(team, gameweek), feedSchema);
}

function detectMatchEvents(
  runtime: CoreRuntime,
  game: GameIndex,
  team: FollowedTeam,
): PushMessage[] {
  const observation = readObservation(runtime, game, team);
  if (!observation) return [];
  const { gameweek } = observation.score;
  const previous = readFeed(runtime, team, gameweek);
  const feed = updateFeed(previous, observation);
  runtime.recordCache.write(getFeedKey(team, gameweek), feed, runtime.services.getDeviceNowMs());
  // A feed's first events describe the past.
  return previous
    ? listMatchMessages(feed.events.slice(previous.events.length), observation, game, team)
    : [];
}

function detectSquadNews(runtime: CoreRuntime, game: GameIndex, team: FollowedTeam): PushMessage[] {
  const { serverData, recordCache, clock, services } = runtime;
  const squad =
    game.currentGameweek &&
    team.season === game.season &&
    serverData.read(getSquadQuery(runtime, team, game.currentGameweek.id));
  if (!squad) return [];
  const key: CacheKey = ['squadNews', { season: team.season, entryId: team.entryId }];
  const playerIds = squad.picks.map(({ playerId }) => playerId);
  const { news, messages } = updateSquadNews(
    recordCache.read(key, squadNewsSchema) ?? [],
    playerIds,
    game,
    clock.getNowMs(),
  );
  recordCache.write(key, news, services.getDeviceNowMs());
  return messages;
}

/**
 * Brings the stored feed and squad news of each followed team up to date with the cache, and
 * returns the messages for the notification team. It is synchronous, so two callers cannot both
 * see the same change as new.
 */
export function detectChanges(runtime: CoreRuntime, game: GameIndex): PushMessage[] {
  const notificationTeam = getNotificationTeam(runtime, game.season);
  return runtime.stores.teams.getState().teams.flatMap((team) => {
    const messages = [
      ...detectMatchEvents(runtime, game, team),
      ...detectSquadNews(runtime, game, team),
    ];
    return team.id === notificationTeam?.id ? messages : [];
  });
}
