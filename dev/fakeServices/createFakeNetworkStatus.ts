import type { NetworkStatus } from '@/services/services';

export interface FakeNetworkStatus extends NetworkStatus {
  setOnline: (isOnline: boolean) => void;
}

export function createFakeNetworkStatus(isInitiallyOnline: boolean): FakeNetworkStatus {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = isInitiallyOnline;
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline: (nextIsOnline) => {
      isOnline = nextIsOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}
