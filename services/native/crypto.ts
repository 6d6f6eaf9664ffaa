import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';

import type { CryptoService } from '@/services/core-services';

export const nativeCrypto: CryptoService = {
  createUuid: () => randomUUID(),
  hashText: (text) =>
    digestStringAsync(CryptoDigestAlgorithm.SHA256, text, { encoding: CryptoEncoding.BASE64 }),
};
