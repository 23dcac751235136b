import { addEventListener, configure } from '@react-native-community/netinfo';

import type { NetworkStatus } from '@/services/services';

export function createNetworkStatus(): NetworkStatus {
  // By default NetInfo probes a third-party host on iOS.
  configure({ reachabilityShouldRun: () => false });
  return {
    // isConnected is null while unknown, which must not block the first requests.
    subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
  };
}
