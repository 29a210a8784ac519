import { create } from 'zustand';
import type { DateOrder } from '@/domain/time/dateOrder';
import { core } from '@/services/wiring';
import { useSettings } from './settings';

/** How the phone writes numeric dates. How the app reads them is the setting `dateOrder`. */
const usePhoneDateOrder = create<DateOrder>(() => core.clock.dateOrder());

export const refreshPhoneDateOrder = (): void =>
  usePhoneDateOrder.setState(core.clock.dateOrder(), true);

/** Where both the phone and the app put the day first, there is nothing to choose. */
export const useOffersDateOrder = (): boolean =>
  [usePhoneDateOrder(), useSettings((settings) => settings.dateOrder)].includes('monthFirst');
