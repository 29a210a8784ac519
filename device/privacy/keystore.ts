import * as SecureStore from 'expo-secure-store';
import type { Keystore } from '@/domain/ports/secrets';

/** Keeps the entry out of iCloud Keychain and off any phone that a backup is restored to. */
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const keystore: Keystore = {
  read: (key) => SecureStore.getItemAsync(key, OPTIONS),
  write: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  remove: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
