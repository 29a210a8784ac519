import type { Keystore } from '@/domain/ports/secrets';

/** A browser has no keystore. */
export const keystore: Keystore = {
  read: async (key) => localStorage.getItem(key),
  write: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};
