import { ApiError } from '@/lib/api/apiError';

import { getRetryDelayMs } from './networkPolicy';

function createUnavailableError(retryAfterMs = null) {
  return new ApiError({ kind: 'unavailable', status: 503, retryAfterMs }, 'HTTP 503');
}

test('getRetryDelayMs waits 30 s, 60 s, then 120 s each time', () => {
  const delaysMs = [0, 1, 2, 3].map((retryIndex) =>
    getRetryDelayMs(retryIndex, createUnavailableError()),
  );

  expect(delaysMs).toEqual([30_000, 60_000, 120_000, 120_000]);
});

test('getRetryDelayMs honours a longer Retry-After', () => {
  expect(getRetryDelayMs(0, createUnavailableError(300_000))).toBe(300_000);
});
