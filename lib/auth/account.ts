import type { CoreRuntime } from '@/lib/runtime/coreRuntime';

export interface Account {
  /** Loads the stored session. Called by the foreground only, before the first screen. */
  restore: () => Promise<void>;
  /** Starts foreground work and returns the function that stops it. */
  start: () => () => void;
}

export function createAccount(_runtime: CoreRuntime): Account {
  return { restore: async () => {}, start: () => () => {} };
}
