import { readDeviceState, writeDeviceState } from '@/data/preferences';
import { Refusal } from '@/domain/errors';
import { newId } from '@/domain/ids';
import {
  afterWrongEntry,
  isPin,
  NO_LOCKOUT,
  PIN_RULE,
  secondsLeft,
  waitEnd,
} from '@/domain/lock/pin';
import type { Lockout } from '@/domain/lock/pin';
import type { Secrets } from '@/domain/ports/secrets';
import type { Core } from '@/services/core';

const KEY = 'pin';

/** One entry in the keystore, so that its parts change together. */
interface PinRecord extends Lockout {
  pinHash: string;
  pinSalt: string;
  /** Matches the database's, unless the record outlived an uninstall in the iOS Keychain. */
  installMarker: string;
}

export interface PinStatus {
  hasPin: boolean;
  lockUntil: number | null;
}

export interface PinLock {
  status(): Promise<PinStatus>;
  /** Whether the PIN is accepted. During a wait none is, and none is counted. */
  check(pin: string): Promise<boolean>;
  set(pin: string): Promise<void>;
  remove(): Promise<void>;
}

export function createPinLock({ db, clock }: Core, secrets: Secrets): PinLock {
  /** Undefined until the keystore has been read. */
  let record: PinRecord | null | undefined;

  // The marker decides, so a record that cannot be removed now does no harm.
  const discardRecord = (): Promise<void> => secrets.remove(KEY).catch(() => undefined);

  async function readRecord(): Promise<PinRecord | null> {
    const { installMarker } = await readDeviceState(db);
    const text = installMarker && (await secrets.read(KEY));
    const stored: PinRecord | null = text ? JSON.parse(text) : null;
    if (stored?.installMarker === installMarker) return stored;
    await discardRecord();
    return null;
  }

  /** On a full disk the count goes on in memory, and the right PIN still opens the app. */
  async function keep(next: PinRecord): Promise<void> {
    record = next;
    await secrets.write(KEY, JSON.stringify(next)).catch(() => undefined);
  }

  async function current(): Promise<PinRecord | null> {
    if (record === undefined) record = await readRecord();
    if (!record) return null;
    const lockUntil = waitEnd(record, clock.now().epochMs);
    if (lockUntil !== record.lockUntil) await keep({ ...record, lockUntil });
    return record;
  }

  return {
    async status() {
      try {
        const known = await current();
        return { hasPin: known !== null, lockUntil: known?.lockUntil ?? null };
      } catch {
        // iOS starts the app in the background with the Keychain closed. `check` reads it again.
        return { hasPin: true, lockUntil: null };
      }
    },

    async check(pin) {
      if (!isPin(pin)) throw new Refusal(PIN_RULE);
      const known = await current();
      if (!known) return true;
      const isRight = (await secrets.hash(known.pinSalt + pin)) === known.pinHash;
      // Another entry may have been counted meanwhile.
      const latest = record ?? known;
      const nowMs = clock.now().epochMs;
      if (secondsLeft(latest.lockUntil, nowMs) > 0) return false;
      await keep({ ...latest, ...(isRight ? NO_LOCKOUT : afterWrongEntry(latest, nowMs)) });
      return isRight;
    },

    async set(pin) {
      if (!isPin(pin)) throw new Refusal(PIN_RULE);
      const installMarker = (await readDeviceState(db)).installMarker ?? newId();
      const pinSalt = secrets.newSalt();
      const pinHash = await secrets.hash(pinSalt + pin);
      const next = { ...NO_LOCKOUT, pinHash, pinSalt, installMarker };
      await writeDeviceState(db, { installMarker });
      await secrets.write(KEY, JSON.stringify(next));
      record = next;
    },

    async remove() {
      await writeDeviceState(db, { installMarker: null });
      record = null;
      await discardRecord();
    },
  };
}
