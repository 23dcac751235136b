import { randomUUID } from 'node:crypto';

import type { SAMPLE_LOGINS } from '@/dev/sampleSeason/sampleIds';

export type LoginName = keyof typeof SAMPLE_LOGINS;
type RejectionStatus = 401 | 403;

const ACCESS_TOKEN_LIFETIME_SECONDS = 3600;

export interface TokenResponse {
  access_token: string;
  refresh_token: string;
  id_token: string;
  token_type: 'Bearer';
  expires_in: number;
}

interface AuthorizationGrant {
  login: LoginName;
  clientId: string;
  redirectUri: string;
  codeChallenge: string;
}

type Authentication = { login: LoginName } | { rejectionStatus: RejectionStatus };

export interface TokenStore {
  createCode(grant: AuthorizationGrant): string;
  /** A code works once. */
  consumeCode(code: string): AuthorizationGrant | undefined;
  /** Issues tokens without the sign-in page. */
  createSession(login?: LoginName): TokenResponse;
  /** Reusing a replaced refresh token revokes its session's current one too. */
  rotateRefreshToken(refreshToken: string): TokenResponse | undefined;
  authenticateToken(accessToken: string): Authentication;
  /** Rejects the access tokens issued so far with `status`. Refresh tokens stay valid. */
  expireAccessTokens(status?: RejectionStatus): void;
  /** Invalidates every code, access token and refresh token. */
  revokeSession(): void;
}

interface Session {
  login: LoginName;
  currentRefreshToken: string | null;
}

export function createTokenStore(getNowMs: () => number): TokenStore {
  const grantsByCode = new Map<string, AuthorizationGrant>();
  const sessionsByRefreshToken = new Map<string, Session>();
  const accessTokens = new Map<string, { login: LoginName; expiresAtMs: number }>();
  let rejectionStatus: RejectionStatus = 401;

  function issueTokens(session: Session): TokenResponse {
    const accessToken = `access-${randomUUID()}`;
    const refreshToken = `refresh-${randomUUID()}`;
    const expiresAtMs = getNowMs() + 1000 * ACCESS_TOKEN_LIFETIME_SECONDS;
    accessTokens.set(accessToken, { login: session.login, expiresAtMs });
    sessionsByRefreshToken.set(refreshToken, session);
    session.currentRefreshToken = refreshToken;
    return {
      access_token: accessToken,
      refresh_token: refreshToken,
      id_token: `id-${randomUUID()}`,
      token_type: 'Bearer',
      expires_in: ACCESS_TOKEN_LIFETIME_SECONDS,
    };
  }

  function expireAccessTokens(status: RejectionStatus = 401): void {
    accessTokens.clear();
    rejectionStatus = status;
  }

  return {
    createCode(grant) {
      const code = `code-${randomUUID()}`;
      grantsByCode.set(code, grant);
      return code;
    },
    consumeCode(code) {
      const grant = grantsByCode.get(code);
      grantsByCode.delete(code);
      return grant;
    },
    createSession: (login = 'manager') => issueTokens({ login, currentRefreshToken: null }),
    rotateRefreshToken(refreshToken) {
      const session = sessionsByRefreshToken.get(refreshToken);
      if (session?.currentRefreshToken === refreshToken) return issueTokens(session);
      if (session) session.currentRefreshToken = null;
      return undefined;
    },
    authenticateToken(accessToken) {
      const token = accessTokens.get(accessToken);
      return token && getNowMs() < token.expiresAtMs ? { login: token.login } : { rejectionStatus };
    },
    expireAccessTokens,
    revokeSession() {
      expireAccessTokens();
      grantsByCode.clear();
      sessionsByRefreshToken.clear();
    },
  };
}
