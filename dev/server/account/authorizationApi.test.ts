import { createHash } from 'node:crypto';

import { SAMPLE_LOGINS } from '@/dev/sampleSeason/sampleIds';
import { HOUR_MS } from '@/dev/sampleSeason/time';

import { startFakeGameServer } from '../startFakeGameServer';

const CODE_VERIFIER = 'v'.repeat(43);
const CLIENT = { client_id: 'client', redirect_uri: 'https://game.example.test/' };

let server;
beforeAll(async () => {
  server = await startFakeGameServer();
});
afterEach(() => server.reset());
afterAll(() => server.close());

function createAuthorizeUrl(changes = {}) {
  const query = new URLSearchParams({
    ...CLIENT,
    response_type: 'code',
    scope: 'openid offline_access',
    state: 'state 1',
    code_challenge: createHash('sha256').update(CODE_VERIFIER).digest('base64url'),
    code_challenge_method: 'S256',
    ...changes,
  });
  return `${server.accountBaseUrl}authorize?${query}`;
}

const postForm = (url, fields, headers = {}) =>
  fetch(url, { method: 'POST', body: new URLSearchParams(fields), headers, redirect: 'manual' });
const requestTokens = async (fields) =>
  (await postForm(`${server.accountBaseUrl}token`, { ...CLIENT, ...fields })).json();
const exchangeCode = (code, verifier = CODE_VERIFIER) =>
  requestTokens({ grant_type: 'authorization_code', code, code_verifier: verifier });
const refreshTokens = ({ refresh_token }) =>
  requestTokens({ grant_type: 'refresh_token', refresh_token });
const fetchMe = ({ access_token }) =>
  fetch(`${server.apiBaseUrl}me/`, {
    headers: { 'X-API-Authorization': `Bearer ${access_token}` },
  });

async function requestCode(login = SAMPLE_LOGINS.manager) {
  const { redirectUrl } = await (await postForm(createAuthorizeUrl(), login)).json();
  return new URL(redirectUrl).searchParams.get('code');
}

describe('sign-in', () => {
  it('serves a form', async () => {
    expect(await (await fetch(createAuthorizeUrl())).text()).toContain('<form method="post">');
  });

  it('rejects a plain code challenge', async () => {
    expect((await fetch(createAuthorizeUrl({ code_challenge_method: 'plain' }))).status).toBe(400);
  });

  it('rejects a wrong password', async () => {
    const response = await postForm(createAuthorizeUrl(), {
      ...SAMPLE_LOGINS.manager,
      password: 'x',
    });
    expect(response.status).toBe(401);
  });

  it('redirects a browser with the code and state', async () => {
    const response = await postForm(createAuthorizeUrl(), SAMPLE_LOGINS.manager, {
      Accept: 'text/html',
    });
    expect(response.headers.get('location')).toMatch(
      /^https:\/\/game\.example\.test\/\?code=.+&state=state\+1$/,
    );
  });

  it.each([
    ['manager', 1001],
    ['noTeam', null],
  ])('identifies the %s login in me/', async (login, expectedEntryId) => {
    const tokens = await exchangeCode(await requestCode(SAMPLE_LOGINS[login]));
    expect((await (await fetchMe(tokens)).json()).player.entry).toBe(expectedEntryId);
  });

  it('returns a null player without a token', async () => {
    expect((await (await fetch(`${server.apiBaseUrl}me/`)).json()).player).toBeNull();
  });

  it('rejects a wrong code_verifier', async () => {
    expect((await exchangeCode(await requestCode(), 'w'.repeat(43))).error).toBe('invalid_grant');
  });

  it('accepts a code once', async () => {
    const code = await requestCode();
    await exchangeCode(code);
    expect((await exchangeCode(code)).error).toBe('invalid_grant');
  });
});

describe('tokens', () => {
  it('rotates the refresh token', async () => {
    const first = server.createSession();
    const second = await refreshTokens(first);
    expect(second.refresh_token).toMatch(/^refresh-/);
    expect(second.refresh_token).not.toBe(first.refresh_token);
  });

  it('revokes the current refresh token when a replaced one is reused', async () => {
    const first = server.createSession();
    const second = await refreshTokens(first);
    await refreshTokens(first);
    expect((await refreshTokens(second)).error).toBe('invalid_grant');
  });

  it('expires an access token after an hour', async () => {
    const tokens = server.createSession();
    server.setNowMs(server.getNowMs() + HOUR_MS);
    expect((await fetchMe(tokens)).status).toBe(401);
  });

  it.each([401, 403])('expireAccessTokens rejects with %i until a refresh', async (status) => {
    const tokens = server.createSession();
    server.expireAccessTokens(status);
    expect((await fetchMe(tokens)).status).toBe(status);
    expect((await fetchMe(await refreshTokens(tokens))).status).toBe(200);
  });

  it('revokeSession invalidates the refresh token', async () => {
    const tokens = server.createSession();
    server.revokeSession();
    expect((await refreshTokens(tokens)).error).toBe('invalid_grant');
  });

  it('applies a fault to the token endpoint', async () => {
    server.setFault({ path: 'as/token', kind: 'rateLimit' });
    expect((await postForm(`${server.accountBaseUrl}token`, {})).status).toBe(429);
  });
});
