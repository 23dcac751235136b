import { getConnectionProblem } from '@/lib/api/connectionProblem';
import { addBearerHeader, fetchAccountEntry } from '@/lib/api/managerApi';
import type { Runtime } from '@/lib/runtime/runtime';
import { followEntry, lookUpEntry, setActiveTeam } from '@/lib/teams/teamActions';

import type { AuthorizationRequest, AuthorizationResult } from './authorizationRequest';

export type SignInProblem =
  | Exclude<AuthorizationResult['kind'], 'authorized'>
  | 'noSession'
  | 'noTeam'
  | 'offline'
  | 'updating'
  | 'failed';

/**
 * Exchanges the code, opens the session, and follows and selects the account's team.
 *
 * @param signal Aborted when the user cancels, after which nothing is stored.
 * @returns Null on success. After a problem, no token has been stored.
 */
export async function completeSignIn(
  runtime: Runtime,
  request: AuthorizationRequest,
  result: AuthorizationResult,
  signal: AbortSignal,
): Promise<SignInProblem | null> {
  if (result.kind !== 'authorized') return result.kind;
  const { account, httpClient } = runtime;

  try {
    const tokens = await account.tokenApi.exchangeCode(result.code, request.codeVerifier);
    const accountEntry = await fetchAccountEntry({
      send: (httpRequest) => httpClient.send(addBearerHeader(httpRequest, tokens.accessToken)),
    });
    if (accountEntry.kind !== 'entry') return accountEntry.kind;
    const lookup = await lookUpEntry(runtime, accountEntry.entryId);
    if (signal.aborted) return 'denied';

    await account.openSession({ season: lookup.season, entryId: lookup.entry.id }, tokens);
    setActiveTeam(runtime, followEntry(runtime, lookup).id);
    return null;
  } catch (error) {
    const problem = getConnectionProblem(error);
    return problem === 'notFound' ? 'failed' : problem;
  }
}
