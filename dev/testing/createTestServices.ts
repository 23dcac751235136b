import {
  createFakeMatchDayServices,
  type FakeMatchDayServices,
} from '@/dev/fakeServices/createFakeMatchDayServices';
import {
  createFakeNetworkStatus,
  type FakeNetworkStatus,
} from '@/dev/fakeServices/createFakeNetworkStatus';
import { createMemoryStorage, type MemoryStorage } from '@/dev/fakeServices/createMemoryStorage';
import type { FakeGameServer } from '@/dev/server/startFakeGameServer';
import type { Services } from '@/services/services';

import { createTestAccountServices, type TestAccountServices } from './createTestAccountServices';
import { createStoredData, type StoredDataOptions } from './storedData';

/** One simulated phone. Passing it to `renderApp` again is a restart. */
export type TestServices = Services &
  TestAccountServices &
  FakeMatchDayServices & { storage: MemoryStorage; networkStatus: FakeNetworkStatus };

export interface TestServicesOptions extends StoredDataOptions {
  /** Further storage entries, such as those of `createStoreEntry`. */
  storedData?: Record<string, string>;
  isOnline?: boolean;
  /** How far the phone's clock is ahead of the server's. */
  clockErrorMs?: number;
}

/** By default the phone is online, has the right time and follows entry 1001. */
export function createTestServices(
  server: FakeGameServer,
  {
    storedData,
    isOnline = true,
    clockErrorMs = 0,
    followedEntryIds = [1001],
    ...options
  }: TestServicesOptions = {},
): TestServices {
  return {
    apiBaseUrl: server.apiBaseUrl,
    requestHeaders: {},
    getDeviceNowMs: () => server.getNowMs() + clockErrorMs,
    storage: createMemoryStorage({
      ...createStoredData({ followedEntryIds, ...options }),
      ...storedData,
    }),
    networkStatus: createFakeNetworkStatus(isOnline),
    ...createTestAccountServices(server.origin),
    ...createFakeMatchDayServices(),
  };
}
