import type { ComponentType } from 'react';

import type { AuthorizationRequest, AuthorizationResult } from '@/lib/auth/authorizationRequest';

/** The keychain or keystore. */
export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface Cryptography {
  getRandomBytes: (byteCount: number) => Uint8Array;
  /** The SHA-256 digest of `text`, in base64. */
  calculateSha256: (text: string) => Promise<string>;
}

export interface SignInPageProps {
  request: AuthorizationRequest;
  /** Called once. */
  onResult: (result: AuthorizationResult) => void;
}

export interface AccountServices {
  /** The OpenID Connect issuer, with a trailing slash. */
  accountBaseUrl: string;
  oauthClient: { clientId: string; redirectUri: string };
  /** Further headers of a POST that the official site sends from the page `pagePath`. */
  getPostHeaders: (pagePath: string) => Record<string, string>;
  secureStorage: SecureStorage;
  cryptography: Cryptography;
  /** Shows the provider's sign-in page. */
  SignInPage: ComponentType<SignInPageProps>;
  /** Deletes the cookies that the sign-in page has set. */
  clearSignInCookies: () => void;
}
