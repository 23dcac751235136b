import { useSyncExternalStore } from 'react';

import { MINUTE_MS, SECOND_MS } from '@/constants/time';

import { useRuntime } from './useRuntime';

function subscribeToSeconds(listener: () => void): () => void {
  const intervalId = setInterval(listener, SECOND_MS);
  return () => clearInterval(intervalId);
}

/** The corrected time, rounded down to the minute, so a component re-renders once a minute. */
export function useNowMs(): number {
  const { clock } = useRuntime();
  return useSyncExternalStore(
    subscribeToSeconds,
    () => Math.floor(clock.getNowMs() / MINUTE_MS) * MINUTE_MS,
  );
}
