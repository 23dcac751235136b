import type { AccountServices } from '@/services/accountServices';

const SCOPE = 'openid profile email offline_access';
const RANDOM_BYTE_COUNT = 32;

/** One attempt of the authorization code flow with PKCE (RFC 7636). */
export interface AuthorizationRequest {
  url: string;
  redirectUri: string;
  state: string;
  codeVerifier: string;
}

export type AuthorizationResult =
  { kind: 'authorized'; code: string } | { kind: 'denied' | 'invalidState' | 'loadFailed' };

export async function createAuthorizationRequest({
  accountBaseUrl,
  oauthClient: { clientId, redirectUri },
  cryptography,
}: AccountServices): Promise<AuthorizationRequest> {
  const createRandomHex = (): string =>
    Array.from(cryptography.getRandomBytes(RANDOM_BYTE_COUNT), (byte) =>
      byte.toString(16).padStart(2, '0'),
    ).join('');
  const state = createRandomHex();
  const codeVerifier = createRandomHex();
  const digest = await cryptography.calculateSha256(codeVerifier);
  const query = new URLSearchParams({
    client_id: clientId,
    redirect_uri: redirectUri,
    response_type: 'code',
    scope: SCOPE,
    state,
    code_challenge: digest.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, ''),
    code_challenge_method: 'S256',
  });
  return { url: `${accountBaseUrl}authorize?${query}`, redirectUri, state, codeVerifier };
}

/** Null unless `url`, up to its query string, is exactly the request's redirect URI. */
export function parseRedirect(
  url: string,
  request: AuthorizationRequest,
): AuthorizationResult | null {
  if (url.split(/[?#]/)[0] !== request.redirectUri) return null;

  const { searchParams } = new URL(url);
  // The page's own link back to the game site carries no response.
  if (!searchParams.has('code') && !searchParams.has('error')) return { kind: 'denied' };
  if (searchParams.get('state') !== request.state) return { kind: 'invalidState' };
  const code = searchParams.get('code');
  return code ? { kind: 'authorized', code } : { kind: 'denied' };
}
