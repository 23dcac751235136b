import type { AccountServices } from '@/services/accountServices';

type DeviceServices = Pick<AccountServices, 'secureStorage' | 'cryptography' | 'SignInPage'>;

export type FakeAccountServices = AccountServices & { getCookieClearCount: () => number };

/** The fake server's account service. `device` differs between `npm run dev` and Jest. */
export function createFakeAccountServices<Device extends DeviceServices>(
  serverOrigin: string,
  device: Device,
): FakeAccountServices & Device {
  let cookieClearCount = 0;
  return {
    ...device,
    accountBaseUrl: `${serverOrigin}/as/`,
    oauthClient: { clientId: 'armband-development', redirectUri: `${serverOrigin}/` },
    // A browser refuses to set Origin and Referer.
    getPostHeaders: () => ({}),
    clearSignInCookies: () => {
      cookieClearCount += 1;
    },
    getCookieClearCount: () => cookieClearCount,
  };
}
