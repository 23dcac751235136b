import { Networking } from 'react-native';

import type { AccountServices } from '@/services/accountServices';

import { expoCryptography } from './expoCryptography';
import { expoSecureStorage } from './expoSecureStorage';
import { WebViewSignInPage } from './WebViewSignInPage';

declare module 'react-native' {
  /** A public export that React Native's default type definitions omit. */
  export const Networking: { clearCookies: (callback: (hadCookies: boolean) => void) => void };
}

const SITE_ORIGIN = 'https://fantasy.premierleague.com';

export function createAccountServices(): AccountServices {
  return {
    accountBaseUrl: 'https://account.premierleague.com/as/',
    // The official site's public client. The provider offers third parties no registration.
    oauthClient: {
      clientId: 'bfcbaf69-aade-4c1b-8f00-c1cb8a193030',
      redirectUri: `${SITE_ORIGIN}/`,
    },
    getPostHeaders: (pagePath) => ({ Origin: SITE_ORIGIN, Referer: SITE_ORIGIN + pagePath }),
    secureStorage: expoSecureStorage,
    cryptography: expoCryptography,
    SignInPage: WebViewSignInPage,
    // An incognito WebView keeps nothing on iOS. On Android it writes to the app's cookie store.
    clearSignInCookies: () => Networking.clearCookies(() => {}),
  };
}
