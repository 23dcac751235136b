import type { SecureStorage } from '@/services/accountServices';
import { expoSecureStorage } from '@/services/production/expoSecureStorage';

const browserSecureStorage: SecureStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};

/** The keychain on a phone. A browser has none, so the test login's tokens last as long as the tab. */
export const devSecureStorage =
  'sessionStorage' in globalThis ? browserSecureStorage : expoSecureStorage;
