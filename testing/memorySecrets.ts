import { createHash, randomBytes } from 'node:crypto';

/** A keystore that can be closed, as a locked iPhone's is, or full. */
export function createMemorySecrets() {
  const entries = new Map<string, string>();
  const secrets = {
    entries,
    isClosed: false,
    isFull: false,
    async read(key: string) {
      if (secrets.isClosed) throw new Error('User interaction is not allowed.');
      return entries.get(key) ?? null;
    },
    async write(key: string, value: string) {
      if (secrets.isClosed || secrets.isFull) throw new Error('Could not write the value.');
      entries.set(key, value);
    },
    // Like expo-secure-store on iOS, it does not say when a removal failed.
    remove: async (key: string) => void (secrets.isClosed || entries.delete(key)),
    newSalt: () => randomBytes(16).toString('base64'),
    hash: async (text: string) => createHash('sha256').update(text).digest('hex'),
  };
  return secrets;
}
