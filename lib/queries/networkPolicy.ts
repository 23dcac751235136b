import { QueryClient } from '@tanstack/react-query';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';
import { ApiError, getFailureKind } from '@/lib/api/apiError';
import type { CacheKey } from '@/lib/storage/cacheKey';

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: CacheKey;
  }
}

export const POLL_INTERVAL_MS = MINUTE_MS;
/** How often the app checks for something that it awaits, such as confirmation or a new gameweek. */
export const CHECK_INTERVAL_MS = 3 * MINUTE_MS;
/** Under the poll interval, so that a return to the foreground shows current points. */
export const LIVE_STALE_TIME_MS = 45 * SECOND_MS;
export const DEFAULT_STALE_TIME_MS = 5 * MINUTE_MS;
export const MAX_CONCURRENT_PICKS_REQUESTS = 4;

/** An unobserved query leaves memory after this time. Its stored copy remains. */
const GARBAGE_COLLECTION_TIME_MS = 30 * MINUTE_MS;
const LONGEST_RETRY_DELAY_MS = 120 * SECOND_MS;
const SERVICE_RETRY_DELAYS_MS = [30 * SECOND_MS, 60 * SECOND_MS];
const NETWORK_RETRY_DELAYS_MS = [2 * SECOND_MS, 10 * SECOND_MS, ...SERVICE_RETRY_DELAYS_MS];

/** Maintenance lasts up to an hour, so retries have no limit. They pause in the background. */
function isRetryable(error: Error): boolean {
  const kind = getFailureKind(error);
  return kind === 'network' || kind === 'unavailable' || kind === 'invalidResponse';
}

export function getRetryDelayMs(retryIndex: number, error: Error): number {
  const failure = error instanceof ApiError ? error.failure : null;
  const delaysMs = failure?.kind === 'network' ? NETWORK_RETRY_DELAYS_MS : SERVICE_RETRY_DELAYS_MS;
  const retryAfterMs = failure?.kind === 'unavailable' ? (failure.retryAfterMs ?? 0) : 0;
  return Math.max(delaysMs[retryIndex] ?? LONGEST_RETRY_DELAY_MS, Math.min(retryAfterMs, HOUR_MS));
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: DEFAULT_STALE_TIME_MS,
        gcTime: GARBAGE_COLLECTION_TIME_MS,
        retry: (_, error) => isRetryable(error),
        retryDelay: getRetryDelayMs,
      },
      // The default mode would hold a mutation while offline and send it on reconnect.
      mutations: { networkMode: 'always', retry: false },
    },
  });
}
