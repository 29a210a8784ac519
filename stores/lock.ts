import { AppState } from 'react-native';
import { create } from 'zustand';
import { wasAwayTooLong } from '@/domain/lock/pin';
import type { PinStatus } from '@/services/lock/pinLock';
import { core, pinLock } from '@/services/wiring';

interface Lock extends PinStatus {
  isLocked: boolean;
  /**
   * Since when the app has been in the background with a PIN set. It is covered from then on,
   * because on its return the phone draws it before it can be told to lock.
   */
  awaySince: number | null;
}

export const useLock = create<Lock>(() => ({
  hasPin: false,
  lockUntil: null,
  isLocked: false,
  awaySince: null,
}));

/** Start-up waits for this, so that the first frame is the lock's. */
export async function loadLock(): Promise<void> {
  const status = await pinLock.status();
  useLock.setState({ ...status, isLocked: status.hasPin, awaySince: null });
}

const refreshStatus = async (): Promise<void> => useLock.setState(await pinLock.status());

export const checkPin = (pin: string): Promise<boolean> =>
  pinLock.check(pin).finally(refreshStatus);

export const unlock = (): void => useLock.setState({ isLocked: false });

export const setPin = (pin: string): Promise<void> => pinLock.set(pin).then(refreshStatus);

export const removePin = (): Promise<void> => pinLock.remove().then(refreshStatus);

/** Locks the app when it comes back from a minute away. Returns a function that stops watching. */
export function watchAbsence(): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    const { hasPin, isLocked, awaySince } = useLock.getState();
    const nowMs = core.clock.now().epochMs;
    if (state === 'background' && hasPin) useLock.setState({ awaySince: awaySince ?? nowMs });
    if (state !== 'active') return;
    const isOverdue = awaySince !== null && wasAwayTooLong(awaySince, nowMs);
    useLock.setState({ isLocked: isLocked || isOverdue, awaySince: null });
    // The keystore may have opened, or the clock been changed, meanwhile.
    void refreshStatus();
  });
  return () => subscription.remove();
}
