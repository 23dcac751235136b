import { createHash, randomBytes } from 'node:crypto';

import {
  createFakeAccountServices,
  type FakeAccountServices,
} from '@/dev/fakeServices/createFakeAccountServices';
import type { SecureStorage } from '@/services/accountServices';

interface MemorySecureStorage extends SecureStorage {
  values: Map<string, string>;
}

export type TestAccountServices = FakeAccountServices & { secureStorage: MemorySecureStorage };

/** Loads no React Native module, so it has no sign-in form. `renderApp` adds one. */
export function createTestAccountServices(serverOrigin: string): TestAccountServices {
  const values = new Map<string, string>();
  return createFakeAccountServices(serverOrigin, {
    secureStorage: {
      values,
      getItem: async (key: string) => values.get(key) ?? null,
      setItem: async (key: string, value: string) => void values.set(key, value),
      removeItem: async (key: string) => void values.delete(key),
    },
    cryptography: {
      getRandomBytes: (byteCount: number) => randomBytes(byteCount),
      calculateSha256: async (text: string) => createHash('sha256').update(text).digest('base64'),
    },
    SignInPage: () => null,
  });
}
