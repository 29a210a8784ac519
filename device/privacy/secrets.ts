import { fromByteArray } from 'base64-js';
import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues } from 'expo-crypto';
import type { Secrets } from '@/domain/ports/secrets';
import { keystore } from './keystore';

const SALT_BYTES = 16;

export const secrets: Secrets = {
  ...keystore,
  newSalt: () => fromByteArray(getRandomValues(new Uint8Array(SALT_BYTES))),
  hash: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
