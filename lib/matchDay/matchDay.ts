import type { CoreRuntime } from '@/lib/runtime/coreRuntime';

export interface MatchDay {
  /** Starts foreground work and returns the function that stops it. */
  start: () => () => void;
}

export function createMatchDay(_runtime: CoreRuntime): MatchDay {
  return { start: () => () => {} };
}
