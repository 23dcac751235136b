// The other tests use axios's Node adapter. These use its React Native build over React Native's
// XMLHttpRequest and Expo's fetch, and replace only the native modules.
import { waitFor } from '@testing-library/react-native';
import { Networking } from 'react-native';

import { createHttpClient, HTTP_TIMEOUT_MS } from './httpClient';
import { createServerClock } from './serverClock';

const mockStartFetch = jest.fn();

jest.mock('axios', () => {
  const { Headers, Request, Response } = jest.requireActual('whatwg-fetch');
  Object.assign(globalThis, { Headers, Request, Response });
  globalThis.fetch = jest.requireActual('expo/src/winter/fetch/fetch').fetch;
  globalThis.XMLHttpRequest = jest.requireActual(
    'react-native/Libraries/Network/XMLHttpRequest',
  ).default;
  return jest.requireActual('../../node_modules/axios/dist/browser/axios.cjs');
});
jest.mock('expo/src/winter/fetch/ExpoFetchModule', () => ({
  ExpoFetchModule: {
    NativeRequest: class {
      start = mockStartFetch;
    },
    NativeResponse: class {
      addListener() {}
      get status() {
        return 200;
      }
      get _rawHeaders() {
        return [['Date', 'Sat, 09 Jan 2027 16:00:00 GMT']];
      }
      async text() {
        return '{}';
      }
    },
  },
}));

const client = createHttpClient({
  baseUrl: 'https://game.invalid/api/',
  headers: { 'User-Agent': 'Armband/1' },
  clock: createServerClock(() => 0),
});

afterEach(() => jest.restoreAllMocks());

describe('a public request', () => {
  async function captureNativeRequest() {
    const sendRequest = jest.spyOn(Networking, 'sendRequest').mockImplementation(() => {});
    void client.send({ path: 'fixtures/' });
    await waitFor(() => expect(sendRequest).toHaveBeenCalled());
    const [, , , headers, , , , timeoutMs, , withCredentials] = sendRequest.mock.lastCall;
    return { headers, timeoutMs, withCredentials };
  }

  test('has the headers and the timeout of the client', async () => {
    expect(await captureNativeRequest()).toMatchObject({
      headers: { 'cache-control': 'no-cache', 'user-agent': 'Armband/1' },
      timeoutMs: HTTP_TIMEOUT_MS,
    });
  });

  test('neither sends nor stores cookies', async () => {
    expect((await captureNativeRequest()).withCredentials).toBe(false);
  });
});

describe('a request with credentials', () => {
  async function sendPost() {
    const response = await client.send({
      method: 'POST',
      path: 'transfers/',
      headers: { Origin: 'https://game.invalid' },
      body: { name: 'Ødegaard' },
      hasCredentials: true,
    });
    const [, options, bodyBytes] = mockStartFetch.mock.lastCall;
    return { response, options, bodyText: Buffer.from(bodyBytes).toString() };
  }

  test('follows no redirect', async () => {
    expect((await sendPost()).options.redirect).toBe('manual');
  });

  test('sends its body as UTF-8 JSON', async () => {
    expect((await sendPost()).bodyText).toBe('{"name":"Ødegaard"}');
  });

  test('keeps the headers that a browser would drop', async () => {
    expect(Object.fromEntries((await sendPost()).options.headers)).toMatchObject({
      origin: 'https://game.invalid',
      'user-agent': 'Armband/1',
      'content-type': 'application/json',
    });
  });

  test('returns the body and the time of the response', async () => {
    expect((await sendPost()).response).toEqual({
      bodyText: '{}',
      generatedAtMs: Date.UTC(2027, 0, 9, 16),
    });
  });
});
