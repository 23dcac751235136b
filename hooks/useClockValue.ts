import { useSyncExternalStore } from 'react';

import { SECOND_MS } from '@/constants/time';

import { useRuntime } from './useRuntime';

function subscribeToSeconds(listener: () => void): () => void {
  const intervalId = setInterval(listener, SECOND_MS);
  return () => clearInterval(intervalId);
}

/** A number derived from the corrected time. The component re-renders only when it changes. */
export function useClockValue(getValue: (nowMs: number) => number): number {
  const { clock } = useRuntime();
  return useSyncExternalStore(subscribeToSeconds, () => getValue(clock.getNowMs()));
}
