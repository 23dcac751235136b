import { MINUTE_MS } from '@/constants/time';

import { useClockValue } from './useClockValue';

/** The corrected time, rounded down to the minute, so a component re-renders once a minute. */
export function useNowMs(): number {
  return useClockValue((nowMs) => Math.floor(nowMs / MINUTE_MS) * MINUTE_MS);
}
