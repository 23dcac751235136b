import { createStore, type StoreApi } from 'zustand/vanilla';

import { createHttpClient } from '@/lib/api/httpClient';
import { createServerClock } from '@/lib/api/serverClock';
import { createTokenApi, type TokenApi, type Tokens } from '@/lib/api/tokenApi';
import type { CoreRuntime } from '@/lib/runtime/coreRuntime';
import { selectTeamByEntry } from '@/lib/teams/teamSelectors';
import type { FollowedTeam } from '@/types/team';

import { createSessionClient, TokenError, type SessionClient } from './sessionClient';
import { createSessionStorage, type Session } from './sessionStorage';

/** The cache key kind of the only record that needs a token. */
export const PRIVATE_RECORD_KIND = 'myTeam';

export interface AccountState {
  /** Null when signed out. */
  session: Session | null;
  /** The session has no tokens any more, and the user is asked to sign in again. */
  isExpired: boolean;
}

export interface Account {
  state: StoreApi<AccountState>;
  /** Held during a manager action, so that a second tap starts nothing. */
  actionLock: StoreApi<{ isLocked: boolean }>;
  tokenApi: TokenApi;
  /** Sends an authenticated request. Rejects as `unauthorized`, unsent, when there is no session. */
  send: SessionClient['send'];
  /** Loads the stored session. Called by the foreground only, before the first screen. */
  restore: () => Promise<void>;
  /** Ends the session when its team is deleted or its season is over. Returns the stop function. */
  start: () => () => void;
  /** Replaces the session. Rejects when the tokens cannot be stored. */
  openSession: (session: Session, tokens: Tokens) => Promise<void>;
  signOut: () => Promise<void>;
}

export function isSignedInTeam({ session, isExpired }: AccountState, team: FollowedTeam): boolean {
  return !isExpired && session?.season === team.season && session.entryId === team.entryId;
}

/**
 * The session in memory stays correct. At the next start, outdated tokens are refused and expire the
 * session, and tokens without a session are deleted.
 */
function ignoreSecureStorageError(): void {}

export function createAccount(runtime: CoreRuntime): Account {
  const { services, httpClient, clock, stores, serverData, queries, queryClient } = runtime;
  const state = createStore<AccountState>(() => ({ session: null, isExpired: false }));
  const sessionStorage = createSessionStorage(services.secureStorage);
  const tokenApi = createTokenApi(
    createHttpClient({
      baseUrl: services.accountBaseUrl,
      headers: services.requestHeaders,
      // Deadlines follow the game service's clock alone.
      clock: createServerClock(services.getDeviceNowMs),
    }),
    services.oauthClient,
  );
  let client: SessionClient | null = null;

  async function closeSession(nextState: AccountState): Promise<void> {
    client?.close();
    client = null;
    state.setState(nextState);
    services.clearSignInCookies();
    await Promise.all([
      serverData.remove(([kind]) => kind === PRIVATE_RECORD_KIND),
      (nextState.isExpired ? sessionStorage.removeTokens() : sessionStorage.removeAll()).catch(
        ignoreSecureStorageError,
      ),
    ]);
  }

  const signOut = (): Promise<void> => closeSession({ session: null, isExpired: false });
  const expireSession = (session: Session): Promise<void> =>
    closeSession({ session, isExpired: true });

  function activateSession(session: Session, initialTokens: Tokens): void {
    client = createSessionClient({
      initialTokens,
      httpClient,
      tokenApi,
      getNowMs: clock.getNowMs,
      saveTokens: (tokens) => sessionStorage.write(session, tokens).catch(ignoreSecureStorageError),
      onExpired: () => void expireSession(session),
    });
    state.setState({ session, isExpired: false });
  }

  function isObsolete({ season, entryId }: Session): boolean {
    const currentSeason = serverData.read(queries.getGameQuery())?.season ?? season;
    return currentSeason !== season || !selectTeamByEntry(stores.teams.getState(), season, entryId);
  }

  function endObsoleteSession(): void {
    const { session } = state.getState();
    if (session && isObsolete(session)) void signOut();
  }

  return {
    state,
    actionLock: createStore<{ isLocked: boolean }>(() => ({ isLocked: false })),
    tokenApi,
    signOut,
    send: async (request, checkBeforeSend) => {
      if (!client)
        throw new TokenError({ kind: 'unauthorized' }, `No session for path=${request.path}`);
      return client.send(request, checkBeforeSend);
    },
    restore: async () => {
      // The system can mount the screens again in the same process, even during a token refresh.
      if (client) return;
      const stored = await sessionStorage.read().catch(ignoreSecureStorageError);
      // An unreadable keychain can be temporary, so this start is a follower's and deletes nothing.
      if (stored === undefined) return;
      // iOS keeps the keychain across a reinstall, after which no team is followed.
      if (stored === null || isObsolete(stored.session)) await signOut();
      else if (stored.tokens) activateSession(stored.session, stored.tokens);
      else await expireSession(stored.session);
    },
    start: () => {
      const stopFunctions = [
        stores.teams.subscribe(endObsoleteSession),
        queryClient.getQueryCache().subscribe(({ type, query }) => {
          if (type === 'updated' && query.queryKey[0] === 'game') endObsoleteSession();
        }),
      ];
      return () => stopFunctions.forEach((stop) => stop());
    },
    openSession: async (session, tokens) => {
      await signOut();
      await sessionStorage.write(session, tokens);
      activateSession(session, tokens);
    },
  };
}
