import type { Moment } from '@/dev/sampleSeason/moments';

import { createAccountApi, type AccountApi } from './account/accountApi';
import { createTokenStore, type TokenStore } from './account/tokenStore';
import { createFaultList, type FaultList } from './faults';
import { createGame, type Game } from './game';
import type { GameApiParts } from './gameApi';
import { createOverrideList, type OverrideList } from './overrides';
import type { Recording } from './recording';
import { createRequestLog, type RequestLog } from './requestLog';

export interface ServerParts extends GameApiParts {
  faults: FaultList;
  log: RequestLog;
  tokens: TokenStore;
}

export interface ServerControls
  extends
    Omit<Game, 'getPublicReply'>,
    Omit<RequestLog, 'addRequest'>,
    Omit<FaultList, 'consumeFault'>,
    Omit<OverrideList, 'applyOverrides'>,
    Pick<TokenStore, 'createSession' | 'expireAccessTokens' | 'revokeSession'>,
    Pick<AccountApi, 'updateManagedTeam'> {
  /** Restores the initial moment and drops faults, overrides, requests, sessions and team changes. */
  reset(): void;
}

export function createServerParts(moment: Moment, recording: Recording | undefined): ServerParts {
  const game = createGame(moment, recording);
  const overrides = createOverrideList();
  const tokens = createTokenStore(game.getNowMs);
  const getPublicJson = (path: string): string =>
    overrides.applyOverrides(path, game.getPublicReply(path, game.getMoment())).body;
  return {
    game,
    overrides,
    tokens,
    accountApi: createAccountApi({
      game,
      tokens,
      getPublicJson,
      isRecording: recording !== undefined,
    }),
    faults: createFaultList(),
    log: createRequestLog(),
  };
}

export function createServerControls(parts: ServerParts, initialMoment: Moment): ServerControls {
  const { game, overrides, tokens, accountApi, faults, log } = parts;
  return {
    ...game,
    ...log,
    ...faults,
    ...overrides,
    ...tokens,
    updateManagedTeam: accountApi.updateManagedTeam,
    reset() {
      game.setMoment(initialMoment);
      faults.clearFaults();
      overrides.clearOverrides();
      log.clearRequests();
      tokens.revokeSession();
      accountApi.resetManagedTeam();
    },
  };
}
