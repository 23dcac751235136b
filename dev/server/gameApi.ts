import { parseApiPath } from '@/dev/sampleSeason/apiPath';

import { isAccountPath, type AccountApi } from './account/accountApi';
import type { FaultTarget } from './faults';
import { getPreviousMoment, type Game } from './game';
import {
  addHeaders,
  API_PREFIX,
  createRedirectReply,
  MAINTENANCE_REPLY,
  METHOD_NOT_ALLOWED_REPLY,
  type ReceivedRequest,
  type Reply,
} from './http';
import type { OverrideList } from './overrides';

const PUBLIC_CACHE_CONTROL = 'max-age=300, stale-while-revalidate=3600, stale-if-error=3600';

export interface GameApiParts {
  game: Game;
  overrides: OverrideList;
  accountApi: AccountApi;
}

function addCacheHeaders(reply: Reply, nowMs: number, ageSeconds: number): Reply {
  if (reply.status !== 200) return reply;
  return addHeaders(reply, {
    'Cache-Control': PUBLIC_CACHE_CONTROL,
    Date: new Date(nowMs - 1000 * ageSeconds).toUTCString(),
    Age: String(ageSeconds),
  });
}

function getApiReply(
  { game, overrides, accountApi }: GameApiParts,
  request: ReceivedRequest,
): Reply {
  const { method, path } = request;
  const { pathname } = parseApiPath(path);
  if (!pathname.endsWith('/')) {
    return createRedirectReply(301, `${API_PREFIX}${pathname}/${path.slice(pathname.length)}`);
  }
  if (game.getMoment() === 'maintenance') return MAINTENANCE_REPLY;
  if (isAccountPath(pathname)) {
    const reply = accountApi.handleRequest(request);
    return method === 'GET' ? overrides.applyOverrides(path, reply) : reply;
  }
  if (method !== 'GET') return METHOD_NOT_ALLOWED_REPLY;
  const reply = overrides.applyOverrides(path, game.getPublicReply(path, game.getMoment()));
  return addCacheHeaders(reply, game.getNowMs(), 0);
}

/** The ways to answer a request below the API base. */
export function createApiTarget(parts: GameApiParts, request: ReceivedRequest): FaultTarget {
  const { game } = parts;
  return {
    getReply: () => getApiReply(parts, request),
    getStaleReply(moment, ageSeconds) {
      // The CDN caches public responses only.
      if (isAccountPath(parseApiPath(request.path).pathname)) return getApiReply(parts, request);
      const reply = game.getPublicReply(
        request.path,
        moment ?? getPreviousMoment(game.getMoment()),
      );
      return addCacheHeaders(reply, game.getNowMs(), ageSeconds);
    },
  };
}
