/** The device clock, corrected from the service's `Date` and `Age` response headers. */
export interface ServerClock {
  getNowMs: () => number;
  recordResponse: (dateMs: number, ageMs: number) => void;
}

export function createServerClock(getDeviceNowMs: () => number): ServerClock {
  let offsetMs = 0;
  let lowestAgeMs = Infinity;

  return {
    getNowMs: () => getDeviceNowMs() + offsetMs,
    recordResponse: (dateMs, ageMs) => {
      // Some caches rewrite Date on a stored copy, which makes Date + Age too late by up to Age.
      // The response with the lowest Age is therefore the most reliable.
      if (ageMs > lowestAgeMs) return;
      lowestAgeMs = ageMs;
      offsetMs = dateMs + ageMs - getDeviceNowMs();
    },
  };
}
