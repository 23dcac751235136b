import type { AccountServices } from './accountServices';
import type { MatchDayServices } from './matchDayServices';

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
}

export interface NetworkStatus {
  /** Calls `listener` with the current state and on every change. Returns the unsubscribe function. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

/** Everything that differs between a phone and development. */
export interface Services extends AccountServices, MatchDayServices {
  apiBaseUrl: string;
  /** Sent with every request. */
  requestHeaders: Record<string, string>;
  getDeviceNowMs: () => number;
  storage: KeyValueStorage;
  networkStatus: NetworkStatus;
}
