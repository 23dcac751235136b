import { focusManager } from '@tanstack/react-query';

import { MINUTE_MS } from '@/constants/time';
import { ApiError, getFailureKind } from '@/lib/api/apiError';
import type { HttpClient, HttpRequest, HttpResponse } from '@/lib/api/httpClient';
import { addBearerHeader } from '@/lib/api/managerApi';
import { isGrantRefused, type TokenApi, type Tokens } from '@/lib/api/tokenApi';

/** An access token this close to its expiry is refreshed before use. */
const EXPIRY_MARGIN_MS = MINUTE_MS;

/** No valid token was available, so the service has not acted on the request. */
export class TokenError extends ApiError {}

/** Sends the requests of one session, and keeps its tokens current. */
export interface SessionClient {
  /** @param checkBeforeSend Runs immediately before each transmission, and throws to prevent it. */
  send: (request: HttpRequest, checkBeforeSend?: () => void) => Promise<HttpResponse>;
  /** Makes every later request fail, and discards the responses that are still to come. */
  close: () => void;
}

interface SessionClientOptions {
  initialTokens: Tokens;
  httpClient: HttpClient;
  tokenApi: TokenApi;
  getNowMs: () => number;
  saveTokens: (tokens: Tokens) => Promise<void>;
  onExpired: () => void;
}

export function createSessionClient(options: SessionClientOptions): SessionClient {
  const { httpClient, tokenApi, getNowMs, saveTokens, onExpired } = options;
  let tokens = options.initialTokens;
  let runningRefresh: Promise<void> | null = null;
  let isClosed = false;

  function expireSession(): TokenError {
    if (!isClosed) onExpired();
    return new TokenError({ kind: 'unauthorized' }, 'The session has ended');
  }

  function assertOpen(): void {
    if (isClosed) throw new TokenError({ kind: 'unauthorized' }, 'The session is closed');
  }

  async function rotateTokens(): Promise<void> {
    // The system can suspend a background app before it has stored the replacement token.
    if (!focusManager.isFocused())
      throw new TokenError({ kind: 'network' }, 'Tokens are not refreshed in the background');
    const nextTokens = await tokenApi
      .refreshTokens(tokens.refreshToken)
      .catch((error: ApiError) => {
        if (isGrantRefused(error)) throw expireSession();
        const failure =
          error.failure.kind === 'unauthorized'
            ? ({ kind: 'invalidResponse' } as const)
            : error.failure;
        throw new TokenError(failure, error.message);
      });
    if (!isClosed) await saveTokens(nextTokens);
    tokens = nextTokens;
  }

  /** Concurrent callers share one refresh. Does nothing when `staleTokens` is already replaced. */
  async function refreshTokens(staleTokens: Tokens): Promise<void> {
    assertOpen();
    if (tokens !== staleTokens) return;
    await (runningRefresh ??= rotateTokens().finally(() => {
      runningRefresh = null;
    }));
  }

  /** Resolves to null when the service rejects the access token. */
  async function transmitRequest(
    request: HttpRequest,
    checkBeforeSend?: () => void,
  ): Promise<HttpResponse | null> {
    assertOpen();
    checkBeforeSend?.();
    try {
      const response = await httpClient.send(addBearerHeader(request, tokens.accessToken));
      if (request.method !== 'POST') assertOpen();
      return response;
    } catch (error) {
      if (getFailureKind(error) === 'unauthorized') return null;
      throw error;
    }
  }

  return {
    send: async (request, checkBeforeSend) => {
      if (getNowMs() > tokens.expiresAtMs - EXPIRY_MARGIN_MS) await refreshTokens(tokens);
      const sentTokens = tokens;
      const firstResponse = await transmitRequest(request, checkBeforeSend);
      if (firstResponse) return firstResponse;

      await refreshTokens(sentTokens);
      const secondResponse = await transmitRequest(request, checkBeforeSend);
      if (!secondResponse) throw expireSession();
      return secondResponse;
    },
    close: () => {
      isClosed = true;
    },
  };
}
