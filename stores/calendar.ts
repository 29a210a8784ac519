import type { Period } from '@/domain/calendar/period';
import { loadCalendar } from '@/services/calendar';
import { core } from '@/services/wiring';
import { createLiveStore } from './liveStore';

export const useCalendar = createLiveStore(
  ['tasks', 'notes', 'holidays'],
  ({ period, country }: { period: Period; country: string | null }) =>
    loadCalendar(core, period, country),
);
