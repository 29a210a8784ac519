import { create, createStore } from 'zustand';
import type { LocalDate } from '@/domain/time/localDate';
import type { Now, Wording } from '@/domain/time/moment';
import type { TimeStyle } from '@/domain/time/timeWords';
import { core } from '@/services/wiring';

/** Moves on every minute and on resume, so screens roll over at local midnight. */
export const useNow = create<Now>(() => core.clock.now());

export const useToday = (): LocalDate => useNow((now) => now.date);

export const useTimeStyle = (): TimeStyle => useNow((now) => now.timeStyle);

/** Unlike `useNow`, it does not draw its caller again every minute. */
export const useWording = (): Wording => ({ date: useToday(), timeStyle: useTimeStyle() });

export const refreshNow = (): void => useNow.setState(core.clock.now());

/** A gesture that the system cuts short may never report its end. */
const LONGEST_HOLD_MS = 30_000;

const announced = createStore<Now>(() => useNow.getState());
let hold: ReturnType<typeof setTimeout> | undefined;
useNow.subscribe((now) => hold === undefined && announced.setState(now, true));

/** Tells of each move of `useNow`, but waits out a hold. Returns a function that stops listening. */
export const onTimePassing = (listener: () => void): (() => void) => announced.subscribe(listener);

export function releaseTime(): void {
  clearTimeout(hold);
  hold = undefined;
  announced.setState(useNow.getState(), true);
}

/** Keeps the passing of time from changing a list under the user's finger. */
export function holdTime(): void {
  clearTimeout(hold);
  hold = setTimeout(releaseTime, LONGEST_HOLD_MS);
}
