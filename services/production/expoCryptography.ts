import {
  CryptoDigestAlgorithm,
  CryptoEncoding,
  digestStringAsync,
  getRandomValues,
} from 'expo-crypto';

import type { Cryptography } from '@/services/accountServices';

export const expoCryptography: Cryptography = {
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  calculateSha256: (text) =>
    digestStringAsync(CryptoDigestAlgorithm.SHA256, text, { encoding: CryptoEncoding.BASE64 }),
};
