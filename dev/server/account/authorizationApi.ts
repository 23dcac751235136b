import { createHash } from 'node:crypto';
import { URL } from 'node:url';

import { z } from 'zod';

import { SAMPLE_LOGINS } from '@/dev/sampleSeason/sampleIds';

import {
  createHtmlReply,
  createJsonReply,
  createRedirectReply,
  isNavigation,
  matchesPath,
  NOT_FOUND_REPLY,
  parseFormFields,
  type ReceivedRequest,
  type Reply,
} from '../http';
import type { LoginName, TokenResponse, TokenStore } from './tokenStore';

const authorizeQuerySchema = z.object({
  client_id: z.string().min(1),
  redirect_uri: z.url(),
  response_type: z.literal('code'),
  scope: z.string().includes('offline_access'),
  state: z.string().min(1),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
});

const credentialsSchema = z.object({
  email: z.string().trim().toLowerCase(),
  password: z.string(),
});

const tokenRequestSchema = z.discriminatedUnion('grant_type', [
  z.object({
    grant_type: z.literal('authorization_code'),
    client_id: z.string().min(1),
    code: z.string(),
    redirect_uri: z.string(),
    code_verifier: z.string().regex(/^[\w.~-]{43,128}$/),
  }),
  z.object({
    grant_type: z.literal('refresh_token'),
    client_id: z.string().min(1),
    refresh_token: z.string(),
  }),
]);

function createErrorReply(error: string, description: string): Reply {
  return createJsonReply(400, { error, error_description: description });
}

function createSignInPageReply(status: number, notice: string): Reply {
  const { manager, noTeam } = SAMPLE_LOGINS;
  return createHtmlReply(
    status,
    'Test sign-in',
    `<p role="alert">${notice}</p>
     <form method="post">
       <label>Email <input name="email" type="email" value="${manager.email}"></label>
       <label>Password <input name="password" type="password" value="${manager.password}"></label>
       <button>Sign in</button>
     </form>
     <p>${noTeam.email} has the same password and no team.</p>`,
  );
}

function findLogin(body: unknown): LoginName | undefined {
  const credentials = credentialsSchema.safeParse(body).data;
  return (Object.keys(SAMPLE_LOGINS) as LoginName[]).find(
    (name) =>
      SAMPLE_LOGINS[name].email === credentials?.email &&
      SAMPLE_LOGINS[name].password === credentials.password,
  );
}

function handleAuthorize(tokens: TokenStore, request: ReceivedRequest): Reply {
  const queryText = request.path.slice(request.path.indexOf('?') + 1);
  const { data: query, error } = authorizeQuerySchema.safeParse(parseFormFields(queryText));
  if (error) return createErrorReply('invalid_request', z.prettifyError(error));
  if (request.method === 'GET') return createSignInPageReply(200, '');

  const login = findLogin(request.body);
  if (!login) return createSignInPageReply(401, 'Incorrect email or password.');
  const code = tokens.createCode({
    login,
    clientId: query.client_id,
    redirectUri: query.redirect_uri,
    codeChallenge: query.code_challenge,
  });
  const redirectUrl = new URL(query.redirect_uri);
  redirectUrl.searchParams.set('code', code);
  redirectUrl.searchParams.set('state', query.state);
  // An HTTP client would follow a 302 to the real site, so it receives the URL as JSON.
  return isNavigation(request)
    ? createRedirectReply(302, redirectUrl.href)
    : createJsonReply(200, { redirectUrl: redirectUrl.href });
}

function redeemGrant(
  tokens: TokenStore,
  fields: z.infer<typeof tokenRequestSchema>,
): TokenResponse | undefined {
  if (fields.grant_type === 'refresh_token') return tokens.rotateRefreshToken(fields.refresh_token);
  const grant = tokens.consumeCode(fields.code);
  const isValid =
    grant?.clientId === fields.client_id &&
    grant.redirectUri === fields.redirect_uri &&
    grant.codeChallenge === createHash('sha256').update(fields.code_verifier).digest('base64url');
  return isValid ? tokens.createSession(grant.login) : undefined;
}

function handleToken(tokens: TokenStore, { headers, body }: ReceivedRequest): Reply {
  const contentType = headers['content-type'];
  if (!contentType?.startsWith('application/x-www-form-urlencoded')) {
    return createErrorReply('invalid_request', `Content-Type=${contentType} is not form-encoded`);
  }
  const { data: fields, error } = tokenRequestSchema.safeParse(body);
  if (error) return createErrorReply('invalid_request', z.prettifyError(error));
  const tokenResponse = redeemGrant(tokens, fields);
  return tokenResponse
    ? createJsonReply(200, tokenResponse)
    : createErrorReply('invalid_grant', `The ${fields.grant_type} grant is invalid or revoked`);
}

export function handleAuthorizationRequest(tokens: TokenStore, request: ReceivedRequest): Reply {
  if (matchesPath('as/authorize', request.path)) return handleAuthorize(tokens, request);
  if (request.path === 'as/token' && request.method === 'POST') return handleToken(tokens, request);
  return NOT_FOUND_REPLY;
}
