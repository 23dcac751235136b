import { z } from 'zod';

import { SECOND_MS } from '@/constants/time';
import { parseJson } from '@/lib/storage/parseJson';
import type { AccountServices } from '@/services/accountServices';

import { ApiError } from './apiError';
import type { HttpClient } from './httpClient';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
  /** On the service's clock. */
  expiresAtMs: number;
}

export interface TokenApi {
  exchangeCode: (code: string, codeVerifier: string) => Promise<Tokens>;
  /** The provider invalidates `refreshToken` and returns its replacement. */
  refreshTokens: (refreshToken: string) => Promise<Tokens>;
}

const tokenResponseSchema = z.object({
  access_token: z.string().min(1),
  refresh_token: z.string().min(1),
  expires_in: z.number(),
});

export function createTokenApi(
  httpClient: HttpClient,
  { clientId, redirectUri }: AccountServices['oauthClient'],
): TokenApi {
  async function requestTokens(grant: Record<string, string>): Promise<Tokens> {
    const { bodyText, generatedAtMs } = await httpClient.send({
      method: 'POST',
      path: 'token',
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: new URLSearchParams({ ...grant, client_id: clientId }).toString(),
      hasCredentials: true,
    });
    // A JSON syntax error quotes its input, so parseResponse could put a token in an error message.
    const response = parseJson(bodyText, tokenResponseSchema);
    if (!response)
      throw new ApiError({ kind: 'invalidResponse' }, 'Invalid response for path=token');
    return {
      accessToken: response.access_token,
      refreshToken: response.refresh_token,
      expiresAtMs: generatedAtMs + response.expires_in * SECOND_MS,
    };
  }

  return {
    exchangeCode: (code, codeVerifier) =>
      requestTokens({
        grant_type: 'authorization_code',
        code,
        redirect_uri: redirectUri,
        code_verifier: codeVerifier,
      }),
    refreshTokens: (refreshToken) =>
      requestTokens({ grant_type: 'refresh_token', refresh_token: refreshToken }),
  };
}

/** Whether the provider refused the grant. A 403 comes from its bot protection, not from the grant. */
export function isGrantRefused(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    'status' in error.failure &&
    (error.failure.status === 400 || error.failure.status === 401)
  );
}
