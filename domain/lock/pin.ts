import { counted } from '@/domain/words';

export const PIN_MAX_DIGITS = 6;
export const PIN_RULE = 'A PIN has 4 to 6 digits.';

const TRIES_BEFORE_WAIT = 5;
const FIRST_WAIT_MS = 30_000;
const LOCK_AFTER_MS = 60_000;

export interface Lockout {
  /** Wrong entries since the last right one. */
  lockFailCount: number;
  lockUntil: number | null;
}

export const NO_LOCKOUT: Lockout = { lockFailCount: 0, lockUntil: null };

export const isPin = (text: string): boolean => /^[0-9]{4,6}$/.test(text);

function lockoutFrom(lockFailCount: number, nowMs: number): Lockout {
  const doublings = lockFailCount - TRIES_BEFORE_WAIT;
  const lockUntil = doublings < 0 ? null : nowMs + FIRST_WAIT_MS * 2 ** doublings;
  return { lockFailCount, lockUntil };
}

export const afterWrongEntry = ({ lockFailCount }: Lockout, nowMs: number): Lockout =>
  lockoutFrom(lockFailCount + 1, nowMs);

/** When the wait ends. A clock set back by a year restarts it, and does not add the year. */
export function waitEnd({ lockFailCount, lockUntil }: Lockout, nowMs: number): number | null {
  const latest = lockoutFrom(lockFailCount, nowMs).lockUntil;
  return lockUntil === null || latest === null ? null : Math.min(lockUntil, latest);
}

export const secondsLeft = (lockUntil: number | null, nowMs: number): number =>
  lockUntil === null ? 0 : Math.max(0, Math.ceil((lockUntil - nowMs) / 1000));

/** A clock that went back while the app was away says nothing about how long that was. */
export const wasAwayTooLong = (leftAtMs: number, nowMs: number): boolean =>
  nowMs < leftAtMs || nowMs - leftAtMs >= LOCK_AFTER_MS;

/** "30 seconds", "4 minutes", "3 hours": rounded up, so that the wait is over when it says. */
export function waitWords(seconds: number): string {
  const minutes = Math.ceil(seconds / 60);
  if (seconds < 120) return counted(seconds, 'second');
  return minutes < 120 ? counted(minutes, 'minute') : counted(Math.ceil(minutes / 60), 'hour');
}
