import { createAccount, type Account } from '@/lib/auth/account';
import { createMatchDay, type MatchDay } from '@/lib/matchDay/matchDay';
import type { Services } from '@/services/services';

import { createCoreRuntime, type CoreRuntime } from './coreRuntime';
import { startRefreshScheduler } from './refreshScheduler';
import { watchGamePhase } from './watchGamePhase';

/** One per process, shared by the screens and the background task. */
export interface Runtime extends CoreRuntime {
  account: Account;
  matchDay: MatchDay;
}

export function createRuntime(services: Services): Runtime {
  const coreRuntime = createCoreRuntime(services);
  return {
    ...coreRuntime,
    account: createAccount(coreRuntime),
    matchDay: createMatchDay(coreRuntime),
  };
}

/** Starts the work that accompanies the screens, and returns the function that stops it. */
export function startForegroundWork(runtime: Runtime): () => void {
  const stopFunctions = [
    watchGamePhase(runtime),
    startRefreshScheduler(runtime),
    runtime.account.start(),
    runtime.matchDay.start(),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
