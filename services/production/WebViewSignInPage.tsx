import { useRef, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import { parseRedirect, type AuthorizationResult } from '@/lib/auth/authorizationRequest';
import type { SignInPageProps } from '@/services/accountServices';

/** Everything reaches `shouldLoadUrl`. By default, another scheme would open in another app. */
const ORIGIN_WHITELIST = ['*'];
const LOADABLE_URL_PATTERN = /^(https:\/\/|about:(blank|srcdoc)$)/;

/** The provider's own page. The app injects no script and reads only the URL of the redirect. */
export function WebViewSignInPage({ request, onResult }: SignInPageProps): ReactElement {
  const hasResultRef = useRef(false);

  function reportResult(result: AuthorizationResult | null): void {
    if (!result || hasResultRef.current) return;
    hasResultRef.current = true;
    onResult(result);
  }

  function shouldLoadUrl(url: string): boolean {
    const result = parseRedirect(url, request);
    reportResult(result);
    return result === null && LOADABLE_URL_PATTERN.test(url);
  }

  const reportLoadFailure = (): void => reportResult({ kind: 'loadFailed' });

  return (
    <WebView
      testID="sign-in-web-view"
      source={{ uri: request.url }}
      incognito
      startInLoadingState
      originWhitelist={ORIGIN_WHITELIST}
      setSupportMultipleWindows={false}
      onShouldStartLoadWithRequest={({ url }) => shouldLoadUrl(url)}
      // Android does not ask before every navigation, such as one that follows a form's POST.
      onNavigationStateChange={({ url }) => reportResult(parseRedirect(url, request))}
      onError={reportLoadFailure}
      onHttpError={({ nativeEvent: { statusCode } }) => {
        // The provider's bot check is a 403 page that the user has to see.
        if (statusCode !== 403) reportLoadFailure();
      }}
      onContentProcessDidTerminate={reportLoadFailure}
      onRenderProcessGone={reportLoadFailure}
    />
  );
}
