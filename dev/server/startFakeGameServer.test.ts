import { getSampleResponse } from '@/dev/sampleSeason/getSampleResponse';
import { getMomentTimeMs, MATCH_DAY_MOMENTS } from '@/dev/sampleSeason/moments';

import { startFakeGameServer } from './startFakeGameServer';

const PATH = 'event-status/';

let server;
beforeAll(async () => {
  server = await startFakeGameServer();
});
afterEach(() => server.reset());
afterAll(() => server.close());

const fetchPath = (path = PATH, options = {}) => fetch(server.apiBaseUrl + path, options);
const fetchStatus = async (path) => (await fetchPath(path)).status;
const fetchJson = async (path) => (await fetchPath(path)).json();
const postControl = (action, body) =>
  fetch(`${server.origin}/dev/${action}`, { method: 'POST', body: new URLSearchParams(body) });

describe('transport', () => {
  it('sends the server clock in Date', async () => {
    server.setNowMs(Date.parse('2027-03-01T10:00:00Z'));
    expect((await fetchPath()).headers.get('date')).toMatch(/^Mon, 01 Mar 2027 10:00/);
  });

  it("sends the service's Cache-Control", async () => {
    expect((await fetchPath()).headers.get('cache-control')).toMatch(/^max-age=300/);
  });

  it('returns 404 for an unknown entry', async () => {
    expect(await fetchStatus('entry/9999999/')).toBe(404);
  });

  it('redirects a path without a trailing slash', async () => {
    const response = await fetchPath('fixtures?event=1', { redirect: 'manual' });
    expect(response.headers.get('location')).toBe('/api/fixtures/?event=1');
  });

  it('returns 200 with HTML outside the API', async () => {
    const response = await fetch(`${server.origin}/fixtures/`);
    expect(await response.text()).toMatch(/^<!doctype html>/);
  });
});

describe('moments', () => {
  it('returns 503 with a JSON string during maintenance', async () => {
    server.setMoment('maintenance');
    const response = await fetchPath();
    expect([response.status, await response.json()]).toEqual([503, 'The game is being updated.']);
  });

  it('steps through the match day and stops at confirmed', () => {
    server.setMoment('beforeKickoff');
    const moments = MATCH_DAY_MOMENTS.map(() => server.stepMatchDay());
    expect(moments).toEqual([...MATCH_DAY_MOMENTS.slice(1), 'confirmed']);
  });

  it('keeps the data when only the clock moves', async () => {
    server.setNowMs(getMomentTimeMs('confirmed'));
    expect(await fetchJson()).toEqual(getSampleResponse(PATH, 'live'));
  });

  it('rejects an unknown moment', () => {
    expect(() => server.setMoment('halftime')).toThrow('Unknown moment=halftime');
  });
});

describe('request log', () => {
  it('records the path with its query and skips preflights', async () => {
    await fetchPath(PATH, { method: 'OPTIONS' });
    await fetchPath('fixtures/?event=21');
    expect(server.requests).toMatchObject([{ method: 'GET', path: 'fixtures/?event=21' }]);
  });

  it('counts overlapping requests', async () => {
    await fetchJson();
    server.setFault({ kind: 'slow', delayMs: 1000 });
    await Promise.all([fetchJson(), fetchJson(), fetchJson('fixtures/?event=1')]);
    expect(server.getMaxConcurrentRequestCount(PATH)).toBe(2);
  });
});

describe('faults', () => {
  it.each([
    ['maintenance', 503],
    ['rateLimit', 429],
    ['serverError', 500],
    ['notFound', 404],
    ['unauthorized', 401],
    ['forbidden', 403],
  ])('%s returns %i', async (kind, expectedStatus) => {
    server.setFault({ kind });
    expect(await fetchStatus()).toBe(expectedStatus);
  });

  it('applies counted faults in sequence', async () => {
    server.setFault({ kind: 'maintenance', count: 1 });
    server.setFault({ kind: 'serverError', count: 1 });
    expect([await fetchStatus(), await fetchStatus(), await fetchStatus()]).toEqual([
      503, 500, 200,
    ]);
  });

  it('does not treat a string path as a prefix', async () => {
    server.setFault({ kind: 'serverError', path: 'entry/1011/' });
    expect(await fetchStatus('entry/1011/transfers/')).toBe(200);
  });

  it('rateLimit sends Retry-After when given', async () => {
    server.setFault({ kind: 'rateLimit', retryAfterSeconds: 45 });
    expect((await fetchPath()).headers.get('retry-after')).toBe('45');
  });

  it.each(['dropped', 'truncated', 'html'])('%s yields no JSON', async (kind) => {
    server.setFault({ kind });
    await expect(fetchJson()).rejects.toThrow();
  });

  it('hang never responds', async () => {
    server.setFault({ kind: 'hang' });
    await expect(fetchPath(PATH, { signal: AbortSignal.timeout(100) })).rejects.toMatchObject({
      name: 'TimeoutError',
    });
  });

  it('oversized exceeds 8 MB', async () => {
    server.setFault({ kind: 'oversized' });
    expect((await (await fetchPath()).text()).length).toBeGreaterThan(8 * 1024 * 1024);
  });

  it('stale serves the previous moment during maintenance', async () => {
    server.setMoment('maintenance');
    server.setFault({ kind: 'stale' });
    expect(await fetchJson()).toEqual(getSampleResponse(PATH, 'beforeDeadline'));
  });

  it('stale sends a Date that is Age behind the clock', async () => {
    server.setFault({ kind: 'stale', ageSeconds: 1200 });
    const { headers } = await fetchPath();
    expect([headers.get('age'), headers.get('date')]).toEqual([
      '1200',
      expect.stringContaining('16:02'),
    ]);
  });
});

describe('overrideResponse', () => {
  it('changes a copy until it is removed', async () => {
    const removeOverride = server.overrideResponse(PATH, (body) =>
      Object.assign(body, { leagues: 'Updating' }),
    );
    expect((await fetchJson()).leagues).toBe('Updating');
    removeOverride();
    expect((await fetchJson()).leagues).toBe('');
  });

  it('supplies a body for a 404', async () => {
    server.overrideResponse('entry/7/', () => ({ id: 7 }));
    expect(await fetchJson('entry/7/')).toEqual({ id: 7 });
  });
});

describe('/dev/', () => {
  it('sets the moment', async () => {
    await postControl('moment', { moment: 'ended' });
    expect(server.getMoment()).toBe('ended');
  });

  it('sets a fault from a form with empty fields', async () => {
    await postControl('fault', { kind: 'rateLimit', path: '', count: '' });
    expect(await fetchStatus()).toBe(429);
  });

  it('returns 400 for an unknown moment', async () => {
    expect((await postControl('moment', { moment: 'halftime' })).status).toBe(400);
  });
});
