export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** ISO 8601 without fractional seconds, the format of deadlines and kickoff times. */
export function formatTimestamp(timeMs: number): string {
  return `${new Date(timeMs).toISOString().slice(0, 19)}Z`;
}

/** ISO 8601 with six fractional digits, the format of all other timestamps. */
export function formatPreciseTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString().replace('Z', '000Z');
}

export function getUtcDayStartMs(timeMs: number): number {
  return timeMs - (timeMs % DAY_MS);
}
