import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import type { Vault } from './platform';
import { secureStorage } from './secureStorage';

export const vault: Vault | null = {
  ...secureStorage,
  digest: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
