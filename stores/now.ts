import { create } from 'zustand';
import type { LocalDate } from '@/domain/time/localDate';
import type { Moment } from '@/domain/time/moment';
import { core } from '@/services/wiring';

/** Moves on every minute and on resume, so screens roll over at local midnight. */
export const useNow = create<Moment>(() => core.clock.now());

export const useToday = (): LocalDate => useNow((now) => now.date);

export const refreshNow = (): void => useNow.setState(core.clock.now());
