import { render, screen } from '@testing-library/react-native';

import { createTestAccountServices } from '@/dev/testing/createTestAccountServices';
import { createAuthorizationRequest } from '@/lib/auth/authorizationRequest';

import { WebViewSignInPage } from './WebViewSignInPage';

jest.mock('react-native-webview', () => ({ WebView: jest.requireActual('react-native').View }));

const SITE = 'https://game.example.test';

async function renderPage() {
  const request = await createAuthorizationRequest(createTestAccountServices(SITE));
  const onResult = jest.fn();
  render(<WebViewSignInPage request={request} onResult={onResult} />);
  const { props } = screen.getByTestId('sign-in-web-view');
  const startLoad = (url: string): boolean => props.onShouldStartLoadWithRequest({ url });
  return { request, onResult, props, startLoad, query: `?code=abc&state=${request.state}` };
}

test('opens the authorization URL in a private WebView, with no script and the default User-Agent', async () => {
  const { request, props } = await renderPage();

  expect(props).toMatchObject({ source: { uri: request.url }, incognito: true });
  expect(Object.keys(props).filter((name) => /inject|userAgent|onMessage/i.test(name))).toEqual([]);
});

test('intercepts the exact redirect and reports its code', async () => {
  const { onResult, startLoad, query } = await renderPage();

  expect(startLoad(`${SITE}/${query}`)).toBe(false);
  expect(onResult.mock.calls).toEqual([[{ kind: 'authorized', code: 'abc' }]]);
});

test('reports a redirect that loaded without asking, once', async () => {
  const { onResult, props, query } = await renderPage();

  props.onNavigationStateChange({ url: `${SITE}/${query}` });
  props.onNavigationStateChange({ url: `${SITE}/${query}` });

  expect(onResult.mock.calls).toEqual([[{ kind: 'authorized', code: 'abc' }]]);
});

test.each(['?code=abc&state=other', '?code=abc'])('rejects the state of %s', async (query) => {
  const { onResult, startLoad } = await renderPage();

  expect(startLoad(`${SITE}/${query}`)).toBe(false);
  expect(onResult.mock.calls).toEqual([[{ kind: 'invalidState' }]]);
});

test.each([
  'https://game.example.test.other.test/',
  'https://game.example.test@other.test/',
  'https://other.test/https://game.example.test/',
  'https://game.example.test:8443/',
  'https://game.example.test/path',
  'http://game.example.test/',
])('takes no code from the look-alike %s', async (url) => {
  const { onResult, startLoad, query } = await renderPage();

  startLoad(url + query);

  expect(onResult).not.toHaveBeenCalled();
});

test.each([
  ['https://account.example.test/login', true],
  ['http://account.example.test/login', false],
  ['intent://login', false],
])('navigation to %s is allowed: %s', async (url, isExpectedAllowed) => {
  expect((await renderPage()).startLoad(url)).toBe(isExpectedAllowed);
});

test('reports a refusal by the provider', async () => {
  const { request, onResult, startLoad } = await renderPage();

  startLoad(`${SITE}/?error=access_denied&state=${request.state}`);

  expect(onResult.mock.calls).toEqual([[{ kind: 'denied' }]]);
});

test('reports a page that fails to load', async () => {
  const { onResult, props } = await renderPage();

  props.onError();

  expect(onResult.mock.calls).toEqual([[{ kind: 'loadFailed' }]]);
});

test.each([
  [429, 1],
  [403, 0],
])('HTTP %i gives %i load failures', async (statusCode, expectedCount) => {
  const { onResult, props } = await renderPage();

  props.onHttpError({ nativeEvent: { statusCode } });

  expect(onResult).toHaveBeenCalledTimes(expectedCount);
});
