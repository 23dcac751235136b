import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

import { GAME_SERVER_PORT } from '@/dev/gameServerPort';
import { createNetworkStatus } from '@/services/production/createNetworkStatus';
import { expoCryptography } from '@/services/production/expoCryptography';
import type { Services } from '@/services/services';

import { createFakeAccountServices } from './createFakeAccountServices';
import { createFakeMatchDayServices } from './createFakeMatchDayServices';
import { devSecureStorage } from './devSecureStorage';
import { FakeSignInPage } from './FakeSignInPage';
import { createSamplePushScript } from './samplePushScript';

/** The services of `npm run dev`: the fake game server runs on the host that serves the bundle. */
export function createDevServices(): Services {
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  const serverOrigin = `http://${host}:${GAME_SERVER_PORT}`;
  return {
    apiBaseUrl: `${serverOrigin}/api/`,
    requestHeaders: {},
    getDeviceNowMs: () => Date.now(),
    storage: AsyncStorage,
    networkStatus: createNetworkStatus(),
    ...createFakeAccountServices(serverOrigin, {
      secureStorage: devSecureStorage,
      cryptography: expoCryptography,
      SignInPage: FakeSignInPage,
    }),
    ...createFakeMatchDayServices({
      script: createSamplePushScript(Date.now()),
      onPresent: ({ title, body }) => console.info(`Notification: ${title}\n${body}`),
    }),
  };
}
