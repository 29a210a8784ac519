export interface Keystore {
  /** Rejects while the keystore is closed, as on an iPhone that is itself locked. */
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** The phone's keystore, and the cryptography that goes with it. */
export interface Secrets extends Keystore {
  newSalt(): string;
  hash(text: string): Promise<string>;
}
