import { create } from 'zustand';
import type { DateOrder } from '@/domain/time/dateOrder';
import { core } from '@/services/wiring';

/** How the phone writes numeric dates. How the app reads them is the setting `dateOrder`. */
export const usePhoneDateOrder = create<DateOrder>(() => core.clock.dateOrder());

export const refreshPhoneDateOrder = (): void =>
  usePhoneDateOrder.setState(core.clock.dateOrder(), true);
